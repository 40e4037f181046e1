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

test('the lipedema status reads "Not set" until one is chosen', async () => {
  await launchApp({ url });

  expect(getRow('Lipedema status')).toHaveTextContent(/Not set/);
});

test.each([
  ['Lipedema status', 'Suspected', { status: 'suspected' }],
  ['Show hours as', '7 h 30 min', { hoursFormat: 'hoursAndMinutes' }],
])('in "%s", the choice "%s" is shown and stored', async (rowName, choice, expectedSettings) => {
  const app = await launchApp({ url });

  await pressButton(rowName);
  await pressControl('radio', choice);

  expect(getRow(rowName)).toHaveTextContent(choice, { exact: false });
  expect(await app.readDatabase(getSettings)).toMatchObject(expectedSettings);
});

test('a choice that fails to save keeps the old value and says so', async () => {
  const app = await launchApp({ url, settings: { status: 'diagnosed' } });
  await failWrites(app.services);

  await pressButton('Lipedema status');
  await pressControl('radio', 'Suspected');

  expect(screen.getByText(/That didn’t save/)).toBeVisible();
  expect(getRow('Lipedema status')).toHaveTextContent(/Diagnosed/);
});

test('the Reminders row counts only enabled reminders', async () => {
  await launchApp({ url, records: { reminders: [buildReminder(), buildReminder({ enabled: false })] } });

  expect(getRow('Reminders')).toHaveTextContent(/1 on/);
});

test.each([
  ['Garments', '/garments'],
  ['Report', '/report'],
  ['Lulltide Plus', '/paywall'],
  ['Privacy', '/settings/privacy'],
  ['Terms', '/settings/terms'],
])('the %s row opens %s', async (name, expectedPathname) => {
  const app = await launchApp({ url });

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('the Disclaimer row opens the disclaimer', async () => {
  await launchApp({ url });

  await pressButton('Disclaimer');

  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('the screen shows the app version', async () => {
  await launchApp({ url });

  expect(screen.getByText(/^Lulltide \d+\.\d+\.\d+$/)).toBeVisible();
});

describe('subscription', () => {
  test('a free user sees Plus as not active', async () => {
    await launchApp({ url });

    expect(getRow('Lulltide Plus')).toHaveTextContent(/Not active/);
  });

  test('the Plus row tells a subscriber how to cancel', async () => {
    await launchApp({ url, hasPlus: true });

    await pressButton('Lulltide Plus');

    expect(screen.getByText(/To change or cancel your plan/)).toBeOnTheScreen();
  });

  test('restoring a valid purchase shows Plus as active', async () => {
    const { services } = await launchApp({ url });
    services.billing.options.subscription.set('restorable');

    await pressButton('Restore purchases');

    expect(getRow('Lulltide Plus')).toHaveTextContent(/Active/);
  });

  test('a double press on "Restore purchases" restores once', async () => {
    const { services } = await launchApp({ url });
    const restorePurchases = jest.spyOn(services.billing, 'restorePurchases');

    await pressButtonTwice('Restore purchases');

    expect(restorePurchases).toHaveBeenCalledTimes(1);
  });

  test('restoring without a purchase says so', async () => {
    await launchApp({ url });

    await pressButton('Restore purchases');

    expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  });

  test('a failed restore says so and keeps Plus active', async () => {
    const { services } = await launchApp({ url, hasPlus: true });
    services.billing.options.store.set('unreachable');

    await pressButton('Restore purchases');

    expect(screen.getByText(/nothing was restored/)).toBeVisible();
    expect(getRow('Lulltide Plus')).toHaveTextContent(/Active/);
  });
});
