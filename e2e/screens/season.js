const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { createExpense, createTournamentToday, launchOnSeason } = require('../support/expenses');
const { addMember } = require('../support/family');
const { expect, test } = require('../support/fixtures');

test('filled', async ({ page }) => {
  await launchOnSeason(page, await createAccount('dana@example.com'));
  await captureScreen(page, 'season-filled');

  await page.getByRole('button', { name: /^Edit budget/ }).click();
  await captureScreen(page, 'season-budget');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^January,/ }).click();
  await captureScreen(page, 'season-month');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /All players/ }).click();
  await captureScreen(page, 'season-all-players');
});

test('expenses without a tournament', async ({ page, account }) => {
  const player = await account.createPlayer();
  for (const note of ['Lesson', 'Clinic', 'Fitness', 'Hitting session', 'Video analysis']) {
    await createExpense(account, player, { category: 'coaching', note, amountCents: 24_550 });
  }
  await launchOnSeason(page, account);
  await page
    .getByRole('button', { name: /Coaching · / })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'season-no-tournament');
});

test('empty', async ({ page, account }) => {
  await account.createPlayer();
  await launchOnSeason(page, account);
  await captureScreen(page, 'season-empty');

  await page.getByRole('button', { name: /^Season, / }).click();
  await captureScreen(page, 'season-picker');
});

test('view-only member', async ({ page, account }) => {
  await account.createPlayer();
  await launchOnSeason(page, await addMember(account));
  await captureScreen(page, 'season-view-only');
});

test('large amounts in three currencies, over budget and offline', async ({
  page,
  context,
  account,
}) => {
  const player = await account.createPlayer({ name: 'Maximiliana-Josephine Featherstonehaugh' });
  const { id: tournamentId } = await createTournamentToday(account, player, {
    name: 'USTA Southern California Junior Sectional Doubles Championships, Level 3',
    city: 'Rancho Santa Margarita, CA',
  });
  await createExpense(account, player, {
    tournamentId,
    amountCents: 12_345_678,
    category: 'travel',
  });
  await createExpense(account, player, { tournamentId, amountCents: 30_050, currency: 'EUR' });
  await createExpense(account, player, { amountCents: 500_000, currency: 'JPY' });
  await launchOnSeason(page, account);
  await page.getByRole('button', { name: 'Set a budget' }).click();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Budget' }).fill('18,000');
  await page.getByRole('button', { name: 'Save budget' }).click();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await captureScreen(page, 'season-long-text');
});
