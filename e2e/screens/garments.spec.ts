import { buildGarment } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, test } from '../support/fixtures';
import { LONG_NAME } from '../support/long-text';

test('garments', async ({ page }) => {
  await launchApp(page, { sample: 'one-year', path: '/garments' });
  await captureScreen(page, 'garments');
});

test('the first garment', async ({ page }) => {
  await launchApp(page, { path: '/garments' });
  await captureScreen(page, 'garments-empty');
  await pressButton(page, 'Add a garment');
  await captureScreen(page, 'garment-editor');
  await pressButton(page, /^Area, /);
  await captureScreen(page, 'garment-area-choice', { isFullLength: false });
});

test('a garment with the longest content', async ({ page }) => {
  const garments = [buildGarment({ name: LONG_NAME, compressionClass: LONG_NAME })];
  await launchApp(page, { path: '/garments', records: { garments } });
  await captureScreen(page, 'garments-longest');
  await pressButton(page, /^Made-to-measure/);
  await page.getByLabel('Months until replacement').fill('48');
  await pressButton(page, 'Save garment');
  await captureScreen(page, 'garment-editor-error');
});
