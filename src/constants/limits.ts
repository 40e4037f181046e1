export const MAX_NOTE_LENGTH = 1000;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_QUESTION_COUNT = 30;
export const MAX_CARE_STEP_COUNT = 30;
export const MAX_DURATION_MINUTES = 1440;

export const MAX_DAILY_COMPRESSION_HOURS = 24;
export const COMPRESSION_HOURS_STEP = 0.5;

/** Symptoms and impact are rated from 0 to this value. */
export const MAX_RATING = 10;
/** Mood, flare intensity and garment comfort are rated from 1 to this value. */
export const MAX_LEVEL = 5;

/** From this day of an active flare, Today asks whether the flare is still going. */
export const FLARE_FOLLOW_UP_DAY = 7;

export const DEFAULT_GARMENT_REPLACEMENT_MONTHS = 6;
export const MAX_GARMENT_REPLACEMENT_MONTHS = 36;

export const MAX_REPORT_DAY_COUNT = 365;

/** A second press within this interval belongs to the first. */
export const DOUBLE_PRESS_INTERVAL_MS = 400;
