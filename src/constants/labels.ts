import type { Area, CareType, LipedemaStatus, Rating, Side, Trigger } from './vocabulary';

export const RATING_LABELS: Record<Rating, string> = {
  pain: 'Pain',
  swelling: 'Swelling',
  heaviness: 'Heaviness',
  tenderness: 'Tenderness',
  fatigue: 'Fatigue',
  energy: 'Energy',
  impact: 'Impact',
};

export const IMPACT_PROMPT = 'Got in the way of my day';

export const MOOD_LABELS: Record<number, string> = { 1: 'Very low', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Very good' };

export const AREA_LABELS: Record<Area, string> = {
  thighs: 'Thighs',
  knees: 'Knees',
  calves: 'Calves',
  ankles: 'Ankles',
  hips: 'Hips',
  arms: 'Arms',
};

export const SIDE_LABELS: Record<Side, string> = { left: 'Left', right: 'Right', both: 'Both' };

export const TRIGGER_LABELS: Record<Trigger, string> = {
  heat: 'Heat',
  standing: 'Standing',
  travel: 'Travel',
  sleep: 'Poor sleep',
  stress: 'Stress',
  cycle: 'Cycle',
  activity: 'Activity',
  other: 'Other',
};

export const CARE_TYPE_LABELS: Record<CareType, string> = {
  compression: 'Compression',
  movement: 'Movement',
  elevation: 'Elevation',
  physio: 'Physio',
  mld: 'Manual lymphatic drainage',
  pump: 'Pneumatic pump',
  water_exercise: 'Water exercise',
  appointment: 'Appointment',
  note: 'Note',
};

/** The checklist of the flare editor. A flare stores these as text, beside steps that the user typed. */
export const SUGGESTED_CARE_STEPS = ['Elevation', 'Compression', 'Rest', 'Gentle movement', 'Cooling'];

export const LIPEDEMA_STATUS_LABELS: Record<LipedemaStatus, string> = {
  diagnosed: 'Diagnosed',
  suspected: 'Suspected',
  undisclosed: 'Prefer not to say',
};

export const DISCLAIMER =
  'Lulltide does not diagnose, treat or give medical advice. Talk to a clinician about anything that worries you.';

export const FLARE_SAFETY_LINE =
  'If one leg is suddenly hot, red or much more swollen, or you have a fever, get medical advice today.';
