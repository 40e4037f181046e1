import { findNativeProblems, readNativeConfiguration, type NativeConfiguration } from './native-configuration';

let releaseConfiguration: NativeConfiguration;

beforeAll(async () => {
  releaseConfiguration = await readNativeConfiguration();
});

const getApplication = ({ androidManifest }: NativeConfiguration) => androidManifest.manifest.application[0].$;

test('the release configuration has no problem', () => {
  expect(findNativeProblems(releaseConfiguration)).toEqual([]);
});

test.each<[string, (configuration: NativeConfiguration) => unknown]>([
  ['aps-environment', ({ entitlements }) => (entitlements['aps-environment'] = 'production')],
  ['NSCameraUsageDescription', ({ infoPlist }) => (infoPlist.NSCameraUsageDescription = 'Photos')],
  ['must name app lock', ({ infoPlist }) => (infoPlist.NSFaceIDUsageDescription = 'Allow Face ID')],
  ['NSAppTransportSecurity', ({ infoPlist }) => (infoPlist.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true })],
  ['ITSAppUsesNonExemptEncryption', ({ infoPlist }) => delete infoPlist.ITSAppUsesNonExemptEncryption],
  ['UIBackgroundModes', ({ infoPlist }) => (infoPlist.UIBackgroundModes = ['audio'])],
  ['UIFileSharingEnabled', ({ infoPlist }) => (infoPlist.UIFileSharingEnabled = true)],
  ['NSPrivacyTracking', (configuration) => (configuration.declaresNoTracking = false)],
  ['allowBackup', (configuration) => (getApplication(configuration)['android:allowBackup'] = 'true')],
  ['dataExtractionRules', (configuration) => delete getApplication(configuration)['android:dataExtractionRules']],
  ['OnBackInvoked', (configuration) => delete getApplication(configuration)['android:enableOnBackInvokedCallback']],
  ['CleartextTraffic', (configuration) => (getApplication(configuration)['android:usesCleartextTraffic'] = 'true')],
  ['cloud-backup', ({ extractionRules }) => extractionRules['cloud-backup'][0].exclude.shift()],
  ['device-transfer', ({ extractionRules }) => delete extractionRules['device-transfer']],
  ['CAMERA', ({ libraryPermissions }) => libraryPermissions.push('android.permission.CAMERA')],
  ['READ_MEDIA_IMAGES', ({ androidManifest }) => (androidManifest.manifest['uses-permission'] = [])],
])('a violation is reported with "%s"', (expectedText, changeConfiguration) => {
  const configuration = structuredClone(releaseConfiguration);

  changeConfiguration(configuration);

  expect(findNativeProblems(configuration)).toEqual([expect.stringContaining(expectedText)]);
});
