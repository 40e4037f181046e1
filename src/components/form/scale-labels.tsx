import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE } from '@/constants/theme';
import { Text } from '../ui/text';

export function ScaleLabels({ minLabel, maxLabel }: { minLabel: string; maxLabel: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {minLabel}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {maxLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-between' } });
