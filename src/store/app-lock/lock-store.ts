import { Platform, type AppStateStatus } from 'react-native';
import type { AuthenticationResult } from '@/api/device/authenticator';
import { SYSTEM_UI_GRACE_PERIOD_MS } from '@/constants/app-lock';
import type { Database } from '@/data/database/database';
import { defineStore } from '../define-store';
import { runIndependentSteps } from '../independent-steps';
import { loadLockFlag, writeLockFlag } from './lock-flag';

interface AppLockState {
  status: 'loading' | 'locked' | 'unlocked';
  isEnabled: boolean;
  /** The app is in the background or the app switcher. */
  isObscured: boolean;
  /** Set when the app locks and cleared by the next prompt, so a cancelled prompt does not reopen. */
  isPromptDue: boolean;
  hasPromptFailed: boolean;
  /** When the app went to the background behind system UI. */
  gracePeriodStartMs: number | null;
  loadLock: (database: Database | null) => Promise<void>;
  saveLock: (database: Database, isEnabled: boolean) => Promise<void>;
  lockApp: () => void;
  unlockApp: () => Promise<AuthenticationResult>;
  waitUntilUnlocked: () => Promise<void>;
  handleAppState: (appState: AppStateStatus, isSystemUiOpen: boolean) => void;
}

export const useAppLockStore = defineStore<AppLockState>((services) => (set, get, store) => {
  const { authenticator, clock, crashReporter, fileStorage } = services;

  function hasGracePeriodExpired(): boolean {
    const { gracePeriodStartMs } = get();
    if (gracePeriodStartMs === null) return false;
    const elapsedMs = clock.getNow().getTime() - gracePeriodStartMs;
    // A negative duration means that the phone's clock was set back.
    return elapsedMs < 0 || elapsedMs > SYSTEM_UI_GRACE_PERIOD_MS;
  }

  /** iOS keeps an open share sheet above the lock screen. Without its file, the sheet has nothing to send. */
  function revokeSharedFile(): void {
    if (Platform.OS !== 'ios' || !get().isEnabled) return;
    void runIndependentSteps(crashReporter, [() => fileStorage.deleteExports()]);
  }

  return {
    status: 'loading',
    isEnabled: false,
    isObscured: false,
    isPromptDue: false,
    hasPromptFailed: false,
    gracePeriodStartMs: null,

    async loadLock(database) {
      // A database that fails after the first load says nothing new about the flag.
      if (database === null && get().status !== 'loading') return;
      const isEnabled = await loadLockFlag(services, database);
      // A later load follows a retry or restore on the recovery screen, and locks only if it discovers the lock.
      if (isEnabled && get().isEnabled) return;
      set({ isEnabled, status: isEnabled ? 'locked' : 'unlocked', isPromptDue: isEnabled });
    },

    async saveLock(database, isEnabled) {
      await writeLockFlag(services, database, isEnabled);
      set({ isEnabled });
    },

    lockApp() {
      if (get().isEnabled) set({ status: 'locked', isPromptDue: true, hasPromptFailed: false });
    },

    async unlockApp() {
      set({ isPromptDue: false, hasPromptFailed: false });
      const result = await authenticator.authenticateOwner('Unlock Lulltide').catch((error: unknown) => {
        crashReporter.reportError(error);
        return 'failure' as const;
      });
      // Android's passcode screen resolves before the app is active again, and the time spent there does not count.
      if (get().gracePeriodStartMs !== null) set({ gracePeriodStartMs: clock.getNow().getTime() });
      // `unavailable` unlocks: a phone without a passcode cannot identify its owner, who would be locked out.
      set(result === 'failure' ? { hasPromptFailed: true } : { status: 'unlocked', isPromptDue: false });
      return result;
    },

    async waitUntilUnlocked() {
      if (get().status === 'unlocked') return;
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(({ status }) => {
          if (status !== 'unlocked') return;
          unsubscribe();
          resolve();
        });
      });
    },

    handleAppState(appState, isSystemUiOpen) {
      const { gracePeriodStartMs, lockApp } = get();
      if (appState === 'active') {
        if (hasGracePeriodExpired()) {
          lockApp();
          if (isSystemUiOpen) revokeSharedFile();
        }
        set({ isObscured: false, gracePeriodStartMs: null });
      } else if (appState === 'background') {
        set({ isObscured: true });
        if (isSystemUiOpen) set({ gracePeriodStartMs: gracePeriodStartMs ?? clock.getNow().getTime() });
        else lockApp();
      } else if (!isSystemUiOpen) {
        // iOS is `inactive` in the app switcher, but also during Face ID, so this state never locks.
        set({ isObscured: true });
      }
    },
  };
});
