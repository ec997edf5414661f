import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['apps/*/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];
const RUNS_ON_THE_PHONE = ['apps/mobile/src/**', 'packages/*/src/**'];
const REACT = ['react', 'react-*', 'expo', 'expo-*'];

function mayNotImport(folder, group) {
  const patterns = [
    { group, message: 'Imports point one way: apps/mobile → packages/sync → packages/shared ← apps/api.' },
    { regex: '^\\..*/(api|mobile|shared|sync)/src', message: 'Import another workspace by its package name.' },
  ];
  return { files: [`${folder}/src/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'data/', 'test-results/', 'apps/mobile/{android,ios}/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // The compiler and the bundlers resolve every import; these rules would do it again, slowly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: RUNS_ON_THE_PHONE,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
      ],
    },
  },
  { files: ['apps/mobile/test/phone/**'], languageOptions: { globals: globals.jest } },
  mayNotImport('packages/shared', ['@fleetlog/*', 'node:*', 'axios', ...REACT]),
  mayNotImport('packages/sync', ['@fleetlog/api', '@fleetlog/mobile', 'node:*', ...REACT]),
  mayNotImport('apps/api', ['@fleetlog/sync', '@fleetlog/mobile', ...REACT]),
  mayNotImport('apps/mobile', ['@fleetlog/api', 'node:*']),
]);
