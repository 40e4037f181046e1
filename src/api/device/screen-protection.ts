import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenProtection {
  /** Hides the app's content in the app switcher. */
  setProtection(isEnabled: boolean): Promise<void>;
}

export const expoScreenProtection: ScreenProtection = {
  setProtection: (isEnabled) => (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};
