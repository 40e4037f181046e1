import type { Sql } from '../database/database';
import { isDayInRange, listDays, type Day, type DayRange } from '../dates/days';
import { getFlareRange } from '../flares/flare';
import { listFlares } from '../flares/flare-repository';

/** What a day holds, for the dots of the calendar and the week strip. */
export interface DayMarks {
  day: Day;
  hasCheckIn: boolean;
  hasFlare: boolean;
  hasCare: boolean;
}

async function selectDays(sql: Sql, query: string, range: DayRange): Promise<Set<Day>> {
  const rows = await sql.getAllAsync<{ day: Day }>(query, [range.start, range.end]);
  return new Set(rows.map((row) => row.day));
}

/** Returns one item for each day of `range`. */
export async function listDayMarks(sql: Sql, range: DayRange, today: Day): Promise<DayMarks[]> {
  const checkInDays = await selectDays(
    sql,
    'SELECT date AS day FROM symptom_entries WHERE date BETWEEN ? AND ?',
    range,
  );
  const careDays = await selectDays(sql, 'SELECT DISTINCT day FROM care_entries WHERE day BETWEEN ? AND ?', range);
  const flareRanges = (await listFlares(sql, range, today)).map((flare) => getFlareRange(flare, today));
  return listDays(range).map((day) => ({
    day,
    hasCheckIn: checkInDays.has(day),
    hasFlare: flareRanges.some((flareRange) => isDayInRange(day, flareRange)),
    hasCare: careDays.has(day),
  }));
}
