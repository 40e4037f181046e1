import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';
import type { Routine } from '@/data/routines/routine';
import { SEATED_ROUTINE } from '../stand-ins/sample-routines';
import type { FakeServices } from './fake-services';
import { advanceTimers, launchApp, settleApp } from './launch-app';
import { pressButton } from './user-actions';

export const SAFETY_HEADLINE = 'Stop if anything feels sharp, sudden or unusual.';

/** Opens `routine` from its row in the list. */
export async function openRoutine(routine: Routine) {
  // The featured card, which comes first, can have the same title.
  const buttons = await screen.findAllByRole('button', { name: new RegExp(`^${routine.title}`) });
  fireEvent.press(buttons[buttons.length - 1]);
  await settleApp();
}

/** Passes the safety card, and waits until the player accepts a press on Stop. */
export async function startRoutine(routine: Routine) {
  await openRoutine(routine);
  await pressButton('I’m ready');
  await advanceTimers(DOUBLE_PRESS_INTERVAL_MS);
}

export async function downloadRoutine(routine: Routine) {
  await pressButton(`Download ${routine.title}`);
  await screen.findByText('Downloaded');
}

export function getCurrentPlayer({ videoPlayers }: FakeServices) {
  const player = videoPlayers.at(-1);
  if (!player) throw new Error('No video player has been created');
  return player;
}

export async function advancePlayback(services: FakeServices, durationSec: number) {
  act(() => getCurrentPlayer(services).advancePlayback(durationSec));
  await settleApp();
}

/** Launches the app as a free user and plays the first `playedSec` of `routine`. */
export async function launchPlayer(playedSec = 0, routine = SEATED_ROUTINE) {
  const app = await launchApp({ url: '/routines' });
  await startRoutine(routine);
  await advancePlayback(app.services, playedSec);
  return app;
}

export async function emitVideoEvent(services: FakeServices, type: 'ready' | 'buffering' | 'failed' | 'ended') {
  act(() => getCurrentPlayer(services).emitEvent({ type }));
  await settleApp();
}

export async function setConnection({ network }: FakeServices, state: 'online' | 'offline') {
  act(() => network.options.connection.set(state));
  await settleApp();
}
