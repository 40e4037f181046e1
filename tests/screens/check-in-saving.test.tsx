import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildCheckIn } from '@dev/testing/records';
import { listStoredCheckIns } from '@dev/testing/stored-entries';
import { failWrites, pressButton, pressButtonTwice, setRating, typeText } from '@dev/testing/user-actions';

const EMPTY_CHECK_IN_MESSAGE = 'Rate or add at least one thing first.';

describe('saving', () => {
  test('a wholly empty check-in is refused', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressButton('Save check-in');

    expect(screen.getByText(EMPTY_CHECK_IN_MESSAGE)).toBeOnTheScreen();
    expect(await listStoredCheckIns(app)).toEqual([]);
  });

  test('the message about an empty check-in goes once something is rated', async () => {
    await launchApp({ url: '/check-in' });
    await pressButton('Save check-in');
    expect(screen.getByText(EMPTY_CHECK_IN_MESSAGE)).toBeOnTheScreen();

    await setRating('Pain', 2);

    expect(screen.queryByText(EMPTY_CHECK_IN_MESSAGE)).toBeNull();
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

    // A second save would update the same row, so only the haptic feedback would reveal it.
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
});

describe('leaving', () => {
  test('an unchanged editor closes without a question', async () => {
    const app = await launchApp({ url: '/check-in' });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('"Keep editing" closes the dialog and keeps the draft', async () => {
    await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy legs');
  });

  test('"Discard" closes the editor without saving', async () => {
    await launchApp({ url: '/check-in' });
    await typeText('Note', 'Heavy legs');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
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
