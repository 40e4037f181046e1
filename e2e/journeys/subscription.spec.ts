import { expect, launchApp, pressButton, setOptions, test } from '../support/fixtures';

test('a purchase from Settings stays active after a reload without the store', async ({ page }) => {
  await launchApp(page, { path: '/settings' });
  await page.getByRole('button', { name: 'Lulltide Plus' }).click();
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();

  await setOptions(page, { Store: 'unreachable' });
  await page.reload();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});
