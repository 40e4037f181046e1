import { DAYS_PER_WEEK } from '@/constants/units';
import { getIsoWeekday, type Day } from '../dates/days';

/** Arranges the `days` of a month in weeks that start on `firstWeekday`. `null` pads the first and last week. */
export function arrangeInWeeks<Item extends { day: Day }>(
  days: readonly Item[],
  firstWeekday: number,
): (Item | null)[][] {
  if (!days[0]) return [];
  const leadingCount = (getIsoWeekday(days[0].day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount] ?? null,
    ),
  );
}
