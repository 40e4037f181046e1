import { MAX_NOTIFICATION_COUNT } from '@/constants/reminders';
import { DAYS_PER_WEEK } from '@/constants/units';
import type { ReminderType } from '@/constants/vocabulary';
import { addDays, type Day } from '../dates/days';
import { joinDayAndTime, toInstant, type Now, type Time } from '../dates/local-time';
import type { Reminder } from './reminder';

export type NotificationTrigger =
  | { type: 'daily' }
  /** 1 is Monday and 7 is Sunday. */
  | { type: 'weekly'; weekday: number }
  | { type: 'date'; day: Day; instant: string };

export interface PlannedNotification {
  /** Derived from the other fields, so equal ids mean equal notifications. */
  id: string;
  reminderType: ReminderType;
  time: Time;
  trigger: NotificationTrigger;
}

/** The stored data that decides which notifications are scheduled. */
export interface ReminderSources {
  /** Ordered by time. */
  reminders: Reminder[];
  /** In ascending order. */
  appointmentDays: Day[];
}

export interface NotificationPlan {
  notifications: PlannedNotification[];
  /** Enabled reminders that exceed `MAX_NOTIFICATION_COUNT`. Only a restore can produce them. */
  skippedReminderIds: string[];
}

function createNotification({ type, time }: Reminder, trigger: NotificationTrigger, key: string): PlannedNotification {
  return { id: `${type}/${time}/${key}`, reminderType: type, time, trigger };
}

function listRepeatingNotifications(reminder: Reminder): PlannedNotification[] {
  if (reminder.weekdays.length === DAYS_PER_WEEK) return [createNotification(reminder, { type: 'daily' }, 'daily')];
  return reminder.weekdays.map((weekday) =>
    createNotification(reminder, { type: 'weekly', weekday }, `weekday-${weekday}`),
  );
}

function createAppointmentNotification(reminder: Reminder, appointmentDay: Day, now: Now): PlannedNotification | null {
  const day = addDays(appointmentDay, -1);
  const instant = toInstant(joinDayAndTime(day, reminder.time), now.timeZone).toISOString();
  return instant > now.instant ? createNotification(reminder, { type: 'date', day, instant }, instant) : null;
}

/** How much of the limit `reminder` uses. An appointment reminder reserves one notification, for its next firing. */
export function countReservedNotifications(reminder: Reminder): number {
  if (!reminder.enabled) return 0;
  return reminder.type === 'appointment_prep' ? 1 : listRepeatingNotifications(reminder).length;
}

/**
 * Returns at most `MAX_NOTIFICATION_COUNT` notifications. A reminder is planned whole or skipped. Appointment
 * notifications take the remaining capacity, earliest first; later ones enter a later plan.
 */
export function planNotifications({ reminders, appointmentDays }: ReminderSources, now: Now): NotificationPlan {
  const plannedReminders: Reminder[] = [];
  const skippedReminderIds: string[] = [];
  let reservedCount = 0;
  for (const reminder of reminders.filter(({ enabled }) => enabled)) {
    const requiredCount = countReservedNotifications(reminder);
    if (reservedCount + requiredCount > MAX_NOTIFICATION_COUNT) {
      skippedReminderIds.push(reminder.id);
    } else {
      reservedCount += requiredCount;
      plannedReminders.push(reminder);
    }
  }

  const appointmentReminders = plannedReminders.filter(({ type }) => type === 'appointment_prep');
  const candidates = [
    ...plannedReminders.flatMap(listRepeatingNotifications),
    ...appointmentDays.flatMap((day) =>
      appointmentReminders.flatMap((reminder) => createAppointmentNotification(reminder, day, now) ?? []),
    ),
  ];
  const notificationsById = new Map(candidates.map((notification) => [notification.id, notification]));
  return { notifications: [...notificationsById.values()].slice(0, MAX_NOTIFICATION_COUNT), skippedReminderIds };
}
