import type { Page } from '@playwright/test';
import { expect, launchApp, PLUS, test } from '../support/fixtures';

const DRAG_STEP_COUNT = 10;

test.use({ hasTouch: true });

/** Drags a finger from the center of the chart. Returns how far the chart has scrolled up. */
async function dragOnChart(page: Page, deltaX: number, deltaY: number) {
  const chart = page.getByRole('img', { name: /^Heaviness chart/ });
  const box = (await chart.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return box.y - (await chart.boundingBox())!.y;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/trends', options: PLUS });
  await page.getByText(/of 30 days rated/).waitFor();
});

test('a sideways drag on a chart reads out the day under the finger', async ({ page }) => {
  await dragOnChart(page, 112, 0);

  await expect(page.getByText(/^Fri,? 8 Jan: /)).toBeVisible();
});

test('a vertical drag on a chart scrolls the screen and selects no day', async ({ page }) => {
  const scrollDistance = await dragOnChart(page, 0, -200);

  expect(scrollDistance).toBeGreaterThan(100);
  await expect(page.getByText('Touch the chart to see a day')).toBeAttached();
});
