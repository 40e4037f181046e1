import { screen } from 'expo-router/testing-library';
import { buildAppointment, buildReminder } from '@dev/testing/records';
import { launchReminders, listScheduledNotifications } from '@dev/testing/reminder-actions';
import {
  failWrites,
  pickTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  setAppState,
} from '@dev/testing/user-actions';
import { listReminders } from '@/data/reminders/reminder-repository';

describe('acceptance 11: a check-in reminder for 20:00 on Monday', () => {
  async function createMondayReminder() {
    const app = await launchReminders({ url: '/settings' });
    await pressButton('Reminders');
    await pressButton('Set a reminder');
    await pressControl('radio', 'Check-in');
    await pickTime(app.services, 'Time', '20:00');
    await pressControl('checkbox', 'Every day');
    await pressControl('checkbox', 'Mon');
    await pressButton('Save reminder');
    return app;
  }

  test('is listed and schedules one weekly notification', async () => {
    const app = await createMondayReminder();

    expect(screen.getByText('Check-in · Monday')).toBeVisible();
    expect(listScheduledNotifications(app)).toMatchObject([
      { reminderType: 'checkin', time: '20:00', trigger: { type: 'weekly', weekday: 1 } },
    ]);
  });

  test('loses its notification when it is disabled', async () => {
    const app = await createMondayReminder();

    await pressControl('switch', 'Check-in at 20:00');

    expect(screen.getByRole('switch', { name: 'Check-in at 20:00' })).not.toBeChecked();
    expect(listScheduledNotifications(app)).toEqual([]);
  });
});

test('a toggle that fails to save stays on and says so', async () => {
  const { services } = await launchReminders({ reminders: [buildReminder()] });
  await failWrites(services);

  await pressControl('switch', 'Check-in at 20:00');

  expect(screen.getByText(/That didn’t save/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Check-in at 20:00' })).toBeChecked();
});

describe('editor', () => {
  test('a changed time replaces the old notification', async () => {
    const app = await launchReminders({ reminders: [buildReminder()] });
    await pressButton('20:00');

    await pickTime(app.services, 'Time', '21:15');
    await pressButton('Save reminder');

    expect(listScheduledNotifications(app)).toMatchObject([{ time: '21:15' }]);
  });

  test('a deletion removes the reminder and its notification', async () => {
    const app = await launchReminders({ reminders: [buildReminder()] });
    expect(listScheduledNotifications(app)).toHaveLength(1);
    await pressButton('20:00');

    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(screen.getByText('No reminders yet')).toBeVisible();
    expect(listScheduledNotifications(app)).toEqual([]);
  });

  test('a reminder without a weekday gets a message', async () => {
    await launchReminders();
    await pressButton('Add reminder');

    await pressControl('checkbox', 'Every day');
    await pressButton('Save reminder');

    expect(screen.getByText('Choose at least one day.')).toBeVisible();
  });

  test('choosing Appointment removes the weekdays', async () => {
    await launchReminders();
    await pressButton('Add reminder');
    expect(screen.getByRole('checkbox', { name: 'Mon' })).toBeVisible();

    await pressControl('radio', 'Appointment');

    expect(screen.queryByRole('checkbox', { name: 'Mon' })).toBeNull();
  });

  test('an appointment reminder notifies on the day before an appointment, at its default time', async () => {
    const app = await launchReminders({ careEntries: [buildAppointment({ date: '2027-01-14T10:30' })] });
    await pressButton('Add reminder');

    await pressControl('radio', 'Appointment');
    await pressButton('Save reminder');

    expect(listScheduledNotifications(app)).toMatchObject([
      { reminderType: 'appointment_prep', time: '19:00', trigger: { type: 'date', day: '2027-01-13' } },
    ]);
  });

  test('a double press saves once', async () => {
    const app = await launchReminders();
    await pressButton('Add reminder');

    await pressButtonTwice('Save reminder');

    expect(await app.readDatabase(listReminders)).toHaveLength(1);
    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('changing the type keeps a time that the user picked', async () => {
    const { services } = await launchReminders();
    await pressButton('Add reminder');
    await pickTime(services, 'Time', '06:10');

    await pressControl('radio', 'Elevation');

    expect(screen.getByRole('button', { name: 'Time, 06:10' })).toBeVisible();
  });
});

describe('the card on Today', () => {
  test('names the next reminder', async () => {
    const reminders = [buildReminder(), buildReminder({ type: 'elevation', time: '18:00', weekdays: [2] })];

    await launchReminders({ url: '/', reminders });

    expect(screen.getByRole('button', { name: 'Next reminder' })).toHaveTextContent(/Elevation · today, 18:00/);
  });

  test('opens the list when pressed', async () => {
    const app = await launchReminders({ url: '/', reminders: [buildReminder()] });

    await pressButton('Next reminder');

    expect(app.getPathname()).toBe('/settings/reminders');
  });

  test('names the following occurrence once a reminder has fired', async () => {
    const { services } = await launchReminders({ url: '/', reminders: [buildReminder({ weekdays: [2, 3] })] });

    services.clock.setLocalTime('2027-01-12T20:00');
    await setAppState(services, 'active');

    expect(screen.getByText('Check-in · tomorrow, 20:00')).toBeVisible();
  });

  test('says when notifications are denied', async () => {
    await launchReminders({ url: '/', reminders: [buildReminder()], permission: 'denied' });

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  test('is absent without an enabled reminder', async () => {
    await launchReminders({ url: '/', reminders: [buildReminder({ enabled: false })] });

    expect(screen.getByText('No check-in yet today')).toBeVisible();
    expect(screen.queryByText('Next reminder')).toBeNull();
  });
});
