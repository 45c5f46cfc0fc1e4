import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';
import { importRules } from './scripts/lint/importRules.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**/*.{ts,tsx}'];
const HERMES_FILES = [
  '{packages/core,packages/ui,apps/mobile}/src/**/*.{ts,tsx}',
  'dev/{fakes,sampleCampaign}/**/*.{ts,tsx}',
];
const GLOBALS_MISSING_IN_HERMES = ['Buffer', 'crypto', 'document', 'localStorage', 'WebAssembly'];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'randomUUID'];

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.output,.wxt,.cache,android,ios}/', 'test-results/']),
  eslint.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { '@typescript-eslint/no-invalid-void-type': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures created by factory functions, and none of them reads `this`.
      '@typescript-eslint/unbound-method': 'off',
      // Adapters over synchronous APIs are async so that they reject instead of throwing.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{apps,packages/ui,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: 'Hermes lacks it.' })),
        { name: 'Intl', message: 'Hermes implements only part of Intl.' },
        { name: '__DEV__', message: 'Entry points pass development services in.' },
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['{apps/*,packages/core,packages/ui}/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/gameSystems/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(BinaryExpression, SwitchCase) > Literal[value=/^(dnd5e|pirateborg)$/]',
          message: 'Only code in a gameSystems directory compares a system id.',
        },
      ],
    },
  },
  importRules,
);
