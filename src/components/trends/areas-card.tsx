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
import { CountRow } from './bars';
import { MessageCard } from './message-card';

const TITLE = 'Areas you marked';
const BODY_MAP_WIDTH = 100;

export function AreasCard({ trends: { areaDayCounts, checkInCount } }: { trends: Trends }): ReactNode {
  if (AREAS.every((area) => areaDayCounts[area].either === 0)) {
    return <MessageCard title={TITLE} message="Mark areas in a check-in to see which come up most." />;
  }
  return (
    <Card title={TITLE} subtitle={`Days out of ${checkInCount}`}>
      <View style={styles.content}>
        <BodyMap width={BODY_MAP_WIDTH} getShade={(area, side) => areaDayCounts[area][side] / checkInCount} />
        <View style={styles.rows}>
          {sortByCount(AREAS, (area) => areaDayCounts[area].either).map((area) => {
            const { either, left, right } = areaDayCounts[area];
            return (
              <CountRow
                key={area}
                label={AREA_LABELS[area]}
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
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rows: { flex: 1, gap: SPACING.lg },
});
