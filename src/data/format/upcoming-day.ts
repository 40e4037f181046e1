import { DAYS_PER_WEEK } from '@/constants/units';
import { getDayDifference, type Day } from '../dates/days';

interface DayFormats {
  formatWeekday: (day: Day) => string;
  formatDate: (day: Day) => string;
  /** Precedes a weekday or a date, but not "today" or "tomorrow". */
  prefix?: string;
}

/** Returns "today", "tomorrow", the weekday if `day` is less than a week after `today`, or else the date. */
export function describeUpcomingDay(
  day: Day,
  today: Day,
  { formatWeekday, formatDate, prefix = '' }: DayFormats,
): string {
  const dayDifference = getDayDifference(today, day);
  if (dayDifference === 0) return 'today';
  if (dayDifference === 1) return 'tomorrow';
  return prefix + (dayDifference < DAYS_PER_WEEK ? formatWeekday(day) : formatDate(day));
}
