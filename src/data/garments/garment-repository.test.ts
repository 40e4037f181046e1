import { buildCompression, buildGarment, openTestDatabase, TODAY, YESTERDAY } from '@dev/testing/records';
import { getCareEntry } from '../care/care-repository';
import { deleteGarment, listGarmentsInUse, listGarmentsWithUsage } from './garment-repository';

const oldTights = buildGarment({ name: 'Tights', firstWornOn: '2026-01-01' });
const newTights = buildGarment({ name: 'Tights', firstWornOn: '2026-12-01' });

async function countDaysWorn(careEntries) {
  const database = await openTestDatabase({ garments: [oldTights, newTights], careEntries });
  const [newUsage, oldUsage] = await database.read(listGarmentsWithUsage);
  return { new: newUsage.dayCount, old: oldUsage.dayCount };
}

test('two entries on one day are one day worn', async () => {
  const careEntries = [buildCompression({ garmentId: newTights.id }), buildCompression({ garmentId: newTights.id })];

  expect(await countDaysWorn(careEntries)).toEqual({ new: 1, old: 0 });
});

test.each([
  ['2026-06-01', { new: 0, old: 1 }],
  ['2026-12-01', { new: 1, old: 0 }],
])('a name typed on %s counts for the garment of that name that was newest on the day', async (day, expectedCounts) => {
  expect(await countDaysWorn([buildCompression({ garment: 'tights', date: `${day}T08:00` })])).toEqual(expectedCounts);
});

test('the most recently worn garment is offered first', async () => {
  const careEntries = [buildCompression({ garmentId: oldTights.id, date: `${YESTERDAY}T08:00` })];
  const database = await openTestDatabase({ garments: [oldTights, newTights], careEntries });

  expect(await database.read((sql) => listGarmentsInUse(sql, TODAY))).toEqual([oldTights, newTights]);
});

test('an entry keeps the name of a deleted garment', async () => {
  const entry = buildCompression({ garmentId: oldTights.id, garment: 'Tights' });
  const database = await openTestDatabase({ garments: [oldTights], careEntries: [entry] });

  await database.write((sql) => deleteGarment(sql, oldTights.id));

  expect(await database.read((sql) => getCareEntry(sql, entry.id))).toMatchObject({
    garment: 'Tights',
    garmentId: null,
  });
});
