import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importRules from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { layerZones } from './scripts/lint/layers.js';

/** @param {string} files @param {string[]} group @param {string} message */
function forbidImports(files, group, message) {
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const SERVER = ['@dental/server', '**/server/**'];
const MOBILE = ['@dental/mobile', '**/mobile/**'];
const NO_LOOKBEHIND = {
  selector: String.raw`:matches(Literal[raw=/\(\?<[=!]/], TemplateElement[value.raw=/\(\?<[=!]/])`,
  message: 'Safari before 16.4 has no lookbehind, and would not open the app.',
};

export default defineConfig(
  globalIgnores([
    'dist',
    'data',
    'data-demo',
    '.cache',
    'mobile/.expo',
    'mobile/android',
    'mobile/ios',
    'mobile/expo-env.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/*.js', 'mobile/tests/**', 'mobile/**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      // The type checker covers these.
      'no-undef': 'off',
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'mobile/tests/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/src/**'],
    plugins: { import: importRules },
    settings: { 'import/resolver': { node: { extensions: ['.ts'] } } },
  },
  {
    files: ['server/src/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones() }] },
  },
  {
    files: ['core/src/**', 'mobile/**'],
    ignores: ['**/*.test.*', 'mobile/tests/**'],
    rules: { 'no-restricted-syntax': ['error', NO_LOOKBEHIND] },
  },
  {
    files: ['mobile/{app,components}/**'],
    ignores: ['mobile/components/ui/Tappable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        NO_LOOKBEHIND,
        {
          selector: 'JSXOpeningElement[name.name=/^(Pressable|Touchable)/]',
          message: 'Use Tappable, which counts a double tap once.',
        },
      ],
    },
  },
  forbidImports(
    'core/**',
    [...SERVER, ...MOBILE, 'node:*', 'react*', 'expo*'],
    'core does no I/O and knows neither side.',
  ),
  forbidImports('server/src/**', MOBILE, 'The server shares code with the app through core only.'),
  forbidImports(
    'mobile/{app,components}/**',
    [...SERVER, 'axios', '@/data/api', '@/data/use-api'],
    'Screens reach the server through the hooks in data/.',
  ),
  forbidImports(
    'mobile/components/cards/**',
    [...SERVER, 'axios', '@/data/*', 'expo-router'],
    'A card takes props, and its feature supplies them.',
  ),
  forbidImports(
    'mobile/{data,device,i18n}/**',
    SERVER,
    'The app shares code with the server through core only.',
  ),
);
