// A zone with clock changes and an offset from UTC exposes date bugs that UTC hides.
process.env.TZ = 'Europe/Prague';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@likashefqet',
  'gifted-charts-core',
  '@exodus/bytes',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

const nativeConfig = {
  ...sharedConfig,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
};

module.exports = {
  testTimeout: 120_000,
  // By default a two-core machine runs every suite in one process, whose memory grows with each suite.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
    },
    {
      ...nativeConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/test/acceptance/*.test.tsx', '**/src/device/**/*.test.ts?(x)'],
    },
  ],
};
