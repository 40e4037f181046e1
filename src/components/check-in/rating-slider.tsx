import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MAX_RATING } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import type { Rating } from '@/constants/vocabulary';
import { useServices } from '@/store/services';
import { ScaleLabels } from '../form/scale-labels';
import { useField } from '../form/use-field';
import { Deferred } from '../ui/deferred';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RatingTrack } from './rating-track';
import { SliderTouchLayer } from './slider-touch-layer';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingSliderProps {
  name: Rating;
  label: string;
  minLabel?: string;
  maxLabel?: string;
}

/**
 * The native slider has no unrated state, so it only takes the touches. `RatingTrack` draws the value,
 * and the view around both speaks for them.
 */
export function RatingSlider({ name, label, minLabel = 'None', maxLabel = 'Worst' }: RatingSliderProps): ReactNode {
  const { haptics } = useServices();
  const { value, setValue } = useField<number | null>(name);

  function changeValue(newValue: number): void {
    if (newValue === value) return;
    haptics.playSelection();
    setValue(newValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    changeValue(value === null ? 0 : Math.max(0, Math.min(MAX_RATING, value + step)));
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" aria-hidden style={styles.label}>
          {label}
        </Text>
        {value === null ? (
          <Text variant="secondary" aria-hidden>
            Not rated
          </Text>
        ) : (
          <Touchable aria-label={`Clear ${label}`} onPress={() => setValue(null)} style={styles.clear}>
            <Text variant="figure" color="primary">
              {value}
            </Text>
            <Icon source={X} color="control" size={16} />
          </Touchable>
        )}
      </View>
      <View
        accessible
        // iOS makes a view adjustable only for this legacy role, and not for `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={value ?? 0}
        aria-valuetext={value === null ? 'Not rated' : `${value} of ${MAX_RATING}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.slider}
      >
        <RatingTrack value={value} />
        <Deferred>
          <SliderTouchLayer testID={`slider-${label}`} value={value} onChange={changeValue} />
        </Deferred>
      </View>
      <ScaleLabels minLabel={minLabel} maxLabel={maxLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
    // Where the header overlaps the slider, only its button takes touches.
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  label: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  clear: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  slider: { height: SIZES.touchTarget, justifyContent: 'center', marginBottom: -SPACING.xs },
});
