import { buildReminder, openTestDatabase } from '@dev/testing/records';
import { NOTIFICATION_LIMIT_MESSAGE } from '@/constants/reminders';
import type { Reminder } from './reminder';
import { getReminder, saveReminder } from './reminder-repository';

function buildFourDayReminders(count: number) {
  return Array.from({ length: count }, () => buildReminder({ weekdays: [1, 2, 3, 4] }));
}

async function saveAndRead(draft: Reminder, storedReminders: Reminder[] = []) {
  const database = await openTestDatabase({ reminders: storedReminders });
  await database.write((sql) => saveReminder(sql, draft));
  return database.read((sql) => getReminder(sql, draft.id));
}

test('an appointment reminder is stored without weekdays', async () => {
  expect(await saveAndRead(buildReminder({ type: 'appointment_prep', weekdays: [1] }))).toMatchObject({ weekdays: [] });
});

test('the reminder that makes exactly 64 notifications is saved', async () => {
  const [draft, ...storedReminders] = buildFourDayReminders(16);
  expect(await saveAndRead(draft, storedReminders)).toEqual(draft);
});

test('the 65th notification is refused', async () => {
  await expect(saveAndRead(buildReminder(), buildFourDayReminders(16))).rejects.toThrow(NOTIFICATION_LIMIT_MESSAGE);
});

test('above the limit, a change that adds no notification is saved', async () => {
  const storedReminders = buildFourDayReminders(20);
  const draft = { ...storedReminders[0], time: '06:00' };
  expect(await saveAndRead(draft, storedReminders)).toEqual(draft);
});
