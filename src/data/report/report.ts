import { CARE_TYPE_LABELS } from '@/constants/labels';
import type { ReportSection } from '@/constants/vocabulary';
import { getNextAppointment } from '../care/appointment-repository';
import type { CareEntry } from '../care/care-entry';
import { listCareEntries } from '../care/care-repository';
import { listCheckIns } from '../check-ins/check-in-repository';
import type { Sql } from '../database/database';
import type { Day, DayRange } from '../dates/days';
import { getDay, type LocalDateTime } from '../dates/local-time';
import { listFlares } from '../flares/flare-repository';
import { computeTrends, type Trends } from '../trends/trends';

export interface ReportNote {
  /** `null` for the note of a flare that began before the range. */
  day: Day | null;
  text: string;
  /** What the note was written on. The label is printed only if `section` is on. */
  source: { label: string; section: ReportSection };
}

interface ReportQuestions {
  /** Those of the next appointment. */
  upcoming: string[];
  /** Those of the other appointments in the range, without repeats. */
  earlier: string[];
}

/** The content of every section, whether or not it is selected. */
export interface Report {
  trends: Trends;
  notes: ReportNote[];
  questions: ReportQuestions;
}

function getCareSource({ type }: CareEntry): ReportNote['source'] {
  const label = CARE_TYPE_LABELS[type];
  if (type === 'note') return { label, section: 'notes' };
  return { label, section: type === 'compression' ? 'compression' : 'careLog' };
}

function listNotes({ logs, flares, range }: Trends): ReportNote[] {
  const flareSource = { label: 'Flare', section: 'flares' } as const;
  const notes: ReportNote[] = [
    ...flares
      .filter((flare) => flare.startDate < range.start)
      .map((flare) => ({ day: null, text: flare.note, source: flareSource })),
    ...logs.flatMap(({ day, checkIn, flares: dayFlares, careEntries }): ReportNote[] => [
      { day, text: checkIn?.note ?? '', source: { label: 'Check-in', section: 'symptoms' } },
      ...dayFlares
        .filter((flare) => flare.startDate === day)
        .map((flare) => ({ day, text: flare.note, source: flareSource })),
      ...careEntries.map((entry) => ({ day, text: entry.note, source: getCareSource(entry) })),
    ]),
  ];
  return notes.filter((note) => note.text.trim() !== '');
}

function listQuestions(careEntries: readonly CareEntry[], nextAppointment: CareEntry | null): ReportQuestions {
  const collectQuestions = (entries: readonly CareEntry[]): string[] =>
    [...new Set(entries.flatMap((entry) => entry.questions))].filter((question) => question.trim() !== '');
  const upcoming = collectQuestions(nextAppointment ? [nextAppointment] : []);
  const inRange = collectQuestions(careEntries.filter((entry) => entry.type === 'appointment'));
  return { upcoming, earlier: inRange.filter((question) => !upcoming.includes(question)) };
}

/** Reads no check-in before `range`, so the moving averages use only days inside it. */
export async function loadReport(sql: Sql, range: DayRange, now: LocalDateTime): Promise<Report> {
  const today = getDay(now);
  const [checkIns, flares, careEntries, nextAppointment] = await Promise.all([
    listCheckIns(sql, range),
    listFlares(sql, range, today),
    listCareEntries(sql, range),
    getNextAppointment(sql, now),
  ]);
  const trends = computeTrends({ checkIns, flares, careEntries }, range, today);
  return { trends, notes: listNotes(trends), questions: listQuestions(careEntries, nextAppointment) };
}
