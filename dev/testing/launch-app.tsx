import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import type { SqlTask } from '@/data/database/database';
import { openDatabase } from '@/data/database/open-database';
import { updateSettings, type SettingsChanges } from '@/data/settings/settings-repository';
import { ServicesProvider } from '@/store/services';
import { insertRecords, type Records } from '../sample-data/insert-records';
import { createFakeServices, type FakeServices } from './fake-services';
import { NOW } from './records';

const SETTLE_ROUND_COUNT = 6;

/** Screens that exist only in a test, by their path in `app/` without the extension. */
type ExtraRoutes = Record<string, ComponentType>;

/** Lets pending promises, queries and effects finish. Fake timers advance by a few milliseconds only. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settleApp();
}

/** Renders the real routes on `services` as they are, as a launch on a phone does. */
export async function renderApp(services: FakeServices, url = '/', extraRoutes: ExtraRoutes = {}) {
  const routes = { appDir: './app', overrides: extraRoutes };
  const { getPathname } = renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await settleApp();
  return {
    services,
    getPathname,
    readDatabase: async <Result,>(task: SqlTask<Result>) => task(await services.databaseStorage.openConnection()),
    /** Ends the app and launches it again with the same stored data. */
    relaunch(nextUrl = '/') {
      screen.unmount();
      return renderApp(services, nextUrl, extraRoutes);
    },
  };
}

export interface LaunchOptions {
  url?: string;
  services?: FakeServices;
  records?: Records;
  settings?: SettingsChanges;
  hasPlus?: boolean;
  extraRoutes?: ExtraRoutes;
}

/** Launches the app for a user who has finished onboarding and stored `records`. */
export async function launchApp({
  url,
  services = createFakeServices(),
  records = {},
  settings,
  hasPlus,
  extraRoutes,
}: LaunchOptions = {}) {
  const database = await openDatabase(await services.databaseStorage.openConnection());
  await database.write(async (sql) => {
    await updateSettings(sql, { disclaimerAcceptedAt: NOW.instant, onboardingCompletedAt: NOW.instant, ...settings });
    await insertRecords(sql, records);
  });
  if (hasPlus) services.billing.options.subscription.set('active');
  return renderApp(services, url, extraRoutes);
}

export type LaunchedApp = Awaited<ReturnType<typeof renderApp>>;
