import type { Page } from '@playwright/test';
import { expect, launchApp, pressButton, setOptions, test } from '../support/fixtures';

/** The browser build derives the app state from the document's visibility. */
function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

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
