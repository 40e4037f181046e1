import type { Sql } from '../database/database';
import { selectRecords, type Table } from '../database/table';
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
