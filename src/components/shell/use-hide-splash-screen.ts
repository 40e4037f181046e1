import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has rendered with `isReady`. */
export function useHideSplashScreen(isReady = true): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
