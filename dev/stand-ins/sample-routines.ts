import type { Routine, RoutineStep } from '@/data/routines/routine';

export const SAMPLE_SERVER_URL = 'https://catalog.test';

const BREATHING_STEP: RoutineStep = {
  name: 'Belly breathing',
  position: 'seated',
  side: 'both',
  cue: 'Breathe in toward your hand.',
  easierOption: 'Breathe at your own pace.',
  startSec: 0,
  readySec: 10,
  moveSec: 50,
};

const KNEE_STEP: RoutineStep = {
  ...BREATHING_STEP,
  name: 'Knee lifts',
  cue: 'Lift your knee a little.',
  easierOption: 'Lift only the heel.',
};

/** Three steps of one minute each: breathing, then the right knee and the left. */
export function buildRoutine({ id = 'hl-01', version = 1, ...overrides }: Partial<Routine> = {}): Routine {
  return {
    id,
    title: 'Heavy legs, seated',
    category: 'heavy_legs',
    durationSec: 180,
    videoUrl: `${SAMPLE_SERVER_URL}/media/${id}-v${version}.mp4`,
    thumbUrl: `${SAMPLE_SERVER_URL}/media/${id}-v${version}.jpg`,
    premium: false,
    version,
    sizeBytes: 2_000_000,
    description: 'An unhurried sequence.',
    steps: [
      BREATHING_STEP,
      { ...KNEE_STEP, side: 'right', startSec: 60 },
      { ...KNEE_STEP, side: 'left', startSec: 120 },
    ],
    ...overrides,
  };
}

export const SEATED_ROUTINE = buildRoutine();
export const PREMIUM_ROUTINE = buildRoutine({ id: 'hl-03', title: 'Short break for legs', premium: true });
export const ELEVATED_ROUTINE = buildRoutine({
  id: 'el-01',
  title: 'Legs up, five minutes',
  category: 'elevation',
  durationSec: 300,
  steps: [{ ...BREATHING_STEP, name: 'Legs-up breathing', position: 'elevated', readySec: 30, moveSec: 270 }],
});

export const SAMPLE_ROUTINES = [SEATED_ROUTINE, PREMIUM_ROUTINE, ELEVATED_ROUTINE];
