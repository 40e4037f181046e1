import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_RATING } from '@/constants/limits';
import { RADII } from '@/constants/theme';
import { Deferred } from '../ui/deferred';
import { createThemedStyles } from '../ui/theme';

export const THUMB_SIZE = 28;
const TICK_SIZE = 3;
const TICK_VALUES = Array.from({ length: MAX_RATING + 1 }, (_tick, value) => value);

/** Draws a rating. A `null` value has a hollow thumb, so that it does not look like 0. */
export function RatingTrack({ value }: { value: number | null }): ReactNode {
  const styles = useStyles();
  const percent = ((value ?? 0) / MAX_RATING) * 100;
  return (
    <View style={styles.track}>
      {/* The thumb's center travels along this inset view. */}
      <View style={styles.travel}>
        <Deferred>
          {TICK_VALUES.map((tickValue) => (
            <View key={tickValue} style={styles.tick} />
          ))}
        </Deferred>
        {value !== null && <View style={[styles.fill, { right: `${100 - percent}%` }]} />}
        <View style={[styles.thumb, value === null && styles.unratedThumb, { left: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADII.full, backgroundColor: colors.surfaceMuted, pointerEvents: 'none' },
  travel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: THUMB_SIZE / 2,
  },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: RADII.full, backgroundColor: colors.control },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -THUMB_SIZE / 2,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  unratedThumb: { borderWidth: 1.5, borderColor: colors.control, backgroundColor: colors.surface },
}));
