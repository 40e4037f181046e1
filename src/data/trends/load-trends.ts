import { listCareEntries } from '../care/care-repository';
import { listCheckIns } from '../check-ins/check-in-repository';
import type { Sql } from '../database/database';
import { getRangeEndingOn, type Day } from '../dates/days';
import { listFlares } from '../flares/flare-repository';
import { computeTrends, getLookBackRange, type Trends } from './trends';

/** Computes the trends of the `dayCount` days that end on `today`. */
export async function loadTrends(sql: Sql, today: Day, dayCount: number): Promise<Trends> {
  const range = getRangeEndingOn(today, dayCount);
  const [checkIns, flares, careEntries] = await Promise.all([
    listCheckIns(sql, getLookBackRange(range)),
    listFlares(sql, range, today),
    listCareEntries(sql, range),
  ]);
  return computeTrends({ checkIns, flares, careEntries }, range, today);
}
