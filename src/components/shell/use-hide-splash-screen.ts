import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has rendered. */
export function useHideSplashScreen(): void {
  useEffect(() => hide(), []);
}
