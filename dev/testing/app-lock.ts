import { screen } from 'expo-router/testing-library';
import { createFakeServices, type FakeServices } from './fake-services';
import { launchApp } from './launch-app';
import { setAppState } from './user-actions';

type AuthenticationOutcome = ReturnType<FakeServices['authenticator']['options']['outcome']['get']>;

/** Launches Settings with app lock on. `outcome` answers the prompt at launch and every later one. */
export function launchWithAppLock(outcome: AuthenticationOutcome, services = createFakeServices()) {
  services.authenticator.options.outcome.set(outcome);
  return launchApp({ services, url: '/settings', settings: { appLock: true } });
}

/** Launches with app lock on and unlocks. Every later prompt is cancelled. */
export async function launchUnlocked() {
  const app = await launchWithAppLock('succeeds');
  app.services.authenticator.options.outcome.set('cancelled');
  return app;
}

export async function leaveAndReturn(services: FakeServices, durationMs = 0) {
  await setAppState(services, 'background');
  services.clock.advanceTime(durationMs);
  await setAppState(services, 'active');
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Lulltide is locked' });
}

export function querySettingsScreen() {
  return screen.queryByRole('heading', { name: 'Settings' });
}
