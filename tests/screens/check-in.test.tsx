import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, settleApp } from '@dev/testing/launch-app';
import { buildCheckIn, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import {
  failWrites,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  setRating,
  typeText,
} from '@dev/testing/user-actions';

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

  test('0 is stored as a value', async () => {
    const app = await launchApp({ url: '/check-in' });

    await setRating('Got in the way of my day', 0);
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ impact: 0 }]);
  });

  test('a rating can be cleared', async () => {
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

  test('a screen reader can adjust a slider', async () => {
    await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn({ pain: 4 })] } });

    fireEvent(screen.getByLabelText('Pain'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await settleApp();

    expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({ text: '5 of 10' });
  });
});

describe('areas', () => {
  test('the side of a chosen area can be changed', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressControl('checkbox', 'Ankles');
    await pressControl('radio', 'Ankles, left');
    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ areas: [{ area: 'ankles', side: 'left' }] }]);
  });

  test('a tap on the body map selects the chip', async () => {
    await launchApp({ url: '/check-in' });

    fireEvent.press(screen.getByTestId('body-map-left-knees', { includeHiddenElements: true }));
    await settleApp();

    expect(screen.getByRole('radio', { name: 'Knees, both' })).toBeChecked();
  });
});

describe('saving', () => {
  test('a wholly empty check-in is refused', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressButton('Save check-in');

    expect(screen.getByText('Rate or add at least one thing first.')).toBeOnTheScreen();
    expect(await listStoredCheckIns(app)).toEqual([]);
  });

  test('the message about an empty check-in goes once something is rated', async () => {
    await launchApp({ url: '/check-in' });
    await pressButton('Save check-in');

    await setRating('Pain', 2);

    expect(screen.queryByText('Rate or add at least one thing first.')).toBeNull();
  });

  test('a note over the limit gets a message and is kept', async () => {
    await launchApp({ url: '/check-in' });

    await typeText('Note', 'a'.repeat(1001));
    await pressButton('Save check-in');

    expect(screen.getByText('Keep this to 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(1001));
  });

  test('a double press saves once', async () => {
    const { services } = await launchApp({ url: '/check-in' });
    await setRating('Pain', 6);

    await pressButtonTwice('Save check-in');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('a failed write is shown and keeps the draft', async () => {
    const { services } = await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');
    await failWrites(services);

    await pressButton('Save check-in');

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy legs');
  });

  test('a save after a failed write succeeds', async () => {
    const app = await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');
    const restoreWrites = await failWrites(app.services);
    await pressButton('Save check-in');
    restoreWrites();

    await pressButton('Save check-in');

    expect(await listStoredCheckIns(app)).toMatchObject([{ note: 'Heavy legs' }]);
  });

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

describe('leaving', () => {
  test('an unchanged editor closes without a question', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('"Keep editing" keeps the draft', async () => {
    await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy legs');
  });

  test('"Discard" closes the editor without saving', async () => {
    await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the check-in', async () => {
    await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn()] } });

    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the check-in', async () => {
    const app = await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn()] } });

    await pressButton('Delete check-in');
    await pressButton('Cancel');

    expect(await listStoredCheckIns(app)).toHaveLength(1);
  });
});
