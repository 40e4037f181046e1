import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False while a tab has been preloaded but not yet visited. */
export function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}
