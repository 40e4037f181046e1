import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when exactly one chip of the group can be selected. */
  role?: 'checkbox' | 'radio';
  icon?: IconSource;
  tone?: Tone;
  /** Shows a legend dot of this tone before the label. */
  dotTone?: Tone;
  /** Set when the chip sits on the screen's background rather than on a card. */
  isOnBackground?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  tone = 'primary',
  dotTone,
  isOnBackground,
}: ChipProps): ReactNode {
  const colors = useColors();
  const idleBackground = isOnBackground ? colors.surface : colors.surfaceMuted;
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors[tone] : idleBackground }]}
    >
      {icon && <Icon source={icon} color={foreground} size={SIZES.iconSmall} />}
      {dotTone && <View style={[styles.dot, { backgroundColor: colors[isSelected ? foreground : dotTone] }]} />}
      {/* The font stays the same when selected, so that no chip moves to another line. */}
      <Text color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** One line of chips that scrolls sideways, through the screen's margins. */
export function ScrollingChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.xl },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
