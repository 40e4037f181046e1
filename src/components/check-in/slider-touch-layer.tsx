import Slider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';
import { MAX_RATING } from '@/constants/limits';
import { SIZES } from '@/constants/theme';
import { THUMB_SIZE } from './rating-track';

const MAX_TAP_MOVEMENT = 8;

/**
 * The iOS slider reports a touch that a scroll has cancelled as a choice, and its `tapToSeek` ignores
 * the inset of the thumb. On iOS it therefore handles only drags, and this layer handles taps.
 */
const IS_TAP_NATIVE = Platform.OS !== 'ios';

interface SliderTouchLayerProps {
  testID: string;
  value: number | null;
  onChange: (value: number) => void;
}

/** An invisible native slider that covers its parent. */
export function SliderTouchLayer({ testID, value, onChange }: SliderTouchLayerProps): ReactNode {
  const widthRef = useRef(0);
  const touchStartRef = useRef({ pageX: 0, pageY: 0 });

  const tapHandlers = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      widthRef.current = nativeEvent.layout.width;
    },
    onTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      touchStartRef.current = { pageX, pageY };
    },
    onTouchEnd({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) {
      if (Math.hypot(pageX - touchStartRef.current.pageX, pageY - touchStartRef.current.pageY) > MAX_TAP_MOVEMENT)
        return;
      const fraction = (locationX - THUMB_SIZE / 2) / (widthRef.current - THUMB_SIZE);
      onChange(Math.round(Math.max(0, Math.min(1, fraction)) * MAX_RATING));
    },
  };

  return (
    <View aria-hidden style={styles.layer} {...(!IS_TAP_NATIVE && tapHandlers)}>
      <Slider
        testID={testID}
        value={value ?? 0}
        maximumValue={MAX_RATING}
        step={1}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        onValueChange={onChange}
        // A tap on 0 of an unrated slider is no change, so only this event reports it.
        onSlidingComplete={IS_TAP_NATIVE ? onChange : undefined}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS draws a shadow under a transparent thumb, and ignores touches on a view whose opacity is below 0.01.
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'center', opacity: 0.02 },
  // Android's slider keeps its own small height whatever its style says, so it is stretched.
  slider: Platform.OS === 'android' ? { transform: [{ scaleY: 2.5 }] } : { height: SIZES.touchTarget },
});
