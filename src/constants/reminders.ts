import type { ReminderType } from './vocabulary';

/** iOS keeps this many pending notifications and silently drops the rest. */
export const MAX_NOTIFICATION_COUNT = 64;

export const NOTIFIER_TIMEOUT_MS = 10_000;

/** 1 is Monday and 7 is Sunday. */
export const ISO_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const REMINDER_TYPE_LABELS: Record<ReminderType, string> = {
  checkin: 'Check-in',
  compression: 'Compression',
  elevation: 'Elevation',
  appointment_prep: 'Appointment',
};

export const DEFAULT_REMINDER_TIMES: Record<ReminderType, string> = {
  checkin: '20:00',
  compression: '07:30',
  elevation: '18:00',
  appointment_prep: '19:00',
};

/** Anyone can read a lock screen, so these name no symptom and no condition. */
export const NOTIFICATION_TEXTS: Record<ReminderType, { title: string; body: string }> = {
  checkin: { title: 'How was today?', body: 'Check in whenever you’re ready.' },
  compression: { title: 'Time to put on or take off', body: 'Your timer is one tap away.' },
  elevation: { title: 'Time to put your feet up', body: 'Whenever it suits you.' },
  appointment_prep: { title: 'Getting ready for tomorrow', body: 'Take a look at your questions.' },
};

export const NOTIFICATION_LIMIT_MESSAGE = `Your phone holds up to ${MAX_NOTIFICATION_COUNT} notifications, and this would go over. Turn another reminder off, or choose fewer days.`;
