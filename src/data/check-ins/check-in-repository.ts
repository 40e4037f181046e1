import { markDaysChanged } from '../backup/changed-days';
import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import { addDays, type Day, type DayRange } from '../dates/days';
import type { Now } from '../dates/local-time';
import { RECORD_ERROR_KEY, validateRecord, ValidationError } from '../validation';
import { copyCheckIn, isCheckInEmpty, symptomEntrySchema, type CheckInDraft, type SymptomEntry } from './symptom-entry';

export const symptomEntryTable: Table<SymptomEntry> = {
  name: 'symptom_entries',
  columns: symptomEntrySchema.keyof().options,
  jsonColumns: ['areas', 'triggers'],
  booleanColumns: ['bruising'],
};

export function getCheckIn(sql: Sql, day: Day): Promise<SymptomEntry | null> {
  return selectFirstRecord(sql, symptomEntryTable, 'WHERE date = ?', [day]);
}

export function listCheckIns(sql: Sql, range: DayRange): Promise<SymptomEntry[]> {
  return selectRecords(sql, symptomEntryTable, 'WHERE date BETWEEN ? AND ? ORDER BY date', [range.start, range.end]);
}

/** Creates the check-in of `day` with `newId`, or updates the one that the day already has. */
export async function saveCheckIn(
  sql: Sql,
  { day, draft, newId }: { day: Day; draft: CheckInDraft; newId: string },
  now: Now,
): Promise<SymptomEntry> {
  const storedEntry = await getCheckIn(sql, day);
  // A stored entry that travel has put in the future stays editable.
  if (day > now.today && !storedEntry) {
    throw new ValidationError({ [RECORD_ERROR_KEY]: 'A check-in can’t be in the future.' });
  }
  if (isCheckInEmpty(draft)) {
    throw new ValidationError({ [RECORD_ERROR_KEY]: 'Rate or add at least one thing first.' });
  }
  const entry = validateRecord(symptomEntrySchema, {
    ...draft,
    id: storedEntry?.id ?? newId,
    date: day,
    createdAt: storedEntry?.createdAt ?? now.instant,
    updatedAt: now.instant,
  });
  await upsertRecords(sql, symptomEntryTable, [entry]);
  await markDaysChanged(sql, [day]);
  return entry;
}

/** Saves a copy of yesterday's check-in as today's. Returns `null` if today has one, or there is nothing to copy. */
export async function repeatYesterdayCheckIn(sql: Sql, newId: string, now: Now): Promise<SymptomEntry | null> {
  const yesterdayEntry = await getCheckIn(sql, addDays(now.today, -1));
  const draft = yesterdayEntry && copyCheckIn(yesterdayEntry);
  if (!draft || (await getCheckIn(sql, now.today))) return null;
  return saveCheckIn(sql, { day: now.today, draft, newId }, now);
}

export function deleteCheckIn(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, symptomEntryTable, id);
}

/** Deletes the newly saved `entry`, unless it has been edited since. */
export async function undoCheckIn(sql: Sql, entry: SymptomEntry): Promise<void> {
  const storedEntry = await getCheckIn(sql, entry.date);
  if (storedEntry && storedEntry.updatedAt !== entry.updatedAt) {
    throw new ValidationError({ [RECORD_ERROR_KEY]: 'You’ve edited this check-in since, so it stays.' });
  }
  await deleteCheckIn(sql, entry.id);
}
