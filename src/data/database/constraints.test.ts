import {
  buildCareEntry,
  buildCheckIn,
  buildCompression,
  buildFlare,
  buildWearTimer,
  openTestDatabase,
  YESTERDAY,
} from '@dev/testing/records';

test.each([
  ['two check-ins on one day', { symptomEntries: [buildCheckIn(), buildCheckIn()] }],
  ['a rating of 11', { symptomEntries: [buildCheckIn({ pain: 11 })] }],
  ['a day that does not exist', { symptomEntries: [buildCheckIn({ date: '2027-02-30' })] }],
  ['a note of 1,001 characters', { symptomEntries: [buildCheckIn({ note: 'a'.repeat(1001) })] }],
  ['two active flares', { flares: [buildFlare(), buildFlare()] }],
  ['a flare that ends before it starts', { flares: [buildFlare({ endDate: YESTERDAY })] }],
  ['compression without comfort', { careEntries: [buildCompression({ comfort: null })] }],
  ['hours off the half-hour step', { careEntries: [buildCompression({ hoursWorn: 7.3 })] }],
  ['hours on another care type', { careEntries: [buildCareEntry({ hoursWorn: 2 })] }],
  ['two wear timers', { wearTimers: [buildWearTimer(), buildWearTimer()] }],
])('the database refuses %s', async (_description, records) => {
  await expect(openTestDatabase(records)).rejects.toThrow(/constraint failed/);
});

test('the database refuses more than 24 hours of compression on one day', async () => {
  const careEntries = [buildCompression({ hoursWorn: 20 }), buildCompression({ hoursWorn: 4.5 })];

  await expect(openTestDatabase({ careEntries })).rejects.toThrow(/exceeds 24/);
});
