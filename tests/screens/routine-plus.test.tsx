import { screen } from 'expo-router/testing-library';
import { PREMIUM_ROUTINE } from '@dev/stand-ins/sample-routines';
import { launchApp } from '@dev/testing/launch-app';
import {
  downloadRoutine,
  getCurrentPlayer,
  openRoutine,
  SAFETY_HEADLINE,
  startRoutine,
} from '@dev/testing/routine-actions';
import { pressButton, setAppState } from '@dev/testing/user-actions';

const url = '/routines';

test('the list marks only the premium routine for a free user', async () => {
  await launchApp({ url });

  expect(screen.getByRole('button', { name: / · Plus$/ })).toHaveTextContent(PREMIUM_ROUTINE.title, { exact: false });
});

test('the list marks no routine for a subscriber', async () => {
  await launchApp({ url, hasPlus: true });

  expect(screen.getByText(PREMIUM_ROUTINE.title)).toBeOnTheScreen();
  expect(screen.queryByText(/ · Plus$/)).toBeNull();
});

test('a locked routine opens the Paywall', async () => {
  await launchApp({ url });

  await openRoutine(PREMIUM_ROUTINE);

  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
  expect(screen.queryByText(SAFETY_HEADLINE)).toBeNull();
});

test('a link to a locked routine opens the Paywall', async () => {
  await launchApp({ url: `/routine?id=${PREMIUM_ROUTINE.id}` });

  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
});

test('a link shows a subscriber the safety card and starts no playback', async () => {
  const { services } = await launchApp({ url: `/routine?id=${PREMIUM_ROUTINE.id}`, hasPlus: true });

  expect(screen.getByText(SAFETY_HEADLINE)).toBeOnTheScreen();
  expect(services.videoPlayers).toEqual([]);
});

test('downloading a locked routine opens the Paywall and fetches nothing', async () => {
  const app = await launchApp({ url });

  await pressButton(`Download ${PREMIUM_ROUTINE.title} with Plus`);

  expect(app.getPathname()).toBe('/paywall');
  expect(app.services.routineServer.downloadedUrls).toEqual([]);
});

test('a premium download is locked after the subscription ends', async () => {
  const app = await launchApp({ url, hasPlus: true });
  await downloadRoutine(PREMIUM_ROUTINE);
  app.services.billing.options.subscription.set('none');

  await app.relaunch(`/routine?id=${PREMIUM_ROUTINE.id}`);

  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
});

test('a subscription that lapses does not interrupt a premium routine', async () => {
  const { services } = await launchApp({ url, hasPlus: true });
  await startRoutine(PREMIUM_ROUTINE);

  services.billing.options.subscription.set('none');
  await setAppState(services, 'active');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  expect(getCurrentPlayer(services).state.isPlaying).toBe(true);
});
