import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UNTYPED = ['**/*.{js,mjs,cjs}', '**/*.{test,spec}.{ts,tsx}', '**/test/**', '**/*.config.ts'];

/** The workspace packages that each folder may import. Imports run one way, towards `domain`. */
const ALLOWED_IMPORTS = {
  'packages/presets': [],
  'packages/domain': [],
  'packages/contract': ['domain'],
  'packages/locales': ['domain'],
  'packages/drawing': ['domain', 'presets'],
  'packages/client': ['domain', 'contract'],
  'packages/web-ui': ['domain', 'presets', 'drawing'],
  'packages/documents': ['domain', 'presets', 'drawing', 'contract', 'locales'],
  'services/*': ['domain', 'presets', 'drawing', 'contract', 'locales', 'documents'],
  'apps/*': [
    'domain',
    'presets',
    'drawing',
    'contract',
    'locales',
    'documents',
    'client',
    'web-ui',
  ],
};

const importDirection = Object.entries(ALLOWED_IMPORTS).map(([folder, allowed]) => ({
  files: [`${folder}/src/**`],
  ignores: UNTYPED,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: ['@windoor/*', ...allowed.map((name) => `!@windoor/${name}`)],
            message: 'Imports run one way: apps and services, then packages, then domain.',
          },
          { regex: '^@windoor/client/testing', message: 'Stand-ins are for tests only.' },
          { regex: '^(\\.\\./)+(apps|services|packages)/', message: 'Import a package by name.' },
        ],
      },
    ],
  },
}));

const MISSING_IN_HERMES = 'Hermes lacks this, so it would crash on a phone.';

const phoneRuntime = {
  files: ['apps/store-app/src/**', 'packages/*/src/**'],
  ignores: UNTYPED,
  rules: {
    'no-restricted-globals': ['error', { name: 'Iterator', message: MISSING_IN_HERMES }],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: MISSING_IN_HERMES },
      { property: 'groupBy', message: MISSING_IN_HERMES },
      { property: 'formatToParts', message: MISSING_IN_HERMES },
    ],
  },
};

export const windoorConfig = (tsconfigRootDir) =>
  defineConfig(
    globalIgnores(['**/{dist,out,.next,.expo,.turbo,test-results}/', 'data/', '**/*-env.d.ts']),
    js.configs.recommended,
    tseslint.configs.strictTypeChecked,
    {
      languageOptions: { parserOptions: { projectService: true, tsconfigRootDir } },
      rules: {
        eqeqeq: ['error', 'smart'],
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-confusing-void-expression': 'off',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
        '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      },
    },
    { files: ['{apps,packages}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
    importDirection,
    phoneRuntime,
    {
      files: UNTYPED,
      extends: [tseslint.configs.disableTypeChecked],
      languageOptions: { globals: globals.node },
    },
  );
