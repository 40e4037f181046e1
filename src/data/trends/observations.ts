import {
  FACTORS,
  MAX_OBSERVATION_COUNT,
  MIN_OBSERVATION_DIFFERENCE,
  MIN_OBSERVATION_SCORE,
  MIN_POOLED_DEVIATION,
  type Factor,
} from '@/constants/trends';
import { SYMPTOMS, type Symptom } from '@/constants/vocabulary';
import { compareDays } from './comparison';
import { isFlareDay, listValues, reachesCompressionThreshold, type DayLog } from './day-log';
import { omitNulls } from './statistics';

/** Absorbs floating-point error at a threshold and in a tie. */
const TOLERANCE = 1e-9;

export interface Observation {
  factor: Factor;
  symptom: Symptom;
  /** The mean with the factor, minus the mean without it. */
  difference: number;
  score: number;
  dayCountWith: number;
  dayCountWithout: number;
  /** How many of the `dayCountWith` days are flare days. */
  flareDayCount: number;
}

function hasFactor(log: DayLog, factor: Factor): boolean {
  if (factor === 'compression') return reachesCompressionThreshold(log);
  return Boolean(log.checkIn?.triggers.includes(factor)) || log.flares.some((flare) => flare.triggers.includes(factor));
}

function findObservation(logs: readonly DayLog[], factor: Factor, symptom: Symptom): Observation | null {
  const comparison = compareDays(logs, symptom, (log) => hasFactor(log, factor));
  if (!comparison) return null;
  const { withFactor, withoutFactor } = comparison;
  const difference = withFactor.mean - withoutFactor.mean;
  const pooledVariance =
    (withFactor.squaredDeviationSum + withoutFactor.squaredDeviationSum) / (withFactor.count + withoutFactor.count - 2);
  const deviation = Math.max(MIN_POOLED_DEVIATION, Math.sqrt(pooledVariance));
  const score = Math.abs(difference) / (deviation * Math.sqrt(1 / withFactor.count + 1 / withoutFactor.count));
  if (Math.abs(difference) < MIN_OBSERVATION_DIFFERENCE - TOLERANCE) return null;
  if (score < MIN_OBSERVATION_SCORE - TOLERANCE) return null;

  const flareLogs = logs.filter((log) => isFlareDay(log) && hasFactor(log, factor));
  return {
    factor,
    symptom,
    difference,
    score,
    dayCountWith: withFactor.count,
    dayCountWithout: withoutFactor.count,
    flareDayCount: omitNulls(listValues(flareLogs, symptom)).length,
  };
}

/** Ties keep the order of `candidates`. */
function takeHighestScores(candidates: readonly Observation[], count: number): Observation[] {
  const remaining = [...candidates];
  const taken: Observation[] = [];
  while (taken.length < count && remaining.length > 0) {
    const highestScore = Math.max(...remaining.map(({ score }) => score));
    const index = remaining.findIndex(({ score }) => score >= highestScore - TOLERANCE);
    taken.push(...remaining.splice(index, 1));
  }
  return taken;
}

/** Returns the strongest observations, at most one for each factor. See docs/formulas.md. */
export function findObservations(logs: readonly DayLog[]): Observation[] {
  const strongestByFactor = FACTORS.flatMap((factor) =>
    takeHighestScores(
      SYMPTOMS.flatMap((symptom) => findObservation(logs, factor, symptom) ?? []),
      1,
    ),
  );
  return takeHighestScores(strongestByFactor, MAX_OBSERVATION_COUNT);
}
