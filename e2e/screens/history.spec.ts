import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, setOptions, test } from '../support/fixtures';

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
