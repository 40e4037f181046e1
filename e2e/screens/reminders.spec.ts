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
