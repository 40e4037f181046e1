import { useEffect } from 'react';
import { useDatabaseStore } from '../database';
import { useServices } from '../services';
import { useSystemUiStore } from '../system-ui';
import { useAppLockStore } from './lock-store';

/** Loads the lock state, locks when the user leaves the app, and keeps the app switcher protection in step. */
export function useAppLockLifecycle(): void {
  const { appLifecycle, screenProtection, crashReporter } = useServices();
  const connection = useDatabaseStore((state) => state.connection);
  const isSystemUiOpen = useSystemUiStore((state) => state.isSystemUiOpen);
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const loadLock = useAppLockStore((state) => state.loadLock);
  const lockApp = useAppLockStore((state) => state.lockApp);
  const handleAppState = useAppLockStore((state) => state.handleAppState);

  useEffect(() => {
    if (connection.status !== 'opening') void loadLock(connection.status === 'open' ? connection.database : null);
  }, [connection, loadLock]);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((appState) => handleAppState(appState, isSystemUiOpen()));
    return () => {
      unsubscribe();
      // Nothing observes the app state while the crash screen shows, so its retry starts active and locked.
      handleAppState('active', false);
      lockApp();
    };
  }, [appLifecycle, handleAppState, isSystemUiOpen, lockApp]);

  useEffect(() => {
    if (!isEnabled) return;
    screenProtection.setProtection(true).catch(crashReporter.reportError);
    return () => void screenProtection.setProtection(false).catch(crashReporter.reportError);
  }, [isEnabled, screenProtection, crashReporter]);
}
