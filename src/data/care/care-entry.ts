import { z } from 'zod';
import {
  COMPRESSION_HOURS_STEP,
  MAX_DAILY_COMPRESSION_HOURS,
  MAX_DURATION_MINUTES,
  MAX_QUESTION_COUNT,
} from '@/constants/limits';
import { AREAS, CARE_TYPES, type CareType } from '@/constants/vocabulary';
import type { LocalDateTime } from '../dates/local-time';
import { createLevelSchema, idSchema, localDateTimeSchema, noteSchema, shortTextSchema } from '../field-schemas';
import { formatInteger } from '../format/numbers';

const HOURS_RANGE_MESSAGE = `Enter the hours as a number from 0 to ${MAX_DAILY_COMPRESSION_HOURS}, like 7.5.`;
const DURATION_MESSAGE = `Enter whole minutes in digits only, up to ${formatInteger(MAX_DURATION_MINUTES)}.`;
const COMFORT_MESSAGE = 'Choose how comfortable it was.';

const REQUIRED_COMPRESSION_FIELDS = [
  ['garment', 'Say which garment you wore.'],
  ['area', 'Choose the main area.'],
  ['hoursWorn', 'Enter the hours you wore it.'],
  ['comfort', COMFORT_MESSAGE],
] as const;

export const careEntrySchema = z
  .object({
    id: idSchema,
    date: localDateTimeSchema,
    type: z.enum(CARE_TYPES),
    durationMin: z
      .int(DURATION_MESSAGE)
      .min(0, DURATION_MESSAGE)
      .max(MAX_DURATION_MINUTES, DURATION_MESSAGE)
      .nullable(),
    /** The garment's name when the entry was made. */
    garment: shortTextSchema.nullable(),
    /** Set when the entry was made with a saved garment. */
    garmentId: idSchema.nullable().default(null),
    area: z.enum(AREAS).nullable(),
    hoursWorn: z
      .number(HOURS_RANGE_MESSAGE)
      .min(0, HOURS_RANGE_MESSAGE)
      .max(MAX_DAILY_COMPRESSION_HOURS, HOURS_RANGE_MESSAGE)
      .refine(
        (hours) => Number.isInteger(hours / COMPRESSION_HOURS_STEP),
        `Hours go in steps of ${COMPRESSION_HOURS_STEP}, like 7 or 7.5.`,
      )
      .nullable(),
    comfort: createLevelSchema(COMFORT_MESSAGE).nullable(),
    routineId: idSchema.nullable(),
    questions: z
      .array(shortTextSchema)
      .max(MAX_QUESTION_COUNT, `An appointment holds up to ${MAX_QUESTION_COUNT} questions.`),
    note: noteSchema,
  })
  .superRefine((entry, context) => {
    if (entry.type === 'compression') {
      for (const [field, message] of REQUIRED_COMPRESSION_FIELDS) {
        if (entry[field] === null) context.addIssue({ code: 'custom', path: [field], message });
      }
    } else if (entry.hoursWorn !== null) {
      context.addIssue({ code: 'custom', path: ['hoursWorn'], message: 'Only compression has hours worn.' });
    }
  });

export type CareEntry = z.infer<typeof careEntrySchema>;

/** Returns an entry with every optional field empty. */
export function createCareEntry(id: string, type: CareType, date: LocalDateTime): CareEntry {
  return {
    id,
    date,
    type,
    durationMin: null,
    garment: null,
    garmentId: null,
    area: null,
    hoursWorn: null,
    comfort: null,
    routineId: null,
    questions: [],
    note: '',
  };
}
