import { createFakeServices } from '@dev/testing/fake-services';
import { buildAppointment, buildReminder, openTestDatabase } from '@dev/testing/records';
import { insertRecords, type Records } from '@dev/sample-data/insert-records';
import { careEntryTable } from '@/data/care/care-repository';
import { deleteRecord } from '@/data/database/table';
import { deleteReminder } from '@/data/reminders/reminder-repository';
import { createNotificationReconciler } from './notification-reconciler';

const APPOINTMENT_REMINDER = buildReminder({ type: 'appointment_prep', time: '19:00', weekdays: [] });

async function startReconciler(records: Records) {
  const { notifier, clock } = createFakeServices();
  notifier.options.permission.set('granted');
  const database = await openTestDatabase(records);
  const reconcileSchedule = createNotificationReconciler({ notifier, clock, onPermissionStatus: jest.fn() });
  await reconcileSchedule(database, 'refresh');
  return {
    notifier,
    clock,
    database,
    reconcileSchedule,
    listTriggers: () => [...notifier.scheduledById.values()].map(({ trigger }) => trigger),
    async writeRecords(changedRecords: Records) {
      await database.write((sql) => insertRecords(sql, changedRecords));
      await reconcileSchedule(database, 'write');
    },
  };
}

test('an appointment notification follows its appointment as it is added, moved and deleted', async () => {
  const { database, reconcileSchedule, listTriggers, writeRecords } = await startReconciler({
    reminders: [APPOINTMENT_REMINDER],
  });
  const appointment = buildAppointment({ date: '2027-01-20T10:30' });
  await writeRecords({ careEntries: [appointment] });
  expect(listTriggers()).toMatchObject([{ day: '2027-01-19' }]);
  await writeRecords({ careEntries: [{ ...appointment, date: '2027-02-01T09:00' }] });
  expect(listTriggers()).toMatchObject([{ day: '2027-01-31' }]);
  await database.write((sql) => deleteRecord(sql, careEntryTable, appointment.id));
  await reconcileSchedule(database, 'write');
  expect(listTriggers()).toEqual([]);
});

test('a write that leaves the plan unchanged does not call the notifier', async () => {
  const { notifier, writeRecords } = await startReconciler({ reminders: [buildReminder()] });
  const methodNames = ['getPermissionStatus', 'listScheduledIds', 'scheduleReminder', 'cancelNotifications'] as const;
  const spies = methodNames.map((name) => jest.spyOn(notifier, name));
  await writeRecords({ careEntries: [buildAppointment()] });
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a refresh schedules only what the phone has lost', async () => {
  const { notifier, database, reconcileSchedule } = await startReconciler({
    reminders: [buildReminder({ weekdays: [1, 2] })],
  });
  const [lostNotification] = notifier.scheduledById.values();
  notifier.scheduledById.delete(lostNotification.id);
  const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
  await reconcileSchedule(database, 'refresh');
  expect(scheduleReminder.mock.calls).toEqual([[lostNotification]]);
});

test('a new time zone schedules everything again, at local time', async () => {
  const { notifier, clock, database, reconcileSchedule, listTriggers } = await startReconciler({
    reminders: [buildReminder(), APPOINTMENT_REMINDER],
    careEntries: [buildAppointment({ date: '2027-01-20T10:30' })],
  });
  const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
  clock.setTimeZone('America/Los_Angeles');
  await reconcileSchedule(database, 'refresh');
  expect(scheduleReminder).toHaveBeenCalledTimes(2);
  expect(listTriggers()).toMatchObject([{ type: 'weekly' }, { instant: '2027-01-20T03:00:00.000Z' }]);
});

test('a slow run cannot reschedule a reminder that a later run cancels', async () => {
  const { notifier, writeRecords, listTriggers } = await startReconciler({});
  const reminder = buildReminder();
  const { scheduleReminder } = notifier;
  let disabling: Promise<void> | undefined;
  jest.spyOn(notifier, 'scheduleReminder').mockImplementation(async (notification) => {
    disabling = writeRecords({ reminders: [{ ...reminder, enabled: false }] });
    await new Promise((resolve) => setTimeout(resolve, 20));
    await scheduleReminder(notification);
  });
  await writeRecords({ reminders: [reminder] });
  await disabling;
  expect(disabling).toBeDefined();
  expect(listTriggers()).toEqual([]);
});

test('one failed notification does not stop the others, and the next write retries it', async () => {
  const { notifier, writeRecords, listTriggers } = await startReconciler({});
  jest.spyOn(notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(writeRecords({ reminders: [buildReminder({ weekdays: [1, 2, 3] })] })).rejects.toThrow(
    'Scheduling failed',
  );
  expect(listTriggers()).toHaveLength(2);
  await writeRecords({});
  expect(listTriggers()).toHaveLength(3);
});

test('delivered notifications stay while a reminder exists, and go with the last one', async () => {
  const reminder = buildReminder();
  const { notifier, database, reconcileSchedule, writeRecords } = await startReconciler({ reminders: [reminder] });
  notifier.deliveredIds.add('delivered');
  await writeRecords({ reminders: [{ ...reminder, enabled: false }] });
  expect(notifier.deliveredIds.size).toBe(1);
  await database.write((sql) => deleteReminder(sql, reminder.id));
  await reconcileSchedule(database, 'write');
  expect(notifier.deliveredIds.size).toBe(0);
});
