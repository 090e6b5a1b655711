const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@hookform',
  '@notifee',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// Every test runs as iOS. These also run as Android, because their subject reads `Platform`.
const PLATFORM_TESTS = [
  'src/App.test.js',
  'src/components/ConfirmDialog.test.js',
  'src/services/{DatePicker*,notifications,phoneServices,push}.test.js',
  'src/features/**/{CalendarFeedScreen,subscription,venue}.test.js',
].map((pattern) => `<rootDir>/${pattern}`);

// `lazy` loads a library's files on first use, as Metro does.
const createSwcTransformer = (parser) => [
  '@swc/jest',
  {
    jsc: { parser, transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false } },
    module: { lazy: { patterns: ['^\\.'] }, strictMode: false },
  },
];

// SWC compiles the libraries, which take Babel a minute. The preset's Babel compiles the app.
const TRANSFORMS = {
  'node_modules/.+\\.tsx?$': createSwcTransformer({ syntax: 'typescript', tsx: true }),
  'node_modules/.+\\.js$': createSwcTransformer({
    syntax: 'flow',
    all: true,
    components: true,
    enums: true,
    jsx: true,
  }),
};

const createProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/jest/setupMocks.js'],
  transform: TRANSFORMS,
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  modulePaths: ['<rootDir>/node_modules'],
});

module.exports = {
  projects: [createProject('ios'), { ...createProject('android'), testMatch: PLATFORM_TESTS }],
  testTimeout: 60_000,
};
