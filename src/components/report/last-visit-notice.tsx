import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { MAX_REPORT_DAY_COUNT } from '@/constants/limits';
import { DEFAULT_REPORT_DAY_COUNT } from '@/constants/report';
import type { Day } from '@/data/dates/days';
import { Notice } from '../ui/notice';

/** Explains why a range since the last visit starts on `start` and not on `lastVisitDay`. */
export function LastVisitNotice({ lastVisitDay, start }: { lastVisitDay: Day | null; start: Day }): ReactNode {
  if (lastVisitDay === start) return null;
  return lastVisitDay === null ? (
    <Notice
      icon={CalendarDays}
      title="No earlier visit is logged"
      message={`This covers the last ${DEFAULT_REPORT_DAY_COUNT} days. You can choose other dates.`}
    />
  ) : (
    <Notice
      icon={CalendarDays}
      title="Your last visit was a while ago"
      message={`This covers the last ${MAX_REPORT_DAY_COUNT} days, the most a report holds.`}
    />
  );
}
