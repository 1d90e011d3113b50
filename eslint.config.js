import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/tests/**', '**/testing/**', 'e2e/**'];
const SERVER_CODE = ['node:*', '@flipwright/server*', '**/server/src/**'];
const APP_LAYERS = ['platform', 'api', 'ui', 'features', 'shell', 'app'];
const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const missingOnHermes = [
  ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((entry) => ({ ...entry, message: "Hermes, the phone's engine, may lack it." }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'app/ios/', 'app/android/']),
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['app/**'], extends: [tseslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 300 }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(
        'core is pure rules: no I/O, and nothing from the app or the server.',
        'node:*',
        'react*',
        '@flipwright/*',
        '**/server/**',
        '**/app/**',
      ),
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        { object: 'Date', property: 'now', message: 'core has no clock.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports('The app reaches the server only through the API.', ...SERVER_CODE),
      'no-restricted-properties': ['error', ...missingOnHermes],
    },
  },
  ...APP_LAYERS.slice(0, -1).map((layer, index) => ({
    files: [`app/src/${layer}/**`],
    ignores: TESTS,
    rules: forbidImports(
      `Imports run one way, and never to the server: ${APP_LAYERS.toReversed().join(' → ')}.`,
      ...SERVER_CODE,
      ...APP_LAYERS.slice(index + 1).flatMap((above) => [`@/${above}`, `../**/${above}`]),
    ),
  })),
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: forbidImports(
      'The server does not depend on the app or on tests.',
      '@flipwright/app*',
      '**/app/src/**',
      '**/testing/*',
    ),
  },
  // Numeric loops over typed arrays, where a checked lookup halves the speed.
  { files: ['core/src/valuation/model/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
