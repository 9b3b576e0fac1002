import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import importSort from 'eslint-plugin-simple-import-sort'
import globals from 'globals'
import typescript from 'typescript-eslint'

import { importDirectionRule } from './eslint.layers.mjs'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'playwright*.config.ts']

/** React Native 0.85's hermesc does not keep such a literal across the await, and evaluates it to another value. */
const MISCOMPILED_AWAIT = {
  selector:
    ':matches(ConditionalExpression, LogicalExpression) > :matches(ArrayExpression, ObjectExpression) AwaitExpression',
  message: 'Hermes miscompiles an await inside a conditional array or object literal. Await into a variable first.',
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'vendor']),
  {
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'tsconfig.tools.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { layers: { rules: { 'import-direction': importDirectionRule } } },
    rules: {
      'layers/import-direction': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': ['error', MISCOMPILED_AWAIT],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  // Jest mock factories and the tools' configuration files are CommonJS.
  { files: ['**/*.{js,cjs}', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
)
