import type { PermissionStatus } from '@/api/device/notifier';
import type { Records } from '../sample-data/insert-records';
import { createFakeServices } from './fake-services';
import { launchApp, type LaunchedApp } from './launch-app';

interface ReminderLaunchOptions extends Records {
  url?: string;
  permission?: PermissionStatus;
}

/** By default, launches the reminder list with notifications allowed. */
export function launchReminders({
  url = '/settings/reminders',
  permission = 'granted',
  ...records
}: ReminderLaunchOptions = {}) {
  const services = createFakeServices();
  services.notifier.options.permission.set(permission);
  return launchApp({ url, services, records });
}

export function listScheduledNotifications({ services }: LaunchedApp) {
  return [...services.notifier.scheduledById.values()];
}
