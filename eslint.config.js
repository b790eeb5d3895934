const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{app,src,modules,dev}/**/*.{ts,tsx}'];

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/stores',
  'src/services',
  'src/data',
  'src/domain',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: ['src/platform', 'modules'] },
  { target: ['index.ts', 'app', 'src', 'modules'], from: ['dev', 'test', 'e2e'] },
];

module.exports = defineConfig([
  {
    ignores: ['output/', '**/.expo/', '**/.build/', 'ios/', 'android/', 'dev/ios/', 'dev/android/'],
  },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse each imported package, and tsc already checks the same things.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native renders no HTML, so an entity would appear literally in a string.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-floating-promises': ['error', { ignoreVoid: false }],
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/{domain,data,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react-native|react-navigation|expo)',
              message: 'domain, data and services must run in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
