import { screen } from 'expo-router/testing-library';
import { advanceTimers, launchApp } from '@dev/testing/launch-app';
import { buildCompression, buildGarment, buildWearTimer, TODAY, YESTERDAY } from '@dev/testing/records';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { failWrites, pickDay, pickTime, pressButton, pressControl } from '@dev/testing/user-actions';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';

const garment = buildGarment();

async function chooseComfort(level: number) {
  await advanceTimers(DOUBLE_PRESS_INTERVAL_MS);
  await pressControl('radio', `Comfort ${level} of 5`);
}

function launchWithTimer(startedAt: string, careEntries = []) {
  return launchApp({ records: { wearTimers: [buildWearTimer({ startedAt })], careEntries } });
}

test('a day of compression takes three taps', async () => {
  const app = await launchApp({ records: { garments: [garment] } });

  await pressButton('Put on');
  app.services.clock.setLocalTime(`${TODAY}T18:05`);
  await pressButton('Take off');
  await chooseComfort(4);

  expect(await listStoredCareEntries(app)).toMatchObject([
    {
      date: `${TODAY}T09:41`,
      garment: garment.name,
      garmentId: garment.id,
      area: 'calves',
      hoursWorn: 8.5,
      comfort: 4,
    },
  ]);
});

test('the timer survives a restart', async () => {
  const app = await launchApp({ records: { garments: [garment] } });
  await pressButton('Put on');

  app.services.clock.setLocalTime(`${TODAY}T16:11`);
  await app.relaunch();

  expect(screen.getByText('On for 6.5 h')).toBeOnTheScreen();
});

test('wear from 22:00 to 07:30 gives 2 h and 7.5 h on the two days', async () => {
  const app = await launchWithTimer(`${YESTERDAY}T22:00:00.000Z`);
  app.services.clock.setLocalTime(`${TODAY}T07:30`);

  await pressButton('Take off');
  await chooseComfort(3);

  expect(await listStoredCareEntries(app)).toMatchObject([
    { date: `${YESTERDAY}T22:00`, hoursWorn: 2 },
    { date: `${TODAY}T00:00`, hoursWorn: 7.5 },
  ]);
});

test('the hours can be adjusted before saving', async () => {
  const app = await launchWithTimer(`${TODAY}T05:41:00.000Z`);

  await pressButton('Take off');
  await pressButton('Half an hour less');
  await chooseComfort(3);

  expect(await listStoredCareEntries(app)).toMatchObject([{ hoursWorn: 3.5 }]);
});

test('the hours stay within the daily cap, and the sheet says so', async () => {
  await launchWithTimer(`${TODAY}T00:41:00.000Z`, [buildCompression({ hoursWorn: 20 })]);

  await pressButton('Take off');

  expect(screen.getByLabelText(/^Hours on Tuesday/)).toHaveDisplayValue('4');
  expect(screen.getByText(/a day holds 24 hours/)).toBeOnTheScreen();
});

describe('a timer left running for three days', () => {
  const STARTED_AT = '2027-01-09T08:00:00.000Z';

  test('saves the wear up to the end that the user gives', async () => {
    const app = await launchWithTimer(STARTED_AT);

    await pressButton('Take off');
    await pickDay(app.services, 'Day', '2027-01-10');
    await pickTime(app.services, 'Time', '07:00');
    await pressButton('Continue');
    await chooseComfort(3);

    expect(await listStoredCareEntries(app)).toMatchObject([{ hoursWorn: 16 }, { hoursWorn: 7 }]);
  });

  test('does not assume an end', async () => {
    await launchWithTimer(STARTED_AT);

    await pressButton('Take off');
    await pressButton('Continue');

    expect(screen.getByText('Choose a time after you put it on.')).toBeOnTheScreen();
  });
});

test('closing the sheet keeps the timer running', async () => {
  await launchWithTimer(`${TODAY}T05:41:00.000Z`);

  await pressButton('Take off');
  await pressButton('Close');

  expect(screen.getByText('On for 4 h')).toBeOnTheScreen();
});

test('a failed save keeps the timer', async () => {
  const app = await launchWithTimer(`${TODAY}T05:41:00.000Z`);
  await pressButton('Take off');
  const restoreWrites = await failWrites(app.services);

  await chooseComfort(3);
  restoreWrites();
  await app.relaunch();

  expect(screen.getByText('On for 4 h')).toBeOnTheScreen();
});

test('a cancelled timer saves nothing', async () => {
  const app = await launchWithTimer(`${TODAY}T05:41:00.000Z`);

  await pressButton('Take off');
  await pressButton('Cancel the timer');
  await pressButton('Yes, cancel it');

  expect(screen.queryByText('Take off')).toBeNull();
  expect(await listStoredCareEntries(app)).toEqual([]);
});

test('another garment can be put on', async () => {
  const sleeves = buildGarment({ name: 'Sleeves', firstWornOn: '2026-11-01' });
  await launchApp({ records: { garments: [garment, sleeves] } });

  await pressButton('Choose another garment');
  await pressControl('radio', /^Sleeves/);
  await pressButton('Put on');
  await pressButton('Take off');

  expect(screen.getByRole('heading', { name: 'Sleeves' })).toBeOnTheScreen();
});

test('a double press on "Take off" does not choose a comfort', async () => {
  const app = await launchWithTimer(`${TODAY}T05:41:00.000Z`);

  await pressButton('Take off');
  await pressControl('radio', 'Comfort 5 of 5');

  expect(await listStoredCareEntries(app)).toEqual([]);
});

test('after travel, the end is read in the phone’s new time zone', async () => {
  const app = await launchWithTimer('2027-01-09T20:00:00.000Z');
  app.services.clock.setTimeZone('Europe/Berlin');

  await pressButton('Take off');
  await pickDay(app.services, 'Day', '2027-01-10');
  await pickTime(app.services, 'Time', '12:00');
  await pressButton('Continue');
  await chooseComfort(3);

  expect(await listStoredCareEntries(app)).toMatchObject([{ hoursWorn: 3 }, { hoursWorn: 12 }]);
});

test('the running timer follows the hours format', async () => {
  const wearTimers = [buildWearTimer({ startedAt: `${TODAY}T03:11:00.000Z` })];

  await launchApp({ records: { wearTimers }, settings: { hoursFormat: 'hoursAndMinutes' } });

  expect(screen.getByText('On for 6 h 30 min')).toBeOnTheScreen();
});
