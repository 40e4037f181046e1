import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import { markDaysChanged } from '../backup/changed-days';
import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Day, DayRange } from '../dates/days';
import { getDay, type Now } from '../dates/local-time';
import { formatHours } from '../format/numbers';
import { getSettings } from '../settings/settings-repository';
import { validateRecord, ValidationError } from '../validation';
import { careEntrySchema, type CareEntry } from './care-entry';

export const careEntryTable: Table<CareEntry> = {
  name: 'care_entries',
  columns: careEntrySchema.keyof().options,
  jsonColumns: ['questions'],
};

export function getCareEntry(sql: Sql, id: string): Promise<CareEntry | null> {
  return selectFirstRecord(sql, careEntryTable, 'WHERE id = ?', [id]);
}

export function listCareEntries(sql: Sql, range: DayRange): Promise<CareEntry[]> {
  return selectRecords(sql, careEntryTable, 'WHERE day BETWEEN ? AND ? ORDER BY date, id', [range.start, range.end]);
}

export async function sumCompressionHours(sql: Sql, day: Day, excludedId: string | null = null): Promise<number> {
  const [row] = await sql.getAllAsync<{ hours: number }>(
    'SELECT total(hoursWorn) AS hours FROM care_entries WHERE day = ? AND id IS NOT ?',
    [day, excludedId],
  );
  return row?.hours ?? 0;
}

async function checkDailyCompressionCap(sql: Sql, entry: CareEntry): Promise<void> {
  if (entry.hoursWorn === null) return;
  const remainingHours = MAX_DAILY_COMPRESSION_HOURS - (await sumCompressionHours(sql, getDay(entry.date), entry.id));
  if (entry.hoursWorn <= remainingHours) return;
  const { hoursFormat } = await getSettings(sql);
  throw new ValidationError({
    hoursWorn:
      `A day holds ${MAX_DAILY_COMPRESSION_HOURS} hours, and this one has ${formatHours(remainingHours, hoursFormat)} left. ` +
      'Pieces worn together go in one entry, as a set (“Tights and sleeves”) with its main area.',
  });
}

async function checkFutureDay(sql: Sql, entry: CareEntry, today: Day): Promise<void> {
  const day = getDay(entry.date);
  if (entry.type === 'appointment' || day <= today) return;
  // A stored entry that travel has put in the future stays editable on its day.
  const storedEntry = await getCareEntry(sql, entry.id);
  if (storedEntry && storedEntry.type !== 'appointment' && getDay(storedEntry.date) === day) return;
  throw new ValidationError({ date: 'Only appointments can be in the future.' });
}

export async function saveCareEntry(sql: Sql, input: CareEntry, now: Now): Promise<CareEntry> {
  const entry = validateRecord(careEntrySchema, input);
  await checkFutureDay(sql, entry, now.today);
  await checkDailyCompressionCap(sql, entry);
  await upsertRecords(sql, careEntryTable, [entry]);
  await markDaysChanged(sql, [getDay(entry.date)]);
  return entry;
}

export function deleteCareEntry(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, careEntryTable, id);
}
