import { createFakeClock } from '@dev/stand-ins/fake-clock';
import { buildAppointment, openTestDatabase, TODAY, TOMORROW } from '@dev/testing/records';
import { readClock } from '../dates/local-time';
import { addQuestionToNextAppointment, getNextAppointment } from './appointment-repository';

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

test('a question goes to the appointment that was the next one at the start of the hour', async () => {
  const database = await openTestDatabase({ careEntries: [morningAppointment, tomorrowAppointment] });
  const now = readClock(createFakeClock(`${TODAY}T11:30`));

  const appointment = await database.write((sql) => addQuestionToNextAppointment(sql, 'Swimming?', now));

  expect(appointment).toMatchObject({ id: morningAppointment.id, questions: ['Swimming?'] });
});
