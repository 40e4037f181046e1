import { MIN_GROUP_DAY_COUNT } from '@/constants/trends';
import type { Symptom } from '@/constants/vocabulary';
import { listValues, type DayLog } from './day-log';
import { omitNulls, sumValues, type Average } from './statistics';

interface RatingGroup extends Average {
  squaredDeviationSum: number;
}

/** A symptom on the rated days that have a factor, against the other rated days. */
export interface Comparison {
  withFactor: RatingGroup;
  withoutFactor: RatingGroup;
}

function summarizeGroup(logs: readonly DayLog[], symptom: Symptom): RatingGroup | null {
  const ratings = omitNulls(listValues(logs, symptom));
  if (ratings.length < MIN_GROUP_DAY_COUNT) return null;
  const mean = sumValues(ratings) / ratings.length;
  return { mean, count: ratings.length, squaredDeviationSum: sumValues(ratings.map((rating) => (rating - mean) ** 2)) };
}

/** Returns `null` unless each group has `MIN_GROUP_DAY_COUNT` rated days. */
export function compareDays(
  logs: readonly DayLog[],
  symptom: Symptom,
  hasFactor: (log: DayLog) => boolean,
): Comparison | null {
  const withFactor = summarizeGroup(logs.filter(hasFactor), symptom);
  const withoutFactor = summarizeGroup(
    logs.filter((log) => !hasFactor(log)),
    symptom,
  );
  return withFactor && withoutFactor && { withFactor, withoutFactor };
}
