import { chooseFile, FOUR_MONTHS_BYTES } from '../support/backups';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, test } from '../support/fixtures';

test('export', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', isExported: false });
  await page.getByText('Keep a copy of your entries').waitFor();
  await captureScreen(page, 'export-1-suggestion');
  await pressButton(page, 'Export a copy');
  await captureScreen(page, 'export-2-share');
  await pressButton(page, 'Save or send the file');
  await page.getByText('Did you save the file?').waitFor();
  await captureScreen(page, 'export-3-confirm');
});

test('restore', async ({ page }) => {
  const flare = { ...JSON.parse(FOUR_MONTHS_BYTES.toString()).flares.at(-1), id: 'active', startDate: '2027-01-12' };
  await launchApp(page, { path: '/settings', records: { flares: [flare] } });
  await pressButton(page, 'Restore from a backup');
  await captureScreen(page, 'restore-1-choose');
  await chooseFile(page, FOUR_MONTHS_BYTES.subarray(0, 5000));
  await page.getByText('This backup is damaged or cut short').waitFor();
  await captureScreen(page, 'restore-2-refused');
  await chooseFile(page, FOUR_MONTHS_BYTES, 'Choose another file');
  await page.getByText('Ready to restore').waitFor();
  await captureScreen(page, 'restore-3-preview');
  await pressButton(page, 'Restore');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, FOUR_MONTHS_BYTES);
  await page.getByText('Nothing new to add').waitFor();
  await captureScreen(page, 'restore-4-nothing-new');
});

test('delete all data', async ({ page }) => {
  await launchApp(page, { path: '/settings/delete-data', settings: { lastExportedAt: '2026-12-31T12:00:00.000Z' } });
  await captureScreen(page, 'delete-all');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'delete-all-error');
});
