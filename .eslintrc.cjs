// Imports run one way: a layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['controls', 'hooks', 'context'],
  ['store', 'controllers'],
  ['api'],
];

const folders = (names, message) => ({
  group: names.flatMap(name => [`./**/${name}/**`, `../**/${name}/**`]),
  message,
});
const noTooling = folders(
  ['dev', 'test', 'bench'],
  'The release must work with dev/, test/ and bench/ deleted.',
);
const noServer = folders(['server'], 'The app reaches the server by api/.');
const noDevice = folders(['device'], 'Only entry points import adapters.');
const noApp = folders(['src'], 'Code shared with the app lives in domain/.');
const noRemote = {
  group: ['/firebase', '/tus-js-client'],
  message: 'Only src/api talks to Firebase and tus.',
};
const noReact = {
  group: ['/react', '/react-native', '/react-redux'],
  message: 'This layer runs without React.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }],
});

const layerOverrides = LAYERS.map((names, depth) => ({
  files: names.map(name => `src/${name}/**`),
  rules: forbid(
    folders(
      ['server', 'device', ...LAYERS.slice(0, depth).flat()],
      'Imports run one way: see docs/architecture.md.',
    ),
    ...(names.includes('api') ? [] : [noRemote]),
    ...(names.includes('api') || names.includes('store') ? [noReact] : []),
  ),
}));

const notInHermes = { message: 'Hermes, the phone’s engine, lacks this.' };

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.*.cjs', '!.*.js', 'build/', 'dist/', 'android/', 'ios/'],
  env: { es2022: true },
  rules: {
    'no-empty': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    { files: ['index.js'], rules: forbid(noServer) },
    { files: ['src/**'], rules: forbid(noServer, noDevice, noRemote) },
    ...layerOverrides,
    { files: ['domain/**'], rules: forbid(noApp, noServer, noRemote, noReact) },
    { files: ['server/**'], rules: forbid(noApp) },
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', ...notInHermes },
          { name: 'TextDecoder', ...notInHermes },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', ...notInHermes },
          { object: 'Object', property: 'groupBy', ...notInHermes },
          { object: 'Map', property: 'groupBy', ...notInHermes },
        ],
      },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.cjs'],
      env: { node: true },
    },
    { files: ['dev/preview/**', 'dev/screenshots/**'], env: { browser: true } },
    {
      files: ['test/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          {
            assertFunctionNames: [
              'expect*',
              '*.expect*',
              'assert*',
              'fc.assert',
            ],
          },
        ],
      },
    },
  ],
};
