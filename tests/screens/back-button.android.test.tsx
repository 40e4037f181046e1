import { act, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { launchUnlocked, leaveAndReturn } from '@dev/testing/app-lock';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, settleApp } from '@dev/testing/launch-app';
import { pressButton, typeText } from '@dev/testing/user-actions';

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

test('Back in a changed editor asks before discarding', async () => {
  await launchApp({ url: '/check-in' });
  await typeText('Note', 'Heavy legs');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back in the discard dialog closes it and keeps the draft', async () => {
  await launchApp({ url: '/check-in' });
  await typeText('Note', 'Heavy legs');
  await pressBack();

  await pressBack();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy legs');
});

test('Back closes a sheet and not the screen under it', async () => {
  const app = await launchApp({ url: '/care' });
  await pressButton(/^Area, /);
  expect(screen.getByText('Main area')).toBeOnTheScreen();

  await pressBack();

  expect(screen.queryByText('Main area')).toBeNull();
  expect(app.getPathname()).toBe('/care');
});

describe('Back leaves the app and not the screen under the lock screen', () => {
  test('when the app is locked at launch', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation().mockClear();
    const services = createFakeServices();
    services.authenticator.options.outcome.set('cancelled');
    const app = await launchApp({ url: '/check-in', services, settings: { appLock: true } });

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(app.getPathname()).toBe('/check-in');
  });

  test('when the app was locked in the background', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation().mockClear();
    const app = await launchUnlocked();
    await leaveAndReturn(app.services);

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(app.getPathname()).toBe('/settings');
  });
});
