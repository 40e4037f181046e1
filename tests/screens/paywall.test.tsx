import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import { NOW } from '@dev/testing/records';
import { pressButton, pressButtonTwice, pressControl, setAppState } from '@dev/testing/user-actions';
import { unavailableBilling } from '@/api/device/billing';
import { PLANS_TIMEOUT_MS, PURCHASE_TIMEOUT_MS, RESTORE_TIMEOUT_MS } from '@/constants/subscription';
import type { Entitlement } from '@/data/subscription/entitlement';

function launchPaywall(services = createFakeServices()) {
  return launchApp({ url: '/paywall', services });
}

describe('plans', () => {
  test('shows the prices of the store and the renewal terms', async () => {
    await launchPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly', checked: true })).toHaveTextContent(/\$29\.99/);
    expect(screen.getByRole('radio', { name: 'Monthly', checked: false })).toHaveTextContent(/\$3\.99/);
    expect(screen.getByText(/Renews automatically until you cancel/)).toBeVisible();
  });

  test('a store that hangs shows loading, then that it is unavailable', async () => {
    const services = createFakeServices();
    services.billing.options.store.set('hangs');
    await launchPaywall(services);
    expect(screen.getByText('Getting prices from the store…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    await advanceTimers(PLANS_TIMEOUT_MS);
    expect(screen.getByText('The store isn’t available')).toBeVisible();
  });

  test('the production billing offers no purchase and reports no crash', async () => {
    const services = createFakeServices();
    Object.assign(services.billing, unavailableBilling);
    await launchPaywall(services);
    await pressButton('Restore');
    expect(screen.getByText('The store isn’t available')).toBeVisible();
    expect(screen.getByText(/nothing was restored/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
    expect(services.crashReporter.reportedErrors).toEqual([]);
  });

  test('Try again loads the plans once the store is back', async () => {
    const services = createFakeServices();
    services.billing.options.store.set('unreachable');
    await launchPaywall(services);
    services.billing.options.store.set('working');
    await pressButton('Try again');
    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeVisible();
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
    await pressButtonTwice('Subscribe');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Lulltide Plus is active.')).toBeVisible();
  });

  test.each([
    ['cancels', /Purchase cancelled/],
    ['declines', /The purchase didn’t finish/],
    ['defers', /hasn’t confirmed your purchase yet/],
  ] as const)('a store that %s leaves the user on the Paywall with a message', async (behavior, message) => {
    const app = await launchPaywall();
    app.services.billing.options.store.set(behavior);
    await pressButton('Subscribe');
    expect(screen.getByText(message)).toBeVisible();
    expect(app.getPathname()).toBe('/paywall');
  });

  test('a purchase that completes after its timeout still activates Plus', async () => {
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

  test('Restore is ignored during a purchase', async () => {
    const { services } = await launchPaywall();
    const restorePurchases = jest.spyOn(services.billing, 'restorePurchases');
    services.billing.options.store.set('hangs');
    fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
    await pressButton('Restore');
    expect(restorePurchases).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });
});

describe('Restore', () => {
  test('a valid purchase closes the Paywall', async () => {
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

  test('a store that hangs ends in a message', async () => {
    const { services } = await launchPaywall();
    services.billing.options.store.set('hangs');
    await pressButton('Restore');
    await advanceTimers(RESTORE_TIMEOUT_MS);
    expect(screen.getByText(/nothing was restored/)).toBeVisible();
  });
});

describe('navigation', () => {
  test('Close works while the store hangs', async () => {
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

  test('closes on return from Terms if Plus became active meanwhile', async () => {
    const app = await launchPaywall();
    await pressButton('Terms');
    app.services.billing.options.subscription.set('active');
    await setAppState(app.services, 'active');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });
});
