import { screen } from 'expo-router/testing-library';
import { createFakeDatabaseStorage } from '@dev/stand-ins/fake-database-storage';
import { restoreAndOnboard, shareExport } from '@dev/testing/backup-actions';
import { exportWithCorruptTable } from '@dev/testing/corruption';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp } from '@dev/testing/launch-app';
import { buildCareEntry } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import { pressButton, typeText } from '@dev/testing/user-actions';
import { getSettings } from '@/data/settings/settings-repository';

/** Launches at `url` with a database whose page of care entries has been overwritten. */
async function launchWithCorruptTable(url: string, { services = createFakeServices(), settings = {} } = {}) {
  const app = await launchApp({ records: { careEntries: [buildCareEntry()] }, settings });
  const bytes = await exportWithCorruptTable(await app.services.databaseStorage.openConnection(), 'care_entries');
  screen.unmount();
  return renderApp({ ...services, databaseStorage: createFakeDatabaseStorage(bytes) }, url);
}

async function openRecoveryScreen() {
  await pressButton('See your options');
  await pressButton('Leave');
}

test('a screen that fails to load leads to a restore', async () => {
  const app = await launchWithCorruptTable('/');
  await openRecoveryScreen();

  await restoreAndOnboard(app.services);

  expect(await listStoredCheckIns(app)).toHaveLength(100);
});

test('an action that fails leads to the recovery screen', async () => {
  const { services } = await launchWithCorruptTable('/settings');
  await shareExport(services);

  await pressButton('Options');
  await pressButton('Leave');

  expect(screen.getByRole('heading', { name: 'Some of your entries won’t open' })).toBeOnTheScreen();
});

test('the recovery screen leads back to the app', async () => {
  await launchWithCorruptTable('/');
  await openRecoveryScreen();

  await pressButton('Back to Lulltide');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('declining to leave keeps the draft that failed to save', async () => {
  await launchWithCorruptTable('/care?type=note');
  await typeText('Note', 'Ask about sleeves');
  await pressButton('Save');

  await pressButton('Options');
  await pressButton('Stay here');

  expect(screen.getByDisplayValue('Ask about sleeves')).toBeOnTheScreen();
});

test('app lock stays on after a restore when only the database held its flag', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('keystore is unavailable'));
  const app = await launchWithCorruptTable('/', { services, settings: { appLock: true } });
  await openRecoveryScreen();

  await restoreAndOnboard(app.services);

  expect(await app.readDatabase(getSettings)).toMatchObject({ appLock: true });
});
