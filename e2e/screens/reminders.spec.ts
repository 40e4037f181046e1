import { buildReminder } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, test } from '../support/fixtures';

const path = '/settings/reminders';

test('first reminder', async ({ page }) => {
  await launchApp(page, { path });
  await page.getByText('No reminders yet').waitFor();
  await captureScreen(page, 'reminders-empty');
  await pressButton(page, 'Set a reminder');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await captureScreen(page, 'reminder-new');
  await pressButton(page, 'Save reminder');
  await page.getByRole('switch', { name: /^Check-in at/ }).waitFor();
  await captureScreen(page, 'reminders');
});

test('notifications denied', async ({ page }) => {
  await launchApp(page, { path, sample: 'four-months', options: { Notifications: 'denied' } });
  await page.getByText('Notifications are turned off').waitFor();
  await captureScreen(page, 'reminders-denied');
  await page.getByRole('button', { name: 'The day before' }).click();
  await page.getByRole('button', { name: 'Delete reminder' }).waitFor();
  await captureScreen(page, 'reminder-appointment');
});

test('scheduler failure', async ({ page }) => {
  await launchApp(page, { path, sample: 'four-months', options: { 'Notification scheduler': 'throws' } });
  await page.getByText('Your phone didn’t update your reminders').waitFor();
  await captureScreen(page, 'reminders-failed');
});

test('more reminders than the phone holds', async ({ page }) => {
  const reminders = Array.from({ length: 11 }, (_reminder, index) =>
    buildReminder({ type: 'compression', time: `${index + 10}:00`, weekdays: [1, 2, 3, 4, 6, 7] }),
  );
  await launchApp(page, { path, records: { reminders }, options: { Notifications: 'granted' } });
  await page.getByText('Not scheduled', { exact: true }).waitFor();
  await captureScreen(page, 'reminders-over-limit');
});
