import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppLockStore } from '@/store/app-lock/lock-store';

/** Android's back button calls `onBack` instead of closing the screen. */
export function useBackHandler(onBack: () => void): void {
  const isLocked = useAppLockStore((state) => state.status === 'locked');
  // The newest listener is called first, and a link can mount one under the lock screen.
  const handleBack = useEffectEvent(() => (isLocked ? BackHandler.exitApp() : onBack()));
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
