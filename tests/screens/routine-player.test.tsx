import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { ELEVATED_ROUTINE, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import {
  emitVideoEvent,
  getCurrentPlayer,
  launchPlayer,
  openRoutine,
  SAFETY_HEADLINE,
  setConnection,
  startRoutine,
} from '@dev/testing/routine-actions';
import { pressButton, setAppState } from '@dev/testing/user-actions';

const url = '/routines';
const FAILURE_MESSAGE = 'The video can’t play right now';

test('opening a routine shows the safety card and starts no playback', async () => {
  const { services } = await launchApp({ url });

  await openRoutine(SEATED_ROUTINE);

  expect(screen.getByText(SAFETY_HEADLINE)).toBeOnTheScreen();
  expect(services.videoPlayers).toEqual([]);
});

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

  expect(screen.getByText(SAFETY_HEADLINE)).toBeOnTheScreen();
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

test('muting stops the current speech', async () => {
  const { services } = await launchPlayer();
  expect(services.speech.getCurrentText()).toMatch(/^Get ready/);

  await pressButton('Mute spoken cues');

  expect(services.speech.getCurrentText()).toBeNull();
});

test('after muting, a routine in a later launch speaks nothing', async () => {
  const app = await launchPlayer();
  await pressButton('Mute spoken cues');
  const spokenCount = app.services.speech.spokenTexts.length;

  await app.relaunch(url);
  await startRoutine(SEATED_ROUTINE);

  expect(app.services.speech.spokenTexts).toHaveLength(spokenCount);
});

test('Pause stops playback', async () => {
  const { services } = await launchPlayer(5);

  await pressButton('Pause');

  expect(getCurrentPlayer(services).state.isPlaying).toBe(false);
});

test('Resume continues from the same position after a pause longer than the stall timeout', async () => {
  const { services } = await launchPlayer(5);
  await pressButton('Pause');
  await advanceTimers(30_000);

  await pressButton('Resume');

  expect(getCurrentPlayer(services).state).toMatchObject({ isPlaying: true, positionSec: 5 });
});

test('"Next step" seeks to the start of the next step', async () => {
  const { services } = await launchPlayer(5);

  await pressButton('Next step');

  expect(getCurrentPlayer(services).state.positionSec).toBe(60);
});

test('"Previous step" seeks to the start of the previous step', async () => {
  const { services } = await launchPlayer(120);

  await pressButton('Previous step');

  expect(getCurrentPlayer(services).state.positionSec).toBe(60);
});

test('"Next step" is disabled in the last step', async () => {
  await launchPlayer(120);

  expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
});

test('after the background, playback and speech stay paused and Resume is offered', async () => {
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

test('Stop pressed right after "I’m ready" is ignored as a double press', async () => {
  const { services } = await launchApp({ url });
  await openRoutine(SEATED_ROUTINE);

  await pressButton('I’m ready');
  await pressButton('Stop');

  expect(getCurrentPlayer(services).state.isPlaying).toBe(true);
});
