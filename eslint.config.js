import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports point down this list. Folders on one row don't import each other either. */
const LAYERS = [
  ['dev', 'test', 'bench'],
  ['app', 'server'],
  ['packages/contract'],
  ['packages/tarot', 'packages/face-check'],
  ['packages/saju'],
];

const zones = LAYERS.slice(1).flatMap((row, index) =>
  row.map((target) => ({
    target,
    from: LAYERS.slice(0, index + 2)
      .flat()
      .filter((folder) => folder !== target),
  })),
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results', 'screenshots']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 320, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['app/**/*.{ts,tsx}', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{app,dev}/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off', 'max-lines': 'off' } },
);
