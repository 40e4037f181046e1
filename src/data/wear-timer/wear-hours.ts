import { COMPRESSION_HOURS_STEP } from '@/constants/limits';
import { addDays, getLaterDay, listDays, type Day } from '../dates/days';
import { getDay, joinDayAndTime, toInstant, toLocalDateTime, type LocalDateTime } from '../dates/local-time';
import { ValidationError } from '../validation';
import type { WearTimer } from './wear-timer';

const HOUR_MS = 60 * 60 * 1000;
const MAX_UNCONFIRMED_WEAR_HOURS = 24;

export interface DailyWear {
  day: Day;
  hours: number;
}

function toRoundedHours(durationMs: number): number {
  return Math.round(Math.max(0, durationMs) / HOUR_MS / COMPRESSION_HOURS_STEP) * COMPRESSION_HOURS_STEP;
}

export function getTimerStart(timer: WearTimer): LocalDateTime {
  return toLocalDateTime(new Date(timer.startedAt), timer.timeZone);
}

export function getElapsedHours(timer: WearTimer, instant: string): number {
  return toRoundedHours(Date.parse(instant) - Date.parse(timer.startedAt));
}

/** After more than a day the timer was probably forgotten, so the user gives the end. */
export function needsEndTime(timer: WearTimer, instant: string): boolean {
  return Date.parse(instant) - Date.parse(timer.startedAt) > MAX_UNCONFIRMED_WEAR_HOURS * HOUR_MS;
}

/** Converts the `end` that the user picked to an instant, which must lie between the timer's start and `nowInstant`. */
export function resolveWearEnd(timer: WearTimer, end: LocalDateTime, nowInstant: string): string {
  const endMs = toInstant(end, timer.timeZone).getTime();
  if (endMs <= Date.parse(timer.startedAt)) throw new ValidationError({ end: 'Choose a time after you put it on.' });
  if (endMs > Date.parse(nowInstant)) throw new ValidationError({ end: 'That time hasn’t come yet.' });
  return new Date(endMs).toISOString();
}

/** Splits the wear at each midnight of the timer's time zone. The start day is always included. */
export function splitWearByDay(timer: WearTimer, endedAt: string): DailyWear[] {
  const getMidnightMs = (day: Day): number => toInstant(joinDayAndTime(day, '00:00'), timer.timeZone).getTime();
  const start = getDay(getTimerStart(timer));
  const end = getLaterDay(start, getDay(toLocalDateTime(new Date(endedAt), timer.timeZone)));
  return listDays({ start, end }).map((day) => {
    const fromMs = Math.max(Date.parse(timer.startedAt), getMidnightMs(day));
    const toMs = Math.min(Date.parse(endedAt), getMidnightMs(addDays(day, 1)));
    return { day, hours: toRoundedHours(toMs - fromMs) };
  });
}
