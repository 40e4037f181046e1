import { buildFlare, NOW, openTestDatabase, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listFlares, saveFlare } from './flare-repository';

async function saveInput(input, flares = []) {
  const database = await openTestDatabase({ flares });
  return database.write((sql) => saveFlare(sql, input, NOW));
}

test('a start date in the future is refused', async () => {
  await expect(saveInput(buildFlare({ startDate: TOMORROW }))).rejects.toThrow('start date can’t be in the future');
});

test('an end date in the future is refused', async () => {
  await expect(saveInput(buildFlare({ endDate: TOMORROW }))).rejects.toThrow('end date can’t be in the future');
});

test('a flare that travel has put in the future can be closed on its start day', async () => {
  const flare = buildFlare({ startDate: TOMORROW });

  expect(await saveInput({ ...flare, endDate: TOMORROW }, [flare])).toMatchObject({ endDate: TOMORROW });
});

test('an ended flare can be added while another is active', async () => {
  const endedFlare = buildFlare({ startDate: YESTERDAY, endDate: YESTERDAY });

  expect(await saveInput(endedFlare, [buildFlare()])).toEqual(endedFlare);
});

test('a reversed date is reported together with a missing intensity', async () => {
  const error = await saveInput(buildFlare({ endDate: YESTERDAY, intensity: null })).catch(
    (thrownError) => thrownError,
  );

  expect(Object.keys(error.fieldErrors)).toEqual(['intensity', 'endDate']);
});

test.each([
  ['ends on its first day', { startDate: '2027-01-01', endDate: '2027-01-05' }, 1],
  ['ends the day before it', { startDate: '2027-01-01', endDate: '2027-01-04' }, 0],
  ['starts on its last day', { startDate: '2027-01-08', endDate: '2027-01-10' }, 1],
  ['starts the day after it', { startDate: '2027-01-09', endDate: null }, 0],
  ['is active since before it', { startDate: '2026-12-01', endDate: null }, 1],
])('a range lists a flare that %s: %j gives %i', async (_description, dates, expectedCount) => {
  const database = await openTestDatabase({ flares: [buildFlare(dates)] });

  const flares = await database.read((sql) => listFlares(sql, { start: '2027-01-05', end: '2027-01-08' }, TODAY));

  expect(flares).toHaveLength(expectedCount);
});

test('an active flare does not cover days after today', async () => {
  const database = await openTestDatabase({ flares: [buildFlare()] });

  expect(await database.read((sql) => listFlares(sql, { start: TOMORROW, end: TOMORROW }, TODAY))).toEqual([]);
});
