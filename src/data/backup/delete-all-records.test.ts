import { insertRecords } from '@dev/sample-data/insert-records';
import { generateSampleRecords } from '@dev/sample-data/sample-records';
import { openSqlJsConnection } from '@dev/stand-ins/sql-js-connection';
import { readAllData } from '@dev/testing/backups';
import { buildCheckIn, buildWearTimer, NOW, openTestDatabase, TODAY } from '@dev/testing/records';
import { openDatabase } from '../database/open-database';
import { getSettings, updateSettings } from '../settings/settings-repository';
import { deleteAllRecords } from './delete-all-records';

test('the data equals that of a new install afterwards', async () => {
  const database = await openTestDatabase({ ...generateSampleRecords(TODAY, 60), wearTimers: [buildWearTimer()] });

  await database.write(deleteAllRecords);

  expect(await readAllData(database)).toEqual(await readAllData(await openTestDatabase()));
});

test('of the settings, only the disclaimer, onboarding and app lock stay', async () => {
  const database = await openTestDatabase();
  const defaults = await database.read(getSettings);
  const keptSettings = { disclaimerAcceptedAt: NOW.instant, onboardingCompletedAt: NOW.instant, appLock: true };
  await database.write((sql) =>
    updateSettings(sql, {
      ...keptSettings,
      status: 'diagnosed',
      lastExportedAt: NOW.instant,
      lastPlayedRoutineId: 'a',
    }),
  );

  await database.write(deleteAllRecords);

  expect(await database.read(getSettings)).toEqual({ ...defaults, ...keptSettings });
});

test('a note is gone from the bytes of the file even before compaction', async () => {
  const note = 'A note to erase';
  const connection = await openSqlJsConnection();
  const records = { symptomEntries: [buildCheckIn({ note })] };
  await (await openDatabase(connection)).write((sql) => insertRecords(sql, records));
  expect(Buffer.from(connection.exportBytes()).includes(note)).toBe(true);

  await (await openDatabase(connection)).write(deleteAllRecords);

  expect(Buffer.from(connection.exportBytes()).includes(note)).toBe(false);
});
