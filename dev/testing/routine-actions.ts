import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';
import type { Routine } from '@/data/routines/routine';
import type { FakeServices } from './fake-services';
import { advanceTimers, settleApp } from './launch-app';
import { pressButton } from './user-actions';

/** Opens `routine` from its row in the list. */
export async function openRoutine(routine: Routine) {
  // The featured card, which comes first, can have the same title.
  const buttons = await screen.findAllByRole('button', { name: new RegExp(`^${routine.title}`) });
  fireEvent.press(buttons[buttons.length - 1]);
  await settleApp();
}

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

export async function emitVideoEvent(services: FakeServices, type: 'ready' | 'buffering' | 'failed' | 'ended') {
  act(() => getCurrentPlayer(services).emitEvent({ type }));
  await settleApp();
}

export async function setConnection({ network }: FakeServices, state: 'online' | 'offline') {
  act(() => network.options.connection.set(state));
  await settleApp();
}
