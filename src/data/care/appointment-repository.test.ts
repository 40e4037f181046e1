import { buildAppointment, openTestDatabase, TODAY, TOMORROW } from '@dev/testing/records';
import { getNextAppointment } from './appointment-repository';

const morningVisit = buildAppointment({ date: `${TODAY}T09:00` });
const tomorrowVisit = buildAppointment({ date: `${TOMORROW}T10:00` });

async function findNextAt(time: string, careEntries) {
  const database = await openTestDatabase({ careEntries });
  return database.read((sql) => getNextAppointment(sql, `${TODAY}T${time}`));
}

test('an appointment stays the next one for two hours after it begins', async () => {
  expect(await findNextAt('11:00', [morningVisit, tomorrowVisit])).toEqual(morningVisit);
});

test('after that, a later appointment takes over', async () => {
  expect(await findNextAt('11:01', [morningVisit, tomorrowVisit])).toEqual(tomorrowVisit);
});

test('without a later one, it stays for the rest of its day', async () => {
  expect(await findNextAt('19:00', [morningVisit])).toEqual(morningVisit);
});
