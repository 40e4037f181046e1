import {
  COMPARED_SYMPTOMS,
  METRICS,
  MOVING_AVERAGE_DAY_COUNT,
  type ComparedSymptom,
  type Metric,
} from '@/constants/trends';
import { AREAS, TRIGGERS, type Area, type Trigger } from '@/constants/vocabulary';
import type { SymptomEntry } from '../check-ins/symptom-entry';
import { addDays, countDays, type Day, type DayRange } from '../dates/days';
import type { Flare } from '../flares/flare';
import { summarizeCare, type CareSummary } from './care-summary';
import { compareDays, type Comparison } from './comparison';
import {
  createDayLogs,
  isFlareDay,
  listValues,
  reachesCompressionThreshold,
  type DayLog,
  type TrendRecords,
} from './day-log';
import { findObservations, type Observation } from './observations';
import { computeSeries, listFlareSpans, type DaySpan, type Series } from './series';
import { computeAverage, countMatches, listCountedKeys, buildRecord, type Average } from './statistics';

/** Check-ins that mark an area. A mark on both sides counts once in each field. */
interface AreaDayCount {
  either: number;
  left: number;
  right: number;
}

export interface Trends {
  range: DayRange;
  logs: DayLog[];
  checkInCount: number;
  bruisingDayCount: number;
  series: Record<Metric, Series>;
  /** For the period of equal length that ends the day before `range`. */
  previousAverages: Record<Metric, Average | null>;
  /** The flares that overlap `range`, in the order of their first day within it. */
  flares: Flare[];
  flareDayCount: number;
  flareSpans: DaySpan[];
  triggerCounts: Record<Trigger, number>;
  areaDayCounts: Record<Area, AreaDayCount>;
  compressionComparisons: Record<ComparedSymptom, Comparison | null>;
  care: CareSummary;
  observations: Observation[];
}

/** Returns `range` extended by the days that the previous period and the first moving average read. */
export function getLookBackRange(range: DayRange): DayRange {
  return { start: addDays(range.start, -Math.max(countDays(range), MOVING_AVERAGE_DAY_COUNT - 1)), end: range.end };
}

function countAreaDays(checkIns: readonly SymptomEntry[], area: Area): AreaDayCount {
  const marks = checkIns.flatMap((checkIn) => checkIn.areas.filter((mark) => mark.area === area));
  return {
    either: marks.length,
    left: countMatches(marks, (mark) => mark.side !== 'right'),
    right: countMatches(marks, (mark) => mark.side !== 'left'),
  };
}

/** Check-ins before `range` affect only the moving averages and `previousAverages`. */
export function computeTrends(records: TrendRecords, range: DayRange, today: Day): Trends {
  const dayCount = countDays(range);
  const extendedLogs = createDayLogs(records, getLookBackRange(range), today);
  const logs = extendedLogs.slice(-dayCount);
  const earlierLogs = extendedLogs.slice(0, -dayCount);
  const checkIns = logs.flatMap((log) => log.checkIn ?? []);
  const flares = [...new Set(logs.flatMap((log) => log.flares))];
  return {
    range,
    logs,
    checkInCount: checkIns.length,
    bruisingDayCount: countMatches(checkIns, (checkIn) => checkIn.bruising),
    series: buildRecord(METRICS, (metric) => computeSeries(logs, earlierLogs, metric)),
    previousAverages: buildRecord(METRICS, (metric) =>
      computeAverage(listValues(earlierLogs.slice(-dayCount), metric)),
    ),
    flares,
    flareDayCount: countMatches(logs, isFlareDay),
    flareSpans: listFlareSpans(logs),
    triggerCounts: buildRecord(TRIGGERS, (trigger) =>
      countMatches(flares, (flare) => flare.triggers.includes(trigger)),
    ),
    areaDayCounts: buildRecord(AREAS, (area) => countAreaDays(checkIns, area)),
    compressionComparisons: buildRecord(COMPARED_SYMPTOMS, (symptom) =>
      compareDays(logs, symptom, reachesCompressionThreshold),
    ),
    care: summarizeCare(logs),
    observations: findObservations(logs),
  };
}

/** Returns the triggers that a flare in the range carries, the most frequent first. */
export function listLoggedTriggers({ triggerCounts }: Trends): Trigger[] {
  return listCountedKeys(TRIGGERS, triggerCounts);
}
