const { test: baseTest, expect } = require('@playwright/test');
const { createAccount } = require('./api');

const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,

  /** Fails the test on an uncaught error in the app. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  /** A new owner with an empty family. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  account: async ({}, use) => use(await createAccount()),

  /** A page with its own storage. */
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

module.exports = { test, expect };
