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

test('a garment without a name and an area gets a message for each', async () => {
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

test('a retired garment is no longer offered by the timer', async () => {
  const garment = buildGarment();
  await launchApp({ url: `/garment?id=${garment.id}`, records: { garments: [garment] } });

  await pressControl('switch', /^Retired/);
  await pressButton('Save garment');

  expect(screen.getByRole('button', { name: 'Set up the wear timer' })).toBeOnTheScreen();
});

describe('the replacement note of a six-month garment', () => {
  const dueGarment = buildGarment({ firstWornOn: '2026-07-12' });

  test('shows from the due date', async () => {
    await launchApp({ records: { garments: [dueGarment] } });

    expect(screen.getByText(REPLACEMENT_NOTE)).toBeOnTheScreen();
  });

  test('is absent on the day before the due date', async () => {
    await launchApp({ records: { garments: [buildGarment({ firstWornOn: '2026-07-13' })] } });

    expect(screen.getByRole('button', { name: 'Put on' })).toBeOnTheScreen();
    expect(screen.queryByText(REPLACEMENT_NOTE)).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const app = await launchApp({ records: { garments: [dueGarment] } });

    await pressButton('Dismiss note');
    await app.relaunch();

    expect(screen.getByRole('button', { name: 'Put on' })).toBeOnTheScreen();
    expect(screen.queryByText(REPLACEMENT_NOTE)).toBeNull();
  });
});
