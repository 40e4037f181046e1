/** The stored values of each enumeration. Array order is the order of ties and of summaries. */

export const SYMPTOMS = ['pain', 'swelling', 'heaviness', 'tenderness', 'fatigue', 'energy'] as const;
export type Symptom = (typeof SYMPTOMS)[number];

/** Every 0–10 value of a check-in. */
export const RATINGS = [...SYMPTOMS, 'impact'] as const;
export type Rating = (typeof RATINGS)[number];

export const AREAS = ['thighs', 'knees', 'calves', 'ankles', 'hips', 'arms'] as const;
export type Area = (typeof AREAS)[number];

export const BODY_SIDES = ['left', 'right'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export const SIDES = [...BODY_SIDES, 'both'] as const;
export type Side = (typeof SIDES)[number];

export const NAMED_TRIGGERS = ['heat', 'standing', 'travel', 'sleep', 'stress', 'cycle', 'activity'] as const;
export type NamedTrigger = (typeof NAMED_TRIGGERS)[number];

export const TRIGGERS = [...NAMED_TRIGGERS, 'other'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const CARE_TYPES = [
  'compression',
  'movement',
  'elevation',
  'physio',
  'mld',
  'pump',
  'water_exercise',
  'appointment',
  'note',
] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const REMINDER_TYPES = ['checkin', 'compression', 'elevation', 'appointment_prep'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const REPORT_SECTIONS = [
  'symptoms',
  'flares',
  'triggers',
  'compression',
  'careLog',
  'notes',
  'questions',
  'careRecord',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const LIPEDEMA_STATUSES = ['diagnosed', 'suspected', 'undisclosed'] as const;
export type LipedemaStatus = (typeof LIPEDEMA_STATUSES)[number];

export const HOURS_FORMATS = ['decimal', 'hoursAndMinutes'] as const;
export type HoursFormat = (typeof HOURS_FORMATS)[number];
