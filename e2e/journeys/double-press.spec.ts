import type { Locator, Page } from '@playwright/test';
import { buildCheckIn } from '@dev/testing/records';
import { expect, launchApp, pressButton, test } from '../support/fixtures';

/** Presses `first`, then the position of `second` as soon as it appears, as the second press of a double press would. */
async function pressInQuickSuccession(page: Page, first: Locator, second: Locator) {
  await first.click({ trial: true });
  // With the clock paused, a slow machine cannot outlast the double-press interval.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await first.click();
  await second.click({ force: true });
  await page.clock.resume();
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a double press does not skip the last onboarding step', async ({ page }) => {
  await launchApp(page, { sample: 'first-launch' });
  await pressButton(page, 'I understand');
  await page.getByRole('radio', { name: 'Suspected' }).click();

  await pressInQuickSuccession(page, getButton(page, 'Continue'), getButton(page, 'Not now'));
  await pressButton(page, 'Restore from a backup');
  await pressButton(page, 'Close');

  await expect(page.getByText('Two last things')).toBeVisible();
});

test('a double press does not choose a value in the editor that it opens', async ({ page }) => {
  await launchApp(page);
  const intensity = page.getByRole('radio', { name: 'Intensity 3 of 5' });

  await pressInQuickSuccession(page, getButton(page, 'I’m having a flare'), intensity);
  await pressButton(page, 'Save flare');

  await expect(page.getByText('Choose how intense it is.')).toBeVisible();
});

test('a double press does not confirm a deletion', async ({ page }) => {
  await launchApp(page, { path: '/check-in', records: { symptomEntries: [buildCheckIn()] } });

  await pressInQuickSuccession(page, getButton(page, 'Delete check-in'), getButton(page, 'Delete'));
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await expect(page.getByText('Check-in done')).toBeVisible();
});

test('a double press on an option does not reach the editor under the sheet', async ({ page }) => {
  await launchApp(page, { path: '/care' });
  await pressButton(page, /^Area, /);
  const comfort = page.getByRole('radio', { name: 'Comfort 3 of 5' });

  await pressInQuickSuccession(page, page.getByRole('radio', { name: 'Calves' }), comfort);
  await pressButton(page, 'Save');

  await expect(page.getByText('Choose how comfortable it was.')).toBeVisible();
});
