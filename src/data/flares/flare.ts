import { z } from 'zod';
import { MAX_CARE_STEP_COUNT } from '@/constants/limits';
import { TRIGGERS } from '@/constants/vocabulary';
import { getLaterDay, type Day, type DayRange } from '../dates/days';
import {
  areaMarksSchema,
  createLevelSchema,
  daySchema,
  END_BEFORE_START_MESSAGE,
  hasNoDuplicates,
  idSchema,
  instantSchema,
  noteSchema,
  shortTextSchema,
} from '../field-schemas';

/** A flare is active while `endDate` is `null`. */
export const flareSchema = z
  .object({
    id: idSchema,
    startDate: daySchema,
    endDate: daySchema.nullable(),
    intensity: createLevelSchema('Choose how intense it is.'),
    areas: areaMarksSchema,
    triggers: z.array(z.enum(TRIGGERS)).refine(hasNoDuplicates, 'Choose each trigger only once.'),
    otherTrigger: shortTextSchema.nullable(),
    careSteps: z.array(shortTextSchema).max(MAX_CARE_STEP_COUNT, `Keep this to ${MAX_CARE_STEP_COUNT} steps.`),
    note: noteSchema,
    updatedAt: instantSchema,
  })
  .refine((flare) => flare.endDate === null || flare.endDate >= flare.startDate, {
    path: ['endDate'],
    error: END_BEFORE_START_MESSAGE,
    // Zod skips a refinement once any field is invalid; the editor shows all messages together.
    when: ({ value }) => flareDatesSchema.safeParse(value).success,
  })
  .refine((flare) => !flare.triggers.includes('other') || Boolean(flare.otherTrigger?.trim()), {
    path: ['otherTrigger'],
    error: 'Say what the other trigger was.',
  });

const flareDatesSchema = z.object({ startDate: daySchema, endDate: daySchema.nullable() });

export type Flare = z.infer<typeof flareSchema>;

/** An active flare covers its start day even when travel has put that day after `today`. */
export function getFlareRange(flare: Flare, today: Day): DayRange {
  return { start: flare.startDate, end: flare.endDate ?? getLaterDay(flare.startDate, today) };
}
