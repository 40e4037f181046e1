import { buildBackup } from '@dev/testing/backups';
import {
  buildAppointment,
  buildCareEntry,
  buildCheckIn,
  buildFlare,
  NOW,
  openTestDatabase,
  TODAY,
} from '@dev/testing/records';
import { saveCareEntry } from '../care/care-repository';
import { deleteCheckIn, saveCheckIn } from '../check-ins/check-in-repository';
import { EMPTY_CHECK_IN } from '../check-ins/symptom-entry';
import type { Database } from '../database/database';
import { getRangeEndingOn, listDays } from '../dates/days';
import { saveFlare } from '../flares/flare-repository';
import { needsExportSuggestion } from './changed-days';
import { recordExport } from './last-export';
import { restoreBackup } from './restore-backup';

const LAST_SUMMER = '2026-07-31';

/** Saves a check-in on each of the `dayCount` days that end on `lastDay`. Its id is its day. */
function saveCheckIns(database: Database, dayCount: number, lastDay = TODAY) {
  return database.write(async (sql) => {
    for (const day of listDays(getRangeEndingOn(lastDay, dayCount))) {
      await saveCheckIn(sql, { day, draft: { ...EMPTY_CHECK_IN, pain: 4 }, newId: day }, NOW);
    }
  });
}

async function openDatabaseWithCheckIns(dayCount: number) {
  const database = await openTestDatabase();
  await saveCheckIns(database, dayCount);
  return database;
}

function isExportSuggested(database: Database) {
  return database.read((sql) => needsExportSuggestion(sql, TODAY));
}

test.each([
  [29, false],
  [30, true],
])('with %i days never exported, the suggestion is %s', async (dayCount, expected) => {
  expect(await isExportSuggested(await openDatabaseWithCheckIns(dayCount))).toBe(expected);
});

test.each([
  [29, false],
  [30, true],
])('with %i earlier days filled in after an export, the suggestion is %s', async (dayCount, expected) => {
  const database = await openDatabaseWithCheckIns(60);
  await database.write((sql) => recordExport(sql, NOW.instant));

  await saveCheckIns(database, dayCount, LAST_SUMMER);

  expect(await isExportSuggested(database)).toBe(expected);
});

test('a day with only a flare counts', async () => {
  const database = await openDatabaseWithCheckIns(29);

  await database.write((sql) => saveFlare(sql, buildFlare({ startDate: LAST_SUMMER, endDate: LAST_SUMMER }), NOW));

  expect(await isExportSuggested(database)).toBe(true);
});

test.each([
  ['care on a day without another entry counts', buildCareEntry({ date: `${LAST_SUMMER}T08:00` }), true],
  ['care on a day with a check-in does not count again', buildCareEntry(), false],
  ['a future appointment does not count', buildAppointment(), false],
])('%s', async (_name, entry, expected) => {
  const database = await openDatabaseWithCheckIns(29);

  await database.write((sql) => saveCareEntry(sql, entry, NOW));

  expect(await isExportSuggested(database)).toBe(expected);
});

test('a day whose only entry was deleted does not count', async () => {
  const database = await openDatabaseWithCheckIns(30);

  await database.write((sql) => deleteCheckIn(sql, TODAY));

  expect(await isExportSuggested(database)).toBe(false);
});

test('a restored day does not count', async () => {
  const database = await openDatabaseWithCheckIns(29);
  const backup = buildBackup({ symptomEntries: [buildCheckIn({ date: LAST_SUMMER })] });

  await database.write((sql) => restoreBackup(sql, backup, NOW.timeZone));

  expect(await isExportSuggested(database)).toBe(false);
});
