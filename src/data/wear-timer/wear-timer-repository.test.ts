import { buildGarment, buildWearTimer, NOW, openTestDatabase, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listCareEntries } from '../care/care-repository';
import { finishWearTimer, getWearTimer, startWearTimer } from './wear-timer-repository';

const timer = buildWearTimer({ startedAt: `${YESTERDAY}T22:00:00.000Z` });

async function openRunningTimer() {
  const database = await openTestDatabase({ wearTimers: [timer] });
  let idCount = 0;
  const generateId = () => `entry-${(idCount += 1)}`;
  return {
    database,
    finishTimer: (days) => database.write((sql) => finishWearTimer(sql, { days, comfort: 3, generateId }, NOW)),
    listEntries: () => database.read((sql) => listCareEntries(sql, { start: YESTERDAY, end: TOMORROW })),
  };
}

test('starting again keeps the running timer', async () => {
  const { database } = await openRunningTimer();

  await database.write((sql) => startWearTimer(sql, 'second', buildGarment(), NOW));

  expect(await database.read(getWearTimer)).toEqual(timer);
});

test('finishing twice saves once', async () => {
  const { finishTimer, listEntries } = await openRunningTimer();

  await Promise.all([finishTimer([{ day: TODAY, hours: 4 }]), finishTimer([{ day: TODAY, hours: 4 }])]);

  expect(await listEntries()).toHaveLength(1);
});

test('a day with no hours gets no entry', async () => {
  const { finishTimer, listEntries } = await openRunningTimer();

  await finishTimer([
    { day: YESTERDAY, hours: 2 },
    { day: TODAY, hours: 0 },
  ]);

  expect(await listEntries()).toMatchObject([{ date: `${YESTERDAY}T22:00`, hoursWorn: 2 }]);
});

test('invalid hours on the second day save nothing of the first', async () => {
  const { finishTimer, listEntries } = await openRunningTimer();

  await expect(
    finishTimer([
      { day: YESTERDAY, hours: 2 },
      { day: TODAY, hours: 7.3 },
    ]),
  ).rejects.toThrow('steps of 0.5');

  expect(await listEntries()).toEqual([]);
});
