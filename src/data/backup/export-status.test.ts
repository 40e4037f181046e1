import type { Records } from '@dev/sample-data/insert-records';
import {
  buildAppointment,
  buildCareEntry,
  buildCheckIn,
  buildFlare,
  NOW,
  openTestDatabase,
  TODAY,
} from '@dev/testing/records';
import { addDays, getRangeEndingOn, listDays } from '../dates/days';
import { updateSettings, type SettingsChanges } from '../settings/settings-repository';
import { describeLastExport, needsExportSuggestion } from './export-status';

function buildCheckIns(dayCount: number) {
  return listDays(getRangeEndingOn(TODAY, dayCount)).map((date) => buildCheckIn({ date }));
}

async function isExportSuggested(records: Records, settings: SettingsChanges = {}) {
  const database = await openTestDatabase(records);
  await database.write((sql) => updateSettings(sql, settings));
  return database.read((sql) => needsExportSuggestion(sql, NOW));
}

test.each([
  [29, false],
  [30, true],
])('with %i days never exported, the suggestion is %s', async (dayCount, expected) => {
  expect(await isExportSuggested({ symptomEntries: buildCheckIns(dayCount) })).toBe(expected);
});

test('days with only a flare or only care count', async () => {
  const flares = [buildFlare({ startDate: '2026-10-01', endDate: '2026-10-02' })];
  const careEntries = [buildCareEntry({ date: '2026-10-10T08:00' })];

  expect(await isExportSuggested({ symptomEntries: buildCheckIns(28), flares, careEntries })).toBe(true);
});

test('a second entry on a day and a future appointment do not count', async () => {
  const careEntries = [buildCareEntry(), buildAppointment()];

  expect(await isExportSuggested({ symptomEntries: buildCheckIns(29), careEntries })).toBe(false);
});

describe.each([
  [29, false],
  [30, true],
])('after %i more days of entries, the suggestion is %s', (dayCount, expected) => {
  const records = { symptomEntries: buildCheckIns(90) };
  const day = addDays(TODAY, -dayCount);

  test('since an export', async () => {
    expect(await isExportSuggested(records, { lastExportedAt: `${day}T12:00:00.000Z` })).toBe(expected);
  });

  test('since a dismissal', async () => {
    expect(await isExportSuggested(records, { exportSuggestionDismissedOn: day })).toBe(expected);
  });
});

test.each([
  [null, 'Europe/London', 'Not yet'],
  ['2027-01-12T00:30:00.000Z', 'Europe/London', 'Today'],
  ['2027-01-12T00:30:00.000Z', 'America/Los_Angeles', 'Yesterday'],
  ['2026-12-31T12:00:00.000Z', 'Europe/London', '12 days ago'],
  ['2027-01-13T12:00:00.000Z', 'Europe/London', 'Today'],
])('an export at %s reads in %s as "%s"', (lastExportedAt, timeZone, expected) => {
  expect(describeLastExport(lastExportedAt, { today: TODAY, timeZone })).toBe(expected);
});
