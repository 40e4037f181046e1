import { screen } from 'expo-router/testing-library';
import { buildRoutine, ELEVATED_ROUTINE, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp } from '@dev/testing/launch-app';
import { buildCheckIn, buildFlare } from '@dev/testing/records';
import {
  advancePlayback,
  downloadRoutine,
  getCurrentPlayer,
  openRoutine,
  setConnection,
  startRoutine,
} from '@dev/testing/routine-actions';
import { failWrites, openTab, pressButton, setAppState } from '@dev/testing/user-actions';
import { createCatalogClient } from '@/api/catalog/catalog-client';
import { MINUTE_MS } from '@/constants/units';

const url = '/routines';
const CONNECT_MESSAGE = 'Connect to stream this routine.';

test('routines are listed by category with their duration', async () => {
  await launchApp({ url });

  expect(screen.getByRole('heading', { name: 'Heavy legs' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Elevation' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Mobility' })).toBeNull();
  expect(screen.getByText('5 min · Lying down')).toBeOnTheScreen();
});

test('acceptance 10: offline, a downloaded routine plays', async () => {
  const app = await launchApp({ url });
  await downloadRoutine(SEATED_ROUTINE);
  await setConnection(app.services, 'offline');
  await app.relaunch(url);

  await startRoutine(SEATED_ROUTINE);
  await advancePlayback(app.services, 15);

  expect(getCurrentPlayer(app.services).state).toMatchObject({ uri: expect.stringMatching(/^file:/), isPlaying: true });
  expect(screen.getByText('Breathe in toward your hand.')).toBeOnTheScreen();
});

test('acceptance 10: offline, a routine that is not downloaded shows the connect message', async () => {
  const { services } = await launchApp({ url });
  await downloadRoutine(SEATED_ROUTINE);
  await setConnection(services, 'offline');

  await openRoutine(ELEVATED_ROUTINE);

  expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I’m ready' })).toBeNull();
});

test.each(['unreachable', '404', '500', 'malformed'] as const)(
  'the cached catalog shows when the server state is %s',
  async (state) => {
    const app = await launchApp({ url });
    app.services.catalogClient.options.server.set(state);

    await app.relaunch(url);

    expect(screen.getByText(ELEVATED_ROUTINE.title)).toBeOnTheScreen();
    expect(screen.getAllByText(CONNECT_MESSAGE)).toHaveLength(3);
  },
);

describe('a request that hangs', () => {
  function launchWithHangingServer() {
    const services = createFakeServices();
    services.catalogClient.options.server.set('hangs');
    return launchApp({ url, services });
  }

  test('shows the loading state for 10 seconds, then offers a retry', async () => {
    await launchWithHangingServer();

    await advanceTimers(9900);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await advanceTimers(100);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('is followed by the catalog on "Try again" once the server works', async () => {
    const { services } = await launchWithHangingServer();
    await advanceTimers(10_000);
    services.catalogClient.options.server.set('working');

    await pressButton('Try again');

    expect(screen.getByText(ELEVATED_ROUTINE.title)).toBeOnTheScreen();
  });
});

test('a first launch without a connection shows the offline state until the connection returns', async () => {
  const services = createFakeServices();
  services.network.options.connection.set('offline');
  await launchApp({ url, services });
  expect(screen.getByText('Routines need a connection')).toBeOnTheScreen();

  await setConnection(services, 'online');

  expect(screen.getByText(ELEVATED_ROUTINE.title)).toBeOnTheScreen();
});

test('going offline during a request shows the offline state at once', async () => {
  const services = createFakeServices();
  services.catalogClient.options.server.set('slow');
  await launchApp({ url, services });

  await setConnection(services, 'offline');

  expect(screen.getByText('Routines need a connection')).toBeOnTheScreen();
});

test('an empty catalog address shows the offline state and reports no error', async () => {
  const services = createFakeServices();
  Object.assign(services.catalogClient, createCatalogClient(''));

  await launchApp({ url, services });

  expect(screen.getByText('Routines need a connection')).toBeOnTheScreen();
  expect(services.crashReporter.reportedErrors).toEqual([]);
});

test('an empty catalog says so', async () => {
  const services = createFakeServices();
  services.routineServer.routines = [];

  await launchApp({ url, services });

  expect(screen.getByText('No routines just now')).toBeOnTheScreen();
});

test('a return to the foreground refreshes a catalog older than five minutes', async () => {
  const { services } = await launchApp({ url });
  services.routineServer.routines = [SEATED_ROUTINE, buildRoutine({ id: 'new', title: 'Newly added' })];

  await advanceTimers(5 * MINUTE_MS + 1000);
  await setAppState(services, 'active');

  expect(screen.getByText('Newly added')).toBeOnTheScreen();
});

test('a return to the foreground does not request a catalog younger than five minutes again', async () => {
  const { services } = await launchApp({ url });

  await advanceTimers(5 * MINUTE_MS - 1000);
  await setAppState(services, 'active');

  expect(services.routineServer.catalogRequests).toHaveLength(1);
});

test('a routine streams when the database is full', async () => {
  const { services } = await launchApp();
  await failWrites(services);
  await openTab('Routines');

  await startRoutine(SEATED_ROUTINE);

  expect(getCurrentPlayer(services).state.isPlaying).toBe(true);
});

test('a link to an unknown routine leads to the list', async () => {
  const app = await launchApp({ url: '/routine?id=unknown' });

  await pressButton('See all routines');

  expect(app.getPathname()).toBe(url);
});

test('no request carries anything from the user’s records', async () => {
  const records = { symptomEntries: [buildCheckIn({ note: 'Private' })], flares: [buildFlare({ note: 'Private' })] };
  const app = await launchApp({ url, records, settings: { status: 'diagnosed' } });
  await downloadRoutine(ELEVATED_ROUTINE);
  await startRoutine(SEATED_ROUTINE);
  await advancePlayback(app.services, 60);
  await pressButton('Stop');
  await pressButton('Log movement');
  await app.relaunch(url);

  const { routineServer, videoPlayers } = app.services;
  const catalogRequests = routineServer.catalogRequests.map((request) => ({
    line: `${request.method} ${request.url}`,
    headers: Object.fromEntries(request.headers),
    body: request.body,
    credentials: request.credentials,
  }));
  const expectedRequest = {
    line: 'GET https://catalog.test/routines',
    headers: { 'cache-control': 'max-age=0' },
    body: null,
    credentials: 'omit',
  };
  expect(catalogRequests).toEqual([expectedRequest, expectedRequest]);
  expect(routineServer.downloadedUrls).toEqual([ELEVATED_ROUTINE.thumbUrl, ELEVATED_ROUTINE.videoUrl]);
  expect(videoPlayers.map((player) => player.state.uri)).toEqual([SEATED_ROUTINE.videoUrl]);
});

test('the catalog is first requested when the tab is visited', async () => {
  const { services } = await launchApp();
  await advanceTimers(5000);
  await setAppState(services, 'active');
  expect(services.routineServer.catalogRequests).toEqual([]);

  await openTab('Routines');

  expect(services.routineServer.catalogRequests).toHaveLength(1);
});
