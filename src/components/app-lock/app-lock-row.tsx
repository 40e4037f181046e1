import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useSetAppLock } from '@/store/app-lock/lock-actions';
import { useAppLockStore } from '@/store/app-lock/lock-store';
import { ToggleRow } from '../ui/toggle';

export function AppLockRow(): ReactNode {
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const toggling = useSetAppLock();
  return <ToggleRow icon={Fingerprint} label="App lock" isOn={isEnabled} onChange={toggling.run} />;
}
