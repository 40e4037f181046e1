import { screen } from 'expo-router/testing-library';
import { shareExport } from '@dev/testing/backup-actions';
import { launchApp } from '@dev/testing/launch-app';
import { buildCheckIn, TODAY } from '@dev/testing/records';
import { failWrites, pressButton, pressButtonTwice } from '@dev/testing/user-actions';
import { getRangeEndingOn, listDays } from '@/data/dates/days';

const SUGGESTION = 'Keep a copy of your entries';

function launchSettings() {
  return launchApp({ url: '/settings', records: { symptomEntries: [buildCheckIn({ note: 'Tender calves' })] } });
}

function launchToday(dayCount: number) {
  const symptomEntries = listDays(getRangeEndingOn(TODAY, dayCount)).map((date) => buildCheckIn({ date }));
  return launchApp({ records: { symptomEntries } });
}

test('an export shares a dated JSON file with the entries', async () => {
  const { services } = await launchSettings();

  const json = await shareExport(services);

  expect(services.shareSheet.sharedUris).toEqual(['Lulltide-backup-2027-01-12.json']);
  expect(JSON.parse(json)).toMatchObject({ format: 'lulltide-backup', symptomEntries: [{ note: 'Tender calves' }] });
});

test('an export holds neither the lock flag nor the entitlement', async () => {
  const { services } = await launchApp({ url: '/settings', hasPlus: true });

  expect(await shareExport(services)).not.toMatch(/appLock|entitlement|checkedAt/);
});

test('a confirmed export is shown in Settings', async () => {
  const { services } = await launchSettings();
  await shareExport(services);

  await pressButton('Yes, it’s saved');

  expect(screen.getByRole('button', { name: /^Export all data/ })).toHaveTextContent(/Today/);
});

test('an export that is not confirmed does not count', async () => {
  const { services } = await launchSettings();
  await shareExport(services);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Export all data/ })).toHaveTextContent(/Not yet/);
});

test('"No, export again" opens the share sheet again', async () => {
  const { services } = await launchSettings();
  await shareExport(services);

  await pressButton('No, export again');

  expect(services.shareSheet.sharedUris).toHaveLength(2);
});

test('a double press opens one share sheet', async () => {
  const { services } = await launchSettings();
  await pressButton(/^Export all data/);

  await pressButtonTwice('Save or send the file');

  expect(services.shareSheet.sharedUris).toHaveLength(1);
});

test.each([
  ['fileStorage', 'writeExport'],
  ['shareSheet', 'shareFile'],
] as const)('a failure of %s.%s is shown, and the export can be tried again', async (service, method) => {
  const { services } = await launchSettings();
  jest.spyOn(services[service] as Record<typeof method, () => never>, method).mockImplementation(() => {
    throw new Error('unavailable');
  });

  await shareExport(services);

  expect(screen.getByText(/The export didn’t finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save or send the file' })).toBeOnTheScreen();
});

test('a confirmation that fails to save is shown, and the question stays', async () => {
  const { services } = await launchSettings();
  await shareExport(services);
  await failWrites(services);

  await pressButton('Yes, it’s saved');

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Did you save the file?')).toBeOnTheScreen();
});

test('the exported file is kept until the next launch', async () => {
  const app = await launchSettings();
  await shareExport(app.services);
  await pressButton('Yes, it’s saved');
  expect(app.services.fileStorage.exportedFiles.size).toBe(1);

  await app.relaunch();

  expect(app.services.fileStorage.exportedFiles.size).toBe(0);
});

test('Today suggests no export with 29 days of entries', async () => {
  await launchToday(29);

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

test('exporting from the suggestion on Today removes it', async () => {
  await launchToday(30);
  await pressButton('Export a copy');
  await pressButton('Save or send the file');

  await pressButton('Yes, it’s saved');

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

test('a dismissed suggestion stays away after a restart', async () => {
  const app = await launchToday(30);
  expect(screen.getByText(SUGGESTION)).toBeOnTheScreen();
  await pressButton('Not now');

  await app.relaunch();

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});
