import { markDaysChanged } from '@/data/backup/changed-days';
import type { CareEntry } from '@/data/care/care-entry';
import { careEntryTable } from '@/data/care/care-repository';
import { symptomEntryTable } from '@/data/check-ins/check-in-repository';
import type { SymptomEntry } from '@/data/check-ins/symptom-entry';
import type { Sql } from '@/data/database/database';
import { upsertRecords } from '@/data/database/table';
import { getDay } from '@/data/dates/local-time';
import type { Flare } from '@/data/flares/flare';
import { flareTable } from '@/data/flares/flare-repository';
import type { Garment } from '@/data/garments/garment';
import { garmentTable } from '@/data/garments/garment-repository';
import type { Reminder } from '@/data/reminders/reminder';
import { reminderTable } from '@/data/reminders/reminder-repository';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import { wearTimerTable } from '@/data/wear-timer/wear-timer-repository';

export interface Records {
  symptomEntries?: SymptomEntry[];
  flares?: Flare[];
  careEntries?: CareEntry[];
  garments?: Garment[];
  reminders?: Reminder[];
  wearTimers?: WearTimer[];
}

/** Writes `records` as saved by the user, but without the editors' rules. The database's constraints still apply. */
export async function insertRecords(sql: Sql, records: Records): Promise<void> {
  const { symptomEntries = [], flares = [], careEntries = [] } = records;
  await upsertRecords(sql, symptomEntryTable, symptomEntries);
  await upsertRecords(sql, flareTable, flares);
  await upsertRecords(sql, careEntryTable, careEntries);
  await upsertRecords(sql, garmentTable, records.garments ?? []);
  await upsertRecords(sql, reminderTable, records.reminders ?? []);
  await upsertRecords(sql, wearTimerTable, records.wearTimers ?? []);
  await markDaysChanged(sql, [
    ...symptomEntries.map((entry) => entry.date),
    ...flares.map((flare) => flare.startDate),
    ...careEntries.map((entry) => getDay(entry.date)),
  ]);
}
