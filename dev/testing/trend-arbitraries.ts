import fc from 'fast-check';
import { AREAS, NAMED_TRIGGERS, SIDES } from '@/constants/vocabulary';
import { addDays } from '@/data/dates/days';
import { buildAppointment, buildCareEntry, buildCheckIn, buildCompression, buildFlare, TODAY } from './records';

const HISTORY_DAY_COUNT = 60;

export const pastDayArbitrary = fc.nat(HISTORY_DAY_COUNT).map((offset) => addDays(TODAY, -offset));

const ratingArbitrary = fc.option(fc.nat(10));
const triggersArbitrary = fc.subarray([...NAMED_TRIGGERS], { maxLength: 2 });

const checkInArbitrary = fc
  .record({
    date: pastDayArbitrary,
    pain: ratingArbitrary,
    heaviness: ratingArbitrary,
    impact: ratingArbitrary,
    bruising: fc.boolean(),
    triggers: triggersArbitrary,
    areas: fc.array(fc.record({ area: fc.constantFrom(...AREAS), side: fc.constantFrom(...SIDES) }), { maxLength: 1 }),
  })
  .map((fields) => buildCheckIn({ ...fields, note: 'Check-in note' }));

const flareArbitrary = fc
  .tuple(pastDayArbitrary, pastDayArbitrary, triggersArbitrary)
  .map(([first, second, triggers]) => {
    const [startDate, endDate] = [first, second].sort();
    return buildFlare({ startDate, endDate, triggers, note: 'Flare note' });
  });

const careEntryArbitrary = fc
  .record({
    build: fc.constantFrom(buildCompression, buildCareEntry, buildAppointment),
    day: pastDayArbitrary,
  })
  .map(({ build, day }) => build({ date: `${day}T08:00`, note: 'Care note' }));

/** Valid records from the two months that end on `TODAY`. */
export const recordsArbitrary = fc.record({
  symptomEntries: fc.uniqueArray(checkInArbitrary, { selector: (entry) => entry.date, maxLength: 45, size: 'max' }),
  flares: fc.array(flareArbitrary, { maxLength: 4 }),
  careEntries: fc.uniqueArray(careEntryArbitrary, { selector: (entry) => entry.date, maxLength: 40, size: 'max' }),
});
