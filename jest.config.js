// These ship as ES modules, or as source for Metro, so Babel has to read them.
const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@reduxjs',
  '@?firebase',
  'immer',
  'kdbush',
  'supercluster',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

const shared = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/cleanUp.js'],
};

export default {
  globalSetup: '<rootDir>/test/support/startBackEnd.js',
  globalTeardown: '<rootDir>/test/support/stopBackEnd.js',
  testTimeout: 300_000,
  // One file at a time: the Firestore emulator can fail a write that lands
  // just as any other client closes its listeners.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testRegex: 'test/(?!acceptance|screens|rules)[^/]+/.*\\.test\\.js$',
    },
    {
      ...shared,
      displayName: 'rules',
      testRegex: 'test/rules/.*\\.test\\.js$',
      setupFiles: ['<rootDir>/test/rules/ownProject.js'],
    },
    {
      ...shared,
      displayName: 'app',
      testRegex: 'test/(acceptance|screens)/.*\\.test\\.js$',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: [
        ...shared.setupFilesAfterEnv,
        '<rootDir>/test/support/listeners.js',
      ],
      resolver: '<rootDir>/test/support/resolver.cjs',
      setupFiles: [
        '@shopify/flash-list/jestSetup',
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/screenSetUp.js',
      ],
    },
  ],
};
