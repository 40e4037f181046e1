import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

export function useSwipeToDismiss(onDismiss: () => void): { gesture: PanGesture; dragStyle: AnimatedStyle<ViewStyle> } {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) onDismiss();
    });
  return { gesture, dragStyle };
}
