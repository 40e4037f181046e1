import type { Page, Request } from '@playwright/test';
import { expect, launchApp, pressButton, setOptions, test } from '../support/fixtures';

function readVideo(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    source: video.currentSrc,
    positionSec: video.currentTime,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
  }));
}

async function waitForPosition(page: Page, positionSec: number) {
  await expect.poll(async () => (await readVideo(page)).positionSec).toBeGreaterThan(positionSec);
}

async function startRoutine(page: Page, name: RegExp) {
  await pressButton(page, name);
  await expect(page.getByText('Stop if anything feels sharp, sudden or unusual.')).toBeVisible();
  await pressButton(page, 'I’m ready');
}

test('a routine streams from the server, plays and is logged', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Routines' }).click();

  await startRoutine(page, /^Heavy legs, seated/);

  await waitForPosition(page, 2);
  const video = await readVideo(page);
  expect(video.source).toMatch(/^http:.*\/media\/hl-01-v\d+\.mp4$/);
  expect(video.frameCount).toBeGreaterThan(0);
  await pressButton(page, 'Next step');
  await waitForPosition(page, 71);
  await expect(page.getByText('Step 2 of 10')).toBeVisible();
  await pressButton(page, 'Stop');
  await pressButton(page, 'Log movement');
  await expect(page.getByText('Movement logged')).toBeVisible();
});

test('a failed stream resumes from the same position', async ({ page }) => {
  await launchApp(page, { path: '/routines' });
  await startRoutine(page, /^Heavy legs, seated/);
  await pressButton(page, 'Next step');
  await waitForPosition(page, 71);

  await setOptions(page, { Connection: 'offline' });
  await expect(page.getByText('The video can’t play right now')).toBeVisible();
  const { positionSec } = await readVideo(page);
  await setOptions(page, { Connection: 'online' });
  await pressButton(page, 'Try again');

  await waitForPosition(page, positionSec + 1);
  await expect(page.getByText('Step 2 of 10')).toBeVisible();
});

test.describe('with the video request refused', () => {
  test.use({ expectedConsoleError: /status of 500/ });

  test('the player offers a retry, which plays', async ({ page }) => {
    await launchApp(page, { path: '/routines' });
    await page.route('**/*.mp4', (route) => route.fulfill({ status: 500 }));
    await startRoutine(page, /^Heavy legs, seated/);
    await expect(page.getByText('The video can’t play right now')).toBeVisible();

    await page.unroute('**/*.mp4');
    await pressButton(page, 'Try again');

    await waitForPosition(page, 1);
  });
});

test.describe('with the browser offline', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('a download survives a relaunch and plays to its end', async ({ page, context }) => {
    await launchApp(page, { path: '/routines' });
    await pressButton(page, 'Download Three quiet minutes');
    await page.getByText('Downloaded', { exact: true }).waitFor();
    await page.reload();
    await page.getByText('Downloaded', { exact: true }).waitFor();

    await context.setOffline(true);
    await expect(page.getByText('Connect to stream this routine.')).toHaveCount(11);
    await startRoutine(page, /^Three quiet minutes/);

    await waitForPosition(page, 1);
    expect((await readVideo(page)).source).toMatch(/^blob:/);
    await page.locator('video').evaluate((video: HTMLVideoElement) => (video.playbackRate = 16));
    await expect(page.getByText('3 minutes of “Three quiet minutes”')).toBeVisible({ timeout: 60_000 });
  });
});

test('no request carries anything from the user’s records', async ({ page, baseURL }) => {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(`${baseURL}/`)) requests.push(request);
  });
  await launchApp(page, { sample: 'four-months', path: '/routines' });

  await pressButton(page, 'Download Three quiet minutes');
  await page.getByText('Downloaded', { exact: true }).waitFor();
  await startRoutine(page, /^Heavy legs, seated/);
  await waitForPosition(page, 1);
  await pressButton(page, 'Stop');
  await pressButton(page, 'Log movement');
  await page.getByText('Movement logged').waitFor();

  const standardHeaderPattern = /^(accept(-\w+)?|cache-control|origin|range|referer|user-agent|sec-.+)$/;
  expect(requests.length).toBeGreaterThan(3);
  for (const request of requests) {
    expect(request.url()).toMatch(/^http:\/\/localhost:\d+\/(routines|media\/\w\w-\d\d-v\d+\.(mp4|jpg))$/);
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
    expect(Object.keys(request.headers()).filter((name) => !standardHeaderPattern.test(name))).toEqual([]);
  }
});
