import { captureScreen } from '../support/capture-screen';
import { launchApp, setOptions, setVisibility, test } from '../support/fixtures';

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

test('the privacy cover', async ({ page }) => {
  await launchApp(page, { path: '/settings', settings: { appLock: true } });
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.waitFor();
  // Behind a system prompt, the background covers the app without locking it.
  await setOptions(page, { Authentication: 'pending' });
  await lockSwitch.click();
  await setVisibility(page, 'hidden');
  await lockSwitch.waitFor({ state: 'detached' });
  await captureScreen(page, 'app-lock-privacy-cover', { isFullLength: false });
});
