import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { expoAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

function authenticateWithResult(level: SecurityLevel, result: object) {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(authenticateAsync).mockReset().mockResolvedValue(result);
  return expoAuthenticator.authenticateOwner('Unlock');
}

test('a phone with a passcode and no biometrics falls back to the passcode', async () => {
  expect(await authenticateWithResult(SecurityLevel.SECRET, { success: true })).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: false }),
  );
});

test('a phone without a passcode is unavailable and shows no prompt', async () => {
  expect(await authenticateWithResult(SecurityLevel.NONE, { success: true })).toBe('unavailable');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['passcode_not_set', 'ios'],
  ['not_enrolled', 'android'],
])('error %s means unavailable on %s only', async (error, platform) => {
  const result = await authenticateWithResult(SecurityLevel.SECRET, { success: false, error });

  expect(result).toBe(Platform.OS === platform ? 'unavailable' : 'failure');
});

test.each(['user_cancel', 'system_cancel', 'app_cancel', 'lockout', 'not_available', 'unknown: -1004'])(
  'error %s is a failure',
  async (error) => {
    expect(await authenticateWithResult(SecurityLevel.BIOMETRIC_STRONG, { success: false, error })).toBe('failure');
  },
);
