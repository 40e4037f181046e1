import { expect, launchApp, pressButton, setOptions, setVisibility, test } from '../support/fixtures';

test('app lock covers the app after leaving it, until the owner unlocks', async ({ page }) => {
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await launchApp(page, { path: '/settings' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  await setOptions(page, { Authentication: 'cancelled' });
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(page.getByText('Try again when you’re ready')).toBeVisible();
  await expect(lockSwitch).toHaveCount(0);

  await setOptions(page, { Authentication: 'succeeds' });
  await pressButton(page, 'Unlock');
  await expect(lockSwitch).toBeChecked();
});
