import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildCompression, buildGarment, TODAY, TOMORROW } from '@dev/testing/records';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { openTab, pickDay, pickTime, pressButton, pressControl, typeText } from '@dev/testing/user-actions';

async function saveCompression(hours: string) {
  await typeText('Garment name', 'Tights');
  await pressButton(/^Area, /);
  await pressControl('radio', 'Calves');
  await typeText('Hours worn', hours);
  await pressControl('radio', 'Comfort 4 of 5');
  await pressButton('Save');
}

describe('compression', () => {
  test('acceptance 5: 5 more hours on a day with 20 are blocked', async () => {
    const app = await launchApp({ url: '/care', records: { careEntries: [buildCompression({ hoursWorn: 20 })] } });

    await saveCompression('5');

    expect(screen.getByText(/this one has 4 h left.*Tights and sleeves/)).toBeOnTheScreen();
    expect(await listStoredCareEntries(app)).toHaveLength(1);
  });

  test('hours typed with a decimal comma survive reopening and saving', async () => {
    const app = await launchApp({ url: '/care' });
    await saveCompression('7,5');

    await openTab('History');
    await pressButton(/^7\.5 h/);
    await pressButton('Save');

    expect(app.getPathname()).toBe('/history');
    expect(await listStoredCareEntries(app)).toMatchObject([
      { garment: 'Tights', area: 'calves', hoursWorn: 7.5, comfort: 4 },
    ]);
  });

  test('7,3 hours gets a message that names the step', async () => {
    await launchApp({ url: '/care' });

    await saveCompression('7,3');

    expect(screen.getByText(/steps of 0\.5/)).toBeOnTheScreen();
  });

  test('24.5 hours gets a message that names the range', async () => {
    await launchApp({ url: '/care' });

    await saveCompression('24.5');

    expect(screen.getByText(/a number from 0 to 24/)).toBeOnTheScreen();
  });

  test('each missing field gets its message', async () => {
    await launchApp({ url: '/care' });

    await pressButton('Save');

    for (const message of [/which garment/, /main area/, /Enter the hours/, /how comfortable/]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  test('the stepper adds half an hour', async () => {
    await launchApp({ url: '/care' });
    await typeText('Hours worn', '7');

    await pressButton('Half an hour more');

    expect(screen.getByLabelText('Hours worn')).toHaveDisplayValue('7.5');
  });

  test('choosing a saved garment fills in its area', async () => {
    const garments = [buildGarment(), buildGarment({ name: 'Sleeves', area: 'arms', firstWornOn: '2026-11-01' })];
    await launchApp({ url: '/care', records: { garments } });

    await pressButton('Garment, Flat-knit tights');
    await pressControl('radio', /^Sleeves/);

    expect(screen.getByRole('button', { name: 'Area, Arms' })).toBeOnTheScreen();
  });

  test('a typed garment name is stored without a link to a saved garment', async () => {
    const app = await launchApp({ url: '/care', records: { garments: [buildGarment()] } });

    await pressButton('Garment, Flat-knit tights');
    await pressControl('radio', /^Another garment/);
    await saveCompression('3');

    expect(await listStoredCareEntries(app)).toMatchObject([{ garment: 'Tights', garmentId: null }]);
  });
});

test.each([
  ['Movement', 'movement'],
  ['Elevation', 'elevation'],
  ['Physio', 'physio'],
  ['Manual lymphatic drainage', 'mld'],
  ['Pneumatic pump', 'pump'],
  ['Water exercise', 'water_exercise'],
])('%s is stored with its minutes', async (label, type) => {
  const app = await launchApp({ url: '/care' });

  await pressControl('radio', label);
  await typeText('Minutes', '20');
  await pressButton('Save');

  expect(await listStoredCareEntries(app)).toMatchObject([{ type, date: `${TODAY}T09:41`, durationMin: 20 }]);
});

test('a session without minutes is stored with its note', async () => {
  const app = await launchApp({ url: '/care?type=physio' });

  await typeText('Note', 'New exercises');
  await pressButton('Save');

  expect(await listStoredCareEntries(app)).toMatchObject([
    { type: 'physio', durationMin: null, note: 'New exercises' },
  ]);
});

test('more than 1,440 minutes gets a message', async () => {
  await launchApp({ url: '/care?type=elevation' });

  await typeText('Minutes', '1441');
  await pressButton('Save');

  expect(screen.getByText(/up to 1,440/)).toBeOnTheScreen();
});

test('a note without text gets a message', async () => {
  await launchApp({ url: '/care?type=note' });

  await pressButton('Save');

  expect(screen.getByText('Write your note first.')).toBeOnTheScreen();
});

test('a note with text is stored', async () => {
  const app = await launchApp({ url: '/care?type=note' });

  await typeText('Note', 'Ordered new tights');
  await pressButton('Save');

  expect(await listStoredCareEntries(app)).toMatchObject([{ type: 'note', note: 'Ordered new tights' }]);
});

test('switching type and back keeps what was typed', async () => {
  await launchApp({ url: '/care' });
  await typeText('Hours worn', '6');

  await pressControl('radio', 'Physio');
  await pressControl('radio', 'Compression');

  expect(screen.getByLabelText('Hours worn')).toHaveDisplayValue('6');
});

test('an appointment is stored in the future with its time and questions', async () => {
  const app = await launchApp({ url: '/care?type=appointment' });

  await pickDay(app.services, 'Date', TOMORROW);
  await pickTime(app.services, 'Time', '14:30');
  await pressButton('Add a question');
  await typeText('Question 1', 'New garments?');
  await pressButton('Save');

  expect(await listStoredCareEntries(app)).toMatchObject([{ date: `${TOMORROW}T14:30`, questions: ['New garments?'] }]);
});

test('other care in the future is refused', async () => {
  await launchApp({ url: `/care?type=physio&day=${TOMORROW}` });

  await pressButton('Save');

  expect(screen.getByText('Only appointments can be in the future.')).toBeOnTheScreen();
});
