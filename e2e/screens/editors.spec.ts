import { buildCheckIn, buildCompression, buildGarment } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pickDay, pressButton, test } from '../support/fixtures';
import { LONG_NAME, LONG_NOTE } from '../support/long-text';

test('a new check-in', async ({ page }) => {
  await launchApp(page, { path: '/check-in' });
  await pressButton(page, 'Save check-in');
  await page.getByText('Rate or add at least one thing first.').waitFor();
  await captureScreen(page, 'check-in-empty', { isFullLength: false });
});

test('a stored check-in', async ({ page }) => {
  const checkIn = buildCheckIn({
    pain: 6,
    swelling: 5,
    heaviness: 10,
    tenderness: 0,
    fatigue: 5,
    mood: 3,
    areas: [
      { area: 'calves', side: 'both' },
      { area: 'ankles', side: 'left' },
    ],
    triggers: ['heat', 'standing'],
    note: 'Long day standing at the fair. Hot.',
  });
  await launchApp(page, { path: '/check-in', records: { symptomEntries: [checkIn] } });
  await captureScreen(page, 'check-in');
  await pressButton(page, 'Delete check-in');
  await captureScreen(page, 'check-in-delete', { isFullLength: false });
});

test('a flare with an error', async ({ page }) => {
  await launchApp(page, { path: '/flare' });
  await page.getByRole('radio', { name: 'Intensity 3 of 5' }).click();
  for (const name of ['Heat', 'Other', 'Calves', 'Elevation']) await page.getByRole('checkbox', { name }).click();
  await pickDay(page, 'Ended', '2027-01-11');
  await pressButton(page, 'Save flare');
  await captureScreen(page, 'flare-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'flare-discard', { isFullLength: false });
});

test('compression', async ({ page }) => {
  const records = {
    garments: [buildGarment({ compressionClass: 'CCL 2' })],
    careEntries: [buildCompression({ hoursWorn: 20 })],
  };
  await launchApp(page, { path: '/care', records });
  await page.getByLabel('Hours worn').fill('8.5');
  await page.getByRole('radio', { name: 'Comfort 4 of 5' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'care-compression-over-cap');
  await pressButton(page, /^Garment, /);
  await captureScreen(page, 'care-garment-choice', { isFullLength: false });
});

test('other care', async ({ page }) => {
  await launchApp(page, { path: '/care' });
  await pressButton(page, 'Save');
  await captureScreen(page, 'care-compression-missing-fields');
  await page.getByRole('radio', { name: 'Elevation' }).click();
  await captureScreen(page, 'care-elevation');
  await page.getByRole('radio', { name: 'Appointment' }).click();
  await pressButton(page, 'Add a question');
  await page.getByLabel('Question 1', { exact: true }).fill('Is it time to be measured for new garments?');
  await captureScreen(page, 'care-appointment');
});

test('the date and time sheets', async ({ page }) => {
  await launchApp(page, { path: '/care?type=appointment' });
  await pressButton(page, /^Date, /);
  await captureScreen(page, 'date-sheet', { isFullLength: false });
  await pressButton(page, 'Done');
  await pressButton(page, /^Time, /);
  await captureScreen(page, 'time-sheet', { isFullLength: false });
});

test('a deleted entry', async ({ page }) => {
  await launchApp(page, { path: '/care?id=deleted' });
  await captureScreen(page, 'editor-missing-entry');
});

test('care with the longest content', async ({ page }) => {
  await launchApp(page, { path: '/care', records: { garments: [buildGarment({ name: LONG_NAME })] } });
  await page.getByRole('textbox', { name: 'Note' }).fill(`${LONG_NOTE}This sentence takes the note past its limit.`);
  await pressButton(page, 'Save');
  await captureScreen(page, 'care-longest');
});
