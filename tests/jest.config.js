const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  rootDir: '..',
  roots: ['<rootDir>/tests/app', '<rootDir>/packages/mobile', '<rootDir>/dev'],
  testMatch: ['<rootDir>/tests/app/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/tests/app/support/environment.js',
  globalSetup: '<rootDir>/tests/app/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/app/support/globalTeardown.ts',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/app/support/nativeMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/lifecycle.ts'],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ...otherIgnorePatterns,
  ],
  // Each worker renders the whole app, and shares the CPU with the server and PostgreSQL.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '1GB',
  testTimeout: 600_000,
};
