import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { DEFAULT_REMINDER_TIMES, ISO_WEEKDAYS } from '@/constants/reminders';
import { getNextReminder, type NextReminder } from '@/data/reminders/next-reminder';
import { planNotifications, type NotificationPlan, type ReminderSources } from '@/data/reminders/notification-plan';
import type { Reminder } from '@/data/reminders/reminder';
import { listNamedWeekdays, type NamedWeekday } from '@/data/reminders/reminder-descriptions';
import { deleteReminder, getReminder, getReminderSources, saveReminder } from '@/data/reminders/reminder-repository';
import { useDateFormatter } from '../formatting';
import { useNow, useToday } from '../now';
import { useDatabaseQuery, useDatabaseSnapshot } from '../queries';
import { useServices } from '../services';
import { useWrite } from '../writes';
import { useDeliveryProblem, useRequestPermission } from './notifications';

export function useReminderSourcesQuery(): UseQueryResult<ReminderSources> {
  const today = useToday();
  return useDatabaseQuery(['reminderSources', today], (sql) => getReminderSources(sql, today));
}

/** Returns `null` until the reminders have loaded. */
export function useNotificationPlan(): NotificationPlan | null {
  const { data: sources } = useReminderSourcesQuery();
  const now = useNow();
  return useMemo(() => (sources ? planNotifications(sources, now) : null), [sources, now]);
}

export function useNextReminder(): NextReminder | null {
  return getNextReminder(useNotificationPlan()?.notifications ?? [], useNow());
}

/** Loads the reminder `id`, or the defaults of a new one when `id` is undefined. */
export function useInitialReminder(id: string | undefined): UseQueryResult<Reminder | null> {
  const { generateId } = useServices();
  return useDatabaseSnapshot<Reminder | null>(['reminder', id], async (sql) => {
    if (id !== undefined) return getReminder(sql, id);
    const time = DEFAULT_REMINDER_TIMES.checkin;
    return { id: generateId(), type: 'checkin', time, weekdays: [...ISO_WEEKDAYS], enabled: true };
  });
}

/** Saving an enabled reminder also shows the permission prompt, if the phone still allows one. */
export function useSaveReminder(): (reminder: Reminder) => Promise<void> {
  const write = useWrite();
  const canPrompt = useDeliveryProblem() === 'undetermined';
  const permissionRequest = useRequestPermission();
  return async (reminder) => {
    await write((sql) => saveReminder(sql, reminder));
    if (reminder.enabled && canPrompt) permissionRequest.run();
  };
}

export function useDeleteReminder(): (id: string) => Promise<void> {
  const write = useWrite();
  return (id) => write((sql) => deleteReminder(sql, id));
}

/** The weekdays in the order and language of the phone's locale. */
export function useNamedWeekdays(): NamedWeekday[] {
  const { firstWeekday } = useServices().locale;
  const formatter = useDateFormatter();
  return useMemo(() => listNamedWeekdays(firstWeekday, formatter), [firstWeekday, formatter]);
}
