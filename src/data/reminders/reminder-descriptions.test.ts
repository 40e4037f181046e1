import { BRITISH_LOCALE } from '@dev/stand-ins/fake-locale';
import { buildReminder, NOW, TODAY } from '@dev/testing/records';
import { createDateFormatter } from '../format/date-formatter';
import { getNextReminder } from './next-reminder';
import { planNotifications } from './notification-plan';
import type { Reminder } from './reminder';
import { describeNextReminder, describeReminder, listNamedWeekdays } from './reminder-descriptions';

const formatter = createDateFormatter(BRITISH_LOCALE);

function describeNextFiring(reminders: Reminder[], appointmentDays: string[] = []) {
  const nextReminder = getNextReminder(planNotifications({ reminders, appointmentDays }, NOW).notifications, NOW);
  return nextReminder && describeNextReminder(nextReminder, TODAY, formatter);
}

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 1, 'Every day'],
  [[5, 4, 3, 2, 1], 1, 'Weekdays'],
  [[6, 7], 7, 'Weekends'],
  [[1], 1, 'Monday'],
  [[1, 7], 1, 'Mon, Sun'],
  [[1, 7], 7, 'Sun, Mon'],
])('weekdays %j in a week that starts on day %d read "%s"', (weekdays, firstWeekday, expected) => {
  const description = describeReminder(buildReminder({ weekdays }), listNamedWeekdays(firstWeekday, formatter));
  expect(description).toBe(`Check-in · ${expected}`);
});

describe('next reminder on a Tuesday at 09:41', () => {
  test.each([
    ['09:42', [2], /today, 09:42$/],
    ['09:41', [1, 2, 3, 4, 5, 6, 7], /tomorrow, 09:41$/],
    ['20:00', [1, 7], /Sunday, 20:00$/],
    ['08:00', [2], /Tue,? 19 Jan, 08:00$/],
  ])('a reminder at %s on weekdays %j matches %s', (time, weekdays, expected) => {
    expect(describeNextFiring([buildReminder({ time, weekdays })])).toMatch(expected);
  });

  test('is the earliest of all reminders', () => {
    const appointmentReminder = buildReminder({ type: 'appointment_prep', time: '19:00', weekdays: [] });
    expect(describeNextFiring([buildReminder(), appointmentReminder], ['2027-01-14'])).toBe(
      'Appointment · tomorrow, 19:00',
    );
  });

  test('is null for an appointment reminder without appointments', () => {
    expect(describeNextFiring([buildReminder({ type: 'appointment_prep', weekdays: [] })])).toBeNull();
  });
});
