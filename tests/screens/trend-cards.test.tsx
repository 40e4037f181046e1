import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildAppointment, buildCareEntry, buildCheckIn, buildCompression, TODAY } from '@dev/testing/records';
import { pressButton, pressButtonTwice, pressControl } from '@dev/testing/user-actions';
import { getNextAppointment } from '@/data/care/appointment-repository';
import type { SymptomEntry } from '@/data/check-ins/symptom-entry';
import { getRangeEndingOn, listDays } from '@/data/dates/days';

const url = '/trends';

const hotDay: Partial<SymptomEntry> = { heaviness: 6, pain: 5, triggers: ['heat'], bruising: true };
const otherDay: Partial<SymptomEntry> = { heaviness: 4, pain: 5, areas: [{ area: 'ankles', side: 'left' }] };
const symptomEntries = listDays(getRangeEndingOn(TODAY, 7)).map((date, index) =>
  buildCheckIn({ date, ...(index < 3 ? hotDay : otherDay) }),
);
const compressionEntries = ['10', '11', '12'].map((day) =>
  buildCompression({ date: `2027-01-${day}T08:00`, hoursWorn: 7.5 }),
);

test('higher heaviness on hot days gives a prompt with its day counts', async () => {
  await launchApp({ url, records: { symptomEntries } });

  expect(
    screen.getByText('Heaviness averaged 2 points higher on days with heat logged — worth noting for your clinician.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 days with heat (none during flares), 4 without')).toBeOnTheScreen();
});

test('"Add to my questions", pressed twice, adds one question to the next appointment', async () => {
  const app = await launchApp({ url, records: { symptomEntries, careEntries: [buildAppointment()] } });

  await pressButtonTwice('Add to my questions');

  expect(await app.readDatabase((sql) => getNextAppointment(sql, TODAY))).toMatchObject({
    questions: ['Heaviness averaged 2 points higher on days with heat logged. Is that worth looking at?'],
  });
});

test('without an appointment, "Add to my questions" offers a new one that holds the question', async () => {
  await launchApp({ url, records: { symptomEntries } });

  await pressButton('Add to my questions');
  await pressButton('Add an appointment');

  expect(screen.getByLabelText('Question 1')).toHaveDisplayValue(/^Heaviness averaged 2 points higher/);
});

test('compression is compared with heaviness by default', async () => {
  await launchApp({ url, records: { symptomEntries, careEntries: compressionEntries } });

  expect(screen.getByRole('img', { name: '6 h or more: average 4 over 3 days' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Under 6 h or none logged: average 5.5 over 4 days' })).toBeOnTheScreen();
});

test('choosing Pain compares compression with pain', async () => {
  await launchApp({ url, records: { symptomEntries, careEntries: compressionEntries } });

  await pressControl('radio', 'Pain');

  expect(screen.getByRole('img', { name: '6 h or more: average 5 over 3 days' })).toBeOnTheScreen();
});

test('an area is counted in days for each side', async () => {
  await launchApp({ url, records: { symptomEntries } });

  expect(screen.getByRole('img', { name: 'Ankles, 4 days: left 4, right 0' })).toBeOnTheScreen();
});

test('bruising is counted in days', async () => {
  await launchApp({ url, records: { symptomEntries } });

  expect(screen.getByText('Logged on 3 of 7 days with a check-in')).toBeOnTheScreen();
});

test('care is listed by type', async () => {
  const careEntries = [
    ...compressionEntries,
    buildCareEntry({ type: 'pump' }),
    buildCareEntry({ type: 'water_exercise' }),
  ];

  await launchApp({ url, records: { symptomEntries, careEntries } });

  for (const text of ['7.5 h on average', 'Pneumatic pump', 'Water exercise']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('each card without data says so', async () => {
  await launchApp({ url, records: { symptomEntries: symptomEntries.map(({ date }) => buildCheckIn({ date })) } });

  for (const text of [/^Nothing stands out/, /^No flares/, /^Needs heaviness/, /^Mark areas/, /^No care/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
