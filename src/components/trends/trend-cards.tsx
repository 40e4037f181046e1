import { useDeferredValue, type ReactNode } from 'react';
import { MIN_TREND_CHECK_IN_COUNT } from '@/constants/trends';
import type { Trends } from '@/data/trends/trends';
import { AreasCard } from './areas-card';
import { CareCard } from './care-card';
import { CompressionCard } from './compression-card';
import { MessageCard } from './message-card';
import { MetricCharts } from './metric-charts';
import { ObservationCards } from './observation-cards';
import { ThresholdCard } from './threshold-card';
import { TriggersCard } from './triggers-card';

export function TrendCards({ trends }: { trends: Trends }): ReactNode {
  // The cards below the first screenful render after it has been drawn.
  const showsLowerCards = useDeferredValue(true, false);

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
      <ObservationCards observations={trends.observations} />
      {showsLowerCards && (
        <>
          <TriggersCard trends={trends} />
          <CompressionCard trends={trends} />
          <AreasCard trends={trends} />
          <MessageCard
            title="Bruising"
            message={`Logged on ${trends.bruisingDayCount} of ${trends.checkInCount} days with a check-in`}
          />
          <CareCard trends={trends} />
        </>
      )}
    </>
  );
}
