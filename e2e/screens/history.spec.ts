import { buildCheckIn, buildCompression, buildFlare } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, setOptions, test } from '../support/fixtures';
import { LONG_NAME, LONG_NOTE } from '../support/long-text';

test('empty History', async ({ page }) => {
  await launchApp(page, { path: '/history' });
  await captureScreen(page, 'history-empty');
  await setOptions(page, { Database: 'unreadable' });
  await page.getByRole('radio', { name: 'Flares' }).click();
  await captureScreen(page, 'history-error');
});

test('History', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/history' });
  await captureScreen(page, 'history', { isFullLength: false });
  await pressButton(page, 'Previous month');
  await page.getByRole('checkbox', { name: /16 December/ }).click();
  await captureScreen(page, 'history-selected-day');
});

test('search', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/search' });
  await captureScreen(page, 'search-start');
  await page.getByLabel('Search your notes').fill('pool');
  await captureScreen(page, 'search-results', { isFullLength: false });
  await page.getByLabel('Search your notes').fill('marathon');
  await captureScreen(page, 'search-no-results');
});

test('History with the longest content', async ({ page }) => {
  const records = {
    symptomEntries: [buildCheckIn({ swelling: 10, tenderness: 10, note: LONG_NOTE })],
    flares: [buildFlare({ startDate: '2027-01-08', triggers: ['heat', 'other'], otherTrigger: LONG_NAME })],
    careEntries: [buildCompression({ garment: LONG_NAME, note: LONG_NOTE })],
  };
  await launchApp(page, { path: '/history', records });
  await captureScreen(page, 'history-longest');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'history-nothing-to-show');
});
