import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../ui/theme';

const HEADER_HEIGHT = 72;

/**
 * Routes in the `(modal)` group slide up and are swiped down. They are still cards of the one stack:
 * a native modal would sit above the lock screen and the app's sheets.
 */
export function useStackOptions(): (props: { route: { name: string } }) => NativeStackNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    ...(route.name.startsWith('(modal)/') && {
      animation: 'slide_from_bottom',
      gestureDirection: 'vertical',
      // Without a limit, a drag anywhere on the screen, a slider's included, could start the dismissal.
      gestureResponseDistance: { bottom: insets.top + HEADER_HEIGHT },
    }),
    ...(isMotionReduced && { animation: 'fade' }),
  });
}
