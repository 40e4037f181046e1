import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';

/**
 * Covers its parent just after mounting, so that the second press of a double press cannot reach a
 * control that the first one revealed. Render it as the last child.
 */
export function DoublePressOverlay(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_PRESS_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  // A flattened view has no native counterpart to take the touch.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
