import { readFileSync } from 'node:fs';
import { openTestDatabase } from '@dev/testing/records';
import { loadTrends } from '@/data/trends/load-trends';
import { summarizeTrends } from './trend-summary';

const FIXTURE_TODAY = '2026-12-20';

function readFixture(name: string) {
  return JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'));
}

test.each([7, 30, 90])('the summary of %i days equals the independently computed one', async (dayCount) => {
  const database = await openTestDatabase(readFixture('four-months.backup'));

  const trends = await database.read((sql) => loadTrends(sql, FIXTURE_TODAY, dayCount));

  expect(summarizeTrends(trends)).toEqual(readFixture(`four-months.${dayCount}-days.expected`));
});

test('the summary of an empty database has null averages', async () => {
  const database = await openTestDatabase();

  const trends = await database.read((sql) => loadTrends(sql, FIXTURE_TODAY, 2));

  expect(summarizeTrends(trends)).toMatchObject({
    checkInCount: 0,
    averages: { pain: null },
    painMovingAverage: [null, null],
    heavinessByCompression: null,
    observations: [],
  });
});
