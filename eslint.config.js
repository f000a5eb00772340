const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** A layer imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'stores', 'api', 'services', 'locales'],
  ['lib', 'constants'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports go from app to features to components, stores, api and services, then lib.',
}));

const screenDirectories = ['(auth)', '(staff)'].flatMap((group) =>
  readdirSync(`${__dirname}/src/app/${group}`).map((name) => `./src/app/${group}/${name}`),
);
const screenZones = screenDirectories.map((directory) => ({
  target: directory,
  from: screenDirectories.filter((other) => other !== directory),
  message: 'Move what several screens share to src/features.',
}));

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/generated/', '**/dist/', '**/.expo/', '.output/', 'server/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'widget/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: './src/components', from: './src/api', message: 'Components call no API.' },
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
