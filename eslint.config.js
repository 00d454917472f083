const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Production code must not import from dev/, test/ or e2e/.',
};
const USER_INTERFACE_IMPORTS = {
  regex: '^(react|react-native|expo)($|[-/])|/(components|hooks|screens|state)/',
  message: 'src/tracking runs headless and under Node, so it must not import React or Expo.',
};

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'src/api/schema.d.ts', 'test-results/'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['index.ts', 'app/**', 'src/**', 'modules/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ['src/tracking/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, USER_INTERFACE_IMPORTS] },
      ],
    },
  },
]);
