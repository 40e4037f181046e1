import { screen } from 'expo-router/testing-library';
import { createFakePickedFile } from '@dev/stand-ins/fake-file-storage';
import { chooseBackup, deleteAllData, shareExport } from '@dev/testing/backup-actions';
import { buildBackup, FOUR_MONTHS_JSON, PDF_BYTES, readAllData } from '@dev/testing/backups';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp, type LaunchedApp } from '@dev/testing/launch-app';
import {
  buildCareEntry,
  buildCheckIn,
  buildCompression,
  buildFlare,
  buildGarment,
  buildReminder,
  buildWearTimer,
} from '@dev/testing/records';
import { buildWeeklyReminders } from '@dev/testing/reminders';
import { failWrites, openLastOnboardingStep, pressButton, pressButtonTwice } from '@dev/testing/user-actions';

const RECORDS = {
  symptomEntries: [buildCheckIn({ pain: 0, impact: 7, note: 'pain <3 & "ok" </td> 🌊\n100% a_b' })],
  flares: [buildFlare()],
  careEntries: [
    buildCompression({ garmentId: 'garment', hoursWorn: 20 }),
    buildCareEntry({ type: 'pump', durationMin: 45 }),
    buildCareEntry({ type: 'water_exercise' }),
  ],
  garments: [buildGarment({ id: 'garment' })],
  reminders: [buildReminder({ enabled: false })],
  wearTimers: [buildWearTimer()],
};

function launchSettings(records = {}) {
  return launchApp({ url: '/settings', records });
}

function readStoredData(app: LaunchedApp) {
  return readAllData({ read: app.readDatabase });
}

test('export, delete all and restore return every record, with the reminder still disabled', async () => {
  const app = await launchSettings(RECORDS);
  const json = await shareExport(app.services);
  await pressButton('Yes, it’s saved');
  await deleteAllData();

  await chooseBackup(app.services, json);
  await pressButton('Restore');

  expect(screen.getByText('Your backup is restored')).toBeOnTheScreen();
  expect(await readStoredData(app)).toMatchObject(RECORDS);
});

test('the preview counts what will be added', async () => {
  const app = await launchSettings();

  await chooseBackup(app.services, FOUR_MONTHS_JSON);

  for (const text of [/from 20 December 2026/, '100 check-ins', '9 flares', '154 care entries']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('cancelling the preview adds nothing', async () => {
  const app = await launchSettings();
  await chooseBackup(app.services, FOUR_MONTHS_JSON);
  await pressButton('Cancel');
  expect((await readStoredData(app)).symptomEntries).toEqual([]);
});

test.each([
  [/^1 item you already have/, { symptomEntries: [buildCheckIn()] }],
  [/^1 compression entry that would take a day past 24 hours/, { careEntries: [buildCompression({ hoursWorn: 5 })] }],
  [
    /flare from 2 January 2027 will be added as ended on 5 January 2027/,
    { flares: [buildFlare({ startDate: '2027-01-02' })] },
  ],
])('the preview describes a conflict as %s', async (expected, records) => {
  const { services } = await launchSettings(RECORDS);

  await chooseBackup(services, JSON.stringify(buildBackup(records)));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a backup that was restored before has nothing new to add', async () => {
  const { services } = await launchSettings();
  await chooseBackup(services, FOUR_MONTHS_JSON);
  await pressButton('Restore');

  await chooseBackup(services, FOUR_MONTHS_JSON);

  expect(screen.getByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test.each([
  ['This backup is from a newer Lulltide', JSON.stringify({ ...JSON.parse(FOUR_MONTHS_JSON), formatVersion: 2 })],
  ['This backup is damaged or cut short', FOUR_MONTHS_JSON.slice(0, -100)],
  ['This isn’t a Lulltide backup', PDF_BYTES],
  ['Part of this backup isn’t valid', JSON.stringify(buildBackup({ flares: [buildFlare({ intensity: 6 })] }))],
  ['This file is too large', new Uint8Array(60_000_000)],
])('a refused file shows "%s" and changes nothing', async (title, content) => {
  const app = await launchSettings(RECORDS);
  const dataBefore = await readStoredData(app);

  await chooseBackup(app.services, content);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(dataBefore);
});

test('another file can be chosen after a refusal', async () => {
  const { services } = await launchSettings();
  await chooseBackup(services, PDF_BYTES);
  services.fileStorage.pickedFile = createFakePickedFile(FOUR_MONTHS_JSON);

  await pressButton('Choose another file');

  expect(screen.getByText('100 check-ins')).toBeOnTheScreen();
});

test('a cancelled picker returns to the sheet without a message', async () => {
  await launchSettings();
  await pressButton('Restore from a backup');

  await pressButton('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t be opened/)).toBeNull();
});

describe('a file that cannot be read', () => {
  async function chooseUnreadableFile() {
    const { services } = await launchSettings();
    const file = { sizeBytes: 1, readBytes: () => Promise.reject(new Error()), deleteTemporaryCopy: jest.fn() };
    services.fileStorage.pickedFile = file;
    await pressButton('Restore from a backup');
    await pressButton('Choose a file');
    return file;
  }

  test('shows a message', async () => {
    await chooseUnreadableFile();

    expect(screen.getByText(/That file couldn’t be opened/)).toBeOnTheScreen();
  });

  test('has its temporary copy deleted', async () => {
    const file = await chooseUnreadableFile();

    expect(file.deleteTemporaryCopy).toHaveBeenCalledTimes(1);
  });
});

test('a failed restore is shown and can be tried again from the preview', async () => {
  const app = await launchSettings();
  await chooseBackup(app.services, FOUR_MONTHS_JSON);
  const restoreWrites = await failWrites(app.services);

  await pressButton('Restore');

  expect(screen.getByText(/The restore didn’t finish, and nothing was changed/)).toBeOnTheScreen();
  restoreWrites();
  await pressButton('Restore');
  expect((await readStoredData(app)).symptomEntries).toHaveLength(100);
});

test('a double press restores once', async () => {
  const { services } = await launchSettings();
  await chooseBackup(services, FOUR_MONTHS_JSON);

  await pressButtonTwice('Restore');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('reminders that need more than 64 notifications are restored, and the 12 that fit are scheduled', async () => {
  const app = await launchSettings();
  app.services.notifier.options.permission.set('granted');
  const reminders = buildWeeklyReminders(20, [1, 2, 3, 4, 5]);
  await chooseBackup(app.services, JSON.stringify(buildBackup({ reminders })));

  await pressButton('Restore');

  expect((await readStoredData(app)).reminders).toEqual(reminders);
  expect(app.services.notifier.scheduledById.size).toBe(60);
});

test('a backup can be restored during onboarding', async () => {
  const app = await renderApp(createFakeServices());
  await openLastOnboardingStep();

  await chooseBackup(app.services, FOUR_MONTHS_JSON);
  await pressButton('Restore');
  await pressButton('Not now');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect((await readStoredData(app)).symptomEntries).toHaveLength(100);
});
