import { buildCheckIn, buildCompression, buildFlare, TODAY } from '@dev/testing/records';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import type { SymptomEntry } from '../check-ins/symptom-entry';
import { addDays, getRangeEndingOn } from '../dates/days';
import { createDayLogs, type TrendRecords } from './day-log';
import { describeObservation, describeObservationDays, formatObservationQuestion } from './descriptions';
import { findObservations, type Observation } from './observations';

const RANGE = getRangeEndingOn(TODAY, 30);

/** `days` become consecutive check-ins from the start of the range, 14 December. */
function findTestObservations(days: Partial<SymptomEntry>[], records: Partial<TrendRecords> = {}) {
  const checkIns = days.map((day, index) => buildCheckIn({ pain: null, ...day, date: addDays(RANGE.start, index) }));
  return findObservations(createDayLogs({ checkIns, flares: [], careEntries: [], ...records }, RANGE, TODAY));
}

function findHeatObservations(painWith: number[], painWithout: number[]) {
  return findTestObservations([
    ...painWith.map((pain): Partial<SymptomEntry> => ({ pain, triggers: ['heat'] })),
    ...painWithout.map((pain) => ({ pain })),
  ]);
}

function repeatValue<Value>(count: number, value: Value): Value[] {
  return Array<Value>(count).fill(value);
}

test('a factor on only two days gives no observation', () => {
  expect(findHeatObservations([9, 9], repeatValue(10, 2))).toEqual([]);
});

test('a difference below 1 point is left out, however steady', () => {
  expect(findHeatObservations([...repeatValue(14, 5), 4], repeatValue(15, 4))).toEqual([]);
});

test('a large difference within the noise is left out', () => {
  expect(findHeatObservations([2, 6, 10], [0, 4, 8])).toEqual([]);
});

test('a difference of exactly 1 with a score of exactly 3 is shown', () => {
  // 1 / (0.5 × √(1/3 + 1/9)) = 3
  expect(findHeatObservations(repeatValue(3, 5), repeatValue(9, 4))).toMatchObject([
    { difference: 1, score: expect.closeTo(3) },
  ]);
});

test('a difference of 1 that floating point computes as just under 1 is shown', () => {
  // 13/3 − 10/3 = 0.9999999999999996
  const observations = findHeatObservations(repeatValue(4, [4, 4, 5]).flat(), repeatValue(4, [3, 3, 4]).flat());

  expect(observations).toMatchObject([{ difference: expect.closeTo(1) }]);
});

test('a score of 3 that floating point computes as just under 3 is shown', () => {
  // 1.5 / (√0.5 × √(1/4 + 1/4)) = 2.9999999999999996
  expect(findHeatObservations([0, 2, 2, 2], repeatValue(4, 0))).toMatchObject([{ score: expect.closeTo(3) }]);
});

test('the minimum deviation keeps identical ratings from scoring infinitely', () => {
  expect(findHeatObservations(repeatValue(3, 5), repeatValue(8, 4))).toEqual([]);
});

describe('a flare with a trigger on the first three days', () => {
  const flares = [buildFlare({ startDate: '2026-12-14', endDate: '2026-12-16', triggers: ['travel'] })];

  test('makes the trigger present on each of its days', () => {
    const observations = findTestObservations([...repeatValue(3, { pain: 8 }), ...repeatValue(4, { pain: 2 })], {
      flares,
    });

    expect(observations).toMatchObject([{ factor: 'travel', dayCountWith: 3, dayCountWithout: 4 }]);
  });

  test('adds only its rated days to flareDayCount', () => {
    const observations = findTestObservations(
      [{ pain: 8 }, { pain: null }, { pain: 8 }, { pain: 8, triggers: ['travel'] }, ...repeatValue(4, { pain: 2 })],
      { flares },
    );

    expect(observations).toMatchObject([{ dayCountWith: 3, flareDayCount: 2 }]);
  });
});

test('compression is a factor', () => {
  const careEntries = ['14', '15', '16'].map((day) => buildCompression({ date: `2026-12-${day}T08:00` }));

  const observations = findTestObservations(
    [...repeatValue(3, { heaviness: 2 }), ...repeatValue(3, { heaviness: 6 })],
    { careEntries },
  );

  expect(observations).toMatchObject([{ factor: 'compression', symptom: 'heaviness', difference: -4 }]);
});

test('each factor keeps only its highest score', () => {
  const observations = findTestObservations([
    ...repeatValue<Partial<SymptomEntry>>(3, { pain: 5, fatigue: 9, triggers: ['heat'] }),
    ...repeatValue(3, { pain: 2, fatigue: 2 }),
  ]);

  expect(observations).toMatchObject([{ symptom: 'fatigue' }]);
});

test('of two symptoms with equal scores, the earlier in SYMPTOMS is kept', () => {
  const observations = findTestObservations([
    ...repeatValue<Partial<SymptomEntry>>(3, { swelling: 8, energy: 8, triggers: ['heat'] }),
    ...repeatValue(3, { swelling: 2, energy: 2 }),
  ]);

  expect(observations).toMatchObject([{ symptom: 'swelling' }]);
});

test('of four factors with equal scores, the first three in FACTORS are kept', () => {
  const observations = findTestObservations([
    ...repeatValue<Partial<SymptomEntry>>(3, { pain: 8, triggers: ['cycle', 'stress', 'travel', 'heat'] }),
    ...repeatValue(3, { pain: 2 }),
  ]);

  expect(observations.map(({ factor }) => factor)).toEqual(['heat', 'travel', 'stress']);
});

test('impact and mood have no prompts', () => {
  const observations = findTestObservations([
    ...repeatValue<Partial<SymptomEntry>>(5, { impact: 9, mood: 1, triggers: ['heat'] }),
    ...repeatValue(5, { impact: 1, mood: 5 }),
  ]);

  expect(observations).toEqual([]);
});

describe('wording', () => {
  const observation: Observation = {
    factor: 'heat',
    symptom: 'heaviness',
    difference: 2,
    score: 4,
    dayCountWith: 5,
    dayCountWithout: 21,
    flareDayCount: 5,
  };

  test.each<[Partial<Observation>, string]>([
    [{}, 'Heaviness averaged 2 points higher on days with heat logged'],
    [{ difference: 1.04, factor: 'sleep' }, 'Heaviness averaged 1 point higher on days with poor sleep logged'],
    [
      { difference: -1.25, factor: 'compression' },
      'Heaviness averaged 1.3 points lower on days with 6 h or more of compression logged',
    ],
  ])('%j reads "%s"', (changes, expected) => {
    expect(describeObservation({ ...observation, ...changes })).toBe(`${expected} — worth noting for your clinician.`);
  });

  test.each([
    [5, 'all'],
    [2, '2'],
    [0, 'none'],
  ])('%i flare days of 5 read "%s"', (flareDayCount, expected) => {
    expect(describeObservationDays({ ...observation, flareDayCount })).toBe(
      `5 days with heat (${expected} during flares), 21 without`,
    );
  });

  test('the longest question fits an appointment', () => {
    const question = formatObservationQuestion({
      ...observation,
      factor: 'compression',
      symptom: 'tenderness',
      difference: 9.9,
    });

    expect(question.length).toBeLessThanOrEqual(MAX_SHORT_TEXT_LENGTH);
  });
});
