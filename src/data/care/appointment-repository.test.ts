import { buildAppointment, openTestDatabase, TODAY, TOMORROW } from '@dev/testing/records';
import { getNextAppointment } from './appointment-repository';

const morningAppointment = buildAppointment({ date: `${TODAY}T09:00` });
const tomorrowAppointment = buildAppointment({ date: `${TOMORROW}T10:00` });

async function getNextAppointmentAt(time: string, careEntries) {
  const database = await openTestDatabase({ careEntries });
  return database.read((sql) => getNextAppointment(sql, `${TODAY}T${time}`));
}

test('an appointment stays the next one for two hours after it begins', async () => {
  expect(await getNextAppointmentAt('11:00', [morningAppointment, tomorrowAppointment])).toEqual(morningAppointment);
});

test('a later appointment takes over from one that began more than two hours ago', async () => {
  expect(await getNextAppointmentAt('11:01', [morningAppointment, tomorrowAppointment])).toEqual(tomorrowAppointment);
});

test('an appointment without a later one stays the next one for the rest of its day', async () => {
  expect(await getNextAppointmentAt('19:00', [morningAppointment])).toEqual(morningAppointment);
});
