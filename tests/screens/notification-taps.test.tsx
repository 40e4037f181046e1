import { act, screen } from 'expo-router/testing-library';
import { launchWithAppLock, queryLockScreen } from '@dev/testing/app-lock';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, renderApp, settleApp, type LaunchedApp } from '@dev/testing/launch-app';
import { buildAppointment, buildCheckIn, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { listStoredCareEntries } from '@dev/testing/stored-entries';
import { openLastOnboardingStep, pressButton, setRating, typeText } from '@dev/testing/user-actions';
import type { ReminderType } from '@/constants/vocabulary';
import { getCheckIn } from '@/data/check-ins/check-in-repository';

const DESTINATIONS = [
  ['checkin', '/check-in'],
  ['compression', '/'],
  ['elevation', '/care'],
  ['appointment_prep', '/appointment'],
] as const;

async function tapNotification({ services }: LaunchedApp, reminderType: ReminderType) {
  act(() => services.notifier.tapNotification(reminderType));
  await settleApp();
}

function createTappedServices(reminderType: ReminderType) {
  const services = createFakeServices();
  services.notifier.tapNotification(reminderType);
  return services;
}

async function saveCheckIn(app: LaunchedApp, day: string) {
  await pressButton('Save check-in');
  return app.readDatabase((sql) => getCheckIn(sql, day));
}

test.each(DESTINATIONS)('a %s tap opens %s from a cold start', async (reminderType, expected) => {
  const app = await launchApp({ services: createTappedServices(reminderType) });
  expect(app.getPathname()).toBe(expected);
});

test.each(DESTINATIONS)('a %s tap opens %s from Settings', async (reminderType, expected) => {
  const app = await launchApp({ url: '/settings' });
  await tapNotification(app, reminderType);
  expect(app.getPathname()).toBe(expected);
});

test('a compression tap opens Today from another tab', async () => {
  const app = await launchApp({ url: '/history' });
  await tapNotification(app, 'compression');
  expect(app.getPathname()).toBe('/');
});

test('a compression tap opens Today from a screen above another tab', async () => {
  const app = await launchApp({ url: '/history' });
  await tapNotification(app, 'appointment_prep');
  await tapNotification(app, 'compression');
  expect(app.getPathname()).toBe('/');
});

test('a tap waits for onboarding', async () => {
  const app = await renderApp(createTappedServices('checkin'));
  await openLastOnboardingStep();
  expect(app.getPathname()).toBe('/onboarding');
  await pressButton('Not now');
  await settleApp();
  expect(app.getPathname()).toBe('/check-in');
});

test('a tap shows its screen only after unlock', async () => {
  const { services } = await launchWithAppLock('pending', createTappedServices('checkin'));
  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save check-in' })).toBeNull();
  services.authenticator.options.outcome.set('succeeds');
  await settleApp();
  expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
});

test('a compression tap asks before it drops a typed question', async () => {
  const app = await launchApp({ url: '/appointment', records: { careEntries: [buildAppointment()] } });
  await typeText('New question', 'Is it time for new garments?');
  await tapNotification(app, 'compression');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Is it time for new garments?')).toBeVisible();
});

describe('with an open check-in draft', () => {
  async function openDraft(url = '/check-in') {
    const app = await launchApp({ url });
    await setRating('Pain', 7);
    return app;
  }

  test('a check-in tap stays in today’s draft', async () => {
    const app = await openDraft();
    await tapNotification(app, 'checkin');
    expect(await saveCheckIn(app, TODAY)).toMatchObject({ pain: 7 });
  });

  test('a check-in tap opens today above the draft of another day', async () => {
    const app = await openDraft(`/check-in?day=${YESTERDAY}`);
    await tapNotification(app, 'checkin');
    expect(screen.getByText(/Tuesday,? 12 January/)).toBeVisible();
    await pressButton('Close');
    expect(await saveCheckIn(app, YESTERDAY)).toMatchObject({ pain: 7 });
  });

  test('a check-in tap on the next day opens that day', async () => {
    const app = await openDraft();
    app.services.clock.setLocalTime(`${TOMORROW}T20:00`);
    await tapNotification(app, 'checkin');
    expect(screen.getByText(/Wednesday,? 13 January/)).toBeVisible();
    await pressButton('Close');
    expect(await saveCheckIn(app, TODAY)).toMatchObject({ pain: 7 });
  });

  test('an elevation tap opens above the draft', async () => {
    const app = await openDraft();
    await tapNotification(app, 'elevation');
    await pressButton('Close');
    expect(await saveCheckIn(app, TODAY)).toMatchObject({ pain: 7 });
  });

  test('saving it keeps what a second editor saved for the same day', async () => {
    const app = await openDraft();
    await tapNotification(app, 'elevation');
    await tapNotification(app, 'checkin');
    await typeText('Note', 'From the second editor');
    await pressButton('Save check-in');
    await pressButton('Close');
    expect(await saveCheckIn(app, TODAY)).toMatchObject({ pain: 7, note: 'From the second editor' });
  });

  test('a compression tap asks before it closes the draft', async () => {
    const app = await openDraft();
    await tapNotification(app, 'compression');
    await pressButton('Keep editing');
    expect(await saveCheckIn(app, TODAY)).toMatchObject({ pain: 7 });
  });
});

test('a tap closes an open dialog', async () => {
  const app = await launchApp({ url: '/check-in', records: { symptomEntries: [buildCheckIn()] } });
  await pressButton('Delete check-in');
  await tapNotification(app, 'elevation');
  expect(screen.queryByText('Delete this check-in?')).toBeNull();
});

test('saving an appointment keeps a question that was added above its editor', async () => {
  const appointment = buildAppointment();
  const app = await launchApp({ url: `/care?id=${appointment.id}`, records: { careEntries: [appointment] } });
  await typeText('Note', 'Bring the old tights');
  await tapNotification(app, 'appointment_prep');
  await typeText('New question', 'Swimming?');
  await pressButton('Add this question');
  await pressButton('Back');
  await pressButton('Save');
  expect(await listStoredCareEntries(app)).toMatchObject([{ note: 'Bring the old tights', questions: ['Swimming?'] }]);
});
