import * as LocalAuthentication from 'expo-local-authentication';

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
}

export const expoAuthenticator: Authenticator = {
  async authenticateOwner(promptMessage) {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'unavailable';
    const result = await LocalAuthentication.authenticateAsync({ promptMessage });
    return result.success ? 'success' : 'failure';
  },
};
