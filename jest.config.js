const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Screen tests make real requests, which needs the Node builds.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^ws$': '<rootDir>/node_modules/ws/index.js',
  },
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
