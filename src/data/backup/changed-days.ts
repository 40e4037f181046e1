/** `changed_days` holds the days of the entries saved since the last export, or the last dismissal of its suggestion. */
import { EXPORT_SUGGESTION_DAY_COUNT } from '@/constants/backup';
import type { Sql } from '../database/database';
import type { Day } from '../dates/days';

export async function markDaysChanged(sql: Sql, days: readonly Day[]): Promise<void> {
  await sql.runAsync('INSERT OR IGNORE INTO changed_days SELECT value FROM json_each(?)', [JSON.stringify(days)]);
}

export async function clearChangedDays(sql: Sql): Promise<void> {
  await sql.runAsync('DELETE FROM changed_days', []);
}

/** A day counts once it has come, and while it still has an entry. */
export async function needsExportSuggestion(sql: Sql, today: Day): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM changed_days AS changed
     WHERE day <= ? AND (
       EXISTS (SELECT 1 FROM symptom_entries WHERE date = changed.day)
       OR EXISTS (SELECT 1 FROM flares WHERE startDate = changed.day)
       OR EXISTS (SELECT 1 FROM care_entries WHERE day = changed.day)
     )
     LIMIT 1 OFFSET ?`,
    [today, EXPORT_SUGGESTION_DAY_COUNT - 1],
  );
  return rows.length > 0;
}
