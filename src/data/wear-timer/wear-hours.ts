import { COMPRESSION_HOURS_STEP } from '@/constants/limits';
import { HOUR_MS } from '@/constants/units';
import { addDays, getLaterDay, listDays, type Day } from '../dates/days';
import {
  joinDayAndTime,
  toInstant,
  toLocalDateTime,
  toLocalDay,
  type LocalDateTime,
  type Now,
} from '../dates/local-time';
import { ValidationError } from '../validation';
import type { WearTimer } from './wear-timer';

const MAX_UNCONFIRMED_WEAR_HOURS = 24;

export interface DailyWear {
  day: Day;
  hours: number;
}

function toRoundedHours(durationMs: number): number {
  return Math.round(Math.max(0, durationMs) / HOUR_MS / COMPRESSION_HOURS_STEP) * COMPRESSION_HOURS_STEP;
}

export function getTimerStart(timer: WearTimer, timeZone: string): LocalDateTime {
  return toLocalDateTime(new Date(timer.startedAt), timeZone);
}

export function getElapsedHours(timer: WearTimer, instant: string): number {
  return toRoundedHours(Date.parse(instant) - Date.parse(timer.startedAt));
}

/** After more than a day the timer was probably forgotten, so the user gives the end. */
export function needsEndTime(timer: WearTimer, instant: string): boolean {
  return Date.parse(instant) - Date.parse(timer.startedAt) > MAX_UNCONFIRMED_WEAR_HOURS * HOUR_MS;
}

/** Converts the `end` that the user picked to an instant, which must lie between the timer's start and `now`. */
export function resolveWearEnd(timer: WearTimer, end: LocalDateTime, now: Now): string {
  const endMs = toInstant(end, now.timeZone).getTime();
  if (endMs <= Date.parse(timer.startedAt)) throw new ValidationError({ end: 'Choose a time after you put it on.' });
  if (endMs > Date.parse(now.instant)) throw new ValidationError({ end: 'That time hasn’t come yet.' });
  return new Date(endMs).toISOString();
}

/** Splits the wear at each midnight of `timeZone`. The days add up to the rounded total, and include the start day. */
export function splitWearByDay(timer: WearTimer, endedAt: string, timeZone: string): DailyWear[] {
  function getHoursBefore(day: Day): number {
    const midnightMs = toInstant(joinDayAndTime(day, '00:00'), timeZone).getTime();
    return toRoundedHours(Math.min(midnightMs, Date.parse(endedAt)) - Date.parse(timer.startedAt));
  }

  const start = toLocalDay(timer.startedAt, timeZone);
  const days = listDays({ start, end: getLaterDay(start, toLocalDay(endedAt, timeZone)) });
  return days.map((day) => ({ day, hours: getHoursBefore(addDays(day, 1)) - getHoursBefore(day) }));
}
