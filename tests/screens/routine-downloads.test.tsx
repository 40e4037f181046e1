import { screen } from 'expo-router/testing-library';
import { buildRoutine, ELEVATED_ROUTINE, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { deleteAllData } from '@dev/testing/backup-actions';
import { advanceTimers, launchApp, type LaunchedApp } from '@dev/testing/launch-app';
import { advancePlayback, downloadRoutine, startRoutine } from '@dev/testing/routine-actions';
import { failWrites, pressButton, pressButtonTwice } from '@dev/testing/user-actions';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';
import { listDownloads } from '@/data/routines/routine-repository';

const url = '/routines';
const DOWNLOAD_LABEL = `Download ${SEATED_ROUTINE.title}`;
const NOTHING_STORED = { versions: [], fileCount: 0 };

/** A complete download has two files: its thumbnail and its video. */
async function readStoredDownloads(app: LaunchedApp) {
  return {
    versions: (await app.readDatabase(listDownloads)).map(({ routine }) => routine.version),
    fileCount: (await app.services.downloadStorage.listFileNames()).length,
  };
}

async function launchAndPressDownload(transferBehavior: 'slow' | 'stalls' | 'fails' | 'truncates') {
  const app = await launchApp({ url });
  app.services.downloadStorage.options.transfer.set(transferBehavior);
  await pressButton(DOWNLOAD_LABEL);
  return app;
}

async function launchWithStaleDownload() {
  const app = await launchApp({ url });
  await downloadRoutine(SEATED_ROUTINE);
  const steps = SEATED_ROUTINE.steps.map((step) => ({ ...step, cue: 'A revised cue.' }));
  app.services.routineServer.routines = [buildRoutine({ version: 2, steps })];
  return app.relaunch(url);
}

test('a download in progress shows its percentage', async () => {
  await launchAndPressDownload('slow');

  await advanceTimers(2000);

  expect(screen.getByText('Downloading, 50%')).toBeOnTheScreen();
});

test('a finished download is stored and marked as downloaded', async () => {
  const app = await launchAndPressDownload('slow');

  await advanceTimers(4000);

  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  expect(await readStoredDownloads(app)).toEqual({ versions: [1], fileCount: 2 });
});

test('a double press downloads once', async () => {
  const { services } = await launchApp({ url });

  await pressButtonTwice(DOWNLOAD_LABEL);

  expect(services.routineServer.downloadedUrls).toEqual([SEATED_ROUTINE.thumbUrl, SEATED_ROUTINE.videoUrl]);
});

test('Cancel pressed right after Download is ignored as a double press', async () => {
  await launchAndPressDownload('stalls');

  await pressButton(`Cancel download of ${SEATED_ROUTINE.title}`);

  expect(screen.getByText(/^Downloading/)).toBeOnTheScreen();
});

test('cancelling stores nothing and shows no error', async () => {
  const app = await launchAndPressDownload('stalls');
  await advanceTimers(DOUBLE_PRESS_INTERVAL_MS);

  await pressButton(`Cancel download of ${SEATED_ROUTINE.title}`);

  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText(/didn’t download/)).toBeNull();
});

test.each(['fails', 'truncates'] as const)('a download that %s stores nothing and says so', async (behavior) => {
  const app = await launchAndPressDownload(behavior);

  expect(screen.getByText(/didn’t download/)).toBeOnTheScreen();
  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
});

test('a download that stalled for 10 seconds completes on "Try again"', async () => {
  const app = await launchAndPressDownload('stalls');

  await advanceTimers(10_000);
  app.services.downloadStorage.options.transfer.set('working');
  await pressButton('Try again');

  expect(await readStoredDownloads(app)).toEqual({ versions: [1], fileCount: 2 });
});

test('free space equal to the file size refuses the download with a message', async () => {
  const { services } = await launchApp({ url });
  jest.spyOn(services.downloadStorage, 'getAvailableBytes').mockReturnValue(SEATED_ROUTINE.sizeBytes);

  await pressButton(DOWNLOAD_LABEL);

  expect(screen.getByText(/This routine needs 2 MB/)).toBeOnTheScreen();
  expect(services.routineServer.downloadedUrls).toEqual([]);
});

test('a failed database write deletes the downloaded files', async () => {
  const app = await launchApp({ url });
  await failWrites(app.services);

  await pressButton(DOWNLOAD_LABEL);

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
});

test('a relaunch deletes the partial file of an interrupted download', async () => {
  const app = await launchAndPressDownload('stalls');
  expect(await app.services.downloadStorage.listFileNames()).not.toEqual([]);

  await app.relaunch(url);

  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
});

test('removing a download deletes its row and files', async () => {
  const app = await launchApp({ url });
  await downloadRoutine(SEATED_ROUTINE);

  await pressButton(`Remove download of ${SEATED_ROUTINE.title}`);
  await pressButton('Remove');

  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
  expect(screen.queryByText('Downloaded')).toBeNull();
});

test('Delete all data removes downloads and aborts those in progress', async () => {
  const app = await launchApp({ url });
  await downloadRoutine(ELEVATED_ROUTINE);
  app.services.downloadStorage.options.transfer.set('slow');
  await pressButton(DOWNLOAD_LABEL);

  await pressButton('Settings');
  await deleteAllData();
  await pressButton('Back');
  await advanceTimers(5000);

  expect(await readStoredDownloads(app)).toEqual(NOTHING_STORED);
  expect(screen.getByRole('button', { name: `Download ${ELEVATED_ROUTINE.title}` })).toBeOnTheScreen();
  expect(screen.queryByText(/didn’t download|Downloading/)).toBeNull();
});

test('a download whose file is missing is offered again', async () => {
  const app = await launchApp({ url });
  await downloadRoutine(SEATED_ROUTINE);
  app.services.downloadStorage.deleteAllFiles();

  await app.relaunch(url);

  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
});

test('a new version in the catalog marks the download as stale', async () => {
  await launchWithStaleDownload();

  expect(screen.getByText('Update available')).toBeOnTheScreen();
});

test('a stale download plays with its own cues', async () => {
  const { services } = await launchWithStaleDownload();

  await startRoutine(SEATED_ROUTINE);
  await advancePlayback(services, 10);

  expect(screen.getByText('Breathe in toward your hand.')).toBeOnTheScreen();
});

test('an update replaces the stale download and its files', async () => {
  const app = await launchWithStaleDownload();

  await pressButton(`Update ${SEATED_ROUTINE.title}`);

  expect(await readStoredDownloads(app)).toEqual({ versions: [2], fileCount: 2 });
});

test('a failed update keeps the stale download', async () => {
  const app = await launchWithStaleDownload();
  app.services.downloadStorage.options.transfer.set('fails');

  await pressButton(`Update ${SEATED_ROUTINE.title}`);

  expect(await readStoredDownloads(app)).toEqual({ versions: [1], fileCount: 2 });
});

test('a download stays listed after its routine leaves the catalog', async () => {
  const app = await launchApp({ url });
  await downloadRoutine(ELEVATED_ROUTINE);
  app.services.routineServer.routines = [SEATED_ROUTINE];

  await app.relaunch(url);

  expect(screen.getByText(ELEVATED_ROUTINE.title)).toBeOnTheScreen();
});
