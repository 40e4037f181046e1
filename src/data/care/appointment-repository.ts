import type { Sql } from '../database/database';
import { selectFirstRecord, selectRecords } from '../database/table';
import type { Day } from '../dates/days';
import type { Now } from '../dates/local-time';
import type { CareEntry } from './care-entry';
import { careEntryTable, saveCareEntry } from './care-repository';

// An appointment is upcoming for the whole of its day: `YYYY-MM-DDTHH:mm` sorts after `YYYY-MM-DD`.
const UPCOMING_CLAUSES = "WHERE type = 'appointment' AND date >= ? ORDER BY date";

export function listUpcomingAppointments(sql: Sql, today: Day): Promise<CareEntry[]> {
  return selectRecords(sql, careEntryTable, UPCOMING_CLAUSES, [today]);
}

export function getNextAppointment(sql: Sql, today: Day): Promise<CareEntry | null> {
  return selectFirstRecord(sql, careEntryTable, UPCOMING_CLAUSES, [today]);
}

/** Returns the latest appointment before `today`. */
export function getLastAppointment(sql: Sql, today: Day): Promise<CareEntry | null> {
  return selectFirstRecord(sql, careEntryTable, "WHERE type = 'appointment' AND date < ? ORDER BY date DESC", [today]);
}

/** Appends `question` to the next appointment, once. Returns that appointment, or `null` if there is none. */
export async function addQuestionToNextAppointment(sql: Sql, question: string, now: Now): Promise<CareEntry | null> {
  const appointment = await getNextAppointment(sql, now.today);
  if (!appointment || appointment.questions.includes(question)) return appointment;
  return saveCareEntry(sql, { ...appointment, questions: [...appointment.questions, question] }, now);
}
