import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices, type FakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import { NOW } from '@dev/testing/records';
import { pressButton, pressButtonTwice, pressControl, setAppState } from '@dev/testing/user-actions';
import { unavailableBilling } from '@/api/device/billing';
import { PLANS_TIMEOUT_MS, PURCHASE_TIMEOUT_MS, RESTORE_TIMEOUT_MS } from '@/constants/subscription';
import type { Entitlement } from '@/data/subscription/entitlement';

type StoreBehavior = ReturnType<FakeServices['billing']['options']['store']['get']>;

const url = '/paywall';

function launchPaywall(storeBehavior: StoreBehavior = 'working') {
  const services = createFakeServices();
  services.billing.options.store.set(storeBehavior);
  return launchApp({ url, services });
}

describe('plans', () => {
  test('each shows the price from the store, with Yearly selected', async () => {
    await launchPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly', checked: true })).toHaveTextContent(/\$29\.99/);
    expect(screen.getByRole('radio', { name: 'Monthly', checked: false })).toHaveTextContent(/\$3\.99/);
  });

  test('the renewal terms are shown with them', async () => {
    await launchPaywall();

    expect(screen.getByText(/Renews automatically until you cancel/)).toBeVisible();
  });

  test('Subscribe is disabled while they load', async () => {
    await launchPaywall('hangs');

    expect(screen.getByText('Getting prices from the store…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('a store that hangs is shown as unavailable after the timeout', async () => {
    await launchPaywall('hangs');

    await advanceTimers(PLANS_TIMEOUT_MS);

    expect(screen.getByText('The store isn’t available')).toBeVisible();
  });

  test('"Try again" loads them once the store is reachable', async () => {
    const { services } = await launchPaywall('unreachable');
    services.billing.options.store.set('working');

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  });
});

describe('the production billing', () => {
  function launchWithProductionBilling() {
    const services = createFakeServices();
    Object.assign(services.billing, unavailableBilling);
    return launchApp({ url, services });
  }

  test('shows the store as unavailable and offers no purchase', async () => {
    await launchWithProductionBilling();

    expect(screen.getByText('The store isn’t available')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('answers Restore with a message and no crash report', async () => {
    const { services } = await launchWithProductionBilling();

    await pressButton('Restore');

    expect(screen.getByText(/nothing was restored/)).toBeVisible();
    expect(services.crashReporter.reportedErrors).toEqual([]);
  });
});

describe('Subscribe', () => {
  test('buys the selected plan once for a double press', async () => {
    const { services } = await launchPaywall();
    const purchasePlan = jest.spyOn(services.billing, 'purchasePlan');
    await pressControl('radio', /Monthly/);

    await pressButtonTwice('Subscribe');

    expect(purchasePlan.mock.calls).toEqual([['plus.monthly']]);
  });

  test('closes the Paywall with a message', async () => {
    const app = await launchPaywall();

    await pressButton('Subscribe');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Lulltide Plus is active.')).toBeVisible();
  });

  test.each([
    ['cancels', /Purchase cancelled/],
    ['declines', /The purchase didn’t finish/],
    ['defers', /hasn’t confirmed your purchase yet/],
  ] as const)('leaves the user on the Paywall with a message when the store %s', async (storeBehavior, message) => {
    const app = await launchPaywall(storeBehavior);

    await pressButton('Subscribe');

    expect(screen.getByText(message)).toBeVisible();
    expect(app.getPathname()).toBe(url);
  });

  test('closes the Paywall when the purchase completes after its timeout', async () => {
    const app = await launchPaywall();
    let resolvePurchase: (entitlement: Entitlement) => void = () => undefined;
    jest
      .spyOn(app.services.billing, 'purchasePlan')
      .mockReturnValue(new Promise((resolve) => (resolvePurchase = resolve)));
    await pressButton('Subscribe');
    await advanceTimers(PURCHASE_TIMEOUT_MS);
    expect(screen.getByText(/The purchase didn’t finish/)).toBeVisible();

    resolvePurchase({ active: true, checkedAt: NOW.instant });
    await settleApp();

    expect(app.getPathname()).toBe('/');
  });
});

describe('Restore', () => {
  test('closes the Paywall when there is a valid purchase', async () => {
    const app = await launchPaywall();
    app.services.billing.options.subscription.set('restorable');

    await pressButton('Restore');

    expect(app.getPathname()).toBe('/');
  });

  test('says when there is nothing to restore', async () => {
    await launchPaywall();

    await pressButton('Restore');

    expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  });

  test('ends in a message after the timeout when the store hangs', async () => {
    const { services } = await launchPaywall();
    services.billing.options.store.set('hangs');

    await pressButton('Restore');
    await advanceTimers(RESTORE_TIMEOUT_MS);

    expect(screen.getByText(/nothing was restored/)).toBeVisible();
  });

  test('is ignored during a purchase', async () => {
    const { services } = await launchPaywall();
    const restorePurchases = jest.spyOn(services.billing, 'restorePurchases');
    services.billing.options.store.set('hangs');
    fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));

    await pressButton('Restore');

    expect(restorePurchases).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });
});

describe('navigation', () => {
  test('Close leaves the Paywall while a purchase hangs', async () => {
    const app = await launchPaywall();
    app.services.billing.options.store.set('hangs');
    await pressButton('Subscribe');

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  test.each(['Terms', 'Privacy'])('%s opens a page in the app', async (name) => {
    await launchPaywall();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  test('the Paywall closes on return from Terms if Plus became active meanwhile', async () => {
    const app = await launchPaywall();
    await pressButton('Terms');
    app.services.billing.options.subscription.set('active');
    await setAppState(app.services, 'active');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });
});
