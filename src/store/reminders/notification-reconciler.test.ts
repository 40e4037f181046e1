import { insertRecords, type Records } from '@dev/sample-data/insert-records';
import { createFakeServices } from '@dev/testing/fake-services';
import { buildAppointment, buildReminder, openTestDatabase } from '@dev/testing/records';
import { deleteCareEntry } from '@/data/care/care-repository';
import type { SqlTask } from '@/data/database/database';
import { deleteReminder } from '@/data/reminders/reminder-repository';
import { createNotificationReconciler } from './notification-reconciler';

const APPOINTMENT_REMINDER = buildReminder({ type: 'appointment_prep', time: '19:00', weekdays: [] });
const APPOINTMENT = buildAppointment({ date: '2027-01-20T10:30' });

async function startReconciler(records: Records) {
  const { notifier, clock } = createFakeServices();
  notifier.options.permission.set('granted');
  const database = await openTestDatabase(records);
  const reconcileSchedule = createNotificationReconciler({ notifier, clock, onPermissionStatus: jest.fn() });

  async function runWrite(task: SqlTask<void>) {
    await database.write(task);
    await reconcileSchedule(database, 'write');
  }

  await reconcileSchedule(database, 'refresh');
  return {
    notifier,
    clock,
    runWrite,
    writeRecords: (changedRecords: Records) => runWrite((sql) => insertRecords(sql, changedRecords)),
    refreshSchedule: () => reconcileSchedule(database, 'refresh'),
    listTriggers: () => [...notifier.scheduledById.values()].map(({ trigger }) => trigger),
  };
}

describe('with an appointment reminder', () => {
  const records = { reminders: [APPOINTMENT_REMINDER], careEntries: [APPOINTMENT] };

  test('adding an appointment schedules a notification on the day before it', async () => {
    const { listTriggers, writeRecords } = await startReconciler({ reminders: [APPOINTMENT_REMINDER] });

    await writeRecords({ careEntries: [APPOINTMENT] });

    expect(listTriggers()).toMatchObject([{ day: '2027-01-19' }]);
  });

  test('moving an appointment replaces its notification', async () => {
    const { listTriggers, writeRecords } = await startReconciler(records);

    await writeRecords({ careEntries: [{ ...APPOINTMENT, date: '2027-02-01T09:00' }] });

    expect(listTriggers()).toMatchObject([{ day: '2027-01-31' }]);
  });

  test('deleting an appointment cancels its notification', async () => {
    const { listTriggers, runWrite } = await startReconciler(records);
    expect(listTriggers()).toHaveLength(1);

    await runWrite((sql) => deleteCareEntry(sql, APPOINTMENT.id));

    expect(listTriggers()).toEqual([]);
  });
});

test('a write that leaves the plan unchanged does not call the notifier', async () => {
  const { notifier, writeRecords } = await startReconciler({ reminders: [buildReminder()] });
  const methodNames = ['getPermissionStatus', 'listScheduledIds', 'scheduleReminder', 'cancelNotifications'] as const;
  const spies = methodNames.map((name) => jest.spyOn(notifier, name));

  await writeRecords({ careEntries: [APPOINTMENT] });

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a refresh schedules only what the phone has lost', async () => {
  const { notifier, refreshSchedule } = await startReconciler({ reminders: [buildReminder({ weekdays: [1, 2] })] });
  const [lostNotification] = notifier.scheduledById.values();
  notifier.scheduledById.delete(lostNotification.id);
  const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');

  await refreshSchedule();

  expect(scheduleReminder.mock.calls).toEqual([[lostNotification]]);
});

test('a new time zone schedules everything again, at local time', async () => {
  const { notifier, clock, refreshSchedule, listTriggers } = await startReconciler({
    reminders: [buildReminder(), APPOINTMENT_REMINDER],
    careEntries: [APPOINTMENT],
  });
  const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
  clock.setTimeZone('America/Los_Angeles');

  await refreshSchedule();

  expect(scheduleReminder).toHaveBeenCalledTimes(2);
  expect(listTriggers()).toMatchObject([{ type: 'weekly' }, { instant: '2027-01-20T03:00:00.000Z' }]);
});

test('a slow run cannot reschedule a reminder that a later run cancels', async () => {
  const { notifier, writeRecords, listTriggers } = await startReconciler({});
  const reminder = buildReminder();
  const { scheduleReminder } = notifier;
  let laterRun: Promise<void> | undefined;
  jest.spyOn(notifier, 'scheduleReminder').mockImplementation(async (notification) => {
    laterRun = writeRecords({ reminders: [{ ...reminder, enabled: false }] });
    await new Promise((resolve) => setTimeout(resolve, 20));
    await scheduleReminder(notification);
  });

  await writeRecords({ reminders: [reminder] });
  await laterRun;

  expect(laterRun).toBeDefined();
  expect(listTriggers()).toEqual([]);
});

describe('when one of three notifications fails to schedule', () => {
  async function failFirstNotification() {
    const reconciler = await startReconciler({});
    jest.spyOn(reconciler.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('Scheduling failed'));
    const reminders = [buildReminder({ weekdays: [1, 2, 3] })];
    await expect(reconciler.writeRecords({ reminders })).rejects.toThrow('Scheduling failed');
    return reconciler;
  }

  test('the other two are scheduled', async () => {
    const { listTriggers } = await failFirstNotification();

    expect(listTriggers()).toHaveLength(2);
  });

  test('the next write retries it', async () => {
    const { listTriggers, writeRecords } = await failFirstNotification();

    await writeRecords({});

    expect(listTriggers()).toHaveLength(3);
  });
});

describe('a delivered notification', () => {
  test('stays when the last reminder is disabled', async () => {
    const reminder = buildReminder();
    const { notifier, writeRecords } = await startReconciler({ reminders: [reminder] });
    notifier.deliveredIds.add('delivered');

    await writeRecords({ reminders: [{ ...reminder, enabled: false }] });

    expect(notifier.deliveredIds.size).toBe(1);
  });

  test('is dismissed when the last reminder is deleted, although the plan was already empty', async () => {
    const reminder = buildReminder({ enabled: false });
    const { notifier, runWrite } = await startReconciler({ reminders: [reminder] });
    notifier.deliveredIds.add('delivered');

    await runWrite((sql) => deleteReminder(sql, reminder.id));

    expect(notifier.deliveredIds.size).toBe(0);
  });
});
