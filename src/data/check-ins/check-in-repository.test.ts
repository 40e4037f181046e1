import { buildCheckIn, NOW, openTestDatabase, TODAY, TOMORROW, YESTERDAY } from '@dev/testing/records';
import { getCheckIn, repeatYesterdayCheckIn, saveCheckIn, undoCheckIn } from './check-in-repository';
import { EMPTY_CHECK_IN } from './symptom-entry';

async function saveDraft(draft, { day = TODAY, symptomEntries = [] } = {}) {
  const database = await openTestDatabase({ symptomEntries });
  await database.write((sql) => saveCheckIn(sql, { day, draft: { ...EMPTY_CHECK_IN, ...draft }, newId: 'new' }, NOW));
  return database.read((sql) => getCheckIn(sql, day));
}

test.each([
  'pain <3 & "ok" </td>',
  'Füße 🙂\nline two',
  "'); DROP TABLE flares; --",
  '100% _rest_ \\',
  '[1, 2]',
  'null',
])('the note %j is stored literally', async (note) => {
  expect(await saveDraft({ note })).toMatchObject({ note });
});

test('a NUL character is removed without cutting the note short', async () => {
  expect(await saveDraft({ note: 'before\0after' })).toMatchObject({ note: 'beforeafter' });
});

test('1,000 emoji fit in a note', async () => {
  expect(await saveDraft({ note: '🙂'.repeat(1000) })).toMatchObject({ note: '🙂'.repeat(1000) });
});

test('saving a day again keeps its id and creation time', async () => {
  const storedEntry = buildCheckIn({ createdAt: '2027-01-12T07:00:00.000Z' });

  const entry = await saveDraft({ pain: 1 }, { symptomEntries: [storedEntry] });

  expect(entry).toMatchObject({ id: storedEntry.id, createdAt: storedEntry.createdAt, pain: 1 });
});

test('a new check-in in the future is refused', async () => {
  await expect(saveDraft({ pain: 1 }, { day: TOMORROW })).rejects.toThrow('can’t be in the future');
});

test('a check-in with only spaces in its note is refused as empty', async () => {
  await expect(saveDraft({ note: '  ' })).rejects.toThrow('at least one thing');
});

test('repeating yesterday does not overwrite today', async () => {
  const database = await openTestDatabase({
    symptomEntries: [buildCheckIn({ date: YESTERDAY, pain: 9 }), buildCheckIn({ pain: 1 })],
  });

  await database.write((sql) => repeatYesterdayCheckIn(sql, 'new', NOW));

  expect(await database.read((sql) => getCheckIn(sql, TODAY))).toMatchObject({ pain: 1 });
});

test('a day with only a note has nothing to repeat', async () => {
  const database = await openTestDatabase({
    symptomEntries: [buildCheckIn({ date: YESTERDAY, pain: null, note: 'Tired' })],
  });

  expect(await database.write((sql) => repeatYesterdayCheckIn(sql, 'new', NOW))).toBeNull();
});

test('Undo refuses to delete a check-in that was edited since', async () => {
  const entry = buildCheckIn();
  const database = await openTestDatabase({ symptomEntries: [{ ...entry, updatedAt: '2027-01-12T09:41:05.000Z' }] });

  await expect(database.write((sql) => undoCheckIn(sql, entry))).rejects.toThrow('it stays');
});
