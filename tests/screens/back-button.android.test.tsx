import { act, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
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

test('Back in that dialog keeps the draft', async () => {
  await launchApp({ url: '/check-in' });
  await typeText('Note', 'Heavy legs');
  await pressBack();

  await pressBack();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy legs');
});

test('Back closes a sheet and not the screen under it', async () => {
  const app = await launchApp({ url: '/care' });
  await pressButton(/^Area, /);

  await pressBack();

  expect(screen.queryByText('Main area')).toBeNull();
  expect(app.getPathname()).toBe('/care');
});

test('Back on the lock screen leaves the app and not the screen under it', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const services = createFakeServices();
  jest.spyOn(services.authenticator, 'authenticateOwner').mockResolvedValue('failure');
  const app = await launchApp({ url: '/check-in', services, settings: { appLock: true } });

  await pressBack();

  expect(exitApp).toHaveBeenCalled();
  expect(app.getPathname()).toBe('/check-in');
});
