import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import { createCareEntry } from '../care/care-entry';
import { saveCareEntry, sumCompressionHours } from '../care/care-repository';
import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, upsertRecords, type Table } from '../database/table';
import type { Day } from '../dates/days';
import { getDay, joinDayAndTime, type Now } from '../dates/local-time';
import type { Garment } from '../garments/garment';
import { ValidationError } from '../validation';
import { getTimerStart, splitWearByDay, type DailyWear } from './wear-hours';
import { wearTimerSchema, type WearTimer } from './wear-timer';

export const wearTimerTable: Table<WearTimer> = { name: 'wear_timer', columns: wearTimerSchema.keyof().options };

export interface ProposedWear extends DailyWear {
  /** The hours that other entries already hold on `day`. */
  loggedHours: number;
  /** Whether the daily cap made `hours` less than the timed hours. */
  isCapped: boolean;
}

interface FinishedWear {
  days: readonly { day: Day; hours: number | null }[];
  comfort: number;
  generateId: () => string;
}

export function getWearTimer(sql: Sql): Promise<WearTimer | null> {
  return selectFirstRecord(sql, wearTimerTable);
}

/** Does nothing while a timer is running. */
export async function startWearTimer(sql: Sql, id: string, garment: Garment, now: Now): Promise<void> {
  if (await getWearTimer(sql)) return;
  await upsertRecords(sql, wearTimerTable, [
    { id, startedAt: now.instant, garmentId: garment.id, garment: garment.name, area: garment.area },
  ]);
}

export function deleteWearTimer(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, wearTimerTable, id);
}

/** Returns the timed hours of each day, reduced to what the daily cap leaves. */
export async function proposeWear(
  sql: Sql,
  timer: WearTimer,
  endedAt: string,
  timeZone: string,
): Promise<ProposedWear[]> {
  const proposals: ProposedWear[] = [];
  for (const { day, hours } of splitWearByDay(timer, endedAt, timeZone)) {
    const loggedHours = await sumCompressionHours(sql, day);
    const remainingHours = MAX_DAILY_COMPRESSION_HOURS - loggedHours;
    proposals.push({ day, hours: Math.min(hours, remainingHours), loggedHours, isCapped: hours > remainingHours });
  }
  return proposals;
}

/** Replaces the running timer with one compression entry for each day that has hours. */
export async function finishWearTimer(sql: Sql, { days, comfort, generateId }: FinishedWear, now: Now): Promise<void> {
  const timer = await getWearTimer(sql);
  if (!timer) return;
  const wornDays = days.filter(({ hours }) => hours !== 0);
  if (wornDays.length === 0) {
    throw new ValidationError({ hoursWorn: 'There are no hours to save yet. Add some, or cancel the timer.' });
  }
  const start = getTimerStart(timer, now.timeZone);
  const { garment, garmentId, area } = timer;
  for (const { day, hours } of wornDays) {
    const date = day === getDay(start) ? start : joinDayAndTime(day, '00:00');
    const entry = {
      ...createCareEntry(generateId(), 'compression', date),
      garment,
      garmentId,
      area,
      hoursWorn: hours,
      comfort,
    };
    await saveCareEntry(sql, entry, now);
  }
  await deleteWearTimer(sql, timer.id);
}
