import { screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { createFakeServices, type FakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp, settleApp } from '@dev/testing/launch-app';
import { NOW } from '@dev/testing/records';
import { pressButton, setAppState } from '@dev/testing/user-actions';
import { PlusGate } from '@/components/subscription/plus-gate';
import { useRequirePlus } from '@/components/subscription/use-require-plus';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DAY_MS, MINUTE_MS } from '@/constants/units';
import type { Entitlement } from '@/data/subscription/entitlement';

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

function launchGatedScreen(services: FakeServices) {
  return launchApp({ url: '/gated', services, extraRoutes: { '(main)/gated': GatedScreen } });
}

function launchGatedAction(services: FakeServices) {
  return launchApp({ url: '/gated', services, extraRoutes: { '(main)/gated': GatedActionScreen } });
}

async function createOfflineSubscriberServices(cacheAgeMs: number) {
  const services = createFakeServices();
  const checkedAt = new Date(Date.parse(NOW.instant) - cacheAgeMs).toISOString();
  await services.secureStorage.setItem('entitlement', JSON.stringify({ active: true, checkedAt }));
  services.billing.options.subscription.set('active');
  services.billing.options.store.set('unreachable');
  return services;
}

function expectPlusContent() {
  expect(screen.getByText('Plus content')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Lulltide Plus' })).toBeNull();
}

function expectPaywall() {
  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
  expect(screen.queryByText('Plus content')).toBeNull();
}

describe('a cached entitlement', () => {
  test('unlocks offline when it is seven days old', async () => {
    await launchGatedScreen(await createOfflineSubscriberServices(7 * DAY_MS));

    expectPlusContent();
  });

  test.each([
    ['is seven days and a minute old', 7 * DAY_MS + MINUTE_MS],
    ['was checked in the future', -MINUTE_MS],
  ])('does not unlock offline when it %s', async (_description, cacheAgeMs) => {
    await launchGatedScreen(await createOfflineSubscriberServices(cacheAgeMs));

    expectPaywall();
  });

  test('unlocks at once while the store hangs', async () => {
    const services = await createOfflineSubscriberServices(DAY_MS);
    services.billing.options.store.set('hangs');

    await launchGatedScreen(services);

    expectPlusContent();
  });

  test('expires while the app stays open', async () => {
    const { services } = await launchGatedScreen(await createOfflineSubscriberServices(7 * DAY_MS));
    expectPlusContent();

    services.clock.advanceTime(MINUTE_MS);
    await advanceTimers(MINUTE_MS);

    expectPaywall();
  });

  test('that has expired is renewed by the check on foreground', async () => {
    const { services } = await launchGatedScreen(await createOfflineSubscriberServices(8 * DAY_MS));
    expectPaywall();

    services.billing.options.store.set('working');
    await setAppState(services, 'active');

    expectPlusContent();
  });

  test('is replaced when the store reports that the subscription ended', async () => {
    const services = await createOfflineSubscriberServices(DAY_MS);
    services.billing.options.subscription.set('none');
    services.billing.options.store.set('working');

    await launchGatedScreen(services);

    expectPaywall();
  });

  test('that is not valid JSON does not unlock', async () => {
    const services = await createOfflineSubscriberServices(0);
    await services.secureStorage.setItem('entitlement', '{"active":tr');

    await launchGatedScreen(services);

    expectPaywall();
  });
});

describe('a purchase', () => {
  test('survives an offline relaunch', async () => {
    const app = await launchGatedScreen(createFakeServices());
    await pressButton('Subscribe');
    app.services.billing.options.store.set('unreachable');

    await app.relaunch('/gated');

    expectPlusContent();
  });

  test('is not overwritten by a launch check that ends after it', async () => {
    const services = createFakeServices();
    let resolveCheck: (entitlement: Entitlement) => void = () => undefined;
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
    await launchGatedScreen(services);
    await pressButton('Subscribe');

    resolveCheck({ active: false, checkedAt: NOW.instant });
    await settleApp();

    expectPlusContent();
    expect(await services.secureStorage.getItem('entitlement')).toContain('"active":true');
  });
});

describe('secure storage that throws', () => {
  test('does not stop a purchase from unlocking', async () => {
    const services = createFakeServices();
    services.secureStorage.options.access.set('throws');
    await launchGatedScreen(services);

    await pressButton('Subscribe');

    expectPlusContent();
  });

  test('is read again on foreground', async () => {
    const services = await createOfflineSubscriberServices(DAY_MS);
    services.secureStorage.options.access.set('throws');
    await launchGatedScreen(services);
    expectPaywall();

    services.secureStorage.options.access.set('working');
    await setAppState(services, 'active');

    expectPlusContent();
  });
});

describe('a gated action', () => {
  test('runs at once for a subscriber', async () => {
    await launchGatedAction(await createOfflineSubscriberServices(0));

    await pressButton('Run count 0');

    expect(screen.getByText('Run count 1')).toBeVisible();
  });

  test('runs once after a purchase', async () => {
    await launchGatedAction(createFakeServices());
    await pressButton('Run count 0');

    await pressButton('Subscribe');

    expect(screen.getByText('Run count 1')).toBeVisible();
  });

  test('does not run if Plus becomes active after the Paywall was closed', async () => {
    const { services } = await launchGatedAction(createFakeServices());
    await pressButton('Run count 0');
    await pressButton('Close');

    services.billing.options.subscription.set('active');
    await setAppState(services, 'active');

    expect(screen.getByText('Run count 0')).toBeVisible();
  });
});
