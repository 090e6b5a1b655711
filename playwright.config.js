const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/chromium');

const DISABLED_CHROMIUM_FEATURES = [
  // These start two more renderer processes for each test, which no page uses.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, which also prevents the browser's own network requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

// The phone benchmark launches Chromium with these too.
const launchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
};

const e2eOptions = {
  // The specs of gestures and sheets switch animations back on.
  reducedMotion: 'reduce',
  // A test's page closes before V8's optimizing compilers have repaid their time.
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--js-flags=--max-opt=1'] },
};

module.exports = defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.js', use: e2eOptions },
    { name: 'screenshots', testMatch: 'screens/*.js', timeout: 600_000 },
    { name: 'release', testMatch: 'releases/record.js' },
  ],
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    // Otherwise Vite compresses the bundle and the fonts again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
