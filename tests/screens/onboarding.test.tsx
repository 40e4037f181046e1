import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { renderApp } from '@dev/testing/launch-app';
import { openLastOnboardingStep, pressButton } from '@dev/testing/user-actions';
import { getSettings } from '@/data/settings/settings-repository';

async function openNotificationsStep(services = createFakeServices()) {
  const app = await renderApp(services);
  await openLastOnboardingStep();
  return app;
}

test('acceptance 1: a fresh install shows the disclaimer and not Today', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText(/does not diagnose, treat or give medical advice/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
});

test('finishing onboarding leads to Today', async () => {
  await openNotificationsStep();

  await pressButton('Not now');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('the chosen lipedema status is stored', async () => {
  const app = await openNotificationsStep();

  expect(await app.readDatabase(getSettings)).toMatchObject({ status: 'suspected' });
});

test('"Allow notifications" requests the permission', async () => {
  const { services } = await openNotificationsStep();

  await pressButton('Allow notifications');

  expect(await services.notifier.getPermissionStatus()).toBe('granted');
});

test('"Not now" does not request the permission', async () => {
  const { services } = await openNotificationsStep();

  await pressButton('Not now');

  expect(await services.notifier.getPermissionStatus()).toBe('undetermined');
});

test('a failed permission request is shown and does not block onboarding', async () => {
  const { services } = await openNotificationsStep();
  jest.spyOn(services.notifier, 'requestPermission').mockRejectedValue(new Error('unavailable'));

  await pressButton('Allow notifications');

  expect(screen.getByText(/Notifications weren’t turned on/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a later launch skips onboarding', async () => {
  const app = await openNotificationsStep();
  await pressButton('Not now');

  await app.relaunch();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
