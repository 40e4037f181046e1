import fc from 'fast-check';
import { createFakeClock } from '@dev/stand-ins/fake-clock';
import { buildReminder, NOW, TODAY, TOMORROW } from '@dev/testing/records';
import { buildWeeklyReminders } from '@dev/testing/reminders';
import { ISO_WEEKDAYS, MAX_NOTIFICATION_COUNT } from '@/constants/reminders';
import { REMINDER_TYPES } from '@/constants/vocabulary';
import { addDays } from '../dates/days';
import { readClock } from '../dates/local-time';
import { planNotifications } from './notification-plan';
import type { Reminder } from './reminder';

const APPOINTMENT_REMINDER = buildReminder({ type: 'appointment_prep', time: '19:00', weekdays: [] });

function listTriggers(reminders: Reminder[], appointmentDays: string[] = [], now = NOW) {
  return planNotifications({ reminders, appointmentDays }, now).notifications.map(({ trigger }) => trigger);
}

test('a reminder has one weekly notification for each of its weekdays', () => {
  expect(listTriggers([buildReminder({ weekdays: [1, 7] })])).toEqual([
    { type: 'weekly', weekday: 1 },
    { type: 'weekly', weekday: 7 },
  ]);
});

test('a reminder on all seven weekdays has one daily notification', () => {
  expect(listTriggers([buildReminder({ weekdays: [...ISO_WEEKDAYS] })])).toEqual([{ type: 'daily' }]);
});

test('a disabled reminder has no notification', () => {
  expect(
    listTriggers([buildReminder({ enabled: false }), { ...APPOINTMENT_REMINDER, enabled: false }], ['2027-02-01']),
  ).toEqual([]);
});

test('two equal reminders share a notification', () => {
  expect(listTriggers([buildReminder(), buildReminder()])).toHaveLength(1);
});

describe('appointment reminder', () => {
  test('fires once on the day before each appointment day', () => {
    expect(listTriggers([APPOINTMENT_REMINDER], [TOMORROW, '2027-03-01', '2027-03-01'])).toEqual([
      { type: 'date', day: TODAY, instant: '2027-01-12T19:00:00.000Z' },
      { type: 'date', day: '2027-02-28', instant: '2027-02-28T19:00:00.000Z' },
    ]);
  });

  test('is left out once its time has come', () => {
    expect(listTriggers([{ ...APPOINTMENT_REMINDER, time: '09:41' }], [TODAY, TOMORROW])).toEqual([]);
  });

  test('keeps its wall-clock time across a daylight saving change', () => {
    const now = readClock(createFakeClock('2027-03-10T12:00', 'America/New_York'));
    expect(listTriggers([APPOINTMENT_REMINDER], ['2027-03-14', '2027-03-15'], now)).toMatchObject([
      { instant: '2027-03-14T00:00:00.000Z' },
      { instant: '2027-03-14T23:00:00.000Z' },
    ]);
  });
});

describe('limit', () => {
  test('a reminder that does not fit is skipped whole', () => {
    const reminders = buildWeeklyReminders(11, [1, 2, 3, 4, 5, 6]);
    const plan = planNotifications({ reminders, appointmentDays: [] }, NOW);
    expect(plan.notifications).toHaveLength(60);
    expect(plan.skippedReminderIds).toEqual([reminders[10].id]);
  });

  test('the earliest appointments take the remaining capacity', () => {
    const appointmentDays = Array.from({ length: 20 }, (_, index) => addDays('2027-02-02', index));
    const triggers = listTriggers(
      [APPOINTMENT_REMINDER, ...buildWeeklyReminders(10, [1, 2, 3, 4, 5, 6])],
      appointmentDays,
    );
    expect(triggers.flatMap((trigger) => (trigger.type === 'date' ? trigger.day : []))).toEqual([
      '2027-02-01',
      '2027-02-02',
      '2027-02-03',
      '2027-02-04',
    ]);
  });
});

describe('every plan', () => {
  const PARAMETERS = { seed: 64 };
  const reminderArbitrary = fc
    .record({
      type: fc.constantFrom(...REMINDER_TYPES),
      time: fc.integer({ min: 10, max: 23 }).map((hour) => `${hour}:00`),
      weekdays: fc.subarray([...ISO_WEEKDAYS], { minLength: 1 }),
    })
    .map((fields) => buildReminder(fields.type === 'appointment_prep' ? { ...fields, weekdays: [] } : fields));
  const sourcesArbitrary = fc.record({
    reminders: fc.array(reminderArbitrary, { maxLength: 60, size: 'max' }),
    appointmentDays: fc
      .integer({ min: 1, max: 30 })
      .map((length) => Array.from({ length }, (_, index) => addDays(TOMORROW, index))),
  });

  test('stays within the limit', () => {
    const property = fc.property(sourcesArbitrary, (sources) => {
      expect(planNotifications(sources, NOW).notifications.length).toBeLessThanOrEqual(MAX_NOTIFICATION_COUNT);
    });

    fc.assert(property, PARAMETERS);
  });

  test('has unique ids', () => {
    const property = fc.property(sourcesArbitrary, (sources) => {
      const ids = planNotifications(sources, NOW).notifications.map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    });

    fc.assert(property, PARAMETERS);
  });

  test('lists each reminder without a notification as skipped', () => {
    const property = fc.property(sourcesArbitrary, (sources) => {
      const { notifications, skippedReminderIds } = planNotifications(sources, NOW);
      const unplannedReminders = sources.reminders.filter(
        (reminder) =>
          !notifications.some(({ reminderType, time }) => reminderType === reminder.type && time === reminder.time),
      );

      expect(skippedReminderIds).toEqual(expect.arrayContaining(unplannedReminders.map(({ id }) => id)));
    });

    fc.assert(property, PARAMETERS);
  });
});
