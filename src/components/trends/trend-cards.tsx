import { memo, type ReactNode } from 'react';
import { MIN_TREND_CHECK_IN_COUNT } from '@/constants/trends';
import type { Trends } from '@/data/trends/trends';
import { Card } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { AreasCard } from './areas-card';
import { CareCard } from './care-card';
import { CompressionCard } from './compression-card';
import { MetricCharts } from './metric-charts';
import { ObservationCards } from './observation-cards';
import { ThresholdCard } from './threshold-card';
import { TriggersCard } from './triggers-card';

/** Memoized, because the router renders the screen again each time its tab gains focus. */
export const TrendCards = memo(function TrendCards({ trends }: { trends: Trends }): ReactNode {
  if (trends.checkInCount < MIN_TREND_CHECK_IN_COUNT) {
    return (
      <>
        <ThresholdCard trends={trends} />
        {trends.flares.length > 0 && <TriggersCard trends={trends} />}
      </>
    );
  }
  return (
    <>
      <MetricCharts trends={trends} />
      <Deferred>
        <ObservationCards observations={trends.observations} />
        <TriggersCard trends={trends} />
        <CompressionCard trends={trends} />
        <AreasCard trends={trends} />
        <Card
          title="Bruising"
          subtitle={`Logged on ${trends.bruisingDayCount} of ${trends.checkInCount} days with a check-in`}
        />
        <CareCard trends={trends} />
      </Deferred>
    </>
  );
});
