import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Day, DayRange } from '../dates/days';
import type { Now } from '../dates/local-time';
import { RECORD_ERROR_KEY, validateRecord, ValidationError } from '../validation';
import { isCheckInEmpty, symptomEntrySchema, type CheckInDraft, type SymptomEntry } from './symptom-entry';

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
  return entry;
}

export function deleteCheckIn(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, symptomEntryTable, id);
}
