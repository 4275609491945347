import expo from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];
const MISSING_IN_HERMES = 'Hermes lacks it, and browser tests will not notice.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.*',
    'app/ios/',
    'app/android/',
    'data/',
    'test-results/',
  ]),
  {files: ['app/**'], extends: [expo]},
  {extends: [typescript.configs.recommended], ignores: ['app/**']},
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'@typescript-eslint': typescript.plugin},
    rules: {
      '@typescript-eslint/no-shadow': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-control-regex': 'error',
    },
  },
  {
    files: ['app/**'],
    // tsc resolves imports, and knows the `src/` alias.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {name: 'Iterator', message: MISSING_IN_HERMES},
        {name: 'crypto', message: MISSING_IN_HERMES},
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'ListFormat'},
          {object: 'Intl', property: 'DisplayNames'},
        ].map(banned => ({...banned, message: MISSING_IN_HERMES})),
      ],
    },
  },
  {
    files: [...TESTS, '**/*.{js,mjs,cjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
  },
);
