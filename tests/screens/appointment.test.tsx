import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildAppointment, YESTERDAY } from '@dev/testing/records';
import { pressButton, typeText } from '@dev/testing/user-actions';
import { getCareEntry } from '@/data/care/care-repository';

const appointment = buildAppointment({ date: '2027-01-14T10:30', questions: ['New garments?'] });

test('Today shows the next appointment with its questions', async () => {
  await launchApp({ records: { careEntries: [buildAppointment({ date: '2027-03-01T09:00' }), appointment] } });

  expect(screen.getByText('Appointment on Thursday')).toBeOnTheScreen();
  expect(screen.getByText('New garments?')).toBeOnTheScreen();
});

test('Today shows no card for a past appointment', async () => {
  await launchApp({ records: { careEntries: [buildAppointment({ date: `${YESTERDAY}T10:00` })] } });

  expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  expect(screen.queryByText(/^Appointment/)).toBeNull();
});

test('a question typed on Today is appended to the next appointment', async () => {
  const app = await launchApp({ records: { careEntries: [appointment] } });

  await typeText('New question', 'Swimming?');
  await pressButton('Add this question');

  expect(await app.readDatabase((sql) => getCareEntry(sql, appointment.id))).toMatchObject({
    questions: ['New garments?', 'Swimming?'],
  });
});

test('a 31st question gets a message and stays in the field', async () => {
  const questions = Array.from({ length: 30 }, (_question, index) => `Question ${index}?`);
  await launchApp({ records: { careEntries: [buildAppointment({ questions })] } });

  await typeText('New question', 'One more?');
  await pressButton('Add this question');

  expect(screen.getByText('An appointment holds up to 30 questions.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New question')).toHaveDisplayValue('One more?');
});

test('without an appointment, the preparation screen offers to add one', async () => {
  await launchApp({ url: '/appointment' });

  await pressButton('Add an appointment');

  expect(screen.getByRole('radio', { name: 'Appointment' })).toBeChecked();
});

test('leaving the preparation screen with a typed question asks first', async () => {
  await launchApp({ url: '/appointment', records: { careEntries: [appointment] } });
  await typeText('New question', 'Swimming?');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('"Prepare a report" first adds a question that was typed', async () => {
  const app = await launchApp({ records: { careEntries: [appointment] }, hasPlus: true });
  await typeText('New question', 'Swimming?');

  await pressButton('Prepare a report');

  expect(app.getPathname()).toBe('/report');
  expect(screen.getByText('2 questions')).toBeOnTheScreen();
});
