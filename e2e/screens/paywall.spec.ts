import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, setOptions, test } from '../support/fixtures';

test('paywall', async ({ page }) => {
  await launchApp(page, { path: '/paywall' });
  await page.getByText('$29.99', { exact: true }).waitFor();
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore');
  await page.getByText('no subscription to restore').waitFor();
  await captureScreen(page, 'paywall-nothing-to-restore', { isFullLength: false });
  await setOptions(page, { Store: 'cancels' });
  await pressButton(page, 'Subscribe');
  await page.getByText('Purchase cancelled').waitFor();
  await captureScreen(page, 'paywall-cancelled', { isFullLength: false });
  await setOptions(page, { Store: 'declines' });
  await pressButton(page, 'Subscribe');
  await page.getByText('The purchase didn’t finish').waitFor();
  await captureScreen(page, 'paywall-failed', { isFullLength: false });
});

test('paywall while loading', async ({ page }) => {
  await launchApp(page, { path: '/paywall', options: { Store: 'hangs' } });
  await captureScreen(page, 'paywall-loading');
});

test('paywall without a store', async ({ page }) => {
  await launchApp(page, { path: '/paywall', options: { Store: 'unreachable' } });
  await page.getByText('The store isn’t available').waitFor();
  await captureScreen(page, 'paywall-unavailable');
});
