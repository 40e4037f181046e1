import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_LEVEL } from '@/constants/limits';
import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { Text } from '../ui/text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { ScaleLabels } from './scale-labels';

export const LEVELS = Array.from({ length: MAX_LEVEL }, (_level, index) => index + 1);

interface LevelPickerProps {
  label: string;
  value: number | null;
  onChange: (level: number) => void;
  tone: Tone;
  minLabel: string;
  maxLabel: string;
}

export function LevelPicker({ label, value, onChange, tone, minLabel, maxLabel }: LevelPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={label} style={styles.levels}>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={`${label} ${level} of ${MAX_LEVEL}`}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={[styles.level, level === value && { backgroundColor: colors[tone] }]}
          >
            <Text variant={level === value ? 'bodyStrong' : 'body'} color={level === value ? 'onPrimary' : 'text'}>
              {level}
            </Text>
          </Touchable>
        ))}
      </View>
      <ScaleLabels minLabel={minLabel} maxLabel={maxLabel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: 6 },
  levels: { flexDirection: 'row', gap: SPACING.sm - 1 },
  level: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
