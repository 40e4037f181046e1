import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function ToggleTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

/** A switch without visible text; `label` is for screen readers. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

/** A row that is one switch as a whole. With an icon it matches a plain `ListRow`; without, its label is bold. */
export function ToggleRow({
  label,
  subtitle,
  icon,
  isOn,
  onChange,
}: ToggleProps & { subtitle?: string; icon?: IconSource }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      {icon && <Icon source={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <Text variant={icon ? 'body' : 'bodyStrong'}>{label}</Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  track: { width: 52, height: 32, padding: 3, borderRadius: RADII.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADII.full, backgroundColor: colors.onHero },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
