import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { ELEVATED_ROUTINE, PREMIUM_ROUTINE, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import {
  advancePlayback,
  emitVideoEvent,
  getCurrentPlayer,
  openRoutine,
  setConnection,
  startRoutine,
} from '@dev/testing/routine-actions';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { failWrites, pressButton, pressButtonTwice, setAppState } from '@dev/testing/user-actions';

const url = '/routines';
const FAILURE_MESSAGE = 'The video can’t play right now';

async function launchPlayer(playedSec = 0, routine = SEATED_ROUTINE) {
  const app = await launchApp({ url });
  await startRoutine(routine);
  await advancePlayback(app.services, playedSec);
  return app;
}

test('the safety card has the cautions of the routine’s positions', async () => {
  await launchApp({ url });

  await openRoutine(ELEVATED_ROUTINE);

  expect(screen.getByText(/16 weeks pregnant.*Lower your legs if your feet tingle/)).toBeOnTheScreen();
  expect(screen.getByText(/call emergency services/)).toBeOnTheScreen();
});

test('the last played routine also opens at the safety card', async () => {
  await launchPlayer(5, ELEVATED_ROUTINE);
  await pressButton('Stop');
  await pressButton('Not now');

  await pressButton(/^Last played: Legs up, five minutes/);

  expect(screen.getByText('Stop if anything feels sharp, sudden or unusual.')).toBeOnTheScreen();
});

test('the ready period shows and speaks the movement and setup', async () => {
  const { services } = await launchPlayer(3);

  expect(screen.getByRole('heading', { name: 'Get ready' })).toBeOnTheScreen();
  expect(screen.getByText('0:07')).toBeOnTheScreen();
  expect(screen.getByText(/^Sit on a steady chair/)).toBeOnTheScreen();
  expect(services.speech.spokenTexts).toEqual([expect.stringMatching(/^Get ready. Belly breathing. Sit on/)]);
});

test('the move period shows the side, cue and easier option', async () => {
  const { services } = await launchPlayer(86);

  expect(screen.getByText('Step 2 of 3 · Right leg')).toBeOnTheScreen();
  expect(screen.getByText('Lift your knee a little.')).toBeOnTheScreen();
  expect(screen.getByText('Easier: Lift only the heel.')).toBeOnTheScreen();
  expect(services.speech.getCurrentText()).toMatch(/^Lift your knee a little/);
});

test('muting stops speech, also in later launches', async () => {
  const app = await launchPlayer();

  await pressButton('Mute spoken cues');
  expect(app.services.speech.getCurrentText()).toBeNull();
  await app.relaunch(url);
  await startRoutine(SEATED_ROUTINE);

  expect(app.services.speech.spokenTexts).toHaveLength(1);
});

test('a long pause does not time out, and Resume continues', async () => {
  const { services } = await launchPlayer(5);

  await pressButton('Pause');
  await advanceTimers(30_000);
  expect(getCurrentPlayer(services).state.isPlaying).toBe(false);
  await pressButton('Resume');

  expect(getCurrentPlayer(services).state).toMatchObject({ isPlaying: true, positionSec: 5 });
});

test('Next step and Previous step seek to the start of a step', async () => {
  const { services } = await launchPlayer(5);

  await pressButton('Next step');
  await pressButton('Next step');
  expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  await pressButton('Previous step');

  expect(getCurrentPlayer(services).state.positionSec).toBe(60);
});

test('the background pauses playback and speech until Resume', async () => {
  const { services } = await launchPlayer(5);

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(getCurrentPlayer(services).state.isPlaying).toBe(false);
  expect(services.speech.getCurrentText()).toBeNull();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('a screen that opens over the player pauses it', async () => {
  const { services } = await launchPlayer(5);

  act(() => router.navigate('/settings'));
  await settleApp();

  expect(getCurrentPlayer(services).state.isPlaying).toBe(false);
});

test('a stream that fails midway is retried from the same position', async () => {
  const { services } = await launchPlayer(75);

  await setConnection(services, 'offline');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  await setConnection(services, 'online');
  await pressButton('Try again');

  expect(services.videoPlayers.map(({ state }) => state)).toMatchObject([
    { isReleased: true },
    { isPlaying: true, positionSec: 75 },
  ]);
});

test('a stream that buffers for 10 seconds offers a retry', async () => {
  const { services } = await launchPlayer(5);

  await emitVideoEvent(services, 'buffering');
  expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();
  await advanceTimers(10_000);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('stopping logs the minutes played, without the skipped ones', async () => {
  const app = await launchPlayer(20);
  await pressButton('Next step');
  await pressButton('Next step');
  await advancePlayback(app.services, 40);

  await pressButton('Stop');
  await pressButtonTwice('Log movement');

  expect(await listStoredCareEntries(app)).toMatchObject([
    { type: 'movement', durationMin: 1, routineId: SEATED_ROUTINE.id },
  ]);
  expect(app.getPathname()).toBe(url);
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
  expect(screen.queryByText('Log it as movement?')).toBeNull();
});

test('declining the offer logs nothing', async () => {
  const app = await launchPlayer(90);
  await pressButton('Close');
  await pressButton('Not now');

  expect(await listStoredCareEntries(app)).toEqual([]);
});

test('leaving releases the player and stops speech', async () => {
  const { services } = await launchPlayer(90);
  await pressButton('Close');
  await pressButton('Not now');

  expect(getCurrentPlayer(services).state.isReleased).toBe(true);
  expect(services.speech.getCurrentText()).toBeNull();
});

test('stopping before anything has played returns to the safety card', async () => {
  await launchPlayer();

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'I’m ready' })).toBeOnTheScreen();
});

test('a second press that lands on Stop does not end the routine', async () => {
  const { services } = await launchApp({ url });
  await openRoutine(SEATED_ROUTINE);

  await pressButton('I’m ready');
  await pressButton('Stop');

  expect(getCurrentPlayer(services).state.isPlaying).toBe(true);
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

test('a subscription that lapses does not interrupt a premium routine', async () => {
  const { services } = await launchApp({ url, hasPlus: true });
  await startRoutine(PREMIUM_ROUTINE);

  services.billing.options.subscription.set('none');
  await setAppState(services, 'active');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
