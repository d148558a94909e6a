const base = require('./test/jest.base');

module.exports = {
  testTimeout: 60_000,
  // Jest keeps some memory of every file, which adds up when one process runs them all.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...base,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/lan/'],
      setupFilesAfterEnv: ['<rootDir>/test/screens.setup.js'],
    },
    {
      ...base,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/lan/'],
    },
  ],
};
