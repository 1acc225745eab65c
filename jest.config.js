const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES =
  '.*react-native.*|@react-navigation|expo.*|@expo.*|@shopify|@gorhom|@noble|standard-navigation';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(ios|android|output)/'],
  transformIgnorePatterns: [`/node_modules/(?!(?:${TRANSFORMED_PACKAGES})/)`],
};

function createNodeProject(displayName, testMatch, options) {
  return {
    ...shared,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': 'babel-jest' },
    ...options,
  };
}

function createPhoneProject(displayName, { watchPlugins: _watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    ...shared,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeLibraries.tsx', '<rootDir>/test/setup/stopApps.ts'],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';
const DEVICE_SERVICE_TESTS = '<rootDir>/src/services/**/*.test.ts?(x)';

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('domain', ['<rootDir>/src/(domain|i18n|theme)/**/*.test.ts']),
    createNodeProject(
      'app',
      ['<rootDir>/src/(commands|db|runtime|store|sync)/**/*.test.ts', '<rootDir>/test/integration/**/*.test.ts'],
      {
        setupFilesAfterEnv: ['<rootDir>/test/setup/stopApps.ts'],
      },
    ),
    createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/server/**/*.test.ts']),
    createPhoneProject('ios', iosPreset, [ACCEPTANCE_TESTS, DEVICE_SERVICE_TESTS, '<rootDir>/src/**/*.test.tsx']),
    createPhoneProject('android', androidPreset, [ACCEPTANCE_TESTS, DEVICE_SERVICE_TESTS]),
  ],
};
