import { buildReminder, openTestDatabase } from '@dev/testing/records';
import { buildWeeklyReminders } from '@dev/testing/reminders';
import { NOTIFICATION_LIMIT_MESSAGE } from '@/constants/reminders';
import type { Reminder } from './reminder';
import { getReminder, saveReminder } from './reminder-repository';

async function saveAndReadReminder(draft: Reminder, storedReminders: Reminder[] = []) {
  const database = await openTestDatabase({ reminders: storedReminders });
  await database.write((sql) => saveReminder(sql, draft));
  return database.read((sql) => getReminder(sql, draft.id));
}

test('an appointment reminder is stored without weekdays', async () => {
  expect(await saveAndReadReminder(buildReminder({ type: 'appointment_prep', weekdays: [1] }))).toMatchObject({
    weekdays: [],
  });
});

test('the reminder that makes exactly 64 notifications is saved', async () => {
  const [draft, ...storedReminders] = buildWeeklyReminders(16, [1, 2, 3, 4]);
  expect(await saveAndReadReminder(draft, storedReminders)).toEqual(draft);
});

test('the 65th notification is refused', async () => {
  await expect(saveAndReadReminder(buildReminder(), buildWeeklyReminders(16, [1, 2, 3, 4]))).rejects.toThrow(
    NOTIFICATION_LIMIT_MESSAGE,
  );
});

test('above the limit, a change that adds no notification is saved', async () => {
  const storedReminders = buildWeeklyReminders(20, [1, 2, 3, 4]);
  const draft = { ...storedReminders[0], time: '06:00' };
  expect(await saveAndReadReminder(draft, storedReminders)).toEqual(draft);
});
