import { MAX_NOTIFICATION_COUNT, NOTIFICATION_LIMIT_MESSAGE } from '@/constants/reminders';
import { listUpcomingAppointmentDays } from '../care/appointment-repository';
import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Day } from '../dates/days';
import { RECORD_ERROR_KEY, validateRecord, ValidationError } from '../validation';
import { countReservedNotifications, type ReminderSources } from './notification-plan';
import { reminderSchema, type Reminder } from './reminder';

export const reminderTable: Table<Reminder> = {
  name: 'reminders',
  columns: reminderSchema.keyof().options,
  jsonColumns: ['weekdays'],
  booleanColumns: ['enabled'],
};

export function listReminders(sql: Sql): Promise<Reminder[]> {
  return selectRecords(sql, reminderTable, 'ORDER BY time, id');
}

export function getReminder(sql: Sql, id: string): Promise<Reminder | null> {
  return selectFirstRecord(sql, reminderTable, 'WHERE id = ?', [id]);
}

export async function getReminderSources(sql: Sql, today: Day): Promise<ReminderSources> {
  return { reminders: await listReminders(sql), appointmentDays: await listUpcomingAppointmentDays(sql, today) };
}

function sumReservedNotifications(reminders: readonly Reminder[]): number {
  return reminders.reduce((sum, reminder) => sum + countReservedNotifications(reminder), 0);
}

/** Inserts or updates a reminder. The weekdays of an `appointment_prep` draft are ignored. */
export async function saveReminder(sql: Sql, draft: Reminder): Promise<void> {
  const weekdays = draft.type === 'appointment_prep' ? [] : draft.weekdays;
  const reminder = validateRecord(reminderSchema, { ...draft, weekdays });
  const storedReminders = await listReminders(sql);
  const newCount = sumReservedNotifications([...storedReminders.filter(({ id }) => id !== reminder.id), reminder]);
  // A restore can leave the total above the limit. A change that does not raise it must still save.
  if (newCount > Math.max(MAX_NOTIFICATION_COUNT, sumReservedNotifications(storedReminders))) {
    throw new ValidationError({ [RECORD_ERROR_KEY]: NOTIFICATION_LIMIT_MESSAGE });
  }
  await upsertRecords(sql, reminderTable, [reminder]);
}

export function deleteReminder(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, reminderTable, id);
}
