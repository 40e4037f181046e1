import { captureScreen } from '../support/capture-screen';
import { expect, launchApp, pressButton, setOptions, test } from '../support/fixtures';

test('routine list', async ({ page }) => {
  await launchApp(page, { path: '/routines', settings: { lastPlayedRoutineId: 'hl-01' } });
  await pressButton(page, 'Download Heavy legs, seated');
  await page.getByText('Downloaded', { exact: true }).waitFor();
  await setOptions(page, { Downloads: 'stalls' });
  await pressButton(page, 'Download Easy chair mobility');
  await page.getByText('Downloading, 25%').waitFor();
  await captureScreen(page, 'routines-list');
});

test('routines offline', async ({ page }) => {
  await launchApp(page, { path: '/routines' });
  await pressButton(page, 'Download Heavy legs, seated');
  await page.getByText('Downloaded', { exact: true }).waitFor();
  await setOptions(page, { Connection: 'offline' });
  await page.getByText('Can’t connect right now').waitFor();
  await captureScreen(page, 'routines-offline');
  await pressButton(page, /^Easy chair mobility/);
  await captureScreen(page, 'routine-offline', { isFullLength: false });
});

test('routines on a first launch without a connection', async ({ page }) => {
  await launchApp(page, { path: '/routines', options: { Connection: 'offline' } });
  await page.getByText('Routines need a connection').waitFor();
  await captureScreen(page, 'routines-first-launch-offline');
});

test('routine safety card', async ({ page }) => {
  await launchApp(page, { path: '/routine?id=el-01' });
  await pressButton(page, 'Download Legs up, five minutes');
  await page.getByText('On this phone').waitFor();
  await captureScreen(page, 'routine-safety');
  await pressButton(page, 'Remove download');
  await captureScreen(page, 'routine-remove-download', { isFullLength: false });
});

test('routine player', async ({ page }) => {
  await launchApp(page, { path: '/routine?id=hl-01' });
  await pressButton(page, 'I’m ready');
  await expect(page.getByRole('timer')).toHaveText('0:08');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'routine-player-ready', { isFullLength: false });
  for (let skipCount = 0; skipCount < 4; skipCount += 1) await pressButton(page, 'Next step');
  await pressButton(page, 'Resume');
  await page.getByRole('heading', { name: 'Leg lengthening' }).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'routine-player-move', { isFullLength: false });
  await setOptions(page, { Connection: 'offline' });
  await page.getByText('The video can’t play right now').waitFor();
  await captureScreen(page, 'routine-player-failed', { isFullLength: false });
  await pressButton(page, 'Stop');
  await captureScreen(page, 'routine-log-offer');
});

test('a routine that is not in the catalog', async ({ page }) => {
  await launchApp(page, { path: '/routine?id=removed' });
  await page.getByText('This routine isn’t available').waitFor();
  await captureScreen(page, 'routine-missing');
});

test('a finished routine', async ({ page }) => {
  await launchApp(page, { path: '/routine?id=el-01' });
  await pressButton(page, 'I’m ready');
  await expect(page.getByRole('timer')).not.toHaveText('0:30');
  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.currentTime = video.duration - 1));
  await page.getByText('That’s the routine done').waitFor();
  await captureScreen(page, 'routine-finished');
});
