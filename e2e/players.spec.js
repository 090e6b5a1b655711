const { getDateInDays } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { fillPlayerForm, openPlayers } = require('./support/players');

test('saves the first player and shows their age', async ({ page, account }) => {
  const birthDate = getDateInDays(-10.5 * 366);
  await launchApp(page, { account });

  await fillPlayerForm(page, { name: 'Leo', birthDate });
  await page.getByRole('button', { name: 'Save player' }).click();

  await expect(page.getByRole('button', { name: 'Switch player, Leo, Age 10' })).toBeVisible();
  await expect.poll(() => account.listRecords('players')).toMatchObject([{ birthDate }]);
});

test('keeps an allergy that the other parent added during an edit', async ({ page, account }) => {
  const player = await account.createPlayer({ allergies: ['milk'] });
  await launchApp(page, { account });
  await openPlayers(page);
  await page.getByRole('button', { name: /Allergies: milk/ }).click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();

  await account.request('PATCH', `/v1/players/${player.id}`, { addAllergies: ['peanut'] });
  await page.getByRole('button', { name: 'Save player' }).click();

  await expect
    .poll(() => account.listRecords('players'))
    .toMatchObject([{ allergies: ['milk', 'peanut', 'sesame'] }]);
});

test('scrolls to a missing date of birth on save', async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, { account });
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo');
  await page.getByRole('radio', { name: 'Pink' }).click();

  await page.getByRole('button', { name: 'Save player' }).click();

  await expect(page.getByText('Add the date of birth')).toBeInViewport();
});
