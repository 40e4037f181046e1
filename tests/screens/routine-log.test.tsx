import { act, screen } from 'expo-router/testing-library';
import { ELEVATED_ROUTINE, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { settleApp } from '@dev/testing/launch-app';
import { advancePlayback, emitVideoEvent, launchPlayer } from '@dev/testing/routine-actions';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { failWrites, pressButton, pressButtonTwice } from '@dev/testing/user-actions';

const LOG_OFFER = 'Log it as movement?';

test('after Stop, "Log movement" stores the minutes played without the skipped ones', async () => {
  const app = await launchPlayer(20);
  await pressButton('Next step');
  await pressButton('Next step');
  await advancePlayback(app.services, 40);

  await pressButton('Stop');
  await pressButton('Log movement');

  expect(await listStoredCareEntries(app)).toMatchObject([
    { type: 'movement', durationMin: 1, routineId: SEATED_ROUTINE.id },
  ]);
});

test('a double press on "Log movement" saves once and returns to the list', async () => {
  const app = await launchPlayer(120);
  await pressButton('Stop');

  await pressButtonTwice('Log movement');

  expect(await listStoredCareEntries(app)).toHaveLength(1);
  expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/routines');
});

test('the end of a routine offers to log it', async () => {
  const { services } = await launchPlayer(180);

  await emitVideoEvent(services, 'ended');

  expect(screen.getByText(LOG_OFFER)).toBeOnTheScreen();
});

test('the end of a lying routine advises how to get up', async () => {
  const { services } = await launchPlayer(300, ELEVATED_ROUTINE);

  await emitVideoEvent(services, 'ended');

  expect(screen.getByText(/^Roll to your side/)).toBeOnTheScreen();
});

test('a repeated end event gives one offer', async () => {
  const app = await launchPlayer(300, ELEVATED_ROUTINE);

  await emitVideoEvent(app.services, 'ended');
  await emitVideoEvent(app.services, 'ended');
  await pressButton('Log movement');

  expect(await listStoredCareEntries(app)).toMatchObject([{ durationMin: 5 }]);
  expect(screen.queryByText(LOG_OFFER)).toBeNull();
});

test('declining the offer logs nothing', async () => {
  const app = await launchPlayer(90);
  await pressButton('Close');

  await pressButton('Not now');

  expect(await listStoredCareEntries(app)).toEqual([]);
});

test('a failed save keeps the offer for another try', async () => {
  const app = await launchPlayer(120);
  await pressButton('Stop');
  const restoreWrites = await failWrites(app.services);

  await pressButton('Log movement');
  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  restoreWrites();
  await pressButton('Log movement');

  expect(await listStoredCareEntries(app)).toMatchObject([{ durationMin: 2 }]);
});

test('a notification that leaves the player first offers to log the minutes', async () => {
  const { services } = await launchPlayer(150);

  act(() => services.notifier.tapNotification('compression'));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Log movement' })).toBeOnTheScreen();
});
