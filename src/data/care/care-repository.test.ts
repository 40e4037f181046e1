import { buildAppointment, buildCompression, NOW, openTestDatabase, YESTERDAY } from '@dev/testing/records';
import { saveCareEntry } from './care-repository';

async function saveEntry(entry, careEntries = []) {
  const database = await openTestDatabase({ careEntries });
  return database.write((sql) => saveCareEntry(sql, entry, NOW));
}

test('a day can hold exactly 24 hours', async () => {
  const entry = buildCompression({ hoursWorn: 4 });

  expect(await saveEntry(entry, [buildCompression({ hoursWorn: 20 })])).toEqual(entry);
});

test('the cap leaves out the entry being edited', async () => {
  const entry = buildCompression({ hoursWorn: 20 });

  expect(await saveEntry({ ...entry, hoursWorn: 24 }, [entry])).toMatchObject({ hoursWorn: 24 });
});

test('the cap counts only the day of the entry', async () => {
  const entry = buildCompression({ hoursWorn: 20, date: `${YESTERDAY}T23:59` });

  expect(await saveEntry(entry, [buildCompression({ hoursWorn: 20 })])).toEqual(entry);
});

test('a time later today is not in the future', async () => {
  const entry = buildCompression({ date: `${NOW.today}T23:00` });

  expect(await saveEntry(entry)).toEqual(entry);
});

test('a future appointment cannot become another type of care', async () => {
  const appointment = buildAppointment();

  await expect(saveEntry({ ...appointment, type: 'physio' }, [appointment])).rejects.toThrow('Only appointments');
});
