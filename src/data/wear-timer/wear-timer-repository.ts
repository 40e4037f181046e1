import type { Sql } from '../database/database';
import { selectFirstRecord, type Table } from '../database/table';
import { wearTimerSchema, type WearTimer } from './wear-timer';

export const wearTimerTable: Table<WearTimer> = { name: 'wear_timer', columns: wearTimerSchema.keyof().options };

export function getWearTimer(sql: Sql): Promise<WearTimer | null> {
  return selectFirstRecord(sql, wearTimerTable);
}
