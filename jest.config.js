const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

/** Packages that ship untranspiled code or ES modules. Each name is a prefix. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@sentry/react-native',
  'standard-navigation',
  'lucide-react-native',
  'victory',
  'd3-',
  'internmap',
  'nanoid',
];

const commonConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dev/build', '<rootDir>/server/.venv'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    testMatch: ['<rootDir>/{tests/screens,src/api,src/store,src/components}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test.' : '.ios.test.'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/{tests/node,src/data,dev}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
