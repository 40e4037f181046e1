import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { expoScreenProtection } from './screen-protection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setProtection(%s) calls only the function of this platform', async (isEnabled, functionsByPlatform) => {
  await expoScreenProtection.setProtection(isEnabled);

  const calledFunctions = Object.entries(ScreenCapture).filter(([, value]) => value.mock?.calls.length > 0);
  expect(calledFunctions.map(([name]) => name)).toEqual([functionsByPlatform[Platform.OS]]);
});
