import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildCompression, buildGarment, YESTERDAY } from '@dev/testing/records';
import { pressButton, pressControl, typeText } from '@dev/testing/user-actions';

const REPLACEMENT_NOTE = 'Time to ask about a replacement?';

test('a garment that is saved from Today is offered by the timer', async () => {
  await launchApp();

  await pressButton('Set up the wear timer');
  await typeText('Name', 'Sleeves');
  await pressButton(/^Area, /);
  await pressControl('radio', 'Arms');
  await pressButton('Save garment');

  expect(screen.getByText('Sleeves')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Put on' })).toBeOnTheScreen();
});

test('a garment needs a name and an area', async () => {
  await launchApp({ url: '/garment' });

  await pressButton('Save garment');

  expect(screen.getByText('Give the garment a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the main area.')).toBeOnTheScreen();
});

test('the list shows days worn and average comfort', async () => {
  const garment = buildGarment();
  const careEntries = [
    buildCompression({ garmentId: garment.id, comfort: 4 }),
    buildCompression({ garmentId: garment.id, comfort: 3, date: `${YESTERDAY}T08:00` }),
  ];

  await launchApp({ url: '/garments', records: { garments: [garment], careEntries } });

  expect(screen.getByText('Worn 2 days · Comfort 3.5 of 5')).toBeOnTheScreen();
});

test('a retired garment is no longer offered', async () => {
  const garment = buildGarment();
  await launchApp({ url: `/garment?id=${garment.id}`, records: { garments: [garment] } });

  await pressControl('switch', /^Retired/);
  await pressButton('Save garment');

  expect(screen.getByRole('button', { name: 'Set up the wear timer' })).toBeOnTheScreen();
});

test.each([
  ['2026-07-12', 1],
  ['2026-07-13', 0],
])('a six-month garment first worn on %s shows %i replacement notes', async (firstWornOn, expectedCount) => {
  await launchApp({ records: { garments: [buildGarment({ firstWornOn })] } });

  expect(screen.queryAllByText(REPLACEMENT_NOTE)).toHaveLength(expectedCount);
});

test('a dismissed replacement note stays away after a restart', async () => {
  const app = await launchApp({ records: { garments: [buildGarment({ firstWornOn: '2026-06-01' })] } });

  await pressButton('Dismiss note');
  await app.relaunch();

  expect(screen.queryByText(REPLACEMENT_NOTE)).toBeNull();
});
