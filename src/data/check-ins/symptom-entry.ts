import { z } from 'zod';
import { NAMED_TRIGGERS, RATINGS } from '@/constants/vocabulary';
import {
  areaMarksSchema,
  createLevelSchema,
  daySchema,
  hasNoDuplicates,
  idSchema,
  instantSchema,
  noteSchema,
  ratingSchema,
} from '../field-schemas';

/** The stored record of one day's check-in. A `null` rating is "Not rated"; 0 is a value. */
export const symptomEntrySchema = z.object({
  id: idSchema,
  date: daySchema,
  pain: ratingSchema.nullable(),
  swelling: ratingSchema.nullable(),
  heaviness: ratingSchema.nullable(),
  tenderness: ratingSchema.nullable(),
  fatigue: ratingSchema.nullable(),
  energy: ratingSchema.nullable(),
  impact: ratingSchema.nullable().default(null),
  mood: createLevelSchema('Choose a mood.').nullable(),
  bruising: z.boolean(),
  areas: areaMarksSchema,
  triggers: z.array(z.enum(NAMED_TRIGGERS)).refine(hasNoDuplicates, 'Choose each trigger only once.'),
  note: noteSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type SymptomEntry = z.infer<typeof symptomEntrySchema>;

export type CheckInDraft = Omit<SymptomEntry, 'id' | 'date' | 'createdAt' | 'updatedAt'>;

export const EMPTY_CHECK_IN: CheckInDraft = {
  pain: null,
  swelling: null,
  heaviness: null,
  tenderness: null,
  fatigue: null,
  energy: null,
  impact: null,
  mood: null,
  bruising: false,
  areas: [],
  triggers: [],
  note: '',
};

export function toCheckInDraft({ id, date, createdAt, updatedAt, ...draft }: SymptomEntry): CheckInDraft {
  return draft;
}

export function isCheckInEmpty(draft: CheckInDraft): boolean {
  return (
    RATINGS.every((rating) => draft[rating] === null) &&
    draft.mood === null &&
    !draft.bruising &&
    draft.areas.length === 0 &&
    draft.triggers.length === 0 &&
    draft.note.trim() === ''
  );
}

/** Returns what "Same as yesterday" saves, or `null` if `entry` holds only a note or triggers. */
export function copyCheckIn(entry: SymptomEntry): CheckInDraft | null {
  const copy = { ...toCheckInDraft(entry), triggers: [], note: '' };
  return isCheckInEmpty(copy) ? null : copy;
}
