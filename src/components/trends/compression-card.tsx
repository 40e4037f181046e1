import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATING_LABELS } from '@/constants/labels';
import { MAX_RATING } from '@/constants/limits';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { COMPARED_SYMPTOMS, MIN_GROUP_DAY_COUNT, type ComparedSymptom } from '@/constants/trends';
import { formatDecimal } from '@/data/format/numbers';
import { COMPRESSION_GROUP_LABELS } from '@/data/trends/descriptions';
import type { Average } from '@/data/trends/statistics';
import type { Trends } from '@/data/trends/trends';
import { Card } from '../ui/card';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Bar } from './bars';

const SEGMENTS = COMPARED_SYMPTOMS.map((symptom) => ({ value: symptom, label: RATING_LABELS[symptom] }));

function GroupTile({ label, average, color }: { label: string; average: Average; color: ColorName }): ReactNode {
  const colors = useColors();
  const mean = formatDecimal(average.mean);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: average ${mean} over ${average.count} days`}
      style={[styles.tile, { backgroundColor: colors[color] }]}
    >
      <Text variant="secondary" style={styles.tileLabel}>
        {label}
      </Text>
      <Text variant="figure">{mean}</Text>
      <Bar fraction={average.mean / MAX_RATING} tone="care" trackColor="surface" />
      <Text variant="caption">{average.count} days</Text>
    </View>
  );
}

export function CompressionCard({ trends }: { trends: Trends }): ReactNode {
  const [symptom, setSymptom] = useState<ComparedSymptom>('heaviness');
  const comparison = trends.compressionComparisons[symptom];
  const { withFactor, withoutFactor } = COMPRESSION_GROUP_LABELS;
  return (
    <Card
      title={`Compression and ${symptom}`}
      subtitle={
        comparison
          ? `Average ${symptom}, 0 to ${MAX_RATING}`
          : `Needs ${symptom} rated on ${MIN_GROUP_DAY_COUNT} days with ${withFactor} of compression, and on ${MIN_GROUP_DAY_COUNT} with less.`
      }
    >
      {comparison && (
        <View style={styles.tiles}>
          <GroupTile label={withFactor} average={comparison.withFactor} color="careTint" />
          <GroupTile label={withoutFactor} average={comparison.withoutFactor} color="background" />
        </View>
      )}
      <SegmentedControl label="Symptom to compare" segments={SEGMENTS} value={symptom} onChange={setSymptom} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.field },
  tileLabel: { flexGrow: 1 },
});
