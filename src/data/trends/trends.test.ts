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
    const { values } = computeTestTrends({ checkIns }, january).series.pain;

    expect(values).toEqual([6, null, 8, null, null, null, null, 2]);
  });

  test('a moving average leaves gaps out instead of counting them as 0', () => {
    expect(computeTestTrends({ checkIns }, january).series.pain.movingAverages).toEqual([6, 6, 7, 7, 7, 7, 7, 5]);
  });

  test('a rating before the range is in the moving average until six days after it', () => {
    const trends = computeTestTrends({ checkIns: [buildCheckIn({ date: '2027-01-01', pain: 6 })] });

    expect(trends.series.pain.movingAverages).toEqual([6, 6, null, null, null, null, null]);
  });

  test('the summary counts a rating of 0 and leaves out null', () => {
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

  test('overlapping flares form one span and count each day once', () => {
    const flares = [
      buildFlare({ startDate: '2027-01-06', endDate: '2027-01-07' }),
      buildFlare({ startDate: '2027-01-07', endDate: '2027-01-08' }),
    ];

    expect(computeTestTrends({ flares })).toMatchObject({
      flareDayCount: 3,
      flareSpans: [{ startIndex: 0, endIndex: 2 }],
    });
  });

  test('separate flares form separate spans', () => {
    const flares = ['2027-01-06', '2027-01-08'].map((day) => buildFlare({ startDate: day, endDate: day }));

    expect(computeTestTrends({ flares }).flareSpans).toEqual([
      { startIndex: 0, endIndex: 0 },
      { startIndex: 2, endIndex: 2 },
    ]);
  });

  test('an active flare runs through today', () => {
    const flares = [buildFlare({ startDate: YESTERDAY })];

    expect(computeTestTrends({ flares })).toMatchObject({
      flareDayCount: 2,
      flareSpans: [{ startIndex: 5, endIndex: 6 }],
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

  /** `hoursByDay` holds the hours of each entry, for consecutive days from the start of the week. */
  function compareHeaviness(hoursByDay: number[][]) {
    const careEntries = hoursByDay.flatMap((hours, index) =>
      hours.map((hoursWorn) => buildCompression({ date: `${addDays(WEEK.start, index)}T08:00`, hoursWorn })),
    );
    return computeTestTrends({ checkIns, careEntries }).compressionComparisons.heaviness;
  }

  test('days with nothing logged join the days under 6 hours', () => {
    expect(compareHeaviness([[6], [12], [6], [5.5]])).toMatchObject({
      withFactor: { mean: 3, count: 3 },
      withoutFactor: { mean: 7, count: 3 },
    });
  });

  test('the entries of one day add up to the 6 hours', () => {
    expect(compareHeaviness([[6], [12], [5.5, 0.5]])).toMatchObject({ withFactor: { count: 3 } });
  });

  test('a group of two days gives no comparison', () => {
    expect(compareHeaviness([[6], [12], [5.5]])).toBeNull();
  });
});

test('a session without a duration is counted', () => {
  const careEntries = [buildCareEntry({ type: 'mld', durationMin: null })];

  expect(computeTestTrends({ careEntries }).care.sessionCounts.mld).toBe(1);
});
