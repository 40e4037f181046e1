import { buildFlare, NOW, openTestDatabase, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listFlares, saveFlare } from './flare-repository';

async function saveTestFlare(input, flares = []) {
  const database = await openTestDatabase({ flares });
  return database.write((sql) => saveFlare(sql, input, NOW));
}

test('a start date in the future is refused', async () => {
  await expect(saveTestFlare(buildFlare({ startDate: TOMORROW }))).rejects.toThrow('start date can’t be in the future');
});

test('an end date in the future is refused', async () => {
  await expect(saveTestFlare(buildFlare({ endDate: TOMORROW }))).rejects.toThrow('end date can’t be in the future');
});

test('a flare that travel has put in the future can be closed on its start day', async () => {
  const flare = buildFlare({ startDate: TOMORROW });

  expect(await saveTestFlare({ ...flare, endDate: TOMORROW }, [flare])).toMatchObject({ endDate: TOMORROW });
});

test('an ended flare can be added while another is active', async () => {
  const endedFlare = buildFlare({ startDate: YESTERDAY, endDate: YESTERDAY });

  expect(await saveTestFlare(endedFlare, [buildFlare()])).toEqual(endedFlare);
});

test('a reversed date is reported together with a missing intensity', async () => {
  const error = await saveTestFlare(buildFlare({ endDate: YESTERDAY, intensity: null })).catch(
    (thrownError) => thrownError,
  );

  expect(Object.keys(error.fieldErrors)).toEqual(['intensity', 'endDate']);
});

describe('the range from 5 to 8 January', () => {
  async function listFlaresInRange(flare) {
    const database = await openTestDatabase({ flares: [flare] });
    return database.read((sql) => listFlares(sql, { start: '2027-01-05', end: '2027-01-08' }, TODAY));
  }

  test.each([
    ['ends on its first day', buildFlare({ startDate: '2027-01-01', endDate: '2027-01-05' })],
    ['starts on its last day', buildFlare({ startDate: '2027-01-08', endDate: '2027-01-10' })],
    ['has been active since before it', buildFlare({ startDate: '2026-12-01', endDate: null })],
  ])('lists a flare that %s', async (_description, flare) => {
    expect(await listFlaresInRange(flare)).toEqual([flare]);
  });

  test.each([
    ['ends the day before it', buildFlare({ startDate: '2027-01-01', endDate: '2027-01-04' })],
    ['starts the day after it', buildFlare({ startDate: '2027-01-09', endDate: null })],
  ])('omits a flare that %s', async (_description, flare) => {
    expect(await listFlaresInRange(flare)).toEqual([]);
  });
});

test('an active flare does not cover days after today', async () => {
  const database = await openTestDatabase({ flares: [buildFlare()] });

  expect(await database.read((sql) => listFlares(sql, { start: TOMORROW, end: TOMORROW }, TODAY))).toEqual([]);
});
