const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['screens', 'keyboard', 'selection'],
  ['components', 'hooks'],
  ['contexts'],
  ['persistence', 'services'],
  ['domain'],
  ['constants', 'styles', 'locales'],
];
const ROOT_DIRECTORIES = LAYERS[1];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

function createZone(target, from) {
  return { target: `./src/${target}`, from };
}

const importZones = [
  ...LAYERS.slice(1).flatMap((layer, index) => {
    const upperDirectories = LAYERS.slice(0, index + 1).flat();
    return layer.map((target) =>
      createZone(
        target,
        upperDirectories.map((name) => `./src/${name}`),
      ),
    );
  }),
  ...ROOT_DIRECTORIES.map((target) =>
    createZone(
      target,
      ROOT_DIRECTORIES.filter((name) => name !== target).map((name) => `./src/${name}`),
    ),
  ),
  ...LAYERS.flat()
    .filter((name) => name !== 'services')
    .map((target) => createZone(target, './modules')),
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement it, although Node and Chromium do.';

module.exports = defineConfig([
  { ignores: ['android', 'dist', 'dev/dist-web', '**/.expo', 'src/generated', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // Data and roots load lazily through require, which Metro evaluates at the call.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**', 'test/support/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'DisplayNames', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          }),
        ),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Platform', property: 'OS', message: 'An entry point supplies each service.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['zustand'],
          patterns: ['react', 'react-*', 'expo', 'expo-*', '!zustand/vanilla'],
        },
      ],
    },
  },
  {
    files: ['src/keyboard/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert', 'Modal', 'TextInput'] }],
          patterns: [
            'expo-router',
            'react-native-reanimated',
            'react-native-gesture-handler',
            '@gorhom/bottom-sheet',
          ],
        },
      ],
    },
  },
]);
