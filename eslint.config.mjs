import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

/** A layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'reminders',
  'documents',
  'importer',
  'storage',
  'device',
  'theme',
  'i18n',
  'services',
  'models',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**/*.spec.ts'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports must point down the layer list in docs/architecture.md.',
}));

const NETWORK_MESSAGE = 'Foalio makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

function restrictProperties(object, properties, message) {
  return properties.map((property) => ({ ...(object && { object }), property, message }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: './tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // An async function without await turns a synchronous native throw into the rejection its interface promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/{screens,components,navigation}/**', from: './src/storage', message: 'Use a hook.' },
            {
              target: ['./src/!(device)/**', './src/*.tsx'],
              from: './src/device',
              message: 'Only entry files choose service implementations.',
            },
            { target: './src', from: ['./dev', './test'], message: 'The release must build without dev/ and test/.' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['Buffer', 'Worker', 'crypto', 'Temporal', 'window', 'document'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'expo/fetch', message: NETWORK_MESSAGE }],
          patterns: [{ group: ['node:*'], message: HERMES_MESSAGE }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties('globalThis', NETWORK_GLOBALS, NETWORK_MESSAGE),
        ...restrictProperties(
          null,
          [
            'downloadFileAsync',
            'createDownloadTask',
            'createUploadTask',
            'upload',
            'getExpoPushTokenAsync',
            'getDevicePushTokenAsync',
          ],
          NETWORK_MESSAGE,
        ),
        ...restrictProperties(
          null,
          ['toSorted', 'fromAsync', 'toBase64', 'fromBase64', 'formatToParts'],
          HERMES_MESSAGE,
        ),
        ...restrictProperties('Object', ['groupBy'], HERMES_MESSAGE),
        ...restrictProperties('Map', ['groupBy'], HERMES_MESSAGE),
        ...restrictProperties(
          'Intl',
          [
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Locale',
            'Segmenter',
            'supportedValuesOf',
          ],
          HERMES_MESSAGE,
        ),
        ...restrictProperties(null, ['localeCompare'], 'It is slow on Hermes. Use sortByName or compareDates.'),
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's matchers and requireActual are typed as any.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
