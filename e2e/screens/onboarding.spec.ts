import { captureScreen } from '../support/capture-screen';
import { launchApp, pressButton, test } from '../support/fixtures';

test('onboarding', async ({ page }) => {
  await launchApp(page, { sample: 'first-launch' });
  await captureScreen(page, 'onboarding-1-disclaimer');
  await pressButton(page, 'I understand');
  await page.getByRole('radio', { name: 'Diagnosed' }).click();
  await captureScreen(page, 'onboarding-2-status');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-3-notifications');
});
