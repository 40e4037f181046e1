import { screen } from 'expo-router/testing-library';
import { launchApp } from '@dev/testing/launch-app';
import { buildReminder } from '@dev/testing/records';
import { failWrites, pressButton, pressButtonTwice, pressControl } from '@dev/testing/user-actions';
import { DISCLAIMER } from '@/constants/labels';
import { getSettings } from '@/data/settings/settings-repository';

const url = '/settings';

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

test('changes the lipedema status', async () => {
  const app = await launchApp({ url });
  expect(getRow('Lipedema status')).toHaveTextContent(/Not set/);
  await pressButton('Lipedema status');
  await pressControl('radio', 'Suspected');
  expect(getRow('Lipedema status')).toHaveTextContent(/Suspected/);
  expect(await app.readDatabase(getSettings)).toMatchObject({ status: 'suspected' });
});

test('changes how hours are shown', async () => {
  const app = await launchApp({ url });
  await pressButton('Show hours as');
  await pressControl('radio', '7 h 30 min');
  expect(getRow('Show hours as')).toHaveTextContent(/7 h 30 min/);
  expect(await app.readDatabase(getSettings)).toMatchObject({ hoursFormat: 'hoursAndMinutes' });
});

test('a choice that fails to save keeps the old value and says so', async () => {
  const app = await launchApp({ url, settings: { status: 'diagnosed' } });
  await failWrites(app.services);
  await pressButton('Lipedema status');
  await pressControl('radio', 'Suspected');
  expect(screen.getByText(/That didn’t save/)).toBeVisible();
  expect(getRow('Lipedema status')).toHaveTextContent(/Diagnosed/);
});

test('counts the enabled reminders', async () => {
  await launchApp({ url, records: { reminders: [buildReminder(), buildReminder({ enabled: false })] } });
  expect(getRow('Reminders')).toHaveTextContent(/1 on/);
});

test.each([
  ['Garments', '/garments'],
  ['Report', '/report'],
  ['Lulltide Plus', '/paywall'],
  ['Privacy', '/settings/privacy'],
  ['Terms', '/settings/terms'],
])('%s opens %s', async (name, expected) => {
  const app = await launchApp({ url });
  await pressButton(name);
  expect(app.getPathname()).toBe(expected);
});

test('shows the disclaimer', async () => {
  await launchApp({ url });
  await pressButton('Disclaimer');
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('shows the version', async () => {
  await launchApp({ url });
  expect(screen.getByText(/^Lulltide \d+\.\d+\.\d+$/)).toBeVisible();
});

describe('subscription', () => {
  test('tells a subscriber how to cancel', async () => {
    await launchApp({ url, hasPlus: true });
    await pressButton('Lulltide Plus');
    expect(screen.getByText(/To change or cancel your plan/)).toBeOnTheScreen();
  });

  test('a double press on Restore purchases restores once', async () => {
    const { services } = await launchApp({ url });
    const restorePurchases = jest.spyOn(services.billing, 'restorePurchases');
    services.billing.options.subscription.set('restorable');
    await pressButtonTwice('Restore purchases');
    expect(getRow('Lulltide Plus')).toHaveTextContent(/Active/);
    expect(restorePurchases).toHaveBeenCalledTimes(1);
  });

  test('says when there is nothing to restore', async () => {
    await launchApp({ url });
    await pressButton('Restore purchases');
    expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  });

  test('a failed restore keeps Plus active', async () => {
    const { services } = await launchApp({ url, hasPlus: true });
    services.billing.options.store.set('unreachable');
    await pressButton('Restore purchases');
    expect(screen.getByText(/nothing was restored/)).toBeVisible();
    expect(getRow('Lulltide Plus')).toHaveTextContent(/Active/);
  });
});
