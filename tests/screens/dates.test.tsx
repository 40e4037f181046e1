import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp, type LaunchedApp } from '@dev/testing/launch-app';
import { buildCheckIn, buildCompression, TODAY } from '@dev/testing/records';
import { listStoredCareEntries, listStoredCheckIns } from '@dev/testing/stored-entries';
import { pressButton, setAppState, setRating, typeText } from '@dev/testing/user-actions';
import { MINUTE_MS } from '@/constants/units';

function createServicesAt(localDateTime: string, timeZone = 'Europe/London') {
  const services = createFakeServices();
  services.clock.setTimeZone(timeZone);
  services.clock.setLocalTime(localDateTime);
  return services;
}

/** It is 00:30 on 10 January in Berlin, and the phone is now in Los Angeles, where it is still the 9th. */
function createServicesAfterTravel() {
  const services = createServicesAt('2027-01-10T00:30', 'Europe/Berlin');
  services.clock.setTimeZone('America/Los_Angeles');
  return services;
}

test.each([
  ['2027-01-10T21:00', 'America/Los_Angeles'],
  ['2027-01-10T00:30', 'Pacific/Auckland'],
])('a check-in at %s in %s is stored on the local day', async (localDateTime, timeZone) => {
  const app = await launchApp({ url: '/check-in', services: createServicesAt(localDateTime, timeZone) });

  await setRating('Pain', 5);
  await pressButton('Save check-in');

  expect(await listStoredCheckIns(app)).toMatchObject([{ date: '2027-01-10' }]);
});

test('a check-in that travel has put in the future stays editable on its day', async () => {
  const records = { symptomEntries: [buildCheckIn({ date: '2027-01-10' })] };
  const app = await launchApp({ url: '/history', services: createServicesAfterTravel(), records });

  await pressButton(/^Check-in/);
  await setRating('Pain', 9);
  await pressButton('Save check-in');

  expect(await listStoredCheckIns(app)).toMatchObject([{ date: '2027-01-10', pain: 9 }]);
});

test('compression that travel has put in the future stays editable on its day', async () => {
  const entry = buildCompression({ date: '2027-01-10T00:30', hoursWorn: 20 });
  const app = await launchApp({
    url: '/history',
    services: createServicesAfterTravel(),
    records: { careEntries: [entry] },
  });

  await pressButton(/^Compression/);
  await typeText('Hours worn', '21');
  await pressButton('Save');

  expect(await listStoredCareEntries(app)).toEqual([{ ...entry, hoursWorn: 21 }]);
});

describe('on return the next morning', () => {
  async function returnNextMorning() {
    const app = await launchApp({ records: { symptomEntries: [buildCheckIn({ pain: 4 })] } });
    await setAppState(app.services, 'background');
    app.services.clock.setLocalTime('2027-01-13T08:00');
    await setAppState(app.services, 'active');
    return app;
  }

  test('Today has no check-in yet', async () => {
    await returnNextMorning();

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  });

  test('saving leaves yesterday intact', async () => {
    const app = await returnNextMorning();

    await pressButton('Start');
    await setRating('Pain', 7);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([
      { date: TODAY, pain: 4 },
      { date: '2027-01-13', pain: 7 },
    ]);
  });
});

describe('at midnight', () => {
  async function advancePastMidnight({ services }: LaunchedApp) {
    services.clock.setLocalTime('2027-01-13T00:03');
    await advanceTimers(MINUTE_MS);
  }

  test('Today moves to the new day', async () => {
    const app = await launchApp({ services: createServicesAt('2027-01-12T23:58') });

    await advancePastMidnight(app);

    expect(screen.getByText(/^Wednesday,? 13 January$/)).toBeOnTheScreen();
  });

  test('an open editor saves to the day that it shows', async () => {
    const app = await launchApp({ url: '/check-in', services: createServicesAt('2027-01-12T23:58') });
    await setRating('Pain', 5);

    await advancePastMidnight(app);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ date: TODAY }]);
  });
});
