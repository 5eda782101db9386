const {availableParallelism} = require('node:os');

const support = '<rootDir>/__tests__/support/jest';

const checkEveryQuery =
  '<rootDir>/__tests__/support/indexes/checkEveryQuery.js';

// These publish ES modules, Flow or JSX, and leave compiling to the app.
const uncompiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
];

module.exports = {
  // Each worker has its own emulators, which need a core too.
  maxWorkers: Math.min(3, Math.max(1, Math.floor(availableParallelism() / 2))),
  // Each screen test leaves a whole app's modules behind in its worker.
  workerIdleMemoryLimit: '1GB',
  globalSetup: `${support}/globalSetup.ts`,
  globalTeardown: `${support}/globalTeardown.ts`,
  testTimeout: 90_000,
  projects: [
    {
      displayName: 'app',
      globals: {TEST_PROJECT_ID: 'demo-spotwell'},
      preset: '@react-native/jest-preset',
      testEnvironment: `${support}/phoneEnvironment.js`,
      testMatch: [
        '<rootDir>/__tests__/{acceptance,screens}/**/*.test.{ts,tsx}',
        '<rootDir>/src/**/*.test.tsx',
      ],
      resolver: `${support}/resolver.js`,
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!${uncompiledPackages.join('|')})`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        `${support}/freshConnections.js`,
        `${support}/webChannel.js`,
      ],
      setupFilesAfterEnv: [
        `${support}/nativeLibraries.js`,
        `${support}/compileAhead.js`,
        `${support}/testingLibrary.js`,
        `${support}/failOnConsole.js`,
        checkEveryQuery,
      ],
    },
    {
      displayName: 'node',
      // In a project of their own, these tests set off no triggers.
      globals: {TEST_PROJECT_ID: 'demo-spotwell-handlers'},
      testEnvironment: 'node',
      setupFilesAfterEnv: [checkEveryQuery],
      setupFiles: [`${support}/freshConnections.js`],
      testMatch: [
        '<rootDir>/__tests__/{functions,rules}/**/*.test.ts',
        '<rootDir>/{src,functions/src,dev}/**/*.test.ts',
      ],
    },
  ],
};
