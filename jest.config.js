const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** These packages resolve to ES modules or JSX under the phone presets. */
const UNTRANSPILED_PACKAGES = ['react-redux', '@reduxjs/toolkit', 'immer', 'nativewind'];

function createNodeProject(displayName, testMatch) {
  return { displayName, testMatch, moduleNameMapper, testEnvironment: 'node' };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/screen-setup.ts'],
    moduleNameMapper,
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

// A zone behind UTC makes the tests fail if an export uses the UTC day in place of the local day.
process.env.TZ = 'America/New_York';

module.exports = {
  // The first screen test of each worker transforms every route.
  testTimeout: 300_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/src/**/*.test.ts']),
    createNodeProject('proof', ['<rootDir>/test/proof/*.test.ts']),
    createNodeProject('datasets', ['<rootDir>/test/datasets/*.test.ts']),
    createNodeProject('native-config', ['<rootDir>/plugins/*.test.ts']),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
