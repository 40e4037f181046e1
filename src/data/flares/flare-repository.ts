import { markDaysChanged } from '../backup/changed-days';
import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Day, DayRange } from '../dates/days';
import type { Now } from '../dates/local-time';
import { validateRecord, ValidationError } from '../validation';
import { flareSchema, getFlareRange, type Flare } from './flare';

export const flareTable: Table<Flare> = {
  name: 'flares',
  columns: flareSchema.keyof().options,
  jsonColumns: ['areas', 'triggers', 'careSteps'],
};

export type FlareInput = Omit<Flare, 'intensity' | 'updatedAt'> & { intensity: number | null };

export function getFlare(sql: Sql, id: string): Promise<Flare | null> {
  return selectFirstRecord(sql, flareTable, 'WHERE id = ?', [id]);
}

export function getActiveFlare(sql: Sql): Promise<Flare | null> {
  return selectFirstRecord(sql, flareTable, 'WHERE endDate IS NULL');
}

/** Lists the flares that overlap `range` by at least one day, oldest first. */
export async function listFlares(sql: Sql, range: DayRange, today: Day): Promise<Flare[]> {
  // The unary plus disables the start date index, which would scan from the first flare ever logged.
  const flares = await selectRecords(
    sql,
    flareTable,
    'WHERE (endDate >= ? OR endDate IS NULL) AND +startDate <= ? ORDER BY +startDate, id',
    [range.start, range.end],
  );
  return flares.filter((flare) => getFlareRange(flare, today).end >= range.start);
}

export async function saveFlare(sql: Sql, input: FlareInput, now: Now): Promise<Flare> {
  const flare = validateRecord(flareSchema, { ...input, updatedAt: now.instant });
  const storedFlare = await getFlare(sql, flare.id);

  // A stored date that travel has put in the future stays valid.
  const isNewFutureDay = (day: Day): boolean =>
    day > now.today && day !== storedFlare?.startDate && day !== storedFlare?.endDate;
  if (isNewFutureDay(flare.startDate)) {
    throw new ValidationError({ startDate: 'The start date can’t be in the future.' });
  }
  if (flare.endDate !== null && isNewFutureDay(flare.endDate)) {
    throw new ValidationError({ endDate: 'The end date can’t be in the future.' });
  }

  const activeFlare = await getActiveFlare(sql);
  if (flare.endDate === null && activeFlare && activeFlare.id !== flare.id) {
    throw new ValidationError({
      endDate: 'Another flare is still going. Close that one first, or give this one an end date.',
    });
  }

  await upsertRecords(sql, flareTable, [flare]);
  await markDaysChanged(sql, [flare.startDate]);
  return flare;
}

export function deleteFlare(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, flareTable, id);
}

/** Ends the flare `id` on `endDate`, or makes it active again with `null`. */
export async function setFlareEndDate(sql: Sql, id: string, endDate: Day | null, now: Now): Promise<void> {
  const flare = await getFlare(sql, id);
  if (flare) await saveFlare(sql, { ...flare, endDate }, now);
}

/** Ends the flare `id` today, unless it has already ended. */
export async function endActiveFlare(sql: Sql, id: string, now: Now): Promise<void> {
  const flare = await getActiveFlare(sql);
  if (flare?.id === id) await saveFlare(sql, { ...flare, endDate: getFlareRange(flare, now.today).end }, now);
}
