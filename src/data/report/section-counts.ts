import type { ReportSection } from '@/constants/vocabulary';
import { formatCount } from '../format/numbers';
import { sumValues } from '../trends/statistics';
import { listLoggedTriggers } from '../trends/trends';
import { computeCareRecord } from './care-record';
import type { Report } from './report';

/** Says how much each section holds, such as "26 check-ins". */
export function describeSectionCounts({ trends, notes, questions }: Report): Record<ReportSection, string> {
  return {
    symptoms: formatCount(trends.checkInCount, 'check-in'),
    flares: formatCount(trends.flares.length, 'flare'),
    triggers: formatCount(listLoggedTriggers(trends).length, 'trigger'),
    compression: formatCount(trends.care.compressionHours?.count ?? 0, 'day'),
    careLog: formatCount(sumValues(Object.values(trends.care.sessionCounts)), 'entry', 'entries'),
    notes: formatCount(notes.length, 'note'),
    questions: formatCount(questions.upcoming.length + questions.earlier.length, 'question'),
    careRecord: formatCount(computeCareRecord(trends.logs).length, 'calendar month'),
  };
}
