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
  routineId: string | null;
  questions: string[];
  note: string;
}

export function toCareDraft(entry: CareEntry): CareDraft {
  return {
    ...entry,
    date: getDay(entry.date),
    time: getTime(entry.date),
    durationMin: String(entry.durationMin ?? ''),
    garment: entry.garment ?? '',
    hoursWorn: String(entry.hoursWorn ?? ''),
  };
}

/** Keeps only the fields of the draft's type. `saveCareEntry` validates the result. */
export function toCareEntry(draft: CareDraft): CareEntry {
  const questions = draft.questions.map((question) => question.trim()).filter(Boolean);
  if (draft.type !== 'appointment' && questions.length > 0) {
    throw new ValidationError({
      type: 'Only an appointment keeps questions. Choose Appointment and remove them first.',
    });
  }
  const entry = { ...createCareEntry(draft.id, draft.type, joinDayAndTime(draft.date, draft.time)), note: draft.note };
  if (draft.type === 'compression') {
    const { garmentId, area, comfort } = draft;
    const garment = draft.garment.trim() || null;
    return { ...entry, garment, garmentId, area, hoursWorn: parseTypedNumber(draft.hoursWorn), comfort };
  }
  if (draft.type === 'note' && draft.note.trim() === '') throw new ValidationError({ note: 'Write your note first.' });
  return {
    ...entry,
    durationMin: parseTypedNumber(draft.durationMin),
    routineId: draft.type === 'movement' ? draft.routineId : null,
    questions,
  };
}
