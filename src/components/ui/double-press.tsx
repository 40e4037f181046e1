/** Keeps the second press of a double press from reaching a control that the first one revealed. */
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';

/** Whether `DOUBLE_PRESS_INTERVAL_MS` has passed since the caller mounted. */
function useAcceptsPresses(): boolean {
  const [acceptsPresses, setAcceptsPresses] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsPresses(true), DOUBLE_PRESS_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return acceptsPresses;
}

/** Takes every touch on its parent just after mounting. Render it as the last child. */
export function DoublePressOverlay(): ReactNode {
  // A flattened view has no native counterpart to take the touch.
  return !useAcceptsPresses() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Ignores `onPress` just after mounting, for a control that appears where another was pressed. */
export function useDoublePressGuard<Arguments extends unknown[]>(
  onPress: (...args: Arguments) => void,
): (...args: Arguments) => void {
  return useAcceptsPresses() ? onPress : () => undefined;
}
