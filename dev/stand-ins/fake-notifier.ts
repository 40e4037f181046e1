import type { Notifier, PermissionStatus } from '@/api/device/notifier';
import type { ReminderType } from '@/constants/vocabulary';
import type { PlannedNotification } from '@/data/reminders/notification-plan';
import { waitForDelay } from './delay';
import { createOption, describeFault, type Option } from './option';

export interface FakeNotifier extends Notifier {
  options: {
    permission: Option<PermissionStatus>;
    /** The user's answer to the permission prompt. */
    promptAnswer: Option<'granted' | 'denied'>;
    scheduler: Option<'working' | 'throws' | 'hangs'>;
  };
  scheduledById: Map<string, PlannedNotification>;
  /** The notifications in the phone's notification center. */
  deliveredIds: Set<string>;
  /** Without a subscriber, the tap is kept for the next one, as on a cold start. */
  tapNotification(reminderType: ReminderType): void;
}

export function createFakeNotifier(): FakeNotifier {
  const permission = createOption('Notifications', ['undetermined', 'granted', 'denied']);
  const promptAnswer = createOption('Notification prompt', ['granted', 'denied']);
  const scheduler = createOption('Notification scheduler', ['working', 'throws', 'hangs']);
  const scheduledById = new Map<string, PlannedNotification>();
  const deliveredIds = new Set<string>();
  let tapListener: ((reminderType: ReminderType) => void) | null = null;
  let pendingTap: ReminderType | null = null;

  async function connectToScheduler(): Promise<void> {
    if (scheduler.get() === 'hangs') await waitForDelay(Infinity);
    if (scheduler.get() === 'throws') throw new Error(describeFault(scheduler));
  }

  function tapNotification(reminderType: ReminderType): void {
    pendingTap = tapListener ? null : reminderType;
    tapListener?.(reminderType);
  }

  return {
    options: { permission, promptAnswer, scheduler },
    scheduledById,
    deliveredIds,
    tapNotification,
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set(promptAnswer.get());
      return permission.get();
    },
    getPermissionStatus: async () => permission.get(),
    // Acts as a user who turns notifications on in the system settings.
    openSystemSettings: async () => permission.set('granted'),
    async listScheduledIds() {
      await connectToScheduler();
      return [...scheduledById.keys()];
    },
    async scheduleReminder(notification) {
      await connectToScheduler();
      scheduledById.set(notification.id, notification);
    },
    async cancelNotifications(ids) {
      await connectToScheduler();
      ids.forEach((id) => scheduledById.delete(id));
    },
    dismissDeliveredNotifications: async () => deliveredIds.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) tapNotification(pendingTap);
      return () => (tapListener = null);
    },
  };
}
