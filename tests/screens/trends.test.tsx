import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildCheckIn, buildFlare, TODAY, YESTERDAY } from '@dev/testing/records';
import { failReads, openTab, pressButton, pressControl, setAppState, setRating } from '@dev/testing/user-actions';
import { addDays } from '@/data/dates/days';

const url = '/trends';
const THRESHOLD_MESSAGE = 'Log at least 5 days to see trends';

/** One check-in for each of `ratings`. The last is on `lastDay`. */
function buildPainCheckIns(ratings: (number | null)[], lastDay = TODAY) {
  return ratings.map((pain, index) => buildCheckIn({ pain, date: addDays(lastDay, index + 1 - ratings.length) }));
}

/** Taps a chart in which each of 7 days is 40 points wide, after an axis of 24. */
function tapChart(name: RegExp, locationX: number) {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 304 } } });
  const event = { nativeEvent: { locationX, pageX: locationX, pageY: 300 } };
  fireEvent(chart, 'responderGrant', event);
  fireEvent(chart, 'responderRelease', event);
}

describe('acceptance 6: charts need five check-ins', () => {
  const records = { symptomEntries: buildPainCheckIns([3, 4, 5, 6], YESTERDAY) };

  test('four show the threshold message in place of the chart', async () => {
    await launchApp({ records });

    await openTab('Trends');

    expect(screen.getByText(THRESHOLD_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/^4 of 5 days/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Pain chart/ })).toBeNull();
  });

  test('a fifth renders the chart with five points', async () => {
    await launchApp({ url, records });

    await pressButton('Add a check-in');
    await setRating('Pain', 7);
    await pressButton('Save check-in');

    expect(screen.queryByText(THRESHOLD_MESSAGE)).toBeNull();
    expect(
      screen.getByRole('img', { name: /^Pain chart.* Average 5 of 10 over 5 rated days\. Lowest 3, highest 7\./ }),
    ).toBeOnTheScreen();
    // Each point is one "M" command of the SVG path.
    expect(screen.getByTestId('daily-dots', { includeHiddenElements: true }).props.d.match(/M/g)).toHaveLength(5);
  });
});

test('acceptance 7: of three flares, the two tagged heat give heat a count of 2', async () => {
  const flares = [
    buildFlare({ startDate: '2027-01-06', endDate: '2027-01-06', triggers: ['heat'] }),
    buildFlare({ startDate: '2027-01-08', endDate: '2027-01-09', triggers: ['sleep'] }),
    buildFlare({ startDate: '2027-01-11', triggers: ['standing', 'heat'] }),
  ];

  await launchApp({ url, records: { flares } });

  expect(screen.getByText('3 flares in these 7 days')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Heat, 2 flares' })).toHaveTextContent('Heat2');
});

test('"Add a check-in" opens the latest day that has none', async () => {
  await launchApp({ url, records: { symptomEntries: buildPainCheckIns([3, 4]) } });

  await pressButton('Add a check-in');

  expect(screen.getByText(/^Sunday,? 10 January/)).toBeOnTheScreen();
});

test('deleting one of five check-ins replaces the chart with the threshold message', async () => {
  await launchApp({ url, records: { symptomEntries: buildPainCheckIns([3, 4, 5, 6, 7]) } });
  expect(screen.getByRole('img', { name: /^Pain chart/ })).toBeOnTheScreen();
  await openTab('History');
  await pressButton('Pain 7');

  await pressButton('Delete check-in');
  await pressButton('Delete');
  await openTab('Trends');

  expect(screen.getByText(THRESHOLD_MESSAGE)).toBeOnTheScreen();
});

test('the range advances when the app returns on a later day', async () => {
  const { services } = await launchApp({
    url,
    records: { symptomEntries: buildPainCheckIns([3, 4, 5, 6, 7], '2027-01-10') },
  });
  expect(screen.getByRole('img', { name: /^Pain chart/ })).toBeOnTheScreen();

  services.clock.setLocalTime('2027-01-13T08:00');
  await setAppState(services, 'active');

  expect(screen.getByText(THRESHOLD_MESSAGE)).toBeOnTheScreen();
});

test('"Try again" loads the screen after a failed read', async () => {
  const { services } = await launchApp();
  const restoreReads = await failReads(services);
  await openTab('Trends');
  restoreReads();

  await pressButton('Try again');

  expect(screen.getByText(THRESHOLD_MESSAGE)).toBeOnTheScreen();
});

describe('charts', () => {
  const records = {
    symptomEntries: buildPainCheckIns([8, 2, 4, 6, null, 0, 3, 9]).map((entry) => ({ ...entry, impact: 2 })),
    flares: [buildFlare({ startDate: '2027-01-08', endDate: '2027-01-08' })],
  };

  test.each([
    [124, /^Fri,? 8 Jan: 6 of 10 · average 5 · flare$/],
    [164, /^Sat,? 9 Jan: not rated · average 5$/],
    [204, /^Sun,? 10 Jan: 0 of 10 · average 4$/],
  ])('a tap at x = %i reads out %s', async (locationX, expected) => {
    await launchApp({ url, records });

    tapChart(/^Pain chart/, locationX);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('each chosen symptom has its own chart', async () => {
    await launchApp({ url, records });

    await pressControl('checkbox', 'Impact');

    expect(screen.getAllByRole('img', { name: / chart, / })).toHaveLength(2);
    expect(screen.getByRole('img', { name: /^Impact chart.* Average 2 of 10/ })).toBeOnTheScreen();
  });

  test('a symptom without ratings says so', async () => {
    await launchApp({ url, records });

    await pressControl('checkbox', 'Mood');

    expect(screen.getByText(/^Not rated in these 7 days/)).toBeOnTheScreen();
  });

  test('a subscriber sees the previous period', async () => {
    await launchApp({ url, records, hasPlus: true });

    await pressControl('radio', '7 days');

    expect(screen.getByText('Previous 7 days: 8 of 10, 1 rated')).toBeOnTheScreen();
  });

  test('a free user does not see the previous period', async () => {
    await launchApp({ url, records });

    expect(screen.getByText('6 of 7 days rated')).toBeOnTheScreen();
    expect(screen.queryByText(/^Previous/)).toBeNull();
  });

  test('a locked range opens the Paywall, and is shown after Restore', async () => {
    const { services } = await launchApp({ url, records });
    services.billing.options.subscription.set('restorable');

    await pressControl('radio', '90 days, with Plus');
    await pressButton('Restore');

    expect(await screen.findByText('7 of 90 days rated')).toBeOnTheScreen();
  });

  test('a lapsed subscription falls back to 7 days', async () => {
    const { services } = await launchApp({ url, records, hasPlus: true });
    expect(screen.getByText('7 of 30 days rated')).toBeOnTheScreen();

    services.billing.options.subscription.set('none');
    await setAppState(services, 'active');

    expect(screen.getByText('6 of 7 days rated')).toBeOnTheScreen();
  });
});
