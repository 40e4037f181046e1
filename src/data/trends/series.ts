import { MOOD_SCALE, MOVING_AVERAGE_DAY_COUNT, RATING_SCALE, type Metric, type Scale } from '@/constants/trends';
import { isFlareDay, listValues, type DayLog } from './day-log';
import { computeAverage, omitNulls, type Average } from './statistics';

/** One metric over a range. `values` and `movingAverages` have one element for each calendar day. */
export interface Series {
  scale: Scale;
  values: (number | null)[];
  movingAverages: (number | null)[];
  /** `null` when no day is rated. */
  summary: (Average & { lowest: number; highest: number }) | null;
}

/** A run of consecutive days, as inclusive indexes into a range. */
export interface DaySpan {
  startIndex: number;
  endIndex: number;
}

/** `earlierLogs` are the days just before `logs`. Only the moving average reads them. */
export function computeSeries(logs: readonly DayLog[], earlierLogs: readonly DayLog[], metric: Metric): Series {
  const values = listValues(logs, metric);
  const extendedValues = [...listValues(earlierLogs, metric), ...values];
  const movingAverages = values.map((_value, index) => {
    const windowEnd = earlierLogs.length + index + 1;
    const windowStart = Math.max(0, windowEnd - MOVING_AVERAGE_DAY_COUNT);
    return computeAverage(extendedValues.slice(windowStart, windowEnd))?.mean ?? null;
  });
  const average = computeAverage(values);
  const ratings = omitNulls(values);
  return {
    scale: metric === 'mood' ? MOOD_SCALE : RATING_SCALE,
    values,
    movingAverages,
    summary: average && { ...average, lowest: Math.min(...ratings), highest: Math.max(...ratings) },
  };
}

/** Overlapping and adjacent flares form one span. */
export function listFlareSpans(logs: readonly DayLog[]): DaySpan[] {
  const spans: DaySpan[] = [];
  logs.forEach((log, index) => {
    if (!isFlareDay(log)) return;
    const lastSpan = spans.at(-1);
    if (lastSpan?.endIndex === index - 1) lastSpan.endIndex = index;
    else spans.push({ startIndex: index, endIndex: index });
  });
  return spans;
}
