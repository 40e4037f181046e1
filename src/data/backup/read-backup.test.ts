import { createFakePickedFile } from '@dev/stand-ins/fake-file-storage';
import { BRITISH_LOCALE } from '@dev/stand-ins/fake-locale';
import { buildBackup, FOUR_MONTHS_JSON, PDF_BYTES } from '@dev/testing/backups';
import { buildCheckIn, buildCompression, buildFlare, buildReminder } from '@dev/testing/records';
import { createDateFormatter } from '../format/date-formatter';
import { describeBackupProblem } from './describe-problem';
import { readBackup } from './read-backup';

const formatter = createDateFormatter(BRITISH_LOCALE);
const fourMonths = JSON.parse(FOUR_MONTHS_JSON);
const accentedJson = JSON.stringify(buildBackup({ symptomEntries: [buildCheckIn({ note: 'café' })] }));

function readContent(content: string | Uint8Array) {
  return readBackup(createFakePickedFile(content));
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('a backup with only the required keys gets empty defaults', async () => {
  const backup = await readContent(FOUR_MONTHS_JSON);

  expect(backup).toMatchObject({ garments: [], reminders: [], reportConfigs: [], wearTimers: [], preferences: {} });
  expect(backup.symptomEntries[0]?.impact).toBeNull();
  expect(backup.careEntries[0]?.garmentId).toBeNull();
});

test.each([
  ['a byte order mark', `\uFEFF${FOUR_MONTHS_JSON}`],
  ['indentation and CRLF', JSON.stringify(fourMonths, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(fourMonths, reverseKeys)],
  ['an unknown key', JSON.stringify({ ...fourMonths, comment: 'From my old phone' })],
])('a backup saved again with %s reads the same', async (_name, content) => {
  expect(await readContent(content)).toEqual(await readContent(FOUR_MONTHS_JSON));
});

test('preferences cannot carry the lock flag', async () => {
  const backup = await readContent(JSON.stringify({ ...fourMonths, preferences: { appLock: true } }));

  expect(backup.preferences).toEqual({});
});

test.each([
  ['a PDF', 'notBackup', PDF_BYTES],
  ['plain text', 'notBackup', 'date,pain\n2027-01-01,4'],
  ['the JSON of another app', 'notBackup', '{"format":"other","entries":[]}'],
  ['a JSON null', 'notBackup', 'null'],
  ['a truncated backup', 'damaged', FOUR_MONTHS_JSON.slice(0, 5000)],
  ['a backup cut inside its first key', 'damaged', FOUR_MONTHS_JSON.slice(0, 5)],
  ['a truncated backup with reordered keys', 'damaged', JSON.stringify(fourMonths, reverseKeys).slice(0, 5000)],
  ['an empty file', 'damaged', ''],
  ['a backup saved as Latin-1', 'damaged', Buffer.from(accentedJson, 'latin1')],
  ['a backup saved as UTF-16', 'damaged', Buffer.from(`\uFEFF${accentedJson}`, 'utf16le')],
  ['a backup without its flares', 'damaged', JSON.stringify({ ...fourMonths, flares: undefined })],
  [
    'a backup exported in the year 999',
    'damaged',
    JSON.stringify({ ...fourMonths, exportedAt: '0999-01-01T00:00:00Z' }),
  ],
  ['version 2 with another layout', 'newerVersion', '{"format":"lulltide-backup","formatVersion":2,"days":[]}'],
])('%s is refused as %s', async (_name, reason, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ problem: { reason } });
});

test('a 60 MB file is refused before it is read', async () => {
  const readBytes = jest.fn();

  await expect(readBackup({ sizeBytes: 60_000_000, readBytes })).rejects.toMatchObject({
    problem: { reason: 'tooLarge' },
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a 60 MB file of unreported size is refused before it is parsed', async () => {
  const file = { sizeBytes: null, readBytes: async () => new Uint8Array(60_000_000) };

  await expect(readBackup(file)).rejects.toMatchObject({ problem: { reason: 'tooLarge' } });
});

test.each([
  ['“pain” in the check-in dated 3 January 2027', { symptomEntries: [buildCheckIn({ date: '2027-01-03', pain: 11 })] }],
  [
    '“endDate” in the flare dated 4 January 2027',
    { flares: [buildFlare({ startDate: '2027-01-04', endDate: '2027-01-01' })] },
  ],
  ['“hoursWorn” in the care entry dated 12 January 2027', { careEntries: [buildCompression({ hoursWorn: 7.3 })] }],
  [
    '“hoursWorn” in the care entry dated 12 January 2027',
    { careEntries: [buildCompression({ hoursWorn: 7.500000000000001 })] },
  ],
  ['“date” in the check-in dated “2027-02-30”', { symptomEntries: [buildCheckIn({ date: '2027-02-30' })] }],
  ['“time” in reminder number 2', { reminders: [buildReminder(), buildReminder({ time: '25:00' })] }],
  ['flare number 1', { flares: [null] }],
  ['its “exportedAt”', { exportedAt: '2027-01-05 12:00' }],
])('the message for an invalid value names %s', async (expectedName, records) => {
  const error = await readContent(JSON.stringify({ ...buildBackup(), ...records })).catch((caught) => caught);

  expect(describeBackupProblem(error.problem, formatter).message).toContain(`can’t read ${expectedName}.`);
});
