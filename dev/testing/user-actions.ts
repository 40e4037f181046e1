import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { AppStateStatus } from 'react-native';
import { toInstant } from '@/data/dates/local-time';
import type { FakeServices } from './fake-services';
import { settleApp } from './launch-app';
import { TODAY } from './records';

type Name = string | RegExp;
type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export async function pressControl(role: ControlRole, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Presses twice before anything re-renders. */
export async function pressButtonTwice(name: Name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}

export async function setRating(label: string, value: number) {
  fireEvent(await screen.findByTestId(`slider-${label}`, { includeHiddenElements: true }), 'valueChange', value);
  await settleApp();
}

/** Picks `localDateTime` in the date or time picker that is open. */
export async function answerPicker({ dateTimePicker, clock }: FakeServices, localDateTime: string) {
  const instant = toInstant(localDateTime, clock.getTimeZone());
  if (dateTimePicker.presentation === 'dialog') {
    const dialog = dateTimePicker.getOpenDialog();
    if (!dialog) throw new Error('No date or time picker has been opened');
    dialog.resolve(instant);
    return settleApp();
  }
  fireEvent.changeText(screen.getByTestId('inline-picker'), instant.toISOString());
  await pressButton('Done');
}

/** Picks `day` in the `DateRow` named `label`. */
export async function pickDay(services: FakeServices, label: string, day: string) {
  await pressButton(new RegExp(`^${label}, `));
  await answerPicker(services, `${day}T12:00`);
}

/** Picks `time` in the `TimeRow` named `label`. */
export async function pickTime(services: FakeServices, label: string, time: string) {
  await pressButton(new RegExp(`^${label}, `));
  await answerPicker(services, `${TODAY}T${time}`);
}

/** From the disclaimer, goes as far as the last step of onboarding. */
export async function openLastOnboardingStep() {
  await pressButton('I understand');
  await pressControl('radio', 'Suspected');
  await pressButton('Continue');
}

export async function setAppState({ appLifecycle }: FakeServices, state: AppStateStatus) {
  act(() => appLifecycle.emitState(state));
  await settleApp();
}

/** Makes every later write fail as it does on a full disk. Returns the function that undoes this. */
export async function failWrites({ databaseStorage }: FakeServices) {
  const connection = await databaseStorage.openConnection();
  const spy = jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
  return () => spy.mockRestore();
}

/** Makes every later query for rows fail. Returns the function that undoes this. */
export async function failReads({ databaseStorage }: FakeServices) {
  const connection = await databaseStorage.openConnection();
  const spy = jest.spyOn(connection, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  return () => spy.mockRestore();
}
