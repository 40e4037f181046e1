import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { waitForDelay } from '@dev/stand-ins/delay';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import { buildCareEntry, buildCheckIn, buildFlare, buildGarment, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { failReads, openTab, pressButton, pressControl } from '@dev/testing/user-actions';

function getPainText() {
  return screen.getByLabelText('Pain').props['aria-valuetext'];
}

test('today’s check-in opens from the data of Today, without a read', async () => {
  const { services } = await launchApp({ records: { symptomEntries: [buildCheckIn({ pain: 6 })] } });
  await failReads(services);

  await pressButton('Edit check-in');

  expect(getPainText()).toBe('6 of 10');
});

test('new care opens with the garment that Today has loaded, without a read', async () => {
  const { services } = await launchApp({ records: { garments: [buildGarment({ name: 'Sleeves' })] } });
  await failReads(services);

  await pressButton('More care');

  expect(screen.getByRole('button', { name: 'Garment, Sleeves' })).toBeOnTheScreen();
});

test.each([
  [/^Check-in/, { symptomEntries: [buildCheckIn({ date: YESTERDAY, note: 'Stored note' })] }],
  [/^Flare/, { flares: [buildFlare({ note: 'Stored note' })] }],
  [/^Elevation/, { careEntries: [buildCareEntry({ note: 'Stored note' })] }],
])('the row %s opens from the data of History, without a read', async (rowName, records) => {
  const { services } = await launchApp({ records });
  await openTab('History');
  await failReads(services);

  await pressButton(rowName);

  expect(screen.getByDisplayValue('Stored note')).toBeOnTheScreen();
});

test('an empty day of the week strip opens without a read', async () => {
  const { services } = await launchApp({ records: { symptomEntries: [buildCheckIn({ pain: 6 })] } });
  await failReads(services);

  await pressButton(/^Monday,? 11 January/);

  expect(getPainText()).toBe('Not rated');
});

test('an empty day of the calendar opens without a read', async () => {
  const { services } = await launchApp({ url: '/history' });
  await pressControl('checkbox', / 4 January: nothing logged$/);
  await failReads(services);

  await pressButton('Add check-in');

  expect(getPainText()).toBe('Not rated');
});

test('an empty future day of the calendar opens no editor', async () => {
  await launchApp({ url: '/history' });

  act(() => router.navigate(`/check-in?day=${TOMORROW}`));
  await settleApp();

  expect(screen.getByText('There’s nothing to edit here')).toBeOnTheScreen();
});

test('the check-in of another day does not take the values of today', async () => {
  const symptomEntries = [buildCheckIn({ pain: 6 }), buildCheckIn({ date: YESTERDAY, pain: 2 })];
  await launchApp({ records: { symptomEntries } });

  await pressButton(/^Monday,? 11 January/);

  expect(getPainText()).toBe('2 of 10');
});

test('a check-in opened after midnight, before Today has updated, starts empty', async () => {
  const { services } = await launchApp({ records: { symptomEntries: [buildCheckIn({ pain: 6 })] } });
  services.clock.setLocalTime(`${TOMORROW}T00:00`);

  act(() => router.navigate('/check-in'));
  await settleApp();

  expect(getPainText()).toBe('Not rated');
});

test('a check-in opened after Today failed to reload shows the last save', async () => {
  const { services } = await launchApp({ records: { symptomEntries: [buildCheckIn({ date: YESTERDAY, pain: 2 })] } });
  const connection = await services.databaseStorage.openConnection();
  const getAllAsync = connection.getAllAsync;
  jest
    .spyOn(connection, 'getAllAsync')
    .mockImplementation((source, parameters) =>
      source.includes('wear_timer') ? Promise.reject(new Error('disk I/O error')) : getAllAsync(source, parameters),
    );
  await pressButton('Same as yesterday');

  await pressButton('Start');

  expect(getPainText()).toBe('2 of 10');
});

test('a check-in opened during a write waits for its result', async () => {
  const { services } = await launchApp({ records: { symptomEntries: [buildCheckIn({ date: YESTERDAY, pain: 2 })] } });
  const connection = await services.databaseStorage.openConnection();
  const execAsync = connection.execAsync;
  jest.spyOn(connection, 'execAsync').mockImplementation((source) => waitForDelay(100).then(() => execAsync(source)));
  await pressButton('Same as yesterday');

  await pressButton('Start');
  await advanceTimers(200);

  expect(getPainText()).toBe('2 of 10');
});
