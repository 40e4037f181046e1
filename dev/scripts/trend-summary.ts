import { AREAS, SYMPTOMS, type Area, type Symptom, type Trigger } from '@/constants/vocabulary';
import type { Observation } from '@/data/trends/observations';
import { buildRecord, type Average } from '@/data/trends/statistics';
import type { Trends } from '@/data/trends/trends';

const DECIMAL_PLACES = 4;

interface GroupSummary {
  average: number;
  dayCount: number;
}

/** The shape of tests/fixtures/*.expected.json. */
export interface TrendSummary {
  checkInCount: number;
  averages: Record<Symptom, number | null>;
  painMovingAverage: (number | null)[];
  flareCount: number;
  triggerCounts: Record<Trigger, number>;
  areaDayCounts: Record<Area, number>;
  heavinessByCompression: { atLeastSixHours: GroupSummary; underSixHours: GroupSummary } | null;
  observations: Omit<Observation, 'score' | 'flareDayCount'>[];
}

function roundValue(value: number): number {
  return Number(value.toFixed(DECIMAL_PLACES));
}

function summarizeGroup({ mean, count }: Average): GroupSummary {
  return { average: roundValue(mean), dayCount: count };
}

export function summarizeTrends(trends: Trends): TrendSummary {
  const comparison = trends.compressionComparisons.heaviness;
  return {
    checkInCount: trends.checkInCount,
    averages: buildRecord(SYMPTOMS, (symptom) => {
      const { summary } = trends.series[symptom];
      return summary && roundValue(summary.mean);
    }),
    painMovingAverage: trends.series.pain.movingAverages.map((mean) => (mean === null ? null : roundValue(mean))),
    flareCount: trends.flares.length,
    triggerCounts: trends.triggerCounts,
    areaDayCounts: buildRecord(AREAS, (area) => trends.areaDayCounts[area].either),
    heavinessByCompression: comparison && {
      atLeastSixHours: summarizeGroup(comparison.withFactor),
      underSixHours: summarizeGroup(comparison.withoutFactor),
    },
    observations: trends.observations.map(({ factor, symptom, difference, dayCountWith, dayCountWithout }) => ({
      factor,
      symptom,
      difference: roundValue(difference),
      dayCountWith,
      dayCountWithout,
    })),
  };
}
