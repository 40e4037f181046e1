import { screen } from 'expo-router/testing-library';
import { advanceTimers, launchApp } from '@dev/testing/launch-app';
import { buildCompression, buildGarment, buildWearTimer, TODAY, YESTERDAY } from '@dev/testing/records';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { failWrites, pickDay, pickTime, pressButton, pressControl } from '@dev/testing/user-actions';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';
import type { CareEntry } from '@/data/care/care-entry';

const FOUR_HOURS_AGO = `${TODAY}T05:41:00.000Z`;
const garment = buildGarment();

/** The sheet ignores a comfort that is pressed within `DOUBLE_PRESS_INTERVAL_MS` of its opening. */
async function chooseComfort(level: number) {
  await advanceTimers(DOUBLE_PRESS_INTERVAL_MS);
  await pressControl('radio', `Comfort ${level} of 5`);
}

function launchWithTimer(startedAt: string, careEntries: CareEntry[] = []) {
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

test('the timer survives a relaunch', async () => {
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

test('hours adjusted on the sheet are saved', async () => {
  const app = await launchWithTimer(FOUR_HOURS_AGO);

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

  test('refuses to continue until an end is picked', async () => {
    await launchWithTimer(STARTED_AT);

    await pressButton('Take off');
    await pressButton('Continue');

    expect(screen.getByText('Choose a time after you put it on.')).toBeOnTheScreen();
  });
});

test('closing the sheet keeps the timer running', async () => {
  await launchWithTimer(FOUR_HOURS_AGO);

  await pressButton('Take off');
  await pressButton('Close');

  expect(screen.getByText('On for 4 h')).toBeOnTheScreen();
});

test('a failed save says so and keeps the timer', async () => {
  const app = await launchWithTimer(FOUR_HOURS_AGO);
  await pressButton('Take off');
  const restoreWrites = await failWrites(app.services);

  await chooseComfort(3);
  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  restoreWrites();
  await app.relaunch();

  expect(screen.getByText('On for 4 h')).toBeOnTheScreen();
});

test('a cancelled timer stops and saves nothing', async () => {
  const app = await launchWithTimer(FOUR_HOURS_AGO);

  await pressButton('Take off');
  await pressButton('Cancel the timer');
  await pressButton('Yes, cancel it');

  expect(screen.queryByText('Take off')).toBeNull();
  expect(await listStoredCareEntries(app)).toEqual([]);
});

test('the timer runs for the garment that was chosen', async () => {
  const sleeves = buildGarment({ name: 'Sleeves', firstWornOn: '2026-11-01' });
  await launchApp({ records: { garments: [garment, sleeves] } });

  await pressButton('Choose another garment');
  await pressControl('radio', /^Sleeves/);
  await pressButton('Put on');
  await pressButton('Take off');

  expect(screen.getByRole('heading', { name: 'Sleeves' })).toBeOnTheScreen();
});

test('a comfort pressed right after "Take off" is ignored as a double press', async () => {
  const app = await launchWithTimer(FOUR_HOURS_AGO);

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
