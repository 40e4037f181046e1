import type { Sql } from '../database/database';
import { selectFirstRecord } from '../database/table';
import type { Day } from '../dates/days';
import { getDay, getStartOfHour, type LocalDateTime, type Now } from '../dates/local-time';
import type { CareEntry } from './care-entry';
import { careEntryTable, saveCareEntry } from './care-repository';

// An appointment is upcoming for the whole of its day: `YYYY-MM-DDTHH:mm` sorts after `YYYY-MM-DD`.
const UPCOMING_CONDITION = "WHERE type = 'appointment' AND date >= ?";

export async function listUpcomingAppointmentDays(sql: Sql, today: Day): Promise<Day[]> {
  const rows = await sql.getAllAsync<{ day: Day }>(`SELECT day FROM care_entries ${UPCOMING_CONDITION} ORDER BY date`, [
    today,
  ]);
  return rows.map((row) => row.day);
}

/** A later appointment takes over from one that began more than two hours before `now`. */
export function getNextAppointment(sql: Sql, now: LocalDateTime): Promise<CareEntry | null> {
  return selectFirstRecord(
    sql,
    careEntryTable,
    `${UPCOMING_CONDITION} ORDER BY datetime(date, '+2 hours') < datetime(?), date`,
    [getDay(now), now],
  );
}

/** Returns the latest appointment before `today`. */
export function getLastAppointment(sql: Sql, today: Day): Promise<CareEntry | null> {
  return selectFirstRecord(sql, careEntryTable, "WHERE type = 'appointment' AND date < ? ORDER BY date DESC", [today]);
}

/** Appends `question` to the next appointment, once. Returns that appointment, or `null` if there is none. */
export async function addQuestionToNextAppointment(sql: Sql, question: string, now: Now): Promise<CareEntry | null> {
  // Screens load the next appointment once an hour, and the question belongs to the one that they show.
  const appointment = await getNextAppointment(sql, getStartOfHour(now.localDateTime));
  if (!appointment || appointment.questions.includes(question)) return appointment;
  return saveCareEntry(sql, { ...appointment, questions: [...appointment.questions, question] }, now);
}
