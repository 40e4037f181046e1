const path = require('node:path');

const LIGHT_BACKGROUND = '#F7F3EE';
const DARK_BACKGROUND = '#111918';

/** @param {import('expo/config').ConfigContext} context @returns {import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // `dev/` is a second project root that shares this configuration, and Expo resolves paths from the root in use.
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;

  return {
    name: 'Lulltide',
    slug: 'lulltide',
    scheme: 'lulltide',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: { bundleIdentifier: 'app.lulltide' },
    android: {
      package: 'app.lulltide',
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
        backgroundColor: LIGHT_BACKGROUND,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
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
