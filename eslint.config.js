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
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '@test/*'] }],
    },
  },
  {
    files: ['src/**', 'dev/**', 'packages/*/src/**'],
    ignores: [
      ...TEST_FILES,
      '**/*.web.*',
      // Imported only by .web files.
      '**/{attach-web-canvas,load-canvaskit,webgl-graphics,indexed-db-*}.ts',
      '**/tv-window.tsx',
    ],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from dev/.' },
        ...[
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
          'indexedDB',
          'crypto',
          'Buffer',
        ].map((name) => ({ name, message: 'Not available on phones. Use a .web file.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { property: 'throwIfAborted' },
          { object: 'Array', property: 'fromAsync' },
          ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((entry) => ({ ...entry, message: 'React Native does not guarantee it.' })),
      ],
    },
  },
]);
