import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../ui/theme';

/**
 * Routes in the `(modal)` group slide up and are swiped down. They are still cards of the one stack:
 * a native modal would sit above the lock screen and the app's sheets.
 */
export function useStackOptions(): (props: { route: { name: string } }) => NativeStackNavigationOptions {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    ...(route.name.startsWith('(modal)/') && { animation: 'slide_from_bottom', gestureDirection: 'vertical' }),
    ...(isMotionReduced && { animation: 'fade' }),
  });
}
