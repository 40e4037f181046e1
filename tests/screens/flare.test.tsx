import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildFlare, TODAY, YESTERDAY } from '@dev/testing/records';
import { listStoredFlares } from '@dev/testing/stored-entries';
import {
  answerPicker,
  openTab,
  pickDay,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from '@dev/testing/user-actions';

const activeFlare = buildFlare({ startDate: YESTERDAY });

async function openFlareWithIntensity() {
  const app = await launchApp({ url: '/flare' });
  await pressControl('radio', 'Intensity 3 of 5');
  return app;
}

test('a flare with only its intensity takes three taps and returns to History', async () => {
  await launchApp();

  await pressButton('I’m having a flare');
  await pressControl('radio', 'Intensity 4 of 5');
  await pressButton('Save flare');

  expect(screen.getByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Flare, ongoing')).toBeOnTheScreen();
});

test('acceptance 3: an end date before the start date blocks saving', async () => {
  const app = await openFlareWithIntensity();

  await pickDay(app.services, 'Ended', YESTERDAY);
  await pressButton('Save flare');

  expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
  expect(await listStoredFlares(app)).toEqual([]);
});

describe('acceptance 4: only one flare is active', () => {
  test('starting another asks to close the first', async () => {
    await launchApp({ records: { flares: [activeFlare] } });

    await pressButton('I’m having a flare');

    expect(screen.getByText('Close the current flare first?')).toBeOnTheScreen();
  });

  async function agreeToCloseFirstFlare() {
    const app = await launchApp({ records: { flares: [activeFlare] } });
    await pressButton('I’m having a flare');
    await pressButton('Close it and start a new one');
    return app;
  }

  test('after agreeing, saving the new one ends the first today', async () => {
    const app = await agreeToCloseFirstFlare();

    await pressControl('radio', 'Intensity 3 of 5');
    await pressButton('Save flare');

    expect(await listStoredFlares(app)).toMatchObject([{ id: activeFlare.id, endDate: TODAY }, { endDate: null }]);
  });

  test('after agreeing, leaving the editor keeps the first active', async () => {
    const app = await agreeToCloseFirstFlare();

    await pressButton('Close');

    expect(await listStoredFlares(app)).toEqual([activeFlare]);
  });

  test('clearing the end date of an old flare is refused', async () => {
    const oldFlare = buildFlare({ startDate: '2027-01-02', endDate: '2027-01-03' });
    await launchApp({ url: `/flare?id=${oldFlare.id}`, records: { flares: [oldFlare, activeFlare] } });

    await pressButton('Clear Ended');
    await pressButton('Save flare');

    expect(screen.getByText(/Another flare is still going/)).toBeOnTheScreen();
  });
});

test('History shows a saved flare even if it was left on another month and filter', async () => {
  await launchApp({ url: '/history' });
  await pressButton('Previous month');
  await pressControl('radio', 'Care');
  await openTab('Today');

  await pressButton('I’m having a flare');
  await pressControl('radio', 'Intensity 4 of 5');
  await pressButton('Save flare');

  expect(screen.getByText('Flare, ongoing')).toBeOnTheScreen();
});

test('a flare without an intensity gets a message', async () => {
  await launchApp({ url: '/flare' });

  await pressButton('Save flare');

  expect(screen.getByText('Choose how intense it is.')).toBeOnTheScreen();
});

test('the trigger "Other" without text gets a message', async () => {
  await openFlareWithIntensity();

  await pressControl('checkbox', 'Other');
  await pressButton('Save flare');

  expect(screen.getByText('Say what the other trigger was.')).toBeOnTheScreen();
});

test('dates, areas, triggers and the note are stored', async () => {
  const app = await openFlareWithIntensity();

  await pickDay(app.services, 'Started', '2027-01-09');
  await pickDay(app.services, 'Ended', YESTERDAY);
  await pressControl('checkbox', 'Knees');
  await pressControl('checkbox', 'Heat');
  await pressControl('checkbox', 'Other');
  await typeText('What else?', 'New shoes');
  await typeText('Note', 'After the market');
  await pressButton('Save flare');

  expect(await listStoredFlares(app)).toMatchObject([
    {
      startDate: '2027-01-09',
      endDate: YESTERDAY,
      intensity: 3,
      areas: [{ area: 'knees', side: 'both' }],
      triggers: ['heat', 'other'],
      otherTrigger: 'New shoes',
      note: 'After the market',
    },
  ]);
});

test('checked and typed care steps are stored together', async () => {
  const app = await openFlareWithIntensity();

  await pressControl('checkbox', 'Rest');
  await typeText('Something else you tried', ' A cool bath ');
  await pressButton('Save flare');

  expect(await listStoredFlares(app)).toMatchObject([{ careSteps: ['Rest', 'A cool bath'] }]);
});

test('a double press on Save saves once', async () => {
  const app = await openFlareWithIntensity();

  await pressButtonTwice('Save flare');

  expect(await listStoredFlares(app)).toHaveLength(1);
  expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a confirmed deletion removes the flare', async () => {
  const app = await launchApp({ url: `/flare?id=${activeFlare.id}`, records: { flares: [activeFlare] } });

  await pressButton('Delete flare');
  await pressButton('Delete');

  expect(await listStoredFlares(app)).toEqual([]);
});

test('the editor shows the safety line', async () => {
  await launchApp({ url: '/flare' });

  expect(screen.getByText(/get medical advice today/)).toBeOnTheScreen();
});

describe('the active flare on Today', () => {
  test('"It has eased" ends it today', async () => {
    const app = await launchApp({ records: { flares: [activeFlare] } });

    await pressButton('It has eased');

    expect(await listStoredFlares(app)).toMatchObject([{ endDate: TODAY }]);
  });

  test('Undo makes it active again', async () => {
    await launchApp({ records: { flares: [activeFlare] } });
    await pressButton('It has eased');

    await pressButton('Undo');

    expect(screen.getByText('Flare, day 2')).toBeOnTheScreen();
  });

  test('on its sixth day, the card does not ask whether it is still going', async () => {
    await launchApp({ records: { flares: [buildFlare({ startDate: '2027-01-07' })] } });

    expect(screen.getByText('Flare, day 6')).toBeOnTheScreen();
    expect(screen.queryByText(/Is it still going/)).toBeNull();
  });

  test('on its seventh day, the card asks whether it is still going', async () => {
    await launchApp({ records: { flares: [buildFlare({ startDate: '2027-01-06' })] } });

    expect(screen.getByText(/Is it still going/)).toBeOnTheScreen();
  });

  test('"It eased earlier" ends it on the picked day', async () => {
    const app = await launchApp({ records: { flares: [buildFlare({ startDate: '2027-01-06' })] } });

    await pressButton('It eased earlier');
    await answerPicker(app.services, '2027-01-09T12:00');

    expect(await listStoredFlares(app)).toMatchObject([{ endDate: '2027-01-09' }]);
  });
});
