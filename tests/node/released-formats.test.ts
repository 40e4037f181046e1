/** Release 1.0.0 wrote the `version-1` fixtures, and 1.1.0 migrated one to `version-2.db`. Never regenerate them. */
import { readFileSync } from 'node:fs';
import { createFakePickedFile } from '@dev/stand-ins/fake-file-storage';
import { openSqlJsConnection } from '@dev/stand-ins/sql-js-connection';
import { readAllData } from '@dev/testing/backups';
import { exportWithCorruptTable } from '@dev/testing/corruption';
import { NOW, openTestDatabase, TODAY } from '@dev/testing/records';
import { needsExportSuggestion } from '@/data/backup/changed-days';
import { readBackup } from '@/data/backup/read-backup';
import { restoreBackup } from '@/data/backup/restore-backup';
import { openDatabase } from '@/data/database/open-database';
import { getSettings } from '@/data/settings/settings-repository';

/** The export of either database, which has 45 days of entries. */
const BACKUP_JSON = readFileSync('tests/fixtures/version-1.backup.json', 'utf8');

function openFixtureConnection(version: number) {
  return openSqlJsConnection(readFileSync(`tests/fixtures/version-${version}.db`));
}

/** Runs `statement` on the version 1 database, then migrates it. */
async function openVersion1Database(statement: string) {
  const connection = await openFixtureConnection(1);
  await connection.execAsync(statement);
  return openDatabase(connection);
}

test.each([1, 2])('a version %i database opens with all of its records', async (version) => {
  const database = await openDatabase(await openFixtureConnection(version));

  expect(await readAllData(database)).toEqual(JSON.parse(BACKUP_JSON));
});

test.each([1, 2])('a version %i database keeps its settings', async (version) => {
  const database = await openDatabase(await openFixtureConnection(version));

  expect(await database.read(getSettings)).toMatchObject({
    disclaimerAcceptedAt: '2026-11-29T08:00:00.000Z',
    onboardingCompletedAt: '2026-11-29T08:01:00.000Z',
    appLock: true,
    lastPlayedRoutineId: 'hl-01',
    lastExportedAt: '2026-12-01T20:00:00.000Z',
  });
});

test.each([
  ['never exported', 'lastExportedAt = NULL, exportSuggestionDismissedOn = NULL', true],
  ['exported 42 days ago', 'exportSuggestionDismissedOn = NULL', true],
  ['exported 10 days ago', "lastExportedAt = '2027-01-02T20:00:00.000Z', exportSuggestionDismissedOn = NULL", false],
  ['dismissed 10 days ago', "exportSuggestionDismissedOn = '2027-01-02'", false],
])('for a version 1 database that was %s (%s), the export suggestion is %s', async (_name, assignments, expected) => {
  const database = await openVersion1Database(`UPDATE settings SET ${assignments}`);

  expect(await database.read((sql) => needsExportSuggestion(sql, TODAY))).toBe(expected);
});

test.each(['symptom_entries', 'flares', 'care_entries'])(
  'a version 1 database opens with a corrupt %s table',
  async (tableName) => {
    const bytes = await exportWithCorruptTable(await openFixtureConnection(1), tableName);

    const database = await openDatabase(await openSqlJsConnection(bytes));

    expect(await database.read(getSettings)).toMatchObject({ status: 'suspected' });
  },
);

test('a version 1 backup restores with all of its records', async () => {
  const database = await openTestDatabase();
  const backup = await readBackup(createFakePickedFile(BACKUP_JSON));

  await database.write((sql) => restoreBackup(sql, backup, NOW.timeZone));

  expect(await readAllData(database)).toEqual(JSON.parse(BACKUP_JSON));
});
