import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildCareEntry, buildCheckIn, TODAY, YESTERDAY } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import { failWrites, pressButton } from '@dev/testing/user-actions';

const COPIED_FIELDS = { pain: 6, impact: 2, mood: 2, bruising: true, areas: [{ area: 'calves', side: 'left' }] };
const records = {
  symptomEntries: [buildCheckIn({ date: YESTERDAY, ...COPIED_FIELDS, triggers: ['heat'], note: 'Hot' })],
};

test('"Same as yesterday" saves in one tap, without the note or triggers', async () => {
  const app = await launchApp({ records });

  await pressButton('Same as yesterday');

  expect(await listStoredCheckIns(app)).toMatchObject([
    { date: YESTERDAY },
    { date: TODAY, ...COPIED_FIELDS, triggers: [], note: '' },
  ]);
});

test('Undo removes the copied check-in', async () => {
  await launchApp({ records });
  await pressButton('Same as yesterday');

  await pressButton('Undo');

  expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
});

test('a copy that fails to save says so', async () => {
  const { services } = await launchApp({ records });
  await failWrites(services);

  await pressButton('Same as yesterday');

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
});

test('"Same as yesterday" is absent when yesterday has no check-in', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByText('Same as yesterday')).toBeNull();
});

test('the week strip says what a day holds', async () => {
  await launchApp({ records: { ...records, careEntries: [buildCareEntry({ date: `${YESTERDAY}T18:00` })] } });

  expect(screen.getByRole('button', { name: /11 January: check-in, care$/ })).toBeOnTheScreen();
});

test('a care shortcut opens the editor on its type', async () => {
  await launchApp();

  await pressButton('Elevation');

  expect(screen.getByRole('radio', { name: 'Elevation' })).toBeChecked();
});
