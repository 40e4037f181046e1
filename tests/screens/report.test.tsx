import { screen } from 'expo-router/testing-library';
import { buildAppointment } from '@dev/testing/records';
import { launchReport, toggleSections } from '@dev/testing/report-actions';
import { failWrites, pickDay, pressButton, pressControl } from '@dev/testing/user-actions';

function expectDates(start: string, end = '12 Jan 2027') {
  expect(screen.getByRole('button', { name: `From, ${start}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `To, ${end}` })).toBeOnTheScreen();
}

describe('acceptance 9: reports are locked for a free user', () => {
  test('opening Reports shows the Paywall', async () => {
    await launchReport({ url: '/trends', hasPlus: false });

    await pressButton('Report');

    expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
    expect(screen.queryByText('What to include')).toBeNull();
  });

  test('Restore with a valid purchase continues to Reports', async () => {
    const { services } = await launchReport({ url: '/trends', hasPlus: false });
    services.billing.options.subscription.set('restorable');
    await pressButton('Report');

    await pressButton('Restore');

    expect(screen.getByText('What to include')).toBeOnTheScreen();
  });
});

test('a link to the preview shows a free user the Paywall', async () => {
  await launchReport({ url: '/report/preview', hasPlus: false });

  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
});

test('a link to the preview leads to the options if none were ever chosen', async () => {
  await launchReport({ url: '/report/preview' });

  expect(await screen.findByText('What to include')).toBeOnTheScreen();
});

describe('options', () => {
  test('at first, only Notes and the Care record are off', async () => {
    await launchReport();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(6);
    expect(screen.getAllByRole('switch', { name: /^(Notes|Care record)/, checked: false })).toHaveLength(2);
  });

  test('a longer range raises the count of the flare list', async () => {
    await launchReport();
    expect(screen.getByRole('switch', { name: /^Flare list/ })).toHaveTextContent(/1 flare$/);

    await pressControl('radio', '90 days');

    expect(screen.getByRole('switch', { name: /^Flare list/ })).toHaveTextContent(/2 flares$/);
  });

  test.each([
    ['3 months', '15 Oct 2026'],
    ['6 months', '14 Jul 2026'],
    ['12 months', '13 Jan 2026'],
  ])('the Care record’s preset of %s starts on %s', async (preset, start) => {
    await launchReport();
    await toggleSections('Care record');

    await pressControl('radio', preset);

    expectDates(start);
  });

  test.each([
    ['To', '2026-12-13', 'The end date can’t be before the start date.'],
    ['From', '2026-01-12', 'A report covers up to 365 days.'],
  ])('%s on %s blocks the preview with "%s"', async (label, day, message) => {
    const app = await launchReport();

    await pickDay(app.services, label, day);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressButton('Preview');

    expect(app.getPathname()).toBe('/report');
  });

  test('the last options are offered again after a relaunch', async () => {
    const app = await launchReport();
    await pickDay(app.services, 'From', '2027-01-02');
    await toggleSections('Notes');
    await pressButton('Preview');

    await app.relaunch('/report');

    expectDates('2 Jan 2027');
    expect(screen.getByRole('switch', { name: /^Notes/ })).toBeChecked();
  });

  test('a failed save says so and keeps the choices', async () => {
    const { services } = await launchReport();
    await toggleSections('Notes');
    await failWrites(services);

    await pressButton('Preview');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Notes/ })).toBeChecked();
  });
});

describe('the preset since-last-visit', () => {
  function launchSinceLastVisit(...appointmentDays: string[]) {
    const careEntries = appointmentDays.map((day) => buildAppointment({ date: `${day}T10:00` }));
    return launchReport({ url: '/report?preset=since-last-visit', records: { careEntries } });
  }

  test('starts on the last appointment before today', async () => {
    await launchSinceLastVisit('2026-09-01', '2026-11-26', '2027-01-12');

    expectDates('26 Nov 2026');
    expect(screen.getByRole('radio', { name: 'Since last visit' })).toBeChecked();
  });

  test('covers 30 days and says why when there is no earlier appointment', async () => {
    await launchSinceLastVisit();

    expectDates('14 Dec 2026');
    expect(screen.getByText('No earlier visit is logged')).toBeOnTheScreen();
  });

  test('covers 365 days and says why when the last appointment is older', async () => {
    await launchSinceLastVisit('2025-06-01');

    expectDates('13 Jan 2026');
    expect(screen.getByText(/last 365 days, the most a report holds/)).toBeOnTheScreen();
  });
});
