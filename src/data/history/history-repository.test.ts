import { generateSampleRecords } from '@dev/sample-data/sample-records';
import {
  buildAppointment,
  buildCareEntry,
  buildCheckIn,
  buildFlare,
  openTestDatabase,
  TODAY,
} from '@dev/testing/records';
import { MAX_DAY } from '../dates/days';
import { getHistoryPage } from './history-repository';

async function countMatchingDays(searchText: string, records) {
  const database = await openTestDatabase(records);
  const page = await database.read((sql) => getHistoryPage(sql, { lastDay: MAX_DAY, filter: 'all', searchText }));
  return page.days.length;
}

test('the pages together hold every entry once', async () => {
  const records = generateSampleRecords(TODAY, 200);
  const database = await openTestDatabase(records);
  const listIds = (entries) => entries.map(({ id }) => id).sort();

  const listedEntries = [];
  for (let lastDay = MAX_DAY; lastDay !== null;) {
    const page = await database.read((sql) => getHistoryPage(sql, { lastDay, filter: 'all', searchText: '' }));
    listedEntries.push(...page.days.flatMap((day) => [...day.checkIns, ...day.flares, ...day.careEntries]));
    lastDay = page.nextLastDay;
  }

  expect(listIds(listedEntries)).toEqual(
    listIds([...records.symptomEntries, ...records.flares, ...records.careEntries]),
  );
});

test.each([
  ['SCHWÜLE', 'Schwüle Hitze'],
  ['füße', 'Füße hoch'],
  ['can’t', "can't stand"],
  ['100%', '100% better'],
  ['a_b', 'a_b'],
  ['[left]', 'ankle [left]'],
  ['why?', 'but why?'],
  ['🙂', 'fine 🙂'],
  ['two', 'Line one\nLine two'],
])('searching for %j finds the note %j', async (searchText, note) => {
  expect(await countMatchingDays(searchText, { symptomEntries: [buildCheckIn({ note })] })).toBe(1);
});

test.each(['%', '_', '*', '?', '[a-z]'])('%j is not a wildcard', async (searchText) => {
  expect(await countMatchingDays(searchText, { symptomEntries: [buildCheckIn({ note: 'plain' })] })).toBe(0);
});

test.each([
  ['a flare note', { flares: [buildFlare({ note: 'ferry' })] }],
  ['an other trigger', { flares: [buildFlare({ triggers: ['other'], otherTrigger: 'ferry' })] }],
  ['a care step', { flares: [buildFlare({ careSteps: ['ferry'] })] }],
  ['a care note', { careEntries: [buildCareEntry({ note: 'ferry' })] }],
  ['a question', { careEntries: [buildAppointment({ questions: ['ferry?'] })] }],
])('search looks in %s', async (_description, records) => {
  expect(await countMatchingDays('ferry', records)).toBe(1);
});
