import type { Sql } from '../database/database';
import { getMonthRange, isDayInRange, listDays, type Day, type DayRange } from '../dates/days';
import { getFlareRange, type Flare } from '../flares/flare';
import { listFlares } from '../flares/flare-repository';

/** What a day holds, for the dots of the calendar and the week strip. */
export interface DayMarks {
  day: Day;
  hasCheckIn: boolean;
  hasFlare: boolean;
  hasCare: boolean;
}

/** Returns one item for each day of `range`. `flares` must include those that overlap it. */
export async function listDayMarks(
  sql: Sql,
  range: DayRange,
  flares: readonly Flare[],
  today: Day,
): Promise<DayMarks[]> {
  const rows = await sql.getAllAsync<{ day: Day; isCheckIn: number }>(
    `SELECT date AS day, 1 AS isCheckIn FROM symptom_entries WHERE date BETWEEN ?1 AND ?2
     UNION ALL SELECT DISTINCT day, 0 FROM care_entries WHERE day BETWEEN ?1 AND ?2`,
    [range.start, range.end],
  );
  const flareRanges = flares.map((flare) => getFlareRange(flare, today));
  return listDays(range).map((day) => ({
    day,
    hasCheckIn: rows.some((row) => row.day === day && row.isCheckIn === 1),
    hasFlare: flareRanges.some((flareRange) => isDayInRange(day, flareRange)),
    hasCare: rows.some((row) => row.day === day && row.isCheckIn === 0),
  }));
}

/** `month` is any day of the month. */
export async function listMonthMarks(sql: Sql, month: Day, today: Day): Promise<DayMarks[]> {
  const range = getMonthRange(month);
  return listDayMarks(sql, range, await listFlares(sql, range, today), today);
}
