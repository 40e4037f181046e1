import { buildReminder } from './records';

/** Returns reminders a minute apart from 08:10, each of which needs one notification for each of `weekdays`. */
export function buildWeeklyReminders(count: number, weekdays: number[]) {
  return Array.from({ length: count }, (_, index) => buildReminder({ time: `08:${10 + index}`, weekdays }));
}
