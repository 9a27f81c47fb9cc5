const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const includeMtsFiles = (config) =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config;

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    'src/lib/api/schema.d.ts',
  ]),
  expoConfig.map(includeMtsFiles),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from dev/.' },
      ],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '@test/*'] }],
    },
  },
]);
