const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { createConsentedPlayer, openMeals, suggestMeals } = require('../support/meals');

const SUGGEST_ROUTE = '**/v1/players/*/meal-suggestions';

test('filled', async ({ page }) => {
  await openMeals(page, await createAccount('dana@example.com'));
  await captureScreen(page, 'meals-filled');
});

test('from the catalog', async ({ page, account }) => {
  await account.createPlayer({ allergies: ['peanut', 'sesame'] });
  await openMeals(page, account);
  await suggestMeals(page);
  await expect(page.getByText('Before the match')).toBeVisible();
  await captureScreen(page, 'meals-catalog');

  await page.getByRole('radio', { name: 'Between' }).click();
  await captureScreen(page, 'meals-one-timing');
});

test('view-only', async ({ page }) => {
  await openMeals(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'meals-view-only');
});

test('empty and loading', async ({ page, account }) => {
  await createConsentedPlayer(account);
  await openMeals(page, account);
  await captureScreen(page, 'meals-empty');

  await page.route(SUGGEST_ROUTE, () => {});
  await suggestMeals(page);
  await captureScreen(page, 'meals-loading');
});

test('no safe suggestions', async ({ page, account }) => {
  await createConsentedPlayer(account, { allergies: ['fruit', 'vegetables', 'grains'] });
  await openMeals(page, account);
  await suggestMeals(page);
  await expect(page.getByText('No safe suggestions; try again')).toBeVisible();
  await captureScreen(page, 'meals-none-safe');
});

test('unresolved allergy, then long text', async ({ page, account }) => {
  await createConsentedPlayer(account, {
    name: 'Maximiliana-Josephine Featherstonehaugh',
    allergies: ['milk', 'egg', 'wheat', 'peanut allergy (severe, carries an EpiPen)', 'bee stings'],
  });
  await openMeals(page, account);
  await suggestMeals(page);
  await expect(page.getByText('We don’t recognize “bee stings”')).toBeVisible();
  await captureScreen(page, 'meals-unresolved');

  await page.getByRole('button', { name: /^Not a food/ }).click();
  await suggestMeals(page);
  await expect(page.getByText('Avoids all 4 allergens').first()).toBeVisible();
  await captureScreen(page, 'meals-long-text');
});

test('offline with a pending allergy', async ({ page, context, account }) => {
  const player = await createConsentedPlayer(account);
  await account.request('POST', `/v1/players/${player.id}/meal-suggestions`);
  await openMeals(page, account);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Edit Maya’s allergies' }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Saved meals are hidden')).toBeVisible();
  await captureScreen(page, 'meals-offline');
});
