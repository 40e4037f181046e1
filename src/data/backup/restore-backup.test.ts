import { createFakePickedFile } from '@dev/stand-ins/fake-file-storage';
import { buildBackup, FOUR_MONTHS_JSON, readAllData } from '@dev/testing/backups';
import {
  buildCareEntry,
  buildCheckIn,
  buildCompression,
  buildFlare,
  buildGarment,
  buildReminder,
  buildWearTimer,
  NOW,
  openTestDatabase,
  TOMORROW,
} from '@dev/testing/records';
import type { Database } from '../database/database';
import { getSettings, updateSettings } from '../settings/settings-repository';
import type { Backup } from './backup';
import { isPlanEmpty } from './plan-restore';
import { readBackup } from './read-backup';
import { restoreBackup } from './restore-backup';

async function restoreRecords(database: Database, overrides: Partial<Backup>, timeZone = NOW.timeZone) {
  const plan = await database.write((sql) => restoreBackup(sql, buildBackup(overrides), timeZone));
  return { plan, data: await readAllData(database) };
}

function indexById(records: { id: string }[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function readFourMonthBackup() {
  return readBackup(createFakePickedFile(FOUR_MONTHS_JSON));
}

test.each(['symptomEntries', 'flares', 'careEntries'] as const)(
  'the %s of the four-month backup restore unchanged',
  async (kind) => {
    const fileRecords = JSON.parse(FOUR_MONTHS_JSON)[kind];

    const { data } = await restoreRecords(await openTestDatabase(), await readFourMonthBackup());

    expect(data[kind]).toHaveLength(fileRecords.length);
    expect(indexById(data[kind])).toMatchObject(indexById(fileRecords));
  },
);

test('restoring twice changes nothing', async () => {
  const database = await openTestDatabase();
  const first = await restoreRecords(database, await readFourMonthBackup());

  const second = await restoreRecords(database, await readFourMonthBackup());

  expect(second.data).toEqual(first.data);
  expect(isPlanEmpty(second.plan)).toBe(true);
  expect(second.plan.duplicateCount).toBe(263);
});

test.each([
  ['symptomEntries', buildCheckIn({ id: 'same' }), buildCheckIn({ id: 'same', date: '2027-01-01' })],
  ['flares', buildFlare({ id: 'same' }), buildFlare({ id: 'same', intensity: 5 })],
  ['careEntries', buildCareEntry({ id: 'same' }), buildCareEntry({ id: 'same', note: 'From the backup' })],
  ['garments', buildGarment({ id: 'same' }), buildGarment({ id: 'same', retired: true })],
  ['reminders', buildReminder({ id: 'same' }), buildReminder({ id: 'same', enabled: false })],
] as const)('on the same id in %s, the stored record stays', async (kind, storedRecord, backupRecord) => {
  const database = await openTestDatabase({ [kind]: [storedRecord] });

  const { data } = await restoreRecords(database, { [kind]: [backupRecord] });

  expect(data[kind]).toEqual([storedRecord]);
});

test('on the same day, the stored check-in stays', async () => {
  const storedCheckIn = buildCheckIn({ pain: 2 });
  const database = await openTestDatabase({ symptomEntries: [storedCheckIn] });

  const { plan, data } = await restoreRecords(database, { symptomEntries: [buildCheckIn({ pain: 9 })] });

  expect(data.symptomEntries).toEqual([storedCheckIn]);
  expect(plan.duplicateCount).toBe(1);
});

test('a check-in in the future is restored', async () => {
  const { data } = await restoreRecords(await openTestDatabase(), {
    symptomEntries: [buildCheckIn({ date: TOMORROW })],
  });

  expect(data.symptomEntries).toMatchObject([{ date: TOMORROW }]);
});

test.each([
  ['the export day', '2027-01-02', 'Europe/London', '2027-01-05'],
  ['the export day in the current zone', '2027-01-02', 'Pacific/Auckland', '2027-01-06'],
  ['its start day at the earliest', '2027-01-08', 'Europe/London', '2027-01-08'],
])(
  'beside a stored active flare, the active flare of the backup ends on %s',
  async (_name, startDate, timeZone, endDate) => {
    const activeFlare = buildFlare();
    const database = await openTestDatabase({ flares: [activeFlare] });

    const { data } = await restoreRecords(database, { flares: [buildFlare({ startDate })] }, timeZone);

    expect(data.flares).toMatchObject([{ startDate, endDate }, activeFlare]);
  },
);

test('of two active flares in one backup, the later one stays active', async () => {
  const flares = [buildFlare({ startDate: '2027-01-01' }), buildFlare({ startDate: '2027-01-04' })];

  const { data } = await restoreRecords(await openTestDatabase(), { flares });

  expect(data.flares.map((flare) => flare.endDate)).toEqual(['2027-01-05', null]);
});

test('compression that would break the daily cap is skipped and counted', async () => {
  const database = await openTestDatabase({ careEntries: [buildCompression({ hoursWorn: 20 })] });
  const careEntries = [5, 4, 0.5].map((hoursWorn) => buildCompression({ hoursWorn }));

  const { plan, data } = await restoreRecords(database, { careEntries });

  expect(data.careEntries.map((entry) => entry.hoursWorn)).toEqual([20, 4]);
  expect(plan.overCapCount).toBe(2);
});

test('reminders beyond the limit of 64 notifications are all restored', async () => {
  const reminders = Array.from({ length: 20 }, () => buildReminder({ weekdays: [1, 2, 3, 4, 5] }));

  const { data } = await restoreRecords(await openTestDatabase(), { reminders });

  expect(data.reminders).toEqual(reminders);
});

test.each([
  ['a timer is running', { wearTimers: [buildWearTimer()] }],
  ['wear was logged since it started', { careEntries: [buildCompression({ date: NOW.localDateTime })] }],
])('the wear timer of the backup is skipped when %s', async (_name, records) => {
  const timer = buildWearTimer();

  const { plan, data } = await restoreRecords(await openTestDatabase(records), { wearTimers: [timer] });

  expect(data.wearTimers).not.toContainEqual(timer);
  expect(plan.hasSkippedWearTimer).toBe(true);
});

test('preferences apply on a phone with no entries', async () => {
  const preferences = { status: 'suspected', hoursFormat: 'hoursAndMinutes', spokenCues: false } as const;

  const { data } = await restoreRecords(await openTestDatabase(), { preferences });

  expect(data.preferences).toEqual(preferences);
});

test('a phone with an entry keeps its settings', async () => {
  const database = await openTestDatabase({ careEntries: [buildCareEntry()] });
  const settings = await database.read(getSettings);

  await restoreRecords(database, { preferences: { status: 'suspected' } });

  expect(await database.read(getSettings)).toEqual(settings);
});

test('a backup without a status keeps the chosen one', async () => {
  const database = await openTestDatabase();
  await database.write((sql) => updateSettings(sql, { status: 'diagnosed' }));

  const { data } = await restoreRecords(database, { preferences: { status: null } });

  expect(data.preferences.status).toBe('diagnosed');
});

test('on a phone with no entries, the backup counts as the last export', async () => {
  const database = await openTestDatabase();

  await restoreRecords(database, await readFourMonthBackup());

  expect(await database.read(getSettings)).toMatchObject({ lastExportedAt: '2026-12-20T20:00:00.000Z' });
});

test('a failure halfway through a restore changes nothing', async () => {
  const database = await openTestDatabase({ garments: [buildGarment()] });
  const dataBefore = await readAllData(database);
  await database.write((sql) =>
    sql.execAsync(`CREATE TRIGGER fail_halfway AFTER INSERT ON care_entries
      WHEN (SELECT count(*) FROM care_entries) = 77 BEGIN SELECT RAISE(FAIL, 'disk is full'); END`),
  );

  await expect(restoreRecords(database, await readFourMonthBackup())).rejects.toThrow('disk is full');

  expect(await readAllData(database)).toEqual(dataBefore);
});

test('a backup’s status does not replace "Prefer not to say"', async () => {
  const database = await openTestDatabase();
  await database.write((sql) => updateSettings(sql, { status: 'undisclosed' }));

  const { data } = await restoreRecords(database, { preferences: { status: 'diagnosed' } });

  expect(data.preferences.status).toBe('undisclosed');
});
