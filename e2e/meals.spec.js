const { swipeLeft } = require('./support/checklist');
const { expect, test } = require('./support/fixtures');
const { createConsentedPlayer, openMeals, suggestMeals } = require('./support/meals');

// Each of the scripted model's menus proposes at least one of these.
const PEANUT_FOODS = /peanut butter|trail mix|satay|pesto/i;

test('acceptance check 8: no suggestion lists peanut or a derivative', async ({
  page,
  account,
}) => {
  await createConsentedPlayer(account, { allergies: ['peanut'] });
  await openMeals(page, account);

  await suggestMeals(page);

  await expect(page.getByText('Avoids peanut').first()).toBeVisible();
  await expect(page.getByText(PEANUT_FOODS)).toHaveCount(0);
  expect(JSON.stringify(await account.listRecords('mealSuggestions'))).not.toMatch(PEANUT_FOODS);
});

test('suggests meals once an unknown allergy is marked as not a food', async ({
  page,
  account,
}) => {
  await createConsentedPlayer(account, { allergies: ['egg', 'bee stings'] });
  await openMeals(page, account);
  await suggestMeals(page);

  await page.getByRole('button', { name: 'Not a food: bee stings' }).click();
  await suggestMeals(page);

  await expect(page.getByText('Avoids egg').first()).toBeVisible();
});

test('rechecks saved meals when an allergy is added', async ({ page, account }) => {
  const player = await createConsentedPlayer(account);
  await account.request('POST', `/v1/players/${player.id}/meal-suggestions`);
  await openMeals(page, account);

  await page.getByRole('button', { name: 'Edit Maya’s allergies' }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(page.getByText('Avoids peanut').first()).toBeVisible();
  await expect(page.getByText(PEANUT_FOODS)).toHaveCount(0);
});

test('suggests meals for each timing without permission for AI', async ({ page, account }) => {
  await account.createPlayer({ allergies: ['milk', 'egg', 'wheat'] });
  await openMeals(page, account);

  await suggestMeals(page);

  await expect(page.getByRole('heading', { name: /the match$|^Between matches$/ })).toHaveCount(3);
});

test('deletes a meal by swiping', async ({ page, account }) => {
  const player = await account.createPlayer();
  await account.request('POST', `/v1/players/${player.id}/meal-suggestions`);
  const listMeals = () => account.listRecords('mealSuggestions');
  const { id, title } = (await listMeals()).find(({ timing }) => timing === 'pre_match');
  await openMeals(page, account);

  await swipeLeft(page, page.getByText(title, { exact: true }));
  await page.getByRole('button', { name: `Delete ${title}` }).click();

  await expect.poll(async () => (await listMeals()).map((meal) => meal.id)).not.toContain(id);
});
