import { useEffect, useEffectEvent } from 'react';
import type { PermissionStatus } from '@/api/device/notifier';
import type { ReminderType } from '@/constants/vocabulary';
import type { Database } from '@/data/database/database';
import { useAction, type Action } from '../actions';
import { useOnForeground } from '../app-lifecycle';
import { useDatabase } from '../database';
import { defineStore } from '../define-store';
import { useServices } from '../services';
import { useRunWithSystemUi } from '../system-ui';
import { createNotificationReconciler, type ReconcileCause } from './notification-reconciler';

/** A reason that an enabled reminder may not arrive. */
export type DeliveryProblem = Exclude<PermissionStatus, 'granted'> | 'schedulingFailed';

interface NotificationState {
  permissionStatus: PermissionStatus | null;
  hasFailed: boolean;
  /** Never rejects: a failure sets `hasFailed` until a later call succeeds. */
  reconcileNotifications: (database: Database, cause: ReconcileCause) => Promise<void>;
}

const useNotificationStore = defineStore<NotificationState>(({ notifier, clock, crashReporter }) => (set) => {
  const reconcileSchedule = createNotificationReconciler({
    notifier,
    clock,
    onPermissionStatus: (permissionStatus) => set({ permissionStatus }),
  });
  return {
    permissionStatus: null,
    hasFailed: false,
    async reconcileNotifications(database, cause) {
      try {
        await reconcileSchedule(database, cause);
        set({ hasFailed: false });
      } catch (error) {
        crashReporter.reportError(error);
        set({ hasFailed: true });
      }
    },
  };
});

export function useDeliveryProblem(): DeliveryProblem | null {
  return useNotificationStore(({ permissionStatus, hasFailed }) => {
    if (hasFailed) return 'schedulingFailed';
    return permissionStatus === 'granted' ? null : permissionStatus;
  });
}

/** Keeps the scheduled notifications equal to the database: at launch, on foreground and after each write. */
export function useNotificationUpdates(): void {
  const database = useDatabase();
  const reconcileNotifications = useNotificationStore((state) => state.reconcileNotifications);
  useEffect(() => {
    void reconcileNotifications(database, 'refresh');
    return database.subscribeToWrites(() => void reconcileNotifications(database, 'write'));
  }, [database, reconcileNotifications]);
  useOnForeground(() => void reconcileNotifications(database, 'refresh'));
}

/** Calls `callback` for each tapped notification, including the one that launched the app. */
export function useOnNotificationTap(callback: (reminderType: ReminderType) => void): void {
  const { notifier } = useServices();
  const onTap = useEffectEvent(callback);
  useEffect(() => notifier.subscribeToTaps((reminderType) => onTap(reminderType)), [notifier]);
}

/** Runs `task`, which may change the permission, and then reconciles. */
function useActionThenRefresh(task: () => Promise<unknown>, failureMessage?: string): Action<[]> {
  const database = useDatabase();
  const reconcileNotifications = useNotificationStore((state) => state.reconcileNotifications);
  return useAction(async () => {
    await task();
    await reconcileNotifications(database, 'refresh');
  }, failureMessage);
}

export function useRetryScheduling(): Action<[]> {
  return useActionThenRefresh(() => Promise.resolve());
}

export function useRequestPermission(): Action<[]> {
  const { notifier } = useServices();
  const runWithSystemUi = useRunWithSystemUi();
  return useActionThenRefresh(
    () => runWithSystemUi(() => notifier.requestPermission()),
    'Notifications weren’t turned on. Please try again.',
  );
}

export function useOpenSystemSettings(): Action<[]> {
  const { notifier } = useServices();
  return useActionThenRefresh(
    () => notifier.openSystemSettings(),
    'Your phone’s settings didn’t open. Look for Lulltide there, under Notifications.',
  );
}
