import type { HoursFormat, LipedemaStatus, ReportSection } from '@/constants/vocabulary';
import { isSameYear, type Day } from '../../dates/days';
import type { DateFormatter } from '../../format/date-formatter';
import type { Report } from '../report';

/** Everything that the sections of the document are rendered from. */
export interface ReportView extends Report {
  sections: ReadonlySet<ReportSection>;
  today: Day;
  status: LipedemaStatus | null;
  hoursFormat: HoursFormat;
  formatter: DateFormatter;
}

/** Includes the year only when the range has two. */
export function formatReportDay({ trends: { range }, formatter }: ReportView, day: Day): string {
  return isSameYear(range.start, range.end) ? formatter.formatDayAndMonth(day) : formatter.formatDate(day);
}

export function formatDaySpan(start: Day, end: Day, formatDay: (day: Day) => string): string {
  return start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`;
}
