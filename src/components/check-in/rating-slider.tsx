import Slider from '@react-native-community/slider';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MAX_RATING } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import type { Rating } from '@/constants/vocabulary';
import { useServices } from '@/store/services';
import { ScaleLabels } from '../form/scale-labels';
import { useField } from '../form/use-field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RatingTrack } from './rating-track';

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
        role="slider"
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
        <View aria-hidden style={styles.touchLayer}>
          <Slider
            testID={`slider-${label}`}
            value={value ?? 0}
            maximumValue={MAX_RATING}
            step={1}
            tapToSeek
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            onValueChange={changeValue}
            // Choosing 0 on an unrated slider is no change, so only this event reports it.
            onSlidingComplete={changeValue}
            style={styles.nativeSlider}
          />
        </View>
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
  },
  label: { flex: 1 },
  clear: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  slider: { height: SIZES.touchTarget, justifyContent: 'center', marginBottom: -SPACING.xs },
  // iOS draws a shadow under a transparent thumb, and ignores touches on a view whose opacity is below 0.01.
  touchLayer: { ...StyleSheet.absoluteFill, opacity: 0.02 },
  nativeSlider: { height: SIZES.touchTarget },
});
