import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { AREAS } from '@/constants/vocabulary';
import { formatCount } from '@/data/format/numbers';
import { sortByCount } from '@/data/trends/statistics';
import type { Trends } from '@/data/trends/trends';
import { BodyMap } from '../ui/body-map';
import { Card } from '../ui/card';
import { useFontScale } from '../ui/font-scale';
import { CountRow } from './bars';

const TITLE = 'Areas you marked';
const BODY_MAP_WIDTH = 100;
const LABEL_WIDTH = 54;
/** With less room than this at the default font size, the rows move below the body map. */
const MIN_ROWS_WIDTH = 120;

export function AreasCard({ trends: { areaDayCounts, checkInCount } }: { trends: Trends }): ReactNode {
  const fontScale = useFontScale();
  if (AREAS.every((area) => areaDayCounts[area].either === 0)) {
    return <Card title={TITLE} subtitle="Mark areas in a check-in to see which come up most." />;
  }
  return (
    <Card title={TITLE} subtitle={`Days out of ${checkInCount}`}>
      <View style={styles.content}>
        <BodyMap width={BODY_MAP_WIDTH} getShade={(area, side) => areaDayCounts[area][side] / checkInCount} />
        <View style={[styles.rows, { flexBasis: MIN_ROWS_WIDTH * fontScale }]}>
          {sortByCount(AREAS, (area) => areaDayCounts[area].either).map((area) => {
            const { either, left, right } = areaDayCounts[area];
            return (
              <CountRow
                key={area}
                label={AREA_LABELS[area]}
                labelWidth={LABEL_WIDTH}
                count={either}
                total={checkInCount}
                tone="primary"
                accessibilityLabel={`${AREA_LABELS[area]}, ${formatCount(either, 'day')}: left ${left}, right ${right}`}
              />
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: SPACING.md },
  rows: { flexGrow: 1, gap: SPACING.lg },
});
