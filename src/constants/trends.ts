import { RATING_LABELS } from './labels';
import { MAX_LEVEL, MAX_RATING } from './limits';
import { CARE_TYPES, NAMED_TRIGGERS, RATINGS } from './vocabulary';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
/** Longer ranges need Plus. */
export const FREE_TREND_DAY_COUNT = 7;
export const DEFAULT_PLUS_TREND_DAY_COUNT = 30;
export const MIN_TREND_CHECK_IN_COUNT = 5;

export const MOVING_AVERAGE_DAY_COUNT = 7;
export const COMPRESSION_THRESHOLD_HOURS = 6;
/** The fewest rated days on each side of a comparison. */
export const MIN_GROUP_DAY_COUNT = 3;

export const MIN_OBSERVATION_DIFFERENCE = 1;
export const MIN_OBSERVATION_SCORE = 3;
/** Keeps the score finite when every rating in a group is the same. */
export const MIN_POOLED_DEVIATION = 0.5;
export const MAX_OBSERVATION_COUNT = 3;

/** Every check-in value that has a chart. */
export const METRICS = [...RATINGS, 'mood'] as const;
export type Metric = (typeof METRICS)[number];

export const METRIC_LABELS: Record<Metric, string> = { ...RATING_LABELS, mood: 'Mood' };

/** How to read the metrics whose name or direction is not self-evident. */
export const METRIC_HINTS: Partial<Record<Metric, string>> = {
  energy: '10 is full',
  impact: 'got in the way of my day',
  mood: '5 is very good',
};

export interface Scale {
  minimum: number;
  maximum: number;
}

export const RATING_SCALE: Scale = { minimum: 0, maximum: MAX_RATING };
export const MOOD_SCALE: Scale = { minimum: 1, maximum: MAX_LEVEL };

export const COMPARED_SYMPTOMS = ['heaviness', 'pain'] as const;
export type ComparedSymptom = (typeof COMPARED_SYMPTOMS)[number];

/** What an observation splits days by. Array order is the order of ties. */
export const FACTORS = [...NAMED_TRIGGERS, 'compression'] as const;
export type Factor = (typeof FACTORS)[number];

/** The care types that are counted in sessions. Compression is counted in days, and a note is not care. */
export const SESSION_TYPES = CARE_TYPES.filter((type) => type !== 'compression' && type !== 'note');
export type SessionType = (typeof SESSION_TYPES)[number];
