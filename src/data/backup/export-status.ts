import { EXPORT_SUGGESTION_DAY_COUNT } from '@/constants/backup';
import type { Sql } from '../database/database';
import { getDayDifference, getLaterDay } from '../dates/days';
import { toLocalDay, type Now } from '../dates/local-time';
import { formatCount } from '../format/numbers';
import { getSettings } from '../settings/settings-repository';

type LocalDay = Pick<Now, 'today' | 'timeZone'>;

export function describeLastExport(lastExportedAt: string | null, { today, timeZone }: LocalDay): string {
  if (lastExportedAt === null) return 'Not yet';
  const dayCount = getDayDifference(toLocalDay(lastExportedAt, timeZone), today);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

/** Counts the days with an entry since the last export or the last dismissal, whichever is later. */
export async function needsExportSuggestion(sql: Sql, { today, timeZone }: LocalDay): Promise<boolean> {
  const { lastExportedAt, exportSuggestionDismissedOn } = await getSettings(sql);
  const exportDay = lastExportedAt === null ? '' : toLocalDay(lastExportedAt, timeZone);
  const parameters = [getLaterDay(exportDay, exportSuggestionDismissedOn ?? ''), today, EXPORT_SUGGESTION_DAY_COUNT];

  async function hasEnoughDays(dayQuery: string): Promise<boolean> {
    const [row] = await sql.getAllAsync<{ dayCount: number }>(
      `SELECT count(*) AS dayCount FROM (${dayQuery} LIMIT ?3)`,
      parameters,
    );
    return row?.dayCount === EXPORT_SUGGESTION_DAY_COUNT;
  }

  // Check-ins alone often decide it. ORDER BY makes SQLite merge the three indexes and stop at the limit.
  const checkInDays = 'SELECT date FROM symptom_entries WHERE date > ?1 AND date <= ?2';
  return (
    (await hasEnoughDays(checkInDays)) ||
    hasEnoughDays(
      `${checkInDays}
       UNION SELECT startDate FROM flares WHERE startDate > ?1 AND startDate <= ?2
       UNION SELECT day FROM care_entries WHERE day > ?1 AND day <= ?2 ORDER BY 1`,
    )
  );
}
