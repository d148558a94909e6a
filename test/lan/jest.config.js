const base = require('../jest.base');

module.exports = {
  // A run has one phone, so its files take turns.
  maxWorkers: 1,
  testTimeout: 180_000,
  projects: [
    {
      ...base,
      displayName: 'lan screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/lan/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/screens.setup.js'],
    },
    {
      ...base,
      displayName: 'lan',
      testMatch: ['<rootDir>/test/lan/**/*.test.ts'],
    },
  ],
};
