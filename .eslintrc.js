const { readdirSync } = require('node:fs');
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

const FREEZE_RESTRICTION = {
  selector: 'Identifier[name=/^(freezeOnBlur|enableFreeze)$/]',
  message: 'A frozen tab can stay on the wrong screen (react-native-screens#4518).',
};

const SWALLOWED_ERROR_RESTRICTION = {
  selector: 'CallExpression[callee.property.name="catch"] > :function[body.body.length=0]',
  message: 'Pass the error to services.reportError.',
};

const NUMBER_FORMAT_RESTRICTIONS = [
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
  'CallExpression[callee.property.name="formatToParts"][callee.object.callee.property.name="NumberFormat"]',
].map((selector) => ({ selector, message: 'Intl.NumberFormat lacks it in Hermes on iOS.' }));

// Hermes keeps the UTC offset that it saw at launch, so its local time is wrong after a flight.
const LOCAL_ZONE_RESTRICTIONS = [
  'CallExpression > MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$/]',
  'MemberExpression[property.name=/^(getTimezoneOffset|toDateString|toTimeString)$/]',
  'MemberExpression[object.callee.name="Date"][property.name=/^to(Locale)?String$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
  'NewExpression[callee.name="Date"] > TemplateLiteral[quasis.1.value.raw=/^T/]' +
    ':not(:has(TemplateElement[tail=true][value.raw=/Z$/]))',
  'CallExpression[callee.name=/^(Date|moment)$/]',
  'MemberExpression[object.name="moment"][property.name="unix"]',
  'CallExpression[callee.property.name="local"]',
].map((selector) => ({
  selector,
  message: "JavaScript's local zone goes stale. Use UTC, or pass the zone of useTimeFormat.",
}));

// The app's layers, lowest first. A directory may import only those listed before it.
const APP_LAYERS = [
  'api',
  'store',
  'utils',
  'theme',
  'components',
  'hooks',
  'forms',
  'features/auth',
  'features/family',
  'features/subscription',
  'features/ai',
  'features/venue',
  'features/tournaments',
  'features/expenses',
  'features/sharedCosts',
  'features/players',
  'features/entry',
  'features/checklist',
  'features/travel',
  'features/matches',
  'features/withdrawal',
  'features/reminders',
  'features/college',
  'features/results',
  'features/meals',
  'features/calendar',
  'features/assistant',
  'features/season',
  'features/spreadsheets',
  'features/settings',
  'features/tournamentForm',
  'features/tournamentDetail',
  'features/tournamentList',
  'features/more',
  'features/sync',
  'navigation',
];

const unlistedFeature = readdirSync(`${__dirname}/src/features`, { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !APP_LAYERS.includes(`features/${entry.name}`),
);
if (unlistedFeature) {
  throw new Error(`APP_LAYERS must list features/${unlistedFeature.name}`);
}

const APP_LAYER_ZONES = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `${layer} may import only what precedes it in APP_LAYERS.`,
}));

// These read the zone rules of Node, the phone or PostgreSQL, whose versions differ from the app's.
const ZONE_RULE_RESTRICTIONS = [
  'MemberExpression[object.name="Intl"][property.name="DateTimeFormat"]',
  'MemberExpression[property.name=/^toLocale(Date|Time)String$/]',
  'CallExpression[callee.property.name="toLocaleString"] Property[key.name="timeZone"]',
  'ImportSpecifier[imported.name="IANAZone"]',
  'ImportDeclaration[source.value=/^moment-timezone/]',
  'CallExpression[callee.property.name="setZone"]:not([arguments.0.callee.name="getZone"])',
  'CallExpression[callee.object.name="DateTime"] > ObjectExpression > Property[key.name="zone"]' +
    ':not([value.callee.name="getZone"], [value.property.name="zone"], [value.value="utc"])',
  'Literal[value=/\\bat time zone/i]',
  'TemplateElement[value.raw=/\\bat time zone/i]',
].map((selector) => ({
  selector,
  message: 'Use domain/timezones.js, or pass luxon getZone(name) from server/src/timezones.js.',
}));

const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: './dev' },
  { target: './server/src', from: './server/dev' },
  ...SERVER_LAYER_ZONES,
  { target: ['./src', './index.js'], from: './server', except: ['./src/domain'] },
  { target: './server/src/domain', from: './server', except: ['./src/domain'] },
  ...APP_LAYER_ZONES,
  { target: './src/services', from: './src/features' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['build/', 'coverage/', 'generated/', '!.*.js'],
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
      files: ['server/src/**', 'server/dev/**', 'server/migrations/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-syntax': ['error', ...ZONE_RULE_RESTRICTIONS] },
    },
    {
      files: ['./index.js', 'src/**', 'server/src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
        'no-restricted-syntax': [
          'error',
          FREEZE_RESTRICTION,
          SWALLOWED_ERROR_RESTRICTION,
          ...NUMBER_FORMAT_RESTRICTIONS,
          ...LOCAL_ZONE_RESTRICTIONS,
          ...ZONE_RULE_RESTRICTIONS,
        ],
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
      files: [
        'scripts/**',
        'bench/**',
        'dev/**',
        'server/dev/**',
        'server/bench/**',
        'server/eval/**',
      ],
      rules: { 'no-console': 'off' },
    },
  ],
};
