import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenProtection {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setProtection(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const expoScreenProtection: ScreenProtection = {
  setProtection(isEnabled) {
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  },
};
