import { screen } from 'expo-router/testing-library';
import { createFakeDatabaseStorage } from '@dev/stand-ins/fake-database-storage';
import { chooseBackup, deleteAllData, restoreAndOnboard } from '@dev/testing/backup-actions';
import { FOUR_MONTHS_JSON } from '@dev/testing/backups';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp } from '@dev/testing/launch-app';
import { buildCheckIn, TODAY } from '@dev/testing/records';
import { pressButton } from '@dev/testing/user-actions';
import type { Sql } from '@/data/database/database';
import { MIGRATIONS } from '@/data/database/migrations';
import { getRangeEndingOn, listDays } from '@/data/dates/days';

const RECOVERY_TITLE = 'We couldn’t open your entries';
const ORIGINAL_MIGRATIONS = [...MIGRATIONS];

/** Changes the migrations as an update of the app does. */
function setMigrations(migrations: readonly string[]) {
  (MIGRATIONS as string[]).splice(0, Infinity, ...migrations);
}

afterEach(() => setMigrations(ORIGINAL_MIGRATIONS));

async function countCheckIns(sql: Sql) {
  return (await sql.getAllAsync('SELECT id FROM symptom_entries', [])).length;
}

/** Stores 400 check-ins, runs `statement` on the database, and launches again. */
async function relaunchAfterStatement(statement: string, migrations = ORIGINAL_MIGRATIONS) {
  const symptomEntries = listDays(getRangeEndingOn(TODAY, 400)).map((date) => buildCheckIn({ date }));
  const app = await launchApp({ records: { symptomEntries } });
  await app.readDatabase((sql) => sql.execAsync(statement));
  setMigrations(migrations);
  return app.relaunch();
}

function launchWithFailingMigration() {
  return relaunchAfterStatement('', [
    ...ORIGINAL_MIGRATIONS,
    'DELETE FROM symptom_entries; SELECT * FROM missing_table',
  ]);
}

function launchWithDamagedFile() {
  return renderApp({
    ...createFakeServices(),
    databaseStorage: createFakeDatabaseStorage(new Uint8Array(4096).fill(7)),
  });
}

test('a migration that throws halfway shows the recovery screen and keeps all 400 entries', async () => {
  const app = await launchWithFailingMigration();

  expect(screen.getByRole('heading', { name: RECOVERY_TITLE })).toBeOnTheScreen();
  expect(await app.readDatabase(countCheckIns)).toBe(400);
});

test('"Try again" opens the app once the fault is gone', async () => {
  await launchWithFailingMigration();
  setMigrations(ORIGINAL_MIGRATIONS);

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('"Try again" says so when the fault remains', async () => {
  await launchWithDamagedFile();

  await pressButton('Try again');

  expect(screen.getByText(/They still won’t open/)).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await relaunchAfterStatement('PRAGMA user_version = 1000');

  expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
});

test.each([
  ['is from a newer version', 'PRAGMA user_version = 1000'],
  ['opens without its settings', 'DROP TABLE settings'],
])('restoring over a database that %s archives it whole', async (_name, statement) => {
  const app = await relaunchAfterStatement(statement);

  await restoreAndOnboard(app.services);

  expect(await app.readDatabase(countCheckIns)).toBe(100);
  expect(await Promise.all(app.services.databaseStorage.archivedConnections.map(countCheckIns))).toEqual([400]);
});

test('a failed restore leaves the recovery screen and the old database in place', async () => {
  const app = await launchWithFailingMigration();
  await chooseBackup(app.services, FOUR_MONTHS_JSON);

  await pressButton('Restore');

  expect(screen.getByText(/The restore didn’t finish/)).toBeOnTheScreen();
  expect(await app.readDatabase(countCheckIns)).toBe(400);
});

test('app lock stays on after a restore from the recovery screen', async () => {
  const app = await launchWithDamagedFile();
  await app.services.secureStorage.setItem('appLock', 'on');
  await app.relaunch();
  await restoreAndOnboard(app.services);

  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('Delete all data removes an archived database', async () => {
  const { services } = await launchWithDamagedFile();
  await restoreAndOnboard(services);
  expect(services.databaseStorage.archivedConnections).toHaveLength(1);
  await pressButton('Settings');

  await deleteAllData();

  expect(services.databaseStorage.archivedConnections).toEqual([]);
});

describe.each(['appLock', 'entitlement'] as const)('the secure item %s', (key) => {
  test('is deleted when no database file exists', async () => {
    const services = createFakeServices();
    await services.secureStorage.setItem(key, 'true');

    await renderApp(services);

    expect(await services.secureStorage.getItem(key)).toBeNull();
  });

  test('is kept when the database file will not open', async () => {
    const app = await launchWithDamagedFile();
    await app.services.secureStorage.setItem(key, 'true');

    await app.relaunch();

    expect(await app.services.secureStorage.getItem(key)).toBe('true');
  });
});

test('the directories are excluded from cloud backup before the database opens', async () => {
  const services = createFakeServices();
  const exclusion = jest.spyOn(services.databaseStorage, 'excludeFromCloudBackup');
  const opening = jest.spyOn(services.databaseStorage, 'openConnection');

  await renderApp(services);

  expect(exclusion.mock.invocationCallOrder[0]).toBeLessThan(opening.mock.invocationCallOrder[0]!);
});

test('a failed exclusion is reported and does not block the app', async () => {
  const services = createFakeServices();
  const error = new Error('attribute could not be set');
  jest.spyOn(services.databaseStorage, 'excludeFromCloudBackup').mockImplementation(() => {
    throw error;
  });

  await launchApp({ services });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(services.crashReporter.reportedErrors).toEqual([error]);
});
