import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['dist', 'test-results', 'app/.expo']),
  expo,
  {
    rules: {
      // The type checker and the bundlers resolve imports, and know the platform twins.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { ignores: ['app/src/**', 'core/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  forbid(['core/src/**'], ['node:*', 'react*', '@consolidation/*'], 'The core is pure.'),
  forbid(
    ['app/src/screens/**', 'app/src/components/**'],
    ['axios', '**/services/*Service'],
    'Go through a hook.',
  ),
]);
