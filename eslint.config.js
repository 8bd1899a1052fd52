const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'views',
  'components',
  'helpers',
  'store',
  'services',
  'recognition',
  'dictionary',
];
const PLAIN_TYPESCRIPT_LAYERS = ['recognition', 'dictionary'];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'tests'];

const restrictImports = (directory, forbiddenDirectories) => ({
  files: [`${directory}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
            message: 'See "Import direction" in docs/architecture.md.',
          },
          ...(PLAIN_TYPESCRIPT_LAYERS.includes(directory)
            ? [{regex: '^react', message: `${directory}/ is plain TypeScript.`}]
            : []),
        ],
      },
    ],
  },
});

module.exports = [
  {ignores: ['android/', 'ios/', 'vendor/', 'output/', 'dictionary/data/']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {'@typescript-eslint/no-explicit-any': 'error', curly: 'error'},
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(layer, [
      ...LAYERS.slice(0, index),
      'native',
      'modules',
      ...TOOLING_DIRECTORIES,
    ]),
  ),
  restrictImports('native', [
    ...LAYERS.slice(0, LAYERS.indexOf('services')),
    ...TOOLING_DIRECTORIES,
  ]),
];
