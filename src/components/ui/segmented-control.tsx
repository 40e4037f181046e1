import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, segments, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            {/* Android would create a flattened view without its radius once it gains a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              <Text variant={isSelected ? 'secondaryStrong' : 'secondary'} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
                {segment.label}
              </Text>
              {segment.icon && <Icon source={segment.icon} color="textSecondary" size={14} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.full, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.full,
  },
  selected: { backgroundColor: colors.surface },
}));
