import fc, { type Arbitrary } from 'fast-check';
import * as vocabulary from '@/constants/vocabulary';
import type { Backup } from '@/data/backup/backup';
import { getRangeEndingOn, listDays } from '@/data/dates/days';
import { buildBackup } from './backups';
import { buildCareEntry, buildCheckIn, buildFlare, buildGarment, buildWearTimer, NOW, TODAY } from './records';

// Few ids and days make conflicts likely. Some ids would change type if they were not kept as text.
const id = fc.constantFrom('a', 'A', '1', '1.0', 'null', '[]', 'it’s "quoted"', '🌊', 'b', 'c', 'd', 'e');
const day = fc.constantFrom(...listDays(getRangeEndingOn(TODAY, 6)));
const time = fc.constantFrom('00:00', '07:30', '23:59');
const text = fc.oneof(
  fc.constantFrom('pain <3 & "ok" </td> 🌊\n100% a_b \\', ' padded ', '7', 'true', '{"a":1}'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
);
const rating = fc.option(fc.integer({ min: 0, max: 10 }));
const level = fc.integer({ min: 1, max: 5 });
const area = fc.constantFrom(...vocabulary.AREAS);
const areas = fc.uniqueArray(fc.record({ area, side: fc.constantFrom(...vocabulary.SIDES) }), {
  selector: (mark) => mark.area,
  maxLength: 3,
});

const checkIn = fc
  .record({
    id,
    date: day,
    ...Object.fromEntries(vocabulary.RATINGS.map((name) => [name, rating])),
    mood: fc.option(level),
    bruising: fc.boolean(),
    areas,
    triggers: fc.subarray([...vocabulary.NAMED_TRIGGERS]),
    note: text,
  })
  .map(buildCheckIn);

const flare = fc
  .record({
    id,
    startDate: day,
    endDate: fc.constantFrom(null, TODAY),
    intensity: level,
    areas,
    triggers: fc.subarray([...vocabulary.TRIGGERS]),
    otherTrigger: fc.constant('New shoes'),
    careSteps: fc.array(text, { maxLength: 2 }),
    note: text,
  })
  .map(buildFlare);

const careFields = { id, date: fc.tuple(day, time).map((parts) => parts.join('T')), note: text };
const careEntry = fc
  .oneof(
    fc.record({
      ...careFields,
      type: fc.constant('compression' as const),
      garment: text,
      garmentId: fc.option(id),
      area,
      hoursWorn: fc.integer({ min: 0, max: 48 }).map((halfHourCount) => halfHourCount / 2),
      comfort: level,
    }),
    fc.record({
      ...careFields,
      type: fc.constantFrom(...vocabulary.CARE_TYPES.filter((type) => type !== 'compression')),
      durationMin: fc.option(fc.integer({ min: 0, max: 1440 })),
      routineId: fc.option(id),
      questions: fc.array(text, { maxLength: 2 }),
    }),
  )
  .map(buildCareEntry);

const garment = fc
  .record({
    id,
    name: text,
    area,
    compressionClass: fc.option(text),
    replacementMonths: fc.integer({ min: 1, max: 36 }),
    retired: fc.boolean(),
    dismissedDueDate: fc.option(day),
  })
  .map(buildGarment);

const reminder = fc
  .record({
    id,
    type: fc.constantFrom(...vocabulary.REMINDER_TYPES),
    time,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    enabled: fc.boolean(),
  })
  .map((fields) => (fields.type === 'appointment_prep' ? { ...fields, weekdays: [] } : fields));

const reportConfig = fc.record({
  id,
  start: day,
  end: fc.constant(TODAY),
  sections: fc.subarray([...vocabulary.REPORT_SECTIONS], { minLength: 1 }),
  createdAt: fc.constant(NOW.instant),
});

const wearTimer = fc.record({ id, garmentId: id, garment: text, area }).map(buildWearTimer);

/** Each record is valid, but records can share an id, a day, the active state or a day's 24 hours. */
export const conflictingBackupArbitrary: Arbitrary<Backup> = fc
  .record({
    symptomEntries: fc.array(checkIn),
    flares: fc.array(flare),
    careEntries: fc.array(careEntry),
    garments: fc.array(garment),
    reminders: fc.array(reminder),
    reportConfigs: fc.array(reportConfig),
    wearTimers: fc.array(wearTimer, { maxLength: 2 }),
    preferences: fc.record({
      status: fc.option(fc.constantFrom(...vocabulary.LIPEDEMA_STATUSES)),
      hoursFormat: fc.constantFrom(...vocabulary.HOURS_FORMATS),
      spokenCues: fc.boolean(),
    }),
  })
  .map(buildBackup);

function keepUnique<Model extends { id: string }>(records: Model[], getKey = (record: Model) => record.id) {
  const uniqueById = [...new Map(records.map((record) => [record.id, record])).values()];
  return [...new Map(uniqueById.map((record) => [getKey(record), record])).values()];
}

/** Records without those conflicts, so that one database can hold them all. */
export const consistentBackupArbitrary: Arbitrary<Backup> = conflictingBackupArbitrary.map((backup) => ({
  ...backup,
  symptomEntries: keepUnique(backup.symptomEntries, (entry) => entry.date),
  flares: keepUnique(backup.flares, (entry) => (entry.endDate === null ? 'active' : entry.id)),
  careEntries: keepUnique(backup.careEntries, (entry) => (entry.hoursWorn ? entry.date.slice(0, 10) : entry.id)),
  garments: keepUnique(backup.garments),
  reminders: keepUnique(backup.reminders),
  reportConfigs: keepUnique(backup.reportConfigs),
  wearTimers: backup.wearTimers.slice(0, 1),
}));
