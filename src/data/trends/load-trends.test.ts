import fc from 'fast-check';
import { openTestDatabase, TODAY } from '@dev/testing/records';
import { recordsArbitrary } from '@dev/testing/trend-arbitraries';
import type { Records } from '@dev/sample-data/insert-records';
import { deleteCareEntry } from '../care/care-repository';
import { deleteCheckIn } from '../check-ins/check-in-repository';
import { deleteFlare } from '../flares/flare-repository';
import { loadTrends } from './load-trends';

const PARAMETERS = { seed: 20270112, numRuns: 60 };

const dayCountArbitrary = fc.integer({ min: 1, max: 90 });

async function loadTestTrends(records: Records, dayCount: number) {
  return (await openTestDatabase(records)).read((sql) => loadTrends(sql, TODAY, dayCount));
}

test.each([
  ['symptomEntries', deleteCheckIn],
  ['flares', deleteFlare],
  ['careEntries', deleteCareEntry],
] as const)('after a deletion from %s, the trends equal those of the remaining records', async (key, deleteById) => {
  const property = fc.asyncProperty(recordsArbitrary, dayCountArbitrary, async (records, dayCount) => {
    const [deleted, ...remaining] = records[key];
    fc.pre(deleted !== undefined);
    const database = await openTestDatabase(records);

    await database.write((sql) => deleteById(sql, deleted.id));

    expect(await database.read((sql) => loadTrends(sql, TODAY, dayCount))).toEqual(
      await loadTestTrends({ ...records, [key]: remaining }, dayCount),
    );
  });

  await fc.assert(property, PARAMETERS);
});

test('a moving average does not depend on the range', async () => {
  const property = fc.asyncProperty(recordsArbitrary, dayCountArbitrary, async (records, dayCount) => {
    const shorter = await loadTestTrends(records, dayCount);
    const longer = await loadTestTrends(records, 120);

    expect(shorter.series.pain.movingAverages).toEqual(longer.series.pain.movingAverages.slice(-dayCount));
  });

  await fc.assert(property, PARAMETERS);
});

test('the order in which records were stored changes nothing', async () => {
  const property = fc.asyncProperty(recordsArbitrary, dayCountArbitrary, async (records, dayCount) => {
    const reversed = Object.fromEntries(Object.entries(records).map(([key, list]) => [key, list.toReversed()]));

    expect(await loadTestTrends(reversed, dayCount)).toEqual(await loadTestTrends(records, dayCount));
  });

  await fc.assert(property, PARAMETERS);
});

test('the two groups of a comparison make up the average of the range', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const { compressionComparisons, series } = await loadTestTrends(records, 90);
    fc.pre(compressionComparisons.pain !== null);
    const { withFactor, withoutFactor } = compressionComparisons.pain;
    const count = withFactor.count + withoutFactor.count;
    const mean = (withFactor.mean * withFactor.count + withoutFactor.mean * withoutFactor.count) / count;

    expect(series.pain.summary).toMatchObject({ count, mean: expect.closeTo(mean, 9) });
  });

  await fc.assert(property, PARAMETERS);
});
