import { screen } from 'expo-router/testing-library';
import { chooseBackup, deleteAllData } from '@dev/testing/backup-actions';
import { buildBackup } from '@dev/testing/backups';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp, type LaunchedApp } from '@dev/testing/launch-app';
import { buildReminder } from '@dev/testing/records';
import { buildWeeklyReminders } from '@dev/testing/reminders';
import {
  failWrites,
  pickTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  setAppState,
} from '@dev/testing/user-actions';
import type { PermissionStatus } from '@/api/device/notifier';
import { NOTIFICATION_LIMIT_MESSAGE, NOTIFIER_TIMEOUT_MS } from '@/constants/reminders';
import type { Reminder } from '@/data/reminders/reminder';
import { listReminders } from '@/data/reminders/reminder-repository';

function launchWithReminders(
  reminders: Reminder[] = [],
  permission: PermissionStatus = 'granted',
  url = '/settings/reminders',
) {
  const services = createFakeServices();
  services.notifier.options.permission.set(permission);
  return launchApp({ url, services, records: { reminders } });
}

function listScheduledNotifications({ services }: LaunchedApp) {
  return [...services.notifier.scheduledById.values()];
}

async function addDefaultReminder() {
  await pressButton('Add reminder');
  await pressButton('Save reminder');
}

test('acceptance 11: a Monday check-in reminder schedules one weekly notification, and disabling clears it', async () => {
  const app = await launchWithReminders([], 'granted', '/settings');
  await pressButton('Reminders');
  await pressButton('Set a reminder');
  await pressControl('radio', 'Check-in');
  await pickTime(app.services, 'Time', '20:00');
  await pressControl('checkbox', 'Every day');
  await pressControl('checkbox', 'Mon');
  await pressButton('Save reminder');
  expect(screen.getByText('Check-in · Monday')).toBeVisible();
  expect(listScheduledNotifications(app)).toMatchObject([
    { reminderType: 'checkin', time: '20:00', trigger: { type: 'weekly', weekday: 1 } },
  ]);
  await pressControl('switch', 'Check-in at 20:00');
  expect(screen.getByRole('switch', { name: 'Check-in at 20:00' })).not.toBeChecked();
  expect(listScheduledNotifications(app)).toEqual([]);
});

test('an empty system schedule and two launches give exactly one notification per weekday', async () => {
  const app = await launchWithReminders([buildReminder({ weekdays: [1, 3, 7] })]);
  await app.relaunch();
  expect(listScheduledNotifications(app)).toMatchObject([1, 3, 7].map((weekday) => ({ trigger: { weekday } })));
});

test('Delete all data removes scheduled and delivered notifications', async () => {
  const app = await launchWithReminders([buildReminder()], 'granted', '/settings');
  app.services.notifier.deliveredIds.add(listScheduledNotifications(app)[0].id);
  await deleteAllData();
  expect(listScheduledNotifications(app)).toEqual([]);
  expect(app.services.notifier.deliveredIds.size).toBe(0);
});

describe('editor', () => {
  test('editing replaces the old notification', async () => {
    const app = await launchWithReminders([buildReminder()]);
    await pressButton('20:00');
    await pickTime(app.services, 'Time', '21:15');
    await pressButton('Save reminder');
    expect(listScheduledNotifications(app)).toMatchObject([{ time: '21:15' }]);
  });

  test('deleting cancels the notification', async () => {
    const app = await launchWithReminders([buildReminder()]);
    await pressButton('20:00');
    await pressButton('Delete reminder');
    await pressButton('Delete');
    expect(screen.getByText('No reminders yet')).toBeVisible();
    expect(listScheduledNotifications(app)).toEqual([]);
  });

  test('a reminder needs a day', async () => {
    await launchWithReminders();
    await pressButton('Add reminder');
    await pressControl('checkbox', 'Every day');
    await pressButton('Save reminder');
    expect(screen.getByText('Choose at least one day.')).toBeVisible();
  });

  test('an appointment reminder offers no weekdays', async () => {
    await launchWithReminders();
    await pressButton('Add reminder');
    await pressControl('radio', 'Appointment');

    expect(screen.queryByRole('checkbox', { name: 'Mon' })).toBeNull();
  });

  test('a double press saves one reminder', async () => {
    const app = await launchWithReminders();
    await pressButton('Add reminder');
    await pressControl('radio', 'Appointment');
    await pressButtonTwice('Save reminder');

    expect(await app.readDatabase(listReminders)).toMatchObject([{ type: 'appointment_prep', time: '19:00' }]);
  });

  test('changing the type keeps a time that the user picked', async () => {
    const app = await launchWithReminders();
    await pressButton('Add reminder');
    await pickTime(app.services, 'Time', '06:10');
    await pressControl('radio', 'Elevation');
    expect(screen.getByRole('button', { name: 'Time, 06:10' })).toBeVisible();
  });
});

