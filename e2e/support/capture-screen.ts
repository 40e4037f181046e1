import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { scaleText } from './large-text';

const MAX_SCREENSHOT_HEIGHT = 6000;
const MAX_RESIZE_COUNT = 3;
const LAYOUT_SETTLE_MS = 350;

/** Runs in the page. Returns how much taller the viewport must be to show the visible screen without scrolling. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Repeats, because some artwork grows with the window. */
async function fitViewportToContent(page: Page) {
  for (let round = 0; round < MAX_RESIZE_COUNT; round += 1) {
    const { width, height } = page.viewportSize()!;
    const fittedHeight = Math.min(MAX_SCREENSHOT_HEIGHT, height + (await page.evaluate(measureOverflow)));
    if (fittedHeight === height) return;
    await page.setViewportSize({ width, height: fittedHeight });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
  }
}

async function expectAccessible(page: Page) {
  // A phone has no keyboard focus to scroll with, and no document outside the app.
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .exclude('iframe')
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect(findings).toEqual([]);
}

/** Writes build/screenshots/<name>.<project>.png, at full length, and fails on a serious accessibility finding. */
export async function captureScreen(page: Page, name: string, { isFullLength = true } = {}) {
  const projectName = test.info().project.name;
  const viewport = page.viewportSize()!;
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  if (projectName === 'large-text') await scaleText(page);
  if (isFullLength) await fitViewportToContent(page);
  await page.screenshot({ path: `build/screenshots/${name}.${projectName}.png` });
  if (projectName === 'light' || projectName === 'dark') await expectAccessible(page);
  await page.setViewportSize(viewport);
}
