import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLockLifecycle } from '@/store/app-lock/lock-lifecycle';
import { useAppLockStore } from '@/store/app-lock/lock-store';
import { LockScreen } from './lock-screen';
import { PrivacyCover } from './privacy-cover';

/** Hides `children` unless the app is unlocked and in the foreground. They stay mounted, so drafts survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  useAppLockLifecycle();
  const status = useAppLockStore((state) => state.status);
  const isObscured = useAppLockStore((state) => state.isEnabled && state.isObscured);
  const isHidden = status !== 'unlocked' || isObscured;
  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {status === 'locked' && <LockScreen />}
      {status === 'unlocked' && isObscured && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
