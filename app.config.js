const path = require('node:path');
const blockedPermissions = require('./plugins/blocked-permissions');
const createPrivacyManifest = require('./plugins/privacy-manifest');

const LIGHT_BACKGROUND = '#F7F3EE';
const DARK_BACKGROUND = '#111918';
const PRIMARY_COLOR = '#1F5F5B';
const FACE_ID_PERMISSION = 'Lulltide uses Face ID to unlock your entries when app lock is on.';

/** Expo sets NODE_ENV while it bundles for release. A bundle from `dev/` is never a release. */
function isReleaseBuild(projectRoot) {
  const isProduction = process.env.EAS_BUILD_PROFILE === 'production' || process.env.NODE_ENV === 'production';
  return isProduction && path.resolve(projectRoot) !== path.join(__dirname, 'dev');
}

function assertHttpsCatalogUrl(url = '') {
  if (URL.canParse(url) && new URL(url).protocol === 'https:') return;
  throw new Error(`A release build needs an https URL in EXPO_PUBLIC_CATALOG_URL, but its value is "${url}"`);
}

/** @param {import('expo/config').ConfigContext} context @returns {import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // `dev/` is a second project root that shares this configuration, and Expo resolves paths from the root in use.
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const isRelease = isReleaseBuild(projectRoot);
  if (isRelease) assertHttpsCatalogUrl(process.env.EXPO_PUBLIC_CATALOG_URL);

  return {
    name: 'Lulltide',
    slug: 'lulltide',
    scheme: 'lulltide',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: 'app.lulltide',
      // The app uses only the system's HTTPS and keychain.
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease } },
      privacyManifests: createPrivacyManifest({ reportsCrashes: Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN) }),
    },
    android: {
      package: 'app.lulltide',
      allowBackup: false,
      blockedPermissions,
      // The predictive gesture bypasses the back handlers of sheets and the lock screen.
      predictiveBackGestureEnabled: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
        backgroundColor: LIGHT_BACKGROUND,
      },
    },
    plugins: [
      resolvePath('plugins/with-data-extraction-rules.js'),
      resolvePath('plugins/without-push-entitlement.js'),
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: PRIMARY_COLOR }],
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
  };
};
