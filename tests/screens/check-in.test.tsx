import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, settleApp } from '@dev/testing/launch-app';
import { buildCheckIn, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import { openTab, pressButton, pressControl, setRating } from '@dev/testing/user-actions';

async function saveFirstCheckIn() {
  const app = await launchApp();
  await pressButton('Start');
  await setRating('Pain', 6);
  await pressControl('checkbox', 'Calves');
  await pressButton('Save check-in');
  return app;
}

describe('acceptance 2: a check-in is edited, not duplicated', () => {
  test('Today shows a saved check-in as done', async () => {
    await saveFirstCheckIn();

    expect(screen.getByText('Check-in done')).toBeOnTheScreen();
    expect(screen.getByText('Calves, both')).toBeOnTheScreen();
  });

  test('saving the day again leaves one entry in History, with the new value', async () => {
    await saveFirstCheckIn();

    await pressButton('Edit check-in');
    await setRating('Pain', 3);
    await pressButton('Save check-in');
    await openTab('History');

    expect(screen.getAllByText('Check-in')).toHaveLength(1);
    expect(screen.getByText('Pain 3 · Calves, both')).toBeOnTheScreen();
  });
});

describe('ratings', () => {
  test('untouched controls are stored as not rated', async () => {
    const app = await saveFirstCheckIn();

    expect(await listStoredCheckIns(app)).toMatchObject([{ pain: 6, swelling: null, impact: null, mood: null }]);
  });

  test('each symptom slider is stored in its own field', async () => {
    const app = await launchApp({ url: '/check-in' });

    await setRating('Pain', 1);
    await setRating('Swelling', 2);
    await setRating('Heaviness', 3);
    await setRating('Tenderness', 4);
    await setRating('Fatigue', 5);
    await setRating('Energy', 10);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([
      { pain: 1, swelling: 2, heaviness: 3, tenderness: 4, fatigue: 5, energy: 10 },
    ]);
  });

  test('0 is stored as a value', async () => {
    const app = await launchApp({ url: '/check-in' });

    await setRating('Got in the way of my day', 0);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ impact: 0 }]);
  });

  test('a cleared rating is stored as not rated', async () => {
    const app = await launchApp({
      url: '/check-in',
      records: { symptomEntries: [buildCheckIn({ pain: 4, swelling: 2 })] },
    });

    await pressButton('Clear Pain');
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ pain: null, swelling: 2 }]);
  });

  test('pressing the chosen mood clears it', async () => {
    const app = await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn({ mood: 3 })] } });

    await pressControl('radio', 'Mood: Okay');
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ mood: null }]);
  });

  test('a screen reader’s increment raises a slider by one', async () => {
    await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn({ pain: 4 })] } });

    fireEvent(screen.getByLabelText('Pain'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await settleApp();

    expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({ text: '5 of 10' });
  });
});

test.each([
  ['radio', 'Mood: Very good', { mood: 5 }],
  ['switch', 'Any bruising?', { bruising: true }],
  ['checkbox', 'Poor sleep', { triggers: ['sleep'] }],
] as const)('the %s "%s" is stored as %j', async (role, name, expectedFields) => {
  const app = await launchApp({ url: '/check-in' });

  await pressControl(role, name);
  await pressButton('Save check-in');

  expect(await listStoredCheckIns(app)).toMatchObject([expectedFields]);
});

describe('areas', () => {
  test('a changed side is stored with its area', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressControl('checkbox', 'Ankles');
    await pressControl('radio', 'Ankles, left');
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ areas: [{ area: 'ankles', side: 'left' }] }]);
  });

  test('a tap on the body map selects the area on both sides', async () => {
    await launchApp({ url: '/check-in' });

    fireEvent.press(screen.getByTestId('body-map-left-knees', { includeHiddenElements: true }));
    await settleApp();

    expect(screen.getByRole('radio', { name: 'Knees, both' })).toBeChecked();
  });
});

describe('the day', () => {
  test('a link to a future day opens no editor', async () => {
    await launchApp({ url: `/check-in?day=${TOMORROW}` });

    expect(screen.getByText('There’s nothing to edit here')).toBeOnTheScreen();
  });

  test('Start opens a blank editor for today after yesterday was filled in', async () => {
    const app = await launchApp();
    await pressButton(/^Monday,? 11 January/);
    await setRating('Pain', 8);
    await pressButton('Save check-in');

    await pressButton('Start');
    await setRating('Swelling', 2);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([
      { date: YESTERDAY, pain: 8 },
      { date: TODAY, pain: null, swelling: 2 },
    ]);
  });
});
