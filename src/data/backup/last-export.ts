import type { Sql } from '../database/database';
import { getDayDifference } from '../dates/days';
import { toLocalDay, type Now } from '../dates/local-time';
import { formatCount } from '../format/numbers';
import { updateSettings } from '../settings/settings-repository';
import { clearChangedDays } from './changed-days';

/** Records that the file exported at `exportedAt` holds every entry on the phone. */
export async function recordExport(sql: Sql, exportedAt: string): Promise<void> {
  await updateSettings(sql, { lastExportedAt: exportedAt });
  await clearChangedDays(sql);
}

export function describeLastExport(
  lastExportedAt: string | null,
  { today, timeZone }: Pick<Now, 'today' | 'timeZone'>,
): string {
  if (lastExportedAt === null) return 'Not yet';
  const dayCount = getDayDifference(toLocalDay(lastExportedAt, timeZone), today);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
