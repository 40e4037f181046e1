import { DAYS_PER_WEEK } from '@/constants/units';
import type { ReminderType } from '@/constants/vocabulary';
import { addDays, getIsoWeekday, type Day } from '../dates/days';
import { getTime, joinDayAndTime, type LocalDateTime, type Now } from '../dates/local-time';
import type { PlannedNotification } from './notification-plan';

export interface NextReminder {
  type: ReminderType;
  firesAt: LocalDateTime;
}

function getNextFiringDay({ trigger, time }: PlannedNotification, now: Now): Day {
  if (trigger.type === 'date') return trigger.day;
  const earliestDay = time > getTime(now.localDateTime) ? now.today : addDays(now.today, 1);
  if (trigger.type === 'daily') return earliestDay;
  return addDays(earliestDay, (trigger.weekday - getIsoWeekday(earliestDay) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function getNextReminder(notifications: readonly PlannedNotification[], now: Now): NextReminder | null {
  let nextReminder: NextReminder | null = null;
  for (const notification of notifications) {
    const firesAt = joinDayAndTime(getNextFiringDay(notification, now), notification.time);
    if (!nextReminder || firesAt < nextReminder.firesAt) nextReminder = { type: notification.reminderType, firesAt };
  }
  return nextReminder;
}
