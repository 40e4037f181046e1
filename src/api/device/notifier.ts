import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { NOTIFICATION_TEXTS } from '@/constants/reminders';
import { REMINDER_TYPES, type ReminderType } from '@/constants/vocabulary';
import type { PlannedNotification } from '@/data/reminders/notification-plan';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. */
  scheduleReminder(notification: PlannedNotification): Promise<void>;
  cancelNotifications(ids: readonly string[]): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Reports each tap once, starting with the last one before the call. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (reminderType: ReminderType) => void): () => void;
}

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermissionStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  // Android sets `granted` beside a denied `status` when the permission is held but notifications are switched off.
  if (response.granted) return response.status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function toExpoTrigger({ trigger, time }: PlannedNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const timeOfDay = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
  switch (trigger.type) {
    case 'daily':
      return { type: DAILY, ...timeOfDay, channelId: CHANNEL_ID };
    case 'weekly':
      // expo-notifications counts weekdays from Sunday, the app from Monday.
      return { type: WEEKLY, weekday: (trigger.weekday % 7) + 1, ...timeOfDay, channelId: CHANNEL_ID };
    case 'date':
      return { type: DATE, date: new Date(trigger.instant), channelId: CHANNEL_ID };
  }
}

function subscribeToTaps(listener: (reminderType: ReminderType) => void): () => void {
  let lastDeliveryKey: string | null = null;

  function handleResponse({ notification: { request, date } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // On a cold start, one tap can arrive both as the last response and as an event.
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    const reminderType = REMINDER_TYPES.find((type) => type === request.content.data?.reminderType);
    if (reminderType) listener(reminderType);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification is hidden while the app is open. Without sound, Android shows no banner.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
    },
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    async scheduleReminder(notification) {
      const { id, reminderType } = notification;
      // Before Android 13 the permission needs no request, so the channel may not exist yet.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...NOTIFICATION_TEXTS[reminderType], sound: true, data: { reminderType } },
        trigger: toExpoTrigger(notification),
      });
    },
    async cancelNotifications(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
