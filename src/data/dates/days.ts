import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type Day = string;

/** Both `start` and `end` are inclusive. */
export interface DayRange {
  start: Day;
  end: Day;
}

/** Sorts after every stored day. */
export const MAX_DAY: Day = '9999-12-31';

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(addDaysToDate(parseISO(day), dayCount));
}

export function addMonths(day: Day, monthCount: number): Day {
  return toDay(addMonthsToDate(parseISO(day), monthCount));
}

/** Positive when `to` is after `from`. */
export function getDayDifference(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(day: Day): number {
  return getISODay(parseISO(day));
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function getRangeEndingOn(end: Day, dayCount: number): DayRange {
  return { start: addDays(end, 1 - dayCount), end };
}

export function getMonthRange(day: Day): DayRange {
  return { start: `${day.slice(0, 7)}-01`, end: toDay(endOfMonth(parseISO(day))) };
}

export function countDays(range: DayRange): number {
  return getDayDifference(range.start, range.end) + 1;
}

export function isDayInRange(day: Day, range: DayRange): boolean {
  return range.start <= day && day <= range.end;
}

/** Returns no days when `range.end` is before `range.start`. */
export function listDays(range: DayRange): Day[] {
  if (range.end < range.start) return [];
  return eachDayOfInterval({ start: parseISO(range.start), end: parseISO(range.end) }).map(toDay);
}

export function isSameYear(first: Day, second: Day): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}
