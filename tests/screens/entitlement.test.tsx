import { renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { createFakeServices, type FakeServices } from '@dev/testing/fake-services';
import { advanceTimers, settleApp } from '@dev/testing/launch-app';
import { NOW } from '@dev/testing/records';
import { pressButton, setAppState } from '@dev/testing/user-actions';
import { PlusGate } from '@/components/subscription/plus-gate';
import { useRequirePlus } from '@/components/subscription/use-require-plus';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DAY_MS, MINUTE_MS } from '@/constants/units';
import { openDatabase } from '@/data/database/open-database';
import { updateSettings } from '@/data/settings/settings-repository';
import type { Entitlement } from '@/data/subscription/entitlement';
import { ServicesProvider } from '@/store/services';

function GatedScreen() {
  return (
    <PlusGate>
      <Text>Plus content</Text>
    </PlusGate>
  );
}

function GatedActionScreen() {
  const requirePlus = useRequirePlus();
  const [runCount, setRunCount] = useState(0);
  return (
    <Button label={`Run count ${runCount}`} onPress={() => requirePlus(() => setRunCount((count) => count + 1))} />
  );
}

/** Launches the real app with two more routes, so that the gates are tested apart from the screens behind them. */
async function launchGates(services: FakeServices, url = '/gated-screen') {
  const database = await openDatabase(await services.databaseStorage.openConnection());
  await database.write((sql) =>
    updateSettings(sql, { disclaimerAcceptedAt: NOW.instant, onboardingCompletedAt: NOW.instant }),
  );
  const overrides = { '(main)/gated-screen': GatedScreen, '(main)/gated-action': GatedActionScreen };
  renderRouter(
    { appDir: './app', overrides },
    { initialUrl: url, wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider> },
  );
  await settleApp();
}

async function createOfflineSubscriber(cacheAgeMs: number) {
  const services = createFakeServices();
  const checkedAt = new Date(Date.parse(NOW.instant) - cacheAgeMs).toISOString();
  await services.secureStorage.setItem('entitlement', JSON.stringify({ active: true, checkedAt }));
  services.billing.options.subscription.set('active');
  services.billing.options.store.set('unreachable');
  return services;
}

function isUnlocked() {
  const isPaywallShown = screen.queryByRole('heading', { name: 'Lulltide Plus' }) !== null;
  const isContentShown = screen.queryByText('Plus content') !== null;
  if (isPaywallShown === isContentShown) throw new Error(`isPaywallShown and isContentShown are ${isContentShown}`);
  return isContentShown;
}

describe('cached entitlement', () => {
  test.each([
    ['seven days old', 7 * DAY_MS, true],
    ['seven days and a minute old', 7 * DAY_MS + MINUTE_MS, false],
    ['checked in the future', -MINUTE_MS, false],
  ])('offline, one that is %s (%d ms) unlocks: %s', async (_description, cacheAgeMs, expected) => {
    await launchGates(await createOfflineSubscriber(cacheAgeMs));
    expect(isUnlocked()).toBe(expected);
  });

  test('applies at once while the store hangs', async () => {
    const services = await createOfflineSubscriber(DAY_MS);
    services.billing.options.store.set('hangs');
    await launchGates(services);
    expect(isUnlocked()).toBe(true);
  });

  test('expires while the app stays open', async () => {
    const services = await createOfflineSubscriber(7 * DAY_MS);
    await launchGates(services);
    expect(isUnlocked()).toBe(true);
    services.clock.advanceTime(MINUTE_MS);
    await advanceTimers(MINUTE_MS);
    expect(isUnlocked()).toBe(false);
  });

  test('an expired one is renewed by the check on foreground', async () => {
    const services = await createOfflineSubscriber(8 * DAY_MS);
    await launchGates(services);
    services.billing.options.store.set('working');
    await setAppState(services, 'active');
    expect(isUnlocked()).toBe(true);
  });

  test('is replaced when the store says that the subscription ended', async () => {
    const services = await createOfflineSubscriber(DAY_MS);
    services.billing.options.subscription.set('none');
    services.billing.options.store.set('working');
    await launchGates(services);
    expect(isUnlocked()).toBe(false);
  });

  test('a purchase survives an offline relaunch', async () => {
    const services = createFakeServices();
    await launchGates(services);
    await pressButton('Subscribe');
    screen.unmount();
    services.billing.options.store.set('unreachable');
    await launchGates(services);
    expect(isUnlocked()).toBe(true);
  });

  test('a damaged one counts as none', async () => {
    const services = await createOfflineSubscriber(0);
    await services.secureStorage.setItem('entitlement', '{"active":tr');
    await launchGates(services);
    expect(isUnlocked()).toBe(false);
  });
});

test('a slow launch check does not overwrite a newer purchase', async () => {
  const services = createFakeServices();
  let resolveCheck: (entitlement: Entitlement) => void = () => undefined;
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  await launchGates(services);
  await pressButton('Subscribe');
  resolveCheck({ active: false, checkedAt: NOW.instant });
  await settleApp();
  expect(isUnlocked()).toBe(true);
  expect(await services.secureStorage.getItem('entitlement')).toContain('"active":true');
});

describe('secure storage that throws', () => {
  test('does not stop a purchase from unlocking', async () => {
    const services = createFakeServices();
    services.secureStorage.options.access.set('throws');
    await launchGates(services);
    await pressButton('Subscribe');
    expect(isUnlocked()).toBe(true);
  });

  test('is read again on foreground', async () => {
    const services = await createOfflineSubscriber(DAY_MS);
    services.secureStorage.options.access.set('throws');
    await launchGates(services);
    expect(isUnlocked()).toBe(false);
    services.secureStorage.options.access.set('working');
    await setAppState(services, 'active');
    expect(isUnlocked()).toBe(true);
  });
});

describe('gated action', () => {
  test('runs at once for a subscriber', async () => {
    await launchGates(await createOfflineSubscriber(0), '/gated-action');
    await pressButton('Run count 0');
    expect(screen.getByText('Run count 1')).toBeVisible();
  });

  test('runs once after a purchase', async () => {
    await launchGates(createFakeServices(), '/gated-action');
    await pressButton('Run count 0');
    await pressButton('Subscribe');
    expect(screen.getByText('Run count 1')).toBeVisible();
  });

  test('is dropped when the Paywall is closed', async () => {
    const services = createFakeServices();
    await launchGates(services, '/gated-action');
    await pressButton('Run count 0');
    await pressButton('Close');
    services.billing.options.subscription.set('active');
    await setAppState(services, 'active');
    expect(screen.getByText('Run count 0')).toBeVisible();
  });
});
