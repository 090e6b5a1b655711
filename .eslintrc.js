const SERVER_LAYER_ZONES = require('./server/layers.cjs');

const TEST_FILES = ['**/*.test.js'];

// Hermes lacks these, although the preview and Jest have them.
const HERMES_RESTRICTIONS = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const NUMBER_FORMAT_RESTRICTIONS = [
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
  'CallExpression[callee.property.name="formatToParts"][callee.object.callee.property.name="NumberFormat"]',
].map((selector) => ({ selector, message: 'Intl.NumberFormat lacks it in Hermes on iOS.' }));

const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: './dev' },
  { target: './server/src', from: './server/dev' },
  ...SERVER_LAYER_ZONES,
  { target: ['./src', './index.js'], from: './server', except: ['./src/domain'] },
  { target: './server/src/domain', from: './server', except: ['./src/domain'] },
  { target: ['./src/components', './src/theme', './src/utils'], from: './src/features' },
  { target: ['./src/theme', './src/utils'], from: './src/components' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['build/', 'coverage/', 'src/api/generated/', '!.*.js'],
  rules: {
    'no-console': 'error',
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**', 'server/src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
        'no-restricted-syntax': ['error', ...NUMBER_FORMAT_RESTRICTIONS],
        'no-restricted-globals': ['error', '__DEV__', 'structuredClone'],
      },
    },
    {
      // Production installs no devDependencies.
      files: ['server/src/**', 'server/migrations/**', 'server/scripts/**', 'server/knexfile.js'],
      excludedFiles: TEST_FILES,
      rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
    },
    { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
    { files: ['server/**', 'e2e/**', 'scripts/**', 'bench/**', '*.mjs'], env: { node: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    { files: ['dev/preview/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: ['e2e/**', 'server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    {
      files: ['scripts/**', 'bench/**', 'dev/**', 'server/dev/**', 'server/bench/**'],
      rules: { 'no-console': 'off' },
    },
  ],
};
