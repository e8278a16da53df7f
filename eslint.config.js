import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const FEATURES = ['account', 'activity', 'auth', 'explore', 'favourites', 'map', 'organiser'];
const TEST_FILES = ['**/*.test.js', 'functions/testing/**', 'dev/testing/**', 'dev/flows/**'];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'toWellFormed' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Promise', property: 'withResolvers' },
      { object: 'crypto', property: 'randomUUID' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'DisplayNames' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/*.generated.js']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      // This resolver, which eslint-config-expo installs, reads the `exports` of package.json.
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      complexity: ['warn', { max: 10, variant: 'modified' }],
      'max-depth': ['warn', 4],
      'max-lines': ['warn', 300],
      'max-lines-per-function': ['warn', 120],
      'no-console': ['warn', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'warn',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'app', from: 'dev' },
            { target: 'app', from: 'functions', except: ['./src/domain/index.js'] },
            { target: 'functions', from: ['app', 'dev'] },
            { target: 'functions/src/domain', from: 'functions', except: ['./src/domain'] },
            {
              target: 'app/common',
              from: [...FEATURES, 'navigation'].map((directory) => `app/${directory}`),
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**'],
    rules: {
      ...hermesRules,
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|Image|ScrollView|Slider|Switch)$/] > JSXAttribute[name.name=/^aria-/]`,
          message: 'On a phone this component ignores aria-* props. Use its accessibility* props.',
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Move this code to dev/.' }],
    },
  },
  {
    files: ['functions/src/domain/**'],
    rules: {
      ...hermesRules,
      ...restrictImports(
        '^(react|expo|firebase|node:)',
        'domain/ runs on the server and the phone.',
      ),
    },
  },
  {
    files: ['*.{js,cjs}', '**/*.config.{js,cjs}', 'functions/**', 'dev/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/{bench,branding,places,screenshots,scripts,tiles}/**', 'functions/**/cli.js'],
    rules: { 'no-console': 'off' },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    languageOptions: {
      globals: { ...globals.node, importInNode: 'readonly', setTimeZone: 'readonly' },
    },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
]);
