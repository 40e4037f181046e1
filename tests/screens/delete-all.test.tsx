import { screen } from 'expo-router/testing-library';
import { deleteAllData, shareExport } from '@dev/testing/backup-actions';
import { launchApp, type LaunchedApp } from '@dev/testing/launch-app';
import { buildCareEntry, buildCheckIn, buildFlare, buildWearTimer, TODAY } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import { failWrites, openTab, pressButton, pressButtonTwice, typeText } from '@dev/testing/user-actions';
import { getRangeEndingOn, listDays } from '@/data/dates/days';

const NOTE = 'Tender after the long train ride';
const RANGE = getRangeEndingOn(TODAY, 7);
const RECORDS = {
  symptomEntries: listDays(RANGE).map((date) => buildCheckIn({ date, note: NOTE })),
  flares: [buildFlare({ note: NOTE })],
  careEntries: [buildCareEntry({ note: NOTE })],
};

function launchSettings() {
  return launchApp({ url: '/settings', records: RECORDS, hasPlus: true });
}

async function countCheckIns(app: LaunchedApp) {
  return (await listStoredCheckIns(app)).length;
}

test('acceptance 12: after typing DELETE, History is empty', async () => {
  await launchApp({ url: '/history', records: RECORDS });
  expect(screen.queryByText('Your entries will appear here.')).toBeNull();
  await openTab('Today');
  await pressButton('Settings');

  await deleteAllData();

  await pressButton('Back');
  await openTab('History');
  expect(screen.getByText('Your entries will appear here.')).toBeOnTheScreen();
});

test('acceptance 12: after typing DELETE, the trend message returns', async () => {
  await launchApp({ url: '/trends', records: RECORDS });
  expect(screen.queryByText(/Log at least 5 days to see trends/)).toBeNull();
  await openTab('Today');
  await pressButton('Settings');

  await deleteAllData();

  await pressButton('Back');
  await openTab('Trends');
  expect(screen.getByText(/Log at least 5 days to see trends/)).toBeOnTheScreen();
});

test.each(['', 'delete', 'DELET'])('with "%s" typed, nothing is deleted and the field says why', async (text) => {
  const app = await launchSettings();
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', text);

  await pressButton('Delete everything');

  expect(screen.getByText('To go ahead, type DELETE in capital letters.')).toBeOnTheScreen();
  expect(await countCheckIns(app)).toBe(7);
});

test('a known note cannot be found in the bytes of the database afterwards', async () => {
  const { services } = await launchSettings();

  await deleteAllData();

  const connection = await services.databaseStorage.openConnection();
  expect(Buffer.from(connection.exportBytes()).includes(NOTE)).toBe(false);
});

test('exported files are deleted', async () => {
  const { services } = await launchSettings();
  await shareExport(services);
  await pressButton('Close');

  await deleteAllData();

  expect(services.fileStorage.exportedFiles.size).toBe(0);
});

test('downloads are deleted', async () => {
  const { services } = await launchSettings();
  const deleteDownloads = jest.spyOn(services.downloadStorage, 'deleteAllFiles');

  await deleteAllData();

  expect(deleteDownloads).toHaveBeenCalledTimes(1);
});

test('a running wear timer is deleted', async () => {
  await launchApp({ records: { wearTimers: [buildWearTimer()] } });
  await pressButton('Settings');

  await deleteAllData();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Set up the wear timer' })).toBeOnTheScreen();
});

test('the cached subscription is kept', async () => {
  const { services } = await launchSettings();
  await deleteAllData();

  expect(await services.secureStorage.getItem('entitlement')).toContain('"active":true');
});

test('the next launch skips onboarding', async () => {
  const app = await launchSettings();
  await deleteAllData();
  await app.relaunch();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('exporting first deletes nothing, even with DELETE typed', async () => {
  const app = await launchSettings();
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Export first');
  await pressButton('Save or send the file');
  await pressButton('Yes, it’s saved');

  expect(screen.getByText('Last export: today')).toBeOnTheScreen();
  expect(await countCheckIns(app)).toBe(7);
});

test('a double press deletes once', async () => {
  const app = await launchSettings();
  const deleteDownloads = jest.spyOn(app.services.downloadStorage, 'deleteAllFiles');
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButtonTwice('Delete everything');

  expect(deleteDownloads).toHaveBeenCalledTimes(1);
});

test('DELETE with the space that a keyboard appends is accepted', async () => {
  const app = await launchSettings();
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE ');

  await pressButton('Delete everything');

  expect(await countCheckIns(app)).toBe(0);
});

test('a completed deletion returns to Settings', async () => {
  const app = await launchSettings();

  await deleteAllData();

  expect(app.getPathname()).toBe('/settings');
});

test('a failed write deletes nothing and says so', async () => {
  const app = await launchSettings();
  await failWrites(app.services);

  await deleteAllData();

  expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  expect(await countCheckIns(app)).toBe(7);
});

describe('with an export that cannot be deleted', () => {
  async function launchWithUndeletableExport() {
    const app = await launchSettings();
    jest.spyOn(app.services.fileStorage, 'deleteExports').mockImplementation(() => {
      throw new Error('permission denied');
    });
    return app;
  }

  test('the screen says so and stays for a retry', async () => {
    const app = await launchWithUndeletableExport();

    await deleteAllData();

    expect(screen.getByText(/some files are still on this phone/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/settings/delete-data');
  });

  test('downloads are still deleted', async () => {
    const { services } = await launchWithUndeletableExport();
    const deleteDownloads = jest.spyOn(services.downloadStorage, 'deleteAllFiles');

    await deleteAllData();

    expect(deleteDownloads).toHaveBeenCalledTimes(1);
  });
});
