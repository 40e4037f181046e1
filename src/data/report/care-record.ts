import { getMonthRange, isDayInRange, type DayRange } from '../dates/days';
import { summarizeCare, type CareSummary } from '../trends/care-summary';
import { isFlareDay, listValues, type DayLog } from '../trends/day-log';
import { computeAverage, countMatches, type Average } from '../trends/statistics';

export interface CarePeriod extends CareSummary {
  dayCount: number;
  flareDayCount: number;
  pain: Average | null;
  impact: Average | null;
}

export interface CareRecordMonth extends CarePeriod {
  /** The days of the month that are inside the report's range. */
  range: DayRange;
  isPartial: boolean;
}

export function summarizePeriod(logs: readonly DayLog[]): CarePeriod {
  return {
    ...summarizeCare(logs),
    dayCount: logs.length,
    flareDayCount: countMatches(logs, isFlareDay),
    pain: computeAverage(listValues(logs, 'pain')),
    impact: computeAverage(listValues(logs, 'impact')),
  };
}

/** Returns one row for each calendar month that `logs`, which are consecutive days, touch. */
export function computeCareRecord(logs: readonly DayLog[]): CareRecordMonth[] {
  const firstLogs = logs.filter((log, index) => index === 0 || log.day.endsWith('-01'));
  return firstLogs.map(({ day: start }) => {
    const month = getMonthRange(start);
    const monthLogs = logs.filter((log) => isDayInRange(log.day, month));
    const end = monthLogs.at(-1)?.day ?? start;
    return { ...summarizePeriod(monthLogs), range: { start, end }, isPartial: start > month.start || end < month.end };
  });
}
