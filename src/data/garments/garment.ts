import { z } from 'zod';
import { MAX_GARMENT_REPLACEMENT_MONTHS } from '@/constants/limits';
import { AREAS } from '@/constants/vocabulary';
import { addMonths, type Day } from '../dates/days';
import { daySchema, idSchema, shortTextSchema } from '../field-schemas';

const MONTHS_MESSAGE = `Enter whole months, from 1 to ${MAX_GARMENT_REPLACEMENT_MONTHS}.`;

export const garmentSchema = z.object({
  id: idSchema,
  name: shortTextSchema.min(1, 'Give the garment a name.'),
  area: z.enum(AREAS, 'Choose the main area.'),
  /** As printed on the garment's label. */
  compressionClass: shortTextSchema.nullable(),
  firstWornOn: daySchema,
  replacementMonths: z.int(MONTHS_MESSAGE).min(1, MONTHS_MESSAGE).max(MAX_GARMENT_REPLACEMENT_MONTHS, MONTHS_MESSAGE),
  retired: z.boolean(),
  /** The due date whose replacement note was dismissed. A changed due date shows the note again. */
  dismissedDueDate: daySchema.nullable(),
});

export type Garment = z.infer<typeof garmentSchema>;

export function getReplacementDueDate(garment: Garment): Day {
  return addMonths(garment.firstWornOn, garment.replacementMonths);
}

export function needsReplacementNote(garment: Garment, today: Day): boolean {
  const dueDate = getReplacementDueDate(garment);
  return !garment.retired && dueDate <= today && garment.dismissedDueDate !== dueDate;
}
