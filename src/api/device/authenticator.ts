import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
}

// On iOS, `not_enrolled` refers to biometrics only, and the phone may still have a passcode.
const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export const expoAuthenticator: Authenticator = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false, requireConfirmation: false });
    if (result.success) return 'success';
    return result.error === NO_PASSCODE_ERROR ? 'unavailable' : 'failure';
  },
};
