import { getIsoWeekday, type Day } from '../dates/days';

const WEEK_LENGTH = 7;

/** Arranges the `days` of a month in weeks that start on `firstWeekday`. `null` pads the first and last week. */
export function arrangeInWeeks<Item extends { day: Day }>(
  days: readonly Item[],
  firstWeekday: number,
): (Item | null)[][] {
  if (!days[0]) return [];
  const leadingCount = (getIsoWeekday(days[0].day) - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  const weekCount = Math.ceil((leadingCount + days.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: WEEK_LENGTH },
      (_day, dayIndex) => days[weekIndex * WEEK_LENGTH + dayIndex - leadingCount] ?? null,
    ),
  );
}
