import { test as base, expect, type Page } from '@playwright/test';
import type { OptionValues } from '@dev/browser/automation';
import type { SampleRequest } from '@dev/sample-data/load-sample';
import { overrideFontScale } from './large-text';

/** Browser tests start on Tuesday 12 January 2027 at 09:41 in London. */
const START_TIME = '2027-01-12T09:41:00Z';

/** The options of a subscriber. */
export const PLUS = { Subscription: 'active' };

interface Scenario extends Partial<SampleRequest> {
  path?: string;
  options?: OptionValues;
  /** An ISO instant, from which the clock runs on. `null` keeps the browser's own clock and timers. */
  time?: string | null;
}

/** Launches the app with the data and stand-in options of `scenario`. The default is a user with no entries. */
export async function launchApp(page: Page, { time = START_TIME, path = '/', options = {}, ...data }: Scenario = {}) {
  if (time !== null) await page.clock.setSystemTime(time);
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await page.evaluate((request) => window.automation.loadSample(request), { sample: 'none', ...data });
  await setOptions(page, options);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export function setOptions(page: Page, options: OptionValues) {
  return page.evaluate((values) => window.automation.setOptions(values), options);
}

/** The browser build derives the app state from the document's visibility. */
export function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Picks `day` in the date row named `label`. */
export async function pickDay(page: Page, label: string, day: string) {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByRole('dialog', { name: label }).getByLabel('Date').fill(day);
  await pressButton(page, 'Done');
}

/** Fails a test whose page logs an error, except for the messages that match `expectedConsoleError`. */
export const test = base.extend<{ expectedConsoleError: RegExp | null }>({
  expectedConsoleError: [null, { option: true }],
  page: async ({ page, expectedConsoleError }, runTest, { project }) => {
    if (project.name === 'large-text') await overrideFontScale(page);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
  },
});

export { expect };
