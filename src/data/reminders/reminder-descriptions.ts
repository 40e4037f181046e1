import { ISO_WEEKDAYS, REMINDER_TYPE_LABELS } from '@/constants/reminders';
import { addDays, type Day } from '../dates/days';
import { getDay, getTime } from '../dates/local-time';
import type { DateFormatter } from '../format/date-formatter';
import { describeUpcomingDay } from '../format/upcoming-day';
import type { NextReminder } from './next-reminder';
import type { Reminder } from './reminder';

const REFERENCE_MONDAY: Day = '2024-01-01';

/** Keyed by the ISO weekdays in ascending order. */
const WEEKDAY_SET_LABELS: Partial<Record<string, string>> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

export interface NamedWeekday {
  weekday: number;
  name: string;
  shortName: string;
}

/** Returns the seven weekdays, starting with the ISO weekday `firstWeekday`. */
export function listNamedWeekdays(firstWeekday: number, formatter: DateFormatter): NamedWeekday[] {
  return [...ISO_WEEKDAYS.slice(firstWeekday - 1), ...ISO_WEEKDAYS.slice(0, firstWeekday - 1)].map((weekday) => {
    const day = addDays(REFERENCE_MONDAY, weekday - 1);
    return { weekday, name: formatter.formatWeekday(day), shortName: formatter.formatShortWeekday(day) };
  });
}

function describeDays({ type, weekdays }: Reminder, namedWeekdays: readonly NamedWeekday[]): string {
  if (type === 'appointment_prep') return 'The day before';
  const setLabel = WEEKDAY_SET_LABELS[[...weekdays].sort().join('')];
  if (setLabel) return setLabel;
  return namedWeekdays
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name, shortName }) => (weekdays.length === 1 ? name : shortName))
    .join(', ');
}

/** Compression · Weekdays */
export function describeReminder(reminder: Reminder, namedWeekdays: readonly NamedWeekday[]): string {
  return `${REMINDER_TYPE_LABELS[reminder.type]} · ${describeDays(reminder, namedWeekdays)}`;
}

/** Elevation · today, 18:00 */
export function describeNextReminder({ type, firesAt }: NextReminder, today: Day, formatter: DateFormatter): string {
  const { formatWeekday, formatShortDay } = formatter;
  const dayLabel = describeUpcomingDay(getDay(firesAt), today, { formatWeekday, formatDate: formatShortDay });
  return `${REMINDER_TYPE_LABELS[type]} · ${dayLabel}, ${formatter.formatTime(getTime(firesAt))}`;
}
