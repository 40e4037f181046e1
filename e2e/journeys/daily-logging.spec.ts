import type { Page } from '@playwright/test';
import { expect, launchApp, pressButton, test } from '../support/fixtures';

const SESSION_TYPES = [
  'Movement',
  'Elevation',
  'Physio',
  'Manual lymphatic drainage',
  'Pneumatic pump',
  'Water exercise',
];

async function tapSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

async function completeOnboarding(page: Page) {
  await pressButton(page, 'I understand');
  await page.getByRole('radio', { name: 'Suspected' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
}

async function logCare(page: Page, type: string, fillFields: () => Promise<void>) {
  await pressButton(page, 'More care');
  await page.getByRole('radio', { name: type }).click();
  await fillFields();
  await pressButton(page, 'Save');
}

test('a new user logs every kind of entry, and after a reload edits and deletes them in History', async ({ page }) => {
  test.slow();
  await launchApp(page, { sample: 'first-launch' });
  await completeOnboarding(page);

  await pressButton(page, 'Start');
  await tapSlider(page, 'Pain', 0.6);
  await pressButton(page, 'Save check-in');
  await logCare(page, 'Compression', async () => {
    await page.getByLabel('Garment name').fill('Tights');
    await pressButton(page, /^Area, /);
    await page.getByRole('radio', { name: 'Calves' }).click();
    await page.getByLabel('Hours worn').fill('7,5');
    await page.getByRole('radio', { name: 'Comfort 4 of 5' }).click();
  });
  for (const type of [...SESSION_TYPES, 'Note', 'Appointment']) {
    await logCare(page, type, () => page.getByRole('textbox', { name: 'Note' }).fill('First text'));
  }
  await pressButton(page, 'I’m having a flare');
  await page.getByRole('radio', { name: 'Intensity 3 of 5' }).click();
  await pressButton(page, 'Save flare');
  await expect(page).toHaveURL(/history/);
  await page.reload();

  const rowNames = ['Check-in Pain 6', 'Flare, ongoing', 'Compression 7.5 h', ...SESSION_TYPES, 'Note', 'Appointment'];
  for (const rowName of rowNames) {
    await pressButton(page, new RegExp(`^${rowName}`));
    await page.getByRole('textbox', { name: 'Note' }).fill('Edited text');
    await pressButton(page, /^Save/);
    await pressButton(page, new RegExp(`^${rowName}.*Edited text`));
    await pressButton(page, /^Delete /);
    await pressButton(page, 'Delete');
  }
  await expect(page.getByText('Your entries will appear here.')).toBeVisible();
});

test('tapping 0 on an unrated slider rates it', async ({ page }) => {
  await launchApp(page, { path: '/check-in' });

  await tapSlider(page, 'Swelling', 0.02);

  await expect(page.getByRole('slider', { name: 'Swelling' })).toHaveAttribute('aria-valuetext', '0 of 10');
});

test('a tap on the body map marks the area', async ({ page }) => {
  await launchApp(page, { path: '/check-in' });

  await page.getByTestId('body-map-right-thighs').click();

  await expect(page.getByRole('checkbox', { name: 'Thighs' })).toBeChecked();
});

test('a message beside a field that is off screen is scrolled into view', async ({ page }) => {
  await launchApp(page, { path: '/flare' });
  await page.getByRole('textbox', { name: 'Note' }).fill('Heavy');

  await pressButton(page, 'Save flare');

  await expect(page.getByText('Choose how intense it is.')).toBeInViewport();
});

test('scrolling History loads older days', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/history' });
  await page.getByText('Yesterday').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('heading', { name: /November 2026/ }).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('in a wide window, the developer menu loads sample data', async ({ page }) => {
  await launchApp(page);
  await page.setViewportSize({ width: 1200, height: 900 });

  await pressButton(page, 'Four months');

  await expect(page.getByText('Appointment on Thursday')).toBeVisible();
});
