const { expect } = require('@playwright/test');

const openSharedCosts = (page) => page.getByRole('button', { name: /Shared costs/ }).click();

/** From Season and back to it, with the payers that the form offers. */
async function turnOnSharedCosts(page, { percent }) {
  await openSharedCosts(page);
  await page.getByRole('button', { name: 'Set up shared costs' }).click();
  await page.getByRole('textbox', { name: /percentage$/ }).fill(percent);
  await page.getByRole('button', { name: 'Turn on shared costs' }).click();
  await expect(page.getByRole('heading', { name: 'Settled up' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

module.exports = { openSharedCosts, turnOnSharedCosts };
