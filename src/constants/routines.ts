/** In display order. */
export const ROUTINE_CATEGORIES = ['heavy_legs', 'mobility', 'breathing', 'elevation'] as const;
export const ROUTINE_POSITIONS = ['seated', 'supine', 'elevated', 'standing'] as const;
export const STEP_SIDES = ['both', 'right', 'left'] as const;

export type RoutineCategory = (typeof ROUTINE_CATEGORIES)[number];
export type RoutinePosition = (typeof ROUTINE_POSITIONS)[number];
export type StepSide = (typeof STEP_SIDES)[number];

/** Applies to a catalog request, and to a download or stream that makes no progress. */
export const NETWORK_TIMEOUT_MS = 10_000;

/** Equals the `max-age` of `GET /routines`. */
export const CATALOG_STALE_TIME_MS = 300_000;

export const VIDEO_ASPECT_RATIO = 4 / 3;

export const ROUTINE_CATEGORY_LABELS: Record<RoutineCategory, string> = {
  heavy_legs: 'Heavy legs',
  mobility: 'Mobility',
  breathing: 'Breathing',
  elevation: 'Elevation',
};

export const STEP_SIDE_LABELS: Record<StepSide, string | null> = { both: null, right: 'Right leg', left: 'Left leg' };

export const CONNECT_MESSAGE = 'Connect to stream this routine.';

export const SAFETY_HEADLINE = 'Stop if anything feels sharp, sudden or unusual.';

export const SAFETY_SECTIONS = [
  {
    heading: 'Your pace',
    text: 'Go at your own pace and keep breathing. Smaller movements count, and so does resting. If your joints are very flexible or your knees are sore, stay in an easy range and keep your knees soft.',
  },
  {
    heading: 'When not to start',
    text: 'Don’t start if a leg is newly hot, red or darker than usual, or suddenly more swollen or painful, or if you feel feverish. Get medical advice today. For chest pain, sudden breathlessness or fainting, call emergency services.',
  },
  {
    heading: 'When to ask first',
    text: 'Check with your clinician first if you are pregnant, have had recent surgery or a blood clot, or have a heart, lung or circulation condition. If you wear compression, follow the advice you were given.',
  },
];

export const AFTER_LYING_MESSAGE = 'Roll to your side and sit for a moment before you stand.';

const LYING_CAUTION =
  'If lying flat is uncomfortable or makes breathing harder, or you are more than 16 weeks pregnant, choose a seated routine.';

interface PositionGuide {
  label: string;
  equipment: string;
  setup: string;
  cautions: readonly string[];
}

export const POSITION_GUIDES: Record<RoutinePosition, PositionGuide> = {
  seated: {
    label: 'Seated',
    equipment: 'A steady chair',
    setup: 'Sit on a steady chair with no wheels, feet flat on the floor.',
    cautions: ['If you feel light-headed, pause and breathe normally.'],
  },
  supine: {
    label: 'Lying down',
    equipment: 'Your bed and a pillow',
    setup: 'Lie on your bed with a pillow under your head.',
    cautions: [LYING_CAUTION],
  },
  elevated: {
    label: 'Lying down',
    equipment: 'A wedge or firm pillows',
    setup: 'Lie on your bed and rest your lower legs on a wedge or firm pillows.',
    cautions: [LYING_CAUTION, 'Lower your legs if your feet tingle, hurt or go numb.'],
  },
  standing: {
    label: 'Standing',
    equipment: 'A chair to hold',
    setup: 'Stand behind a chair that cannot slide or tip, on a non-slip floor. A countertop works too.',
    cautions: ['Keep holding on. Sit down if you feel dizzy or unsteady.'],
  },
};
