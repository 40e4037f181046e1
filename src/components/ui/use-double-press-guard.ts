import { useEffect, useRef } from 'react';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/constants/limits';

/** For a control that replaces another within one screen or sheet: ignores the second press of a double press. */
export function useDoublePressGuard<Arguments extends unknown[]>(
  onPress: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const acceptsPressesRef = useRef(false);
  useEffect(() => {
    const timeout = setTimeout(() => (acceptsPressesRef.current = true), DOUBLE_PRESS_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (...args) => {
    if (acceptsPressesRef.current) onPress(...args);
  };
}
