import { captureScreen } from '../support/capture-screen';
import { launchApp, PLUS, pressButton, setOptions, test } from '../support/fixtures';

test('an unreadable database', async ({ page }) => {
  await launchApp(page, { options: { Database: 'unreadable' } });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'recovery');
  await pressButton(page, 'Restore from a backup');
  await captureScreen(page, 'recovery-restore');
});

test('a database from a newer version', async ({ page }) => {
  await launchApp(page, { options: { Database: 'newer version' } });
  await page.getByText('Update the app to open them').waitFor();
  await captureScreen(page, 'recovery-newer-version');
});

test('a corrupt database', async ({ page }) => {
  await launchApp(page, { path: '/settings' });
  await setOptions(page, { Database: 'corrupt' });
  await pressButton(page, /^Export all data/);
  await pressButton(page, 'Save or send the file');
  await captureScreen(page, 'corrupt-action', { isFullLength: false });
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Close');
  await pressButton(page, 'Garments');
  await captureScreen(page, 'corrupt-screen');
  await pressButton(page, 'See your options');
  await captureScreen(page, 'corrupt-leave-screen', { isFullLength: false });
  await pressButton(page, 'Leave');
  await captureScreen(page, 'recovery-corrupt');
});

test('an unknown link', async ({ page }) => {
  await launchApp(page, { path: '/no-such-page' });
  await page.getByText('This page doesn’t exist').waitFor();
  await captureScreen(page, 'not-found');
});

test.describe('with a render error', () => {
  test.use({ expectedConsoleError: /"Report preview" is set to "crashes"/ });

  test('the crash screen', async ({ page }) => {
    await launchApp(page, { path: '/report', options: { ...PLUS, 'Report preview': 'crashes' } });
    await pressButton(page, 'Preview');
    await page.getByText('Something went wrong').waitFor();
    await captureScreen(page, 'crash');
  });
});
