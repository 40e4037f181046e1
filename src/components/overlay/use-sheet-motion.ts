import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';

export const ENTER_DURATION_MS = 220;
const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

/**
 * Slides a sheet in, and lets a downward swipe dismiss it. An `entering` animation would keep the frame
 * that the sheet had at mount, before its picker or data arrived.
 */
export function useSheetMotion(onDismiss: () => void): { gesture: PanGesture; motionStyle: AnimatedStyle<ViewStyle> } {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => offset.set(withTiming(0, { duration: ENTER_DURATION_MS })), [offset]);
  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) onDismiss();
    });
  return { gesture, motionStyle };
}
