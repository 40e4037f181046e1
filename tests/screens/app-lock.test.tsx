import { screen } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import {
  launchUnlocked,
  launchWithAppLock,
  leaveAndReturn,
  queryLockScreen,
  querySettingsScreen,
} from '@dev/testing/app-lock';
import { shareExport } from '@dev/testing/backup-actions';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, settleApp, type LaunchedApp } from '@dev/testing/launch-app';
import { pressButton, pressButtonTwice, setAppState } from '@dev/testing/user-actions';
import { SYSTEM_UI_GRACE_PERIOD_MS } from '@/constants/app-lock';
import { MINUTE_MS } from '@/constants/units';

jest.mock('expo-splash-screen');

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

describe('at launch', () => {
  test('no content shows until the owner has authenticated', async () => {
    const { services } = await launchWithAppLock('pending');
    expect(querySettingsScreen()).toBeNull();

    services.authenticator.options.outcome.set('succeeds');
    await settleApp();

    expect(querySettingsScreen()).toBeOnTheScreen();
    expect(queryLockScreen()).toBeNull();
  });

  test('the splash screen stays and no content shows while the lock state is unknown', async () => {
    const services = createFakeServices();
    jest.spyOn(services.secureStorage, 'getItem').mockReturnValue(new Promise(() => undefined));

    await launchApp({ services, url: '/settings' });

    expect(querySettingsScreen()).toBeNull();
    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('the splash screen hides once the lock state is known', async () => {
    await launchApp({ url: '/settings' });

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('a user without app lock sees the content without a prompt', async () => {
    const { services } = await launchApp({ url: '/settings' });

    expect(querySettingsScreen()).toBeOnTheScreen();
    expect(services.authenticator.promptMessages).toEqual([]);
  });

  test('a keyboard that opens under the lock screen is dismissed', async () => {
    await launchWithAppLock('cancelled');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('an owner who removed the passcode sees the content, with a notice', async () => {
    await launchWithAppLock('no passcode');

    expect(querySettingsScreen()).toBeOnTheScreen();
    expect(screen.getByText(/Your phone has no passcode/)).toBeOnTheScreen();
  });
});

describe('the prompt', () => {
  test.each(['cancelled', 'throws'] as const)('leaves the app locked after the outcome "%s"', async (outcome) => {
    await launchWithAppLock(outcome);

    expect(screen.getByText(/Try again when you’re ready/)).toBeOnTheScreen();
    expect(querySettingsScreen()).toBeNull();
  });

  test('opens once more for two quick presses of Unlock', async () => {
    const { services } = await launchWithAppLock('cancelled');

    await pressButtonTwice('Unlock');

    expect(services.authenticator.promptMessages).toHaveLength(2);
  });

  // Face ID makes the app inactive, and Android's passcode screen puts it in the background.
  test.each([
    ['inactive', 'cancelled', 'Lulltide is locked'],
    ['inactive', 'succeeds', 'Settings'],
    ['background', 'cancelled', 'Lulltide is locked'],
    ['background', 'succeeds', 'Settings'],
  ] as const)('does not reopen after it made the app %s, with the outcome "%s"', async (appState, outcome, heading) => {
    const { services } = await launchWithAppLock('pending');

    await setAppState(services, appState);
    services.clock.advanceTime(10 * MINUTE_MS);
    services.authenticator.options.outcome.set(outcome);
    await settleApp();
    await setAppState(services, 'active');

    expect(services.authenticator.promptMessages).toHaveLength(1);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('opens on return to the app, and not in the background', async () => {
    const { services } = await launchUnlocked();

    await setAppState(services, 'background');
    expect(services.authenticator.promptMessages).toHaveLength(1);
    await setAppState(services, 'active');

    expect(services.authenticator.promptMessages).toHaveLength(2);
  });
});

describe('leaving the app', () => {
  test('locks it', async () => {
    const { services } = await launchUnlocked();

    await leaveAndReturn(services);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(querySettingsScreen()).toBeNull();
  });

  test('and unlocking returns to the same screen', async () => {
    const { services } = await launchUnlocked();
    await leaveAndReturn(services);

    services.authenticator.options.outcome.set('succeeds');
    await pressButton('Unlock');

    expect(querySettingsScreen()).toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    const { services } = await launchUnlocked();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await leaveAndReturn(services);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('for the app switcher hides the content without locking', async () => {
    const { services } = await launchUnlocked();

    await setAppState(services, 'inactive');
    expect(querySettingsScreen()).toBeNull();
    await setAppState(services, 'active');

    expect(querySettingsScreen()).toBeOnTheScreen();
  });

  test('hides nothing while app lock is off', async () => {
    const { services } = await launchApp({ url: '/settings' });

    await setAppState(services, 'background');

    expect(querySettingsScreen()).toBeOnTheScreen();
  });
});

describe('the file of a share sheet that was left open', () => {
  async function countExportsOnReturn({ services }: LaunchedApp, durationMs: number) {
    jest.spyOn(services.shareSheet, 'shareFile').mockReturnValue(new Promise(() => undefined));
    await shareExport(services);
    await leaveAndReturn(services, durationMs);
    return services.fileStorage.exportedFiles.size;
  }

  test('is deleted when the app locks, on iOS only', async () => {
    const exportCount = await countExportsOnReturn(await launchUnlocked(), SYSTEM_UI_GRACE_PERIOD_MS + 1);

    expect(exportCount).toBe(Platform.OS === 'ios' ? 0 : 1);
  });

  test('is kept within the grace period', async () => {
    expect(await countExportsOnReturn(await launchUnlocked(), SYSTEM_UI_GRACE_PERIOD_MS)).toBe(1);
  });

  test('is kept while app lock is off', async () => {
    expect(await countExportsOnReturn(await launchApp({ url: '/settings' }), SYSTEM_UI_GRACE_PERIOD_MS + 1)).toBe(1);
  });
});
