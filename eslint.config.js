const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Product code must not import from dev/, test/ or e2e/.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME; the barrel adds 2.3 MB.',
};
const API_IMPORTS = {
  regex: '^@/apis/|/apis/',
  allowTypeImports: true,
  message: 'Screens and components reach the API through src/hooks.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|jotai|axios|@tanstack|@/(apis|components|hooks|screens|services|stores)/)',
  allowTypeImports: true,
  message: 'src/domain must not import React, the API client, stores or services.',
};

function restrictImports(files, ...patterns) {
  const allPatterns = [DEV_IMPORTS, ICON_BARREL_IMPORT, ...patterns];
  return {
    files,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['build', 'server', 'src/apis/generated', '**/.expo']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks the same facts, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
  {
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}']),
  restrictImports(['src/{screens,components}/**/*.{ts,tsx}'], API_IMPORTS),
  restrictImports(['src/domain/**/*.{ts,tsx}'], IMPURE_IMPORTS),
]);
