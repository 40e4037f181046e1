import { buildCareEntry, buildCheckIn, buildCompression, buildFlare, TODAY, YESTERDAY } from '@dev/testing/records';
import { addDays, getRangeEndingOn } from '../dates/days';
import type { TrendRecords } from './day-log';
import { computeTrends } from './trends';

const WEEK = getRangeEndingOn(TODAY, 7);

function computeTestTrends(records: Partial<TrendRecords>, range = WEEK) {
  return computeTrends({ checkIns: [], flares: [], careEntries: [], ...records }, range, TODAY);
}

describe('series', () => {
  const january = { start: '2027-01-01', end: '2027-01-08' };
  const checkIns = [
    buildCheckIn({ date: '2027-01-01', pain: 6 }),
    buildCheckIn({ date: '2027-01-03', pain: 8 }),
    buildCheckIn({ date: '2027-01-08', pain: 2 }),
  ];

  test('a day without a rating is a gap', () => {
    expect(computeTestTrends({ checkIns }, january).series.pain.values).toEqual([
      6,
      null,
      8,
      null,
      null,
      null,
      null,
      2,
    ]);
  });

  test('a moving average leaves gaps out instead of counting them as 0', () => {
    expect(computeTestTrends({ checkIns }, january).series.pain.movingAverages).toEqual([6, 6, 7, 7, 7, 7, 7, 5]);
  });

  test('a moving average reaches back before the range and ends seven days after a rating', () => {
    const { movingAverages } = computeTestTrends({ checkIns: [buildCheckIn({ date: '2027-01-01', pain: 6 })] }).series
      .pain;

    expect(movingAverages).toEqual([6, 6, null, null, null, null, null]);
  });

  test('0 is a value and null is not', () => {
    const trends = computeTestTrends({
      checkIns: [
        buildCheckIn({ date: TODAY, impact: 0 }),
        buildCheckIn({ date: YESTERDAY, impact: 5 }),
        buildCheckIn({ date: '2027-01-10', impact: null }),
      ],
    });

    expect(trends.series.impact.summary).toEqual({ mean: 2.5, count: 2, lowest: 0, highest: 5 });
  });

  test('the previous period is the equally long one just before the range', () => {
    const trends = computeTestTrends({
      checkIns: [
        buildCheckIn({ date: '2026-12-29', pain: 10 }),
        buildCheckIn({ date: '2026-12-30', pain: 2 }),
        buildCheckIn({ date: '2027-01-05', pain: 5 }),
        buildCheckIn({ date: '2027-01-06', pain: 10 }),
      ],
    });

    expect(trends.previousAverages.pain).toEqual({ mean: 3.5, count: 2 });
  });
});

describe('flares', () => {
  test('a flare counts if it overlaps the range by one day', () => {
    const flares = [
      buildFlare({ startDate: '2027-01-01', endDate: '2027-01-05', triggers: ['travel'] }),
      buildFlare({ startDate: '2027-01-01', endDate: '2027-01-06', triggers: ['heat'] }),
    ];

    expect(computeTestTrends({ flares }).triggerCounts).toMatchObject({ travel: 0, heat: 1 });
  });

  test('overlapping flares share their days, and an active flare runs through today', () => {
    const flares = [
      buildFlare({ startDate: '2027-01-06', endDate: '2027-01-07' }),
      buildFlare({ startDate: '2027-01-07', endDate: '2027-01-08' }),
      buildFlare({ startDate: YESTERDAY }),
    ];

    expect(computeTestTrends({ flares })).toMatchObject({
      flareDayCount: 5,
      flareSpans: [
        { startIndex: 0, endIndex: 2 },
        { startIndex: 5, endIndex: 6 },
      ],
    });
  });
});

test('an area counts once a day, and each side has its own count', () => {
  const checkIns = [
    buildCheckIn({ date: TODAY, areas: [{ area: 'ankles', side: 'both' }] }),
    buildCheckIn({ date: YESTERDAY, areas: [{ area: 'ankles', side: 'left' }] }),
  ];

  expect(computeTestTrends({ checkIns }).areaDayCounts.ankles).toEqual({ either: 2, left: 2, right: 1 });
});

describe('compression comparison', () => {
  const checkIns = [2, 3, 4, 6, 7, 8].map((heaviness, index) =>
    buildCheckIn({ date: addDays(WEEK.start, index), heaviness }),
  );
  const twoFullDays = [
    buildCompression({ date: '2027-01-06T08:00', hoursWorn: 6 }),
    buildCompression({ date: '2027-01-07T08:00', hoursWorn: 12 }),
    buildCompression({ date: '2027-01-08T08:00', hoursWorn: 5.5 }),
  ];

  test('the hours of a day add up, and days with nothing logged join the other group', () => {
    const careEntries = [...twoFullDays, buildCompression({ date: '2027-01-08T20:00', hoursWorn: 0.5 })];

    expect(computeTestTrends({ checkIns, careEntries }).compressionComparisons.heaviness).toMatchObject({
      withFactor: { mean: 3, count: 3 },
      withoutFactor: { mean: 7, count: 3 },
    });
  });

  test('a group of two days gives no comparison', () => {
    expect(computeTestTrends({ checkIns, careEntries: twoFullDays }).compressionComparisons.heaviness).toBeNull();
  });
});

test('a session without a duration is counted', () => {
  const careEntries = [buildCareEntry({ type: 'mld', durationMin: null })];

  expect(computeTestTrends({ careEntries }).care.sessionCounts.mld).toBe(1);
});
