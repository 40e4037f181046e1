import { z } from 'zod';
import { MAX_LEVEL, MAX_NOTE_LENGTH, MAX_RATING, MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { AREAS, SIDES } from '@/constants/vocabulary';
import { formatInteger } from './format/numbers';

export const END_BEFORE_START_MESSAGE = 'The end date can’t be before the start date.';

/** Counts code points, as SQLite's `length` does, so an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      // SQLite ends a text value at a NUL character, which would drop the rest of the text.
      .overwrite((text) => text.replaceAll('\0', ''))
      .refine((text) => countCharacters(text) <= maxLength, `Keep this to ${formatInteger(maxLength)} characters.`)
  );
}

export const idSchema = z.string().min(1).max(MAX_SHORT_TEXT_LENGTH);
export const daySchema = z.iso.date('Choose a date.');
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });
export const instantSchema = z.iso.datetime({ offset: true });
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time.' })
  .length('YYYY-MM-DDTHH:mm'.length, 'Choose a date and time.');

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);

export const ratingSchema = z.int().min(0).max(MAX_RATING);

export function createLevelSchema(message: string): z.ZodInt {
  return z.int(message).min(1, message).max(MAX_LEVEL, message);
}

const areaMarkSchema = z.object({ area: z.enum(AREAS), side: z.enum(SIDES) });
export type AreaMark = z.infer<typeof areaMarkSchema>;

export const areaMarksSchema = z
  .array(areaMarkSchema)
  .refine((marks) => hasNoDuplicates(marks.map((mark) => mark.area)), 'Mark each area only once.');
