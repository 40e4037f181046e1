import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/chromium';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
const SERVER_PORT = PREVIEW_PORT + 1;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

const FLASK_COMMAND = 'poetry -C server run flask --app lulltide_server';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmark', testDir: 'e2e/benchmark', workers: 1 },
    { name: 'light', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'e2e/screens', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'narrow', testDir: 'e2e/screens', use: { deviceScaleFactor: 2, viewport: SMALL_VIEWPORT } },
    { name: 'large-text', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `expo export --platform web --output-dir build && sirv build --single --quiet --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      port: PREVIEW_PORT,
      timeout: 600_000,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
    {
      command: `${FLASK_COMMAND} prepare-database && ${FLASK_COMMAND} run --port ${SERVER_PORT}`,
      port: SERVER_PORT,
      stderr: 'ignore',
      env: { DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql:///lulltide_e2e' },
    },
  ],
});
