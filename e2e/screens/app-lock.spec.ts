import { captureScreen } from '../support/capture-screen';
import { launchApp, setOptions, test } from '../support/fixtures';

test('app lock', async ({ page }) => {
  await launchApp(page, { path: '/settings', settings: { appLock: true }, options: { Authentication: 'pending' } });
  await captureScreen(page, 'app-lock-prompt');
  await setOptions(page, { Authentication: 'cancelled' });
  await page.getByText('Try again when you’re ready').waitFor();
  await captureScreen(page, 'app-lock-cancelled');
});

test('app lock without a passcode', async ({ page }) => {
  await launchApp(page, { path: '/settings', settings: { appLock: true }, options: { Authentication: 'no passcode' } });
  await page.getByText('Your phone has no passcode').waitFor();
  await captureScreen(page, 'app-lock-no-passcode', { isFullLength: false });
});
