import { MAX_RATING } from '@/constants/limits';
import type { Area, CareType, NamedTrigger } from '@/constants/vocabulary';
import { createCareEntry, type CareEntry } from '@/data/care/care-entry';
import type { SymptomEntry } from '@/data/check-ins/symptom-entry';
import { addDays, getIsoWeekday, type Day } from '@/data/dates/days';
import type { Flare } from '@/data/flares/flare';
import type { Garment } from '@/data/garments/garment';
import type { Random } from './random';

const NOTES = [
  'Long day standing at the fair.',
  'Legs felt lighter after the pool.',
  'Slept badly, ankles tight by lunchtime.',
  'Two hours on the train. Walked the aisle twice.',
  'New bruise on the left thigh, no idea where from.',
  'Quiet day at home with my feet up.',
];

const AREA_PROBABILITIES: [Area, number][] = [
  ['thighs', 0.45],
  ['knees', 0.2],
  ['calves', 0.85],
  ['ankles', 0.55],
  ['hips', 0.12],
  ['arms', 0.06],
];

const TRIGGER_PROBABILITIES: [NamedTrigger, number][] = [
  ['heat', 0.18],
  ['standing', 0.15],
  ['travel', 0.04],
  ['sleep', 0.12],
  ['stress', 0.1],
];

const FLARE_TRIGGERS: NamedTrigger[][] = [['heat', 'standing'], ['heat', 'travel'], ['sleep', 'stress'], ['cycle']];

export function generateCheckIn(random: Random, day: Day, isFlareDay: boolean): SymptomEntry {
  const triggers = TRIGGER_PROBABILITIES.filter(([, probability]) => random.drawBoolean(probability)).map(
    ([name]) => name,
  );
  const flareEffect = isFlareDay ? 2 : 0;
  const drawRating = (typicalValue: number): number | null =>
    random.drawBoolean(0.04) ? null : Math.max(0, Math.min(MAX_RATING, typicalValue + random.drawInteger(-1, 1)));
  return {
    id: `check-in-${day}`,
    date: day,
    pain: drawRating(4 + flareEffect),
    swelling: drawRating(3 + flareEffect),
    heaviness: drawRating(4 + flareEffect + (triggers.includes('heat') ? 3 : 0)),
    tenderness: drawRating(3 + flareEffect),
    fatigue: drawRating(4 + flareEffect + (triggers.includes('sleep') ? 2 : 0)),
    energy: drawRating(5 - flareEffect),
    impact: drawRating(3 + flareEffect),
    mood: random.drawInteger(3, 4) - (isFlareDay ? 1 : 0),
    bruising: random.drawBoolean(0.15),
    areas: AREA_PROBABILITIES.filter(([, probability]) => random.drawBoolean(probability)).map(([area]) => ({
      area,
      side: area === 'ankles' && random.drawBoolean(0.4) ? 'left' : 'both',
    })),
    triggers,
    note: random.drawBoolean(0.2) ? random.drawItem(NOTES) : '',
    createdAt: `${day}T19:00:00.000Z`,
    updatedAt: `${day}T19:00:00.000Z`,
  };
}

export function generateFlare(random: Random, startDate: Day, index: number): Flare {
  return {
    id: `flare-${startDate}`,
    startDate,
    endDate: addDays(startDate, random.drawInteger(1, 3)),
    intensity: random.drawInteger(2, 4),
    areas: [
      { area: 'calves', side: 'both' },
      { area: 'ankles', side: random.drawItem(['left', 'both'] as const) },
    ],
    triggers: FLARE_TRIGGERS[index % FLARE_TRIGGERS.length]!,
    otherTrigger: null,
    careSteps: ['Elevation', random.drawItem(['Compression', 'Rest'])],
    note: random.drawBoolean(0.4) ? 'Worst in the evening. Easier after lying down.' : '',
    updatedAt: `${startDate}T19:00:00.000Z`,
  };
}

export function generateCareEntries(random: Random, day: Day, garment: Garment): CareEntry[] {
  const weekday = getIsoWeekday(day);
  const sessions: [type: CareType, time: string, durationMin: number, isDone: boolean][] = [
    ['elevation', '18:30', 20, random.drawBoolean(0.3)],
    ['movement', '12:30', 10, random.drawBoolean(0.2)],
    ['pump', '20:00', 45, random.drawBoolean(0.1)],
    ['mld', '15:00', 45, weekday === 3 && random.drawBoolean(0.6)],
    ['physio', '11:00', 30, weekday === 5 && random.drawBoolean(0.3)],
    ['water_exercise', '10:00', 40, weekday === 6 && random.drawBoolean(0.7)],
  ];
  const entries = sessions
    .filter(([, , , isDone]) => isDone)
    .map(([type, time, durationMin]): CareEntry => ({
      ...createCareEntry(`${type}-${day}`, type, `${day}T${time}`),
      durationMin,
    }));
  if (random.drawBoolean(0.7)) {
    entries.push({
      ...createCareEntry(`compression-${day}`, 'compression', `${day}T07:45`),
      garment: garment.name,
      garmentId: garment.id,
      area: garment.area,
      hoursWorn: random.drawInteger(8, 22) / 2,
      comfort: random.drawInteger(3, 5),
    });
  }
  return entries;
}
