import { z } from 'zod';
import { ROUTINE_CATEGORIES, ROUTINE_POSITIONS, STEP_SIDES } from '@/constants/routines';
import { idSchema } from '../field-schemas';

const mediaUrlSchema = z.url({ protocol: /^https?$/ });

const stepSchema = z.object({
  name: z.string().min(1),
  position: z.enum(ROUTINE_POSITIONS),
  side: z.enum(STEP_SIDES),
  cue: z.string(),
  easierOption: z.string(),
  startSec: z.int().nonnegative(),
  readySec: z.int().nonnegative(),
  moveSec: z.int().positive(),
});

export type RoutineStep = z.infer<typeof stepSchema>;

export function getStepDurationSec(step: RoutineStep): number {
  return step.readySec + step.moveSec;
}

function areStepsContiguous(steps: readonly RoutineStep[], durationSec: number): boolean {
  let endSec = 0;
  for (const step of steps) {
    if (step.startSec !== endSec) return false;
    endSec += getStepDurationSec(step);
  }
  return endSec === durationSec;
}

export const routineSchema = z
  .object({
    id: idSchema,
    title: z.string().min(1),
    category: z.enum(ROUTINE_CATEGORIES),
    durationSec: z.int().positive(),
    videoUrl: mediaUrlSchema,
    thumbUrl: mediaUrlSchema,
    premium: z.boolean(),
    version: z.int(),
    sizeBytes: z.int().positive(),
    description: z.string(),
    steps: z.array(stepSchema),
  })
  .refine(
    ({ steps, durationSec }) => areStepsContiguous(steps, durationSec),
    'steps must be contiguous from 0 to durationSec',
  );

export type Routine = z.infer<typeof routineSchema>;
