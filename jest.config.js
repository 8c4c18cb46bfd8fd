// A zone with daylight saving time and a negative offset exposes date faults
// that UTC hides. Node reads TZ once, so it cannot be set inside a test.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@native-html',
  '@fortawesome/react-native',
  '@dr.pogodin',
  '@notifee',
  'standard-navigation',
  'stringify-entities',
  'character-entities',
  'fractional-indexing',
  'uuid',
  'react-error-boundary',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.svg$': '<rootDir>/dev/testing/svgTransformer.js',
    '\\.(jpg|png|m4a)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

function createPhoneProject(platformName) {
  return {
    ...sharedConfig,
    displayName: platformName,
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    haste: {
      defaultPlatform: platformName,
      platforms: ['android', 'ios', 'native'],
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.js'],
    testMatch: ['**/*.test.jsx', '**/src/platform/**/*.test.js'],
  };
}

module.exports = {
  // The first test of a file also pays for Babel on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.js', '!**/src/platform/**'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