describe('limit', () => {
  test('a restore of 80 notifications schedules 64', async () => {
    const app = await launchWithReminders([], 'granted', '/settings');
    await chooseBackup(
      app.services,
      JSON.stringify(buildBackup({ reminders: buildWeeklyReminders(20, [1, 2, 3, 4]) })),
    );
    await pressButton('Restore');
    expect(listScheduledNotifications(app)).toHaveLength(64);
  });

  test('a reminder that would be the 65th notification is refused with a message', async () => {
    const app = await launchWithReminders(buildWeeklyReminders(16, [1, 2, 3, 4]));
    await addDefaultReminder();
    expect(screen.getByText(NOTIFICATION_LIMIT_MESSAGE)).toBeVisible();
    expect(await app.readDatabase(listReminders)).toHaveLength(16);
  });

  test('stored reminders above it are marked, and scheduled once there is room', async () => {
    const app = await launchWithReminders(buildWeeklyReminders(17, [1, 2, 3, 4]));
    expect(listScheduledNotifications(app)).toHaveLength(64);
    expect(screen.getByRole('button', { name: 'Not scheduled' })).toHaveTextContent(/08:26/);
    await pressControl('switch', 'Check-in at 08:10');
    expect(screen.queryByText('Not scheduled')).toBeNull();
    expect(listScheduledNotifications(app).filter(({ time }) => time === '08:26')).toHaveLength(4);
  });
});

describe('permission', () => {
  test('saving the first reminder asks for it', async () => {
    const app = await launchWithReminders([], 'undetermined');
    await addDefaultReminder();
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });

  test('a refusal keeps the reminder and shows a banner that opens the system settings', async () => {
    const app = await launchWithReminders([], 'undetermined');
    const openSystemSettings = jest.spyOn(app.services.notifier, 'openSystemSettings');
    app.services.notifier.options.promptAnswer.set('denied');
    await addDefaultReminder();
    expect(screen.getByText('Check-in · Every day')).toBeVisible();
    await pressButton('Open phone settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings schedules on return', async () => {
    const app = await launchWithReminders([buildReminder()], 'denied');
    expect(screen.getByText('Notifications are turned off')).toBeVisible();
    app.services.notifier.options.permission.set('granted');
    await setAppState(app.services, 'active');
    expect(screen.queryByText('Notifications are turned off')).toBeNull();
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });

  test('restored reminders on a phone that was never asked offer the prompt', async () => {
    const app = await launchWithReminders([buildReminder()], 'undetermined');
    await pressButton('Allow notifications');
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });
});

describe('failures', () => {
  test.each(['throws', 'hangs'] as const)('a scheduler that %s is shown, and Try again recovers', async (behavior) => {
    const app = await launchWithReminders();
    app.services.notifier.options.scheduler.set(behavior);
    await addDefaultReminder();
    await advanceTimers(NOTIFIER_TIMEOUT_MS);
    expect(screen.getByText('Your phone didn’t update your reminders')).toBeVisible();
    app.services.notifier.options.scheduler.set('working');
    await pressButton('Try again');
    expect(screen.queryByText('Your phone didn’t update your reminders')).toBeNull();
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });

  test('a toggle that fails to save stays on and says so', async () => {
    const app = await launchWithReminders([buildReminder()]);
    await failWrites(app.services);
    await pressControl('switch', 'Check-in at 20:00');
    expect(screen.getByText(/That didn’t save/)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Check-in at 20:00' })).toBeChecked();
  });
});

describe('Today', () => {
  test('shows the next reminder, which opens the list', async () => {
    const app = await launchWithReminders(
      [buildReminder({ type: 'elevation', time: '18:00', weekdays: [2] })],
      'granted',
      '/',
    );
    await pressButton('Elevation · today, 18:00');
    expect(app.getPathname()).toBe('/settings/reminders');
  });

  test('moves on once a reminder has fired', async () => {
    const { services } = await launchWithReminders([buildReminder({ weekdays: [2, 3] })], 'granted', '/');
    services.clock.setLocalTime('2027-01-12T20:00');
    await setAppState(services, 'active');
    expect(screen.getByText('Check-in · tomorrow, 20:00')).toBeVisible();
  });

  test('says when the reminder cannot arrive', async () => {
    await launchWithReminders([buildReminder()], 'denied', '/');
    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  test('shows no card without an enabled reminder', async () => {
    await launchWithReminders([buildReminder({ enabled: false })], 'denied', '/');
    expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
    expect(screen.queryByText('Next reminder')).toBeNull();
  });
});
