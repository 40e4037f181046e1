import { captureScreen } from '../support/capture-screen';
import { launchApp, PLUS, test } from '../support/fixtures';

test('settings', async ({ page }) => {
  await launchApp(page, { path: '/settings', sample: 'four-months', options: PLUS });
  await page.getByText('3 on').waitFor();
  await captureScreen(page, 'settings');
  for (const [name, screenName] of [
    ['Lipedema status', 'settings-status'],
    ['Show hours as', 'settings-hours'],
    ['Lulltide Plus', 'settings-plus'],
  ]) {
    await page.getByRole('button', { name }).click();
    await captureScreen(page, screenName, { isFullLength: false });
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

for (const name of ['privacy', 'terms', 'disclaimer']) {
  test(`${name} page`, async ({ page }) => {
    await launchApp(page, { path: `/settings/${name}` });
    await captureScreen(page, `settings-${name}`);
  });
}
