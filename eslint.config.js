const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const UI_LAYERS = ['./src/screens', './src/navigation', './src/components', './src/theme'];

const importZones = [
  { target: ['./src', './server', './index.ts'], from: ['./dev', './tests'] },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./core'] },
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/services', from: './src', except: ['./core', './services'] },
  { target: './src/storage', from: './src', except: ['./core', './storage'] },
  { target: './src/state', from: UI_LAYERS },
  { target: ['./src/components', './src/theme'], from: './src/screens' },
];

const barrelImports = [
  { name: '@expo/vector-icons', message: 'The root bundles every icon font. Use Icon.' },
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'The root bundles every function. Import date-fns/<name>.',
  },
];

const hermesMessage = 'Hermes does not implement this API.';

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every dependency to report what tsc already reports.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            { regex: '^@?(react|expo|zustand)', message: 'src/core is plain TypeScript.' },
            { regex: '^@/', message: 'src/core uses relative imports; the server shares it.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
