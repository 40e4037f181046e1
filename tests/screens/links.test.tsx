import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp } from '@dev/testing/launch-app';
import { pressButton } from '@dev/testing/user-actions';

/** The URL of every route file, so that a new route is covered without an edit here. */
const ROUTE_URLS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|index|\.tsx/g, '')}`);

test.each(ROUTE_URLS)('a link to %s does not get past the disclaimer', async (url) => {
  await renderApp(createFakeServices(), url);

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('an unknown link leads back to Today', async () => {
  await launchApp({ url: '/no-such-page' });

  await pressButton('Back to Lulltide');

  expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
});

test('an unknown link on a fresh install leads to the disclaimer', async () => {
  await renderApp(createFakeServices(), '/no-such-page');

  await pressButton('Back to Lulltide');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
