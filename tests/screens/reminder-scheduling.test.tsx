import { screen } from 'expo-router/testing-library';
import { chooseBackup, deleteAllData } from '@dev/testing/backup-actions';
import { buildBackup } from '@dev/testing/backups';
import { advanceTimers } from '@dev/testing/launch-app';
import { buildReminder } from '@dev/testing/records';
import { launchReminders, listScheduledNotifications } from '@dev/testing/reminder-actions';
import { buildWeeklyReminders } from '@dev/testing/reminders';
import { pressButton, pressControl, setAppState } from '@dev/testing/user-actions';
import { NOTIFICATION_LIMIT_MESSAGE, NOTIFIER_TIMEOUT_MS } from '@/constants/reminders';
import { listReminders } from '@/data/reminders/reminder-repository';

async function addDefaultReminder() {
  await pressButton('Add reminder');
  await pressButton('Save reminder');
}

test('two launches leave exactly one notification per weekday', async () => {
  const app = await launchReminders({ reminders: [buildReminder({ weekdays: [1, 3, 7] })] });

  await app.relaunch();

  expect(listScheduledNotifications(app).map(({ trigger }) => trigger)).toEqual([
    { type: 'weekly', weekday: 1 },
    { type: 'weekly', weekday: 3 },
    { type: 'weekly', weekday: 7 },
  ]);
});

test('"Delete all data" removes scheduled and delivered notifications', async () => {
  const app = await launchReminders({ url: '/settings', reminders: [buildReminder()] });
  app.services.notifier.deliveredIds.add(listScheduledNotifications(app)[0].id);

  await deleteAllData();

  expect(listScheduledNotifications(app)).toEqual([]);
  expect(app.services.notifier.deliveredIds.size).toBe(0);
});

describe('the limit of 64 notifications', () => {
  const FOUR_WEEKDAYS = [1, 2, 3, 4];

  test('a restore that needs 80 schedules 64', async () => {
    const app = await launchReminders({ url: '/settings' });
    const backup = buildBackup({ reminders: buildWeeklyReminders(20, FOUR_WEEKDAYS) });

    await chooseBackup(app.services, JSON.stringify(backup));
    await pressButton('Restore');

    expect(listScheduledNotifications(app)).toHaveLength(64);
  });

  test('a reminder that would be the 65th is refused with a message', async () => {
    const app = await launchReminders({ reminders: buildWeeklyReminders(16, FOUR_WEEKDAYS) });

    await addDefaultReminder();

    expect(screen.getByText(NOTIFICATION_LIMIT_MESSAGE)).toBeVisible();
    expect(await app.readDatabase(listReminders)).toHaveLength(16);
  });

  test('a stored reminder above the limit is marked as not scheduled', async () => {
    const app = await launchReminders({ reminders: buildWeeklyReminders(17, FOUR_WEEKDAYS) });

    expect(listScheduledNotifications(app)).toHaveLength(64);
    expect(screen.getByRole('button', { name: 'Not scheduled' })).toHaveTextContent(/08:26/);
  });

  test('a stored reminder above the limit is scheduled once another is disabled', async () => {
    const app = await launchReminders({ reminders: buildWeeklyReminders(17, FOUR_WEEKDAYS) });

    await pressControl('switch', 'Check-in at 08:10');

    expect(screen.queryByText('Not scheduled')).toBeNull();
    expect(listScheduledNotifications(app).filter(({ time }) => time === '08:26')).toHaveLength(4);
  });
});

describe('permission', () => {
  test('saving the first reminder requests it and schedules', async () => {
    const app = await launchReminders({ permission: 'undetermined' });
    const requestPermission = jest.spyOn(app.services.notifier, 'requestPermission');

    await addDefaultReminder();

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });

  test('a refusal keeps the reminder and shows a banner', async () => {
    const { services } = await launchReminders({ permission: 'undetermined' });
    services.notifier.options.promptAnswer.set('denied');

    await addDefaultReminder();

    expect(screen.getByText('Check-in · Every day')).toBeVisible();
    expect(screen.getByText('Notifications are turned off')).toBeVisible();
  });

  test('while it is denied, the banner opens the system settings', async () => {
    const { services } = await launchReminders({ reminders: [buildReminder()], permission: 'denied' });
    const openSystemSettings = jest.spyOn(services.notifier, 'openSystemSettings');

    await pressButton('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings schedules on return and removes the banner', async () => {
    const app = await launchReminders({ reminders: [buildReminder()], permission: 'denied' });
    expect(listScheduledNotifications(app)).toEqual([]);

    app.services.notifier.options.permission.set('granted');
    await setAppState(app.services, 'active');

    expect(listScheduledNotifications(app)).toHaveLength(1);
    expect(screen.queryByText('Notifications are turned off')).toBeNull();
  });

  test('on a phone that was never asked, "Allow notifications" schedules the stored reminders', async () => {
    const app = await launchReminders({ reminders: [buildReminder()], permission: 'undetermined' });

    await pressButton('Allow notifications');

    expect(listScheduledNotifications(app)).toHaveLength(1);
  });
});

describe.each(['throws', 'hangs'] as const)('a scheduler that %s', (behavior) => {
  const FAILURE_MESSAGE = 'Your phone didn’t update your reminders';

  async function addReminderWithFailingScheduler() {
    const app = await launchReminders();
    app.services.notifier.options.scheduler.set(behavior);
    await addDefaultReminder();
    await advanceTimers(NOTIFIER_TIMEOUT_MS);
    return app;
  }

  test('gets a message', async () => {
    await addReminderWithFailingScheduler();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('schedules on "Try again" once it works', async () => {
    const app = await addReminderWithFailingScheduler();
    app.services.notifier.options.scheduler.set('working');

    await pressButton('Try again');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(listScheduledNotifications(app)).toHaveLength(1);
  });
});
