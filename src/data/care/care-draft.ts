import type { Area, CareType } from '@/constants/vocabulary';
import type { Day } from '../dates/days';
import { getDay, getTime, joinDayAndTime, type Time } from '../dates/local-time';
import { parseTypedNumber } from '../format/numbers';
import { ValidationError } from '../validation';
import { createCareEntry, type CareEntry } from './care-entry';

/** Holds the fields of every type, so switching type and back loses nothing. Numbers are text as typed. */
export interface CareDraft {
  id: string;
  type: CareType;
  /** Named as the entry's field, whose messages it shows. */
  date: Day;
  time: Time;
  durationMin: string;
  garment: string;
  garmentId: string | null;
  area: Area | null;
  hoursWorn: string;
  comfort: number | null;
  questions: string[];
  note: string;
}

export function toCareDraft({ routineId, ...entry }: CareEntry): CareDraft {
  return {
    ...entry,
    date: getDay(entry.date),
    time: getTime(entry.date),
    durationMin: String(entry.durationMin ?? ''),
    garment: entry.garment ?? '',
    hoursWorn: String(entry.hoursWorn ?? ''),
  };
}

/**
 * Takes only the fields of the draft's type. While the type stays the same, `storedEntry` keeps its other
 * fields, which a restored backup can hold. `saveCareEntry` validates the result.
 */
export function toCareEntry(draft: CareDraft, storedEntry: CareEntry | null): CareEntry {
  const { id, type, note } = draft;
  const date = joinDayAndTime(draft.date, draft.time);
  const isTypeUnchanged = storedEntry?.type === type;
  const questions = draft.questions.map((question) => question.trim()).filter(Boolean);
  const storedQuestions = isTypeUnchanged ? storedEntry.questions : [];
  if (
    type !== 'appointment' &&
    draft.questions.some((question) => question.trim() && !storedQuestions.includes(question))
  ) {
    throw new ValidationError({
      type: 'Only an appointment keeps questions. Choose Appointment and remove them first.',
    });
  }
  if (type === 'note' && note.trim() === '') throw new ValidationError({ note: 'Write your note first.' });

  const entry = { ...(isTypeUnchanged ? storedEntry : createCareEntry(id, type, date)), date, questions, note };
  if (type !== 'compression') return { ...entry, durationMin: parseTypedNumber(draft.durationMin) };
  const { garmentId, area, comfort } = draft;
  const garment = draft.garment.trim() || null;
  return { ...entry, garment, garmentId, area, hoursWorn: parseTypedNumber(draft.hoursWorn), comfort };
}
