import { RATING_LABELS, TRIGGER_LABELS } from '@/constants/labels';
import { COMPRESSION_THRESHOLD_HOURS, METRIC_LABELS, type Factor, type Metric } from '@/constants/trends';
import type { DateFormatter } from '../format/date-formatter';
import { joinDetails } from '../format/descriptions';
import { formatCount, formatDecimal, formatHours } from '../format/numbers';
import { isFlareDay } from './day-log';
import type { Observation } from './observations';
import type { Trends } from './trends';

/** A whole number of hours reads the same in both hour formats. */
const COMPRESSION_THRESHOLD_LABEL = formatHours(COMPRESSION_THRESHOLD_HOURS, 'decimal');

export const COMPRESSION_GROUP_LABELS = {
  withFactor: `${COMPRESSION_THRESHOLD_LABEL} or more`,
  withoutFactor: `Under ${COMPRESSION_THRESHOLD_LABEL} or none logged`,
};

function describeFactor(factor: Factor): string {
  if (factor === 'compression') return `${COMPRESSION_GROUP_LABELS.withFactor} of compression`;
  return TRIGGER_LABELS[factor].toLowerCase();
}

function describeDifference({ symptom, factor, difference }: Observation): string {
  const size = formatDecimal(Math.abs(difference));
  const change = `${size} ${size === '1' ? 'point' : 'points'} ${difference > 0 ? 'higher' : 'lower'}`;
  return `${RATING_LABELS[symptom]} averaged ${change} on days with ${describeFactor(factor)} logged`;
}

export function describeObservation(observation: Observation): string {
  return `${describeDifference(observation)} — worth noting for your clinician.`;
}

/** 5 days with heat (all during flares), 21 without */
export function describeObservationDays({ factor, dayCountWith, dayCountWithout, flareDayCount }: Observation): string {
  const flareShare = flareDayCount === dayCountWith ? 'all' : flareDayCount || 'none';
  return `${dayCountWith} days with ${describeFactor(factor)} (${flareShare} during flares), ${dayCountWithout} without`;
}

/** The text that "Add to my questions" stores. It has no date, because a report prints it for any range. */
export function formatObservationQuestion(observation: Observation): string {
  return `${describeDifference(observation)}. Is that worth looking at?`;
}

/** The spoken summary of a chart. */
export function describeChart(trends: Trends, metric: Metric, formatter: DateFormatter): string {
  const { summary, scale } = trends.series[metric];
  const { start, end } = trends.range;
  const title = `${METRIC_LABELS[metric]} chart, ${formatter.formatLongDay(start)} to ${formatter.formatLongDay(end)}.`;
  if (!summary) return `${title} No days rated.`;
  return (
    `${title} Average ${formatDecimal(summary.mean)} of ${scale.maximum} over ${formatCount(summary.count, 'rated day')}. ` +
    `Lowest ${summary.lowest}, highest ${summary.highest}. ${formatCount(trends.flareDayCount, 'flare day')}.`
  );
}

/** The readout of day `index`, or `null` if the range has no such day. */
export function describeChartDay(
  trends: Trends,
  metric: Metric,
  index: number,
  formatter: DateFormatter,
): string | null {
  const log = trends.logs[index];
  if (!log) return null;
  const { values, movingAverages, scale } = trends.series[metric];
  const value = values[index] ?? null;
  const movingAverage = movingAverages[index] ?? null;
  return joinDetails([
    `${formatter.formatShortDay(log.day)}: ${value === null ? 'not rated' : `${value} of ${scale.maximum}`}`,
    movingAverage !== null && `average ${formatDecimal(movingAverage)}`,
    isFlareDay(log) && 'flare',
  ]);
}
