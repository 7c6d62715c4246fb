const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
};

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'react-error-boundary',
];

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createTimeZoneProject(timeZone) {
  return {
    ...commonOptions,
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: ['<rootDir>/test/unit/dates/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...commonOptions, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    ...['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Chicago'].map(createTimeZoneProject),
    ...['ios', 'android'].map(createPlatformProject),
  ],
};
