import { useState, type ReactNode } from 'react';
import { METRIC_LABELS, METRICS, type Metric } from '@/constants/trends';
import type { Trends } from '@/data/trends/trends';
import { Card } from '../ui/card';
import { Chip, ScrollingChipGroup } from '../ui/chip';
import { MetricCard } from './metric-card';

const LEADING_METRIC = 'heaviness';
const CHIP_ORDER: readonly Metric[] = [LEADING_METRIC, ...METRICS.filter((metric) => metric !== LEADING_METRIC)];

/** The symptom chips, and a chart for each chosen one. Until the user chooses, the first rated symptom is shown. */
export function MetricCharts({ trends }: { trends: Trends }): ReactNode {
  const [chosenMetrics, setChosenMetrics] = useState<Metric[]>();
  const metrics = chosenMetrics ?? [CHIP_ORDER.find((metric) => trends.series[metric].summary) ?? LEADING_METRIC];

  // A new chart goes first, where it is visible without scrolling.
  function toggleMetric(metric: Metric): void {
    setChosenMetrics(metrics.includes(metric) ? metrics.filter((other) => other !== metric) : [metric, ...metrics]);
  }

  return (
    <>
      <ScrollingChipGroup label="Symptoms to chart">
        {CHIP_ORDER.map((metric) => (
          <Chip
            key={metric}
            label={METRIC_LABELS[metric]}
            isSelected={metrics.includes(metric)}
            isOnBackground
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </ScrollingChipGroup>
      {metrics.length === 0 && <Card title="No chart chosen" subtitle="Choose one or more symptoms above." />}
      {metrics.map((metric) => (
        <MetricCard key={metric} trends={trends} metric={metric} />
      ))}
    </>
  );
}
