import { createCareEntry, type CareEntry } from '@/data/care/care-entry';
import { addDays, getRangeEndingOn, isDayInRange, listDays, type Day } from '@/data/dates/days';
import { getFlareRange, type Flare } from '@/data/flares/flare';
import type { Garment } from '@/data/garments/garment';
import type { Reminder } from '@/data/reminders/reminder';
import type { Records } from './insert-records';
import { createRandom, type Random } from './random';
import { generateCareEntries, generateCheckIn, generateFlare } from './sample-entries';

const GARMENT_LIFETIME_DAYS = 170;
const APPOINTMENT_INTERVAL_DAYS = 49;

const REMINDERS: Reminder[] = [
  { id: 'reminder-compression', type: 'compression', time: '07:30', weekdays: [1, 2, 3, 4, 5], enabled: true },
  { id: 'reminder-elevation', type: 'elevation', time: '18:00', weekdays: [1, 2, 3, 4, 5, 6, 7], enabled: true },
  { id: 'reminder-appointment', type: 'appointment_prep', time: '19:00', weekdays: [], enabled: false },
  { id: 'reminder-check-in', type: 'checkin', time: '20:00', weekdays: [1, 2, 3, 4, 5, 6, 7], enabled: true },
];

const UPCOMING_QUESTIONS = [
  'My left ankle is marked more often than my right. Is that worth looking at?',
  'Is it time to be measured for new garments?',
  'What can I do on hot days when I have to stand at work?',
];

/** Returns the garments oldest first. Only the newest is in use. */
function generateGarments(days: Day[]): Garment[] {
  const firstDays = days.filter((_day, index) => index % GARMENT_LIFETIME_DAYS === 0);
  return firstDays.map((firstWornOn, index) => ({
    id: `garment-${firstWornOn}`,
    name: 'Flat-knit tights',
    area: 'calves',
    compressionClass: 'CCL 2',
    firstWornOn,
    replacementMonths: 6,
    retired: index < firstDays.length - 1,
    dismissedDueDate: null,
  }));
}

function generateFlares(random: Random, firstDay: Day, today: Day): Flare[] {
  const flares: Flare[] = [];
  for (let day = addDays(today, -8); day >= firstDay; day = addDays(day, -random.drawInteger(10, 20))) {
    flares.push(generateFlare(random, day, flares.length));
  }
  return flares;
}

function generateAppointments(firstDay: Day, today: Day): CareEntry[] {
  const appointments: CareEntry[] = [];
  for (let day = addDays(today, 2); day >= firstDay; day = addDays(day, -APPOINTMENT_INTERVAL_DAYS)) {
    const questions = day > today ? UPCOMING_QUESTIONS : ['How long should I wear compression each day?'];
    appointments.push({ ...createCareEntry(`appointment-${day}`, 'appointment', `${day}T10:30`), questions });
  }
  return appointments;
}

/** Generates `dayCount` days of invented entries. `today` is left for the developer to fill in. */
export function generateSampleRecords(today: Day, dayCount: number, seed = 11): Required<Records> {
  const random = createRandom(seed);
  const range = getRangeEndingOn(today, dayCount);
  const pastDays = listDays(range).slice(0, -1);
  const garments = generateGarments(pastDays);
  const flares = generateFlares(random, range.start, today);
  const isFlareDay = (day: Day): boolean => flares.some((flare) => isDayInRange(day, getFlareRange(flare, today)));

  const symptomEntries = pastDays
    .filter((day) => day > addDays(today, -7) || random.drawBoolean(0.87))
    .map((day) => generateCheckIn(random, day, isFlareDay(day)));
  const careEntries = pastDays.flatMap((day, index) =>
    generateCareEntries(random, day, garments[Math.floor(index / GARMENT_LIFETIME_DAYS)]!),
  );
  return {
    symptomEntries,
    flares,
    careEntries: [...careEntries, ...generateAppointments(range.start, today)],
    garments,
    reminders: REMINDERS,
    wearTimers: [],
  };
}
