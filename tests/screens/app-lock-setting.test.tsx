import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeDatabaseStorage } from '@dev/stand-ins/fake-database-storage';
import {
  launchUnlocked,
  launchWithAppLock,
  leaveAndReturn,
  queryLockScreen,
  querySettingsScreen,
} from '@dev/testing/app-lock';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp, settleApp } from '@dev/testing/launch-app';
import { failWrites, pressButton, pressControl } from '@dev/testing/user-actions';
import { getSettings } from '@/data/settings/settings-repository';

const url = '/settings';

function pressSwitch() {
  return pressControl('switch', 'App lock');
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

describe('turning app lock on', () => {
  test('locks the next launch', async () => {
    const app = await launchApp({ url });

    await pressSwitch();
    app.services.authenticator.options.outcome.set('cancelled');
    await app.relaunch();

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('stores the flag in secure storage and in the settings', async () => {
    const app = await launchApp({ url });

    await pressSwitch();

    expect(await app.services.secureStorage.getItem('appLock')).toBe('on');
    expect(await app.readDatabase(getSettings)).toMatchObject({ appLock: true });
  });

  test('protects the app switcher', async () => {
    const { services } = await launchApp({ url });

    await pressSwitch();

    expect(services.screenProtection.isProtected()).toBe(true);
  });

  test('prompts once for two quick presses', async () => {
    const { services } = await launchApp({ url });

    fireEvent.press(getSwitch());
    fireEvent.press(getSwitch());
    await settleApp();

    expect(services.authenticator.promptMessages).toEqual(['Turn on app lock']);
  });

  test('leaves the switch off when the prompt is cancelled', async () => {
    const { services } = await launchApp({ url });
    services.authenticator.options.outcome.set('cancelled');

    await pressSwitch();

    expect(services.authenticator.promptMessages).toEqual(['Turn on app lock']);
    expect(getSwitch()).not.toBeChecked();
  });

  test('is refused on a phone without a passcode', async () => {
    const { services } = await launchApp({ url });
    services.authenticator.options.outcome.set('no passcode');

    await pressSwitch();

    expect(screen.getByText(/App lock needs a passcode/)).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  test('shows a message and stores nothing when the write fails', async () => {
    const { services } = await launchApp({ url });
    await failWrites(services);

    await pressSwitch();

    expect(screen.getByText(/App lock wasn’t changed/)).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('appLock')).toBeNull();
  });
});

describe('turning app lock off', () => {
  test('leaves the switch on when the prompt is cancelled', async () => {
    await launchUnlocked();

    await pressSwitch();

    expect(getSwitch()).toBeChecked();
  });

  test('stops the app from locking in the background', async () => {
    const { services } = await launchWithAppLock('succeeds');

    await pressSwitch();
    services.authenticator.options.outcome.set('cancelled');
    await leaveAndReturn(services);

    expect(querySettingsScreen()).toBeOnTheScreen();
  });

  test('ends the app switcher protection', async () => {
    const { services } = await launchWithAppLock('succeeds');
    expect(services.screenProtection.isProtected()).toBe(true);

    await pressSwitch();

    expect(services.screenProtection.isProtected()).toBe(false);
  });

  test('lasts across a launch', async () => {
    const app = await launchWithAppLock('succeeds');

    await pressSwitch();
    await app.relaunch(url);

    expect(getSwitch()).not.toBeChecked();
  });

  test('works on a phone without a passcode', async () => {
    await launchWithAppLock('no passcode');

    await pressSwitch();

    expect(getSwitch()).not.toBeChecked();
  });
});

describe('the stored flag', () => {
  async function createServicesWithSecureFlag() {
    const services = createFakeServices();
    await services.secureStorage.setItem('appLock', 'on');
    services.authenticator.options.outcome.set('cancelled');
    return services;
  }

  test('locks when only secure storage has it', async () => {
    await launchApp({ services: await createServicesWithSecureFlag() });

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('is restored when secure storage has lost it', async () => {
    const { services } = await launchWithAppLock('cancelled');

    expect(await services.secureStorage.getItem('appLock')).toBe('on');
  });

  test.each([
    [true, 'Lulltide is locked'],
    [false, 'Settings'],
  ])('with secure storage throwing and appLock = %s in the settings, shows "%s"', async (appLock, heading) => {
    const services = createFakeServices();
    services.secureStorage.options.access.set('throws');
    services.authenticator.options.outcome.set('cancelled');

    await launchApp({ url, services, settings: { appLock } });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('does not lock a new installation when the keychain has kept it', async () => {
    await renderApp(await createServicesWithSecureFlag());

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('locks the recovery screen when the database does not open', async () => {
    const services = await createServicesWithSecureFlag();
    services.databaseStorage = createFakeDatabaseStorage(Buffer.from('Not a database'.repeat(100)));
    await renderApp(services);
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText('We couldn’t open your entries')).toBeNull();

    services.authenticator.options.outcome.set('succeeds');
    await pressButton('Unlock');

    expect(screen.getByText('We couldn’t open your entries')).toBeOnTheScreen();
  });
});
