import fc from 'fast-check';
import { generateSampleRecords } from '@dev/sample-data/sample-records';
import { createFakePickedFile } from '@dev/stand-ins/fake-file-storage';
import { conflictingBackupArbitrary, consistentBackupArbitrary } from '@dev/testing/backup-arbitraries';
import { readAllData } from '@dev/testing/backups';
import { NOW, openTestDatabase } from '@dev/testing/records';
import { RECORD_KINDS } from '@/constants/backup';
import type { Database } from '../database/database';
import { upsertRecords } from '../database/table';
import { updateSettings } from '../settings/settings-repository';
import type { Backup } from './backup';
import { BACKUP_TABLES } from './backup-tables';
import { deleteAllRecords } from './delete-all-records';
import { readBackup } from './read-backup';
import { restoreBackup } from './restore-backup';

const PROPERTY_PARAMETERS = { seed: 20270112, numRuns: 100 };

async function openPopulatedDatabase(data: Backup) {
  const database = await openTestDatabase(data);
  await database.write(async (sql) => {
    await upsertRecords(sql, BACKUP_TABLES.reportConfigs, data.reportConfigs);
    await updateSettings(sql, data.preferences);
  });
  return database;
}

async function restoreJson(database: Database, json: string) {
  const backup = await readBackup(createFakePickedFile(json));
  await database.write((sql) => restoreBackup(sql, backup, NOW.timeZone));
  return readAllData(database);
}

test('export, delete all and restore return equal records and preferences', () =>
  fc.assert(
    fc.asyncProperty(consistentBackupArbitrary, async (data) => {
      const database = await openPopulatedDatabase(data);
      const json = JSON.stringify(await readAllData(database));
      await database.write(deleteAllRecords);

      const restored = await restoreJson(database, json);

      for (const kind of RECORD_KINDS) expect(new Set<object>(restored[kind])).toEqual(new Set<object>(data[kind]));
      expect(restored.preferences).toEqual(data.preferences);
    }),
    PROPERTY_PARAMETERS,
  ));

test('a backup with any conflicts keeps every stored record, and a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(consistentBackupArbitrary, conflictingBackupArbitrary, async (stored, backup) => {
      const database = await openPopulatedDatabase(stored);

      const merged = await restoreJson(database, JSON.stringify(backup));

      for (const kind of RECORD_KINDS) expect(merged[kind]).toEqual(expect.arrayContaining<object>(stored[kind]));
      expect(await restoreJson(database, JSON.stringify(backup))).toEqual(merged);
    }),
    PROPERTY_PARAMETERS,
  ));

test('every table is in the backup, or is known to hold nothing that the user made', async () => {
  const database = await openTestDatabase();

  const tables = await database.read((sql) =>
    sql.getAllAsync<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'", []),
  );

  const backupTableNames = Object.values(BACKUP_TABLES).map((table) => table.name);
  expect(new Set(tables.map((table) => table.name))).toEqual(
    new Set([...backupTableNames, 'settings', 'changed_days', 'routine_catalog', 'routine_downloads']),
  );
});

test('ten years of entries restore whole', async () => {
  const data = await readAllData(await openTestDatabase(generateSampleRecords(NOW.today, 3653)));

  expect(await restoreJson(await openTestDatabase(), JSON.stringify(data))).toEqual(data);
});
