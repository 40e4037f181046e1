import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { METRIC_HINTS, METRIC_LABELS, MOVING_AVERAGE_DAY_COUNT, type Metric } from '@/constants/trends';
import { joinDetails } from '@/data/format/descriptions';
import { formatDecimal } from '@/data/format/numbers';
import type { Trends } from '@/data/trends/trends';
import { useHasPlus } from '@/store/subscription/entitlement';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { TrendChart } from './trend-chart';

function LegendItem({ label, markStyle }: { label: string; markStyle: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={useStyles().legendItem}>
      <View style={markStyle} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function MetricCard({ trends, metric }: { trends: Trends; metric: Metric }): ReactNode {
  const styles = useStyles();
  const hasPlus = useHasPlus();
  const { summary, scale } = trends.series[metric];
  const label = METRIC_LABELS[metric];
  const dayCount = trends.logs.length;
  if (!summary) {
    return (
      <Card title={label} subtitle={`Not rated in these ${dayCount} days. Rate it in a check-in to see it here.`} />
    );
  }

  const previousAverage = hasPlus ? trends.previousAverages[metric] : null;
  return (
    <Card>
      <View>
        <Text variant="secondary" role="heading">
          {joinDetails([`Average ${label.toLowerCase()}`, METRIC_HINTS[metric]])}
        </Text>
        <View style={styles.summary}>
          <View accessible style={styles.average}>
            <Text variant="figureLarge">{formatDecimal(summary.mean)}</Text>
            <Text variant="secondary">of {scale.maximum}</Text>
          </View>
          <Text variant="secondary">
            {summary.count} of {dayCount} days rated
          </Text>
        </View>
        {previousAverage && (
          <Text variant="secondary">
            Previous {dayCount} days: {formatDecimal(previousAverage.mean)} of {scale.maximum}, {previousAverage.count}{' '}
            rated
          </Text>
        )}
      </View>
      <TrendChart trends={trends} metric={metric} />
      <View aria-hidden style={styles.legend}>
        <LegendItem label="Daily" markStyle={styles.dailyMark} />
        <LegendItem label={`${MOVING_AVERAGE_DAY_COUNT}-day average`} markStyle={styles.averageMark} />
        {trends.flareDayCount > 0 && <LegendItem label="Flare" markStyle={styles.flareMark} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  average: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dailyMark: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.primary },
  averageMark: { width: 16, height: 3, borderRadius: RADII.full, backgroundColor: colors.primary },
  flareMark: { width: 12, height: 12, borderRadius: 3, backgroundColor: colors.flareTint },
}));
