const { launchApp } = require('./phone');

async function openMeals(page, account) {
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Meals/ }).click();
}

const suggestMeals = (page) => page.getByRole('button', { name: 'Suggest meals' }).click();

/** Creates a player in an account that has already consented to AI requests. */
async function createConsentedPlayer(account, fields) {
  await account.request('PATCH', '/v1/me', { hasAiConsent: true });
  return account.createPlayer(fields);
}

module.exports = { createConsentedPlayer, openMeals, suggestMeals };
