/** Apple's reason codes for the APIs that React Native and the Expo modules call, by API category. */
const REASONS_BY_API_CATEGORY = {
  // Files in the app's container, and a file that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // The check for free space before a download.
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const CRASH_DATA = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
};

/** Returns the content of the iOS privacy manifest. @param {{ reportsCrashes: boolean }} options */
module.exports = function createPrivacyManifest({ reportsCrashes }) {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: reportsCrashes ? [CRASH_DATA] : [],
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
};
