const {
  addExpense,
  createExpense,
  createTournamentToday,
  expectSeasonTotal,
  getCurrentSeason,
  launchOnSeason,
  openSeason,
} = require('./support/expenses');
const { expect, test } = require('./support/fixtures');
const { launchApp, setServerReachable } = require('./support/phone');
const { switchPlayer } = require('./support/players');
const { getVisibleText } = require('./support/sync');

async function createSiblingSeasons(account) {
  const maya = await account.createPlayer({ name: 'Maya' });
  const leo = await account.createPlayer({ name: 'Leo' });
  const desert = await createTournamentToday(account, maya, { name: 'Desert Open' });
  const harbor = await createTournamentToday(account, leo, { name: 'Harbor Cup' });
  await createExpense(account, maya, { tournamentId: desert.id, amountCents: 12_000 });
  await createExpense(account, leo, { tournamentId: harbor.id, amountCents: 4550 });
}

const getButton = (page, name) => page.getByRole('button', { name });

test('acceptance check 4: totals the tournament and the season', async ({ page, account }) => {
  const player = await account.createPlayer();
  await createTournamentToday(account, player, { name: 'Desert Open' });
  await createTournamentToday(account, player, { name: 'Harbor Cup' });
  await launchApp(page, { account });

  await getButton(page, /^Desert Open/).click();
  await addExpense(page, { amount: '50', category: 'Entry fee' });
  await addExpense(page, { amount: '30', category: 'Food' });
  await expect(getVisibleText(page, /^\$80$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openSeason(page);
  await addExpense(page, { amount: '20', category: 'Equipment', tournament: 'None' });

  await expect(getButton(page, /^Desert Open/)).toContainText('$80');
  await expect(getButton(page, /^Harbor Cup/)).toContainText('$0');
  await expectSeasonTotal(page, '$100');
});

test('acceptance check 11: shows each player only their own tournaments and totals', async ({
  page,
  account,
}) => {
  await createSiblingSeasons(account);
  await launchApp(page, { account });
  await expect(getButton(page, /^Desert Open/)).toBeVisible();
  await expect(getButton(page, /^Harbor Cup/)).toBeHidden();
  await openSeason(page);
  await expectSeasonTotal(page, '$120');
  await expect(getButton(page, /^Harbor Cup/)).toBeHidden();

  await switchPlayer(page, 'Leo');

  await expectSeasonTotal(page, '$45.50');
  await expect(getButton(page, /^Desert Open/)).toBeHidden();
  await page.getByRole('tab', { name: 'Tournaments' }).click();
  await expect(getButton(page, /^Harbor Cup/)).toBeVisible();
  await expect(getButton(page, /^Desert Open/)).toBeHidden();
});

test('shows what is left of a budget set offline, and sends it later', async ({
  page,
  account,
}) => {
  await createExpense(account, await account.createPlayer(), { amountCents: 12_000 });
  await launchOnSeason(page, account);
  await expectSeasonTotal(page, '$120');
  await setServerReachable(page, false);

  await getButton(page, 'Set a budget').click();
  await page.getByRole('textbox', { name: 'Budget' }).fill('2,000');
  await getButton(page, 'Save budget').click();

  await expect(page.getByText('$1,880 left of $2,000')).toBeVisible();
  await setServerReachable(page, true);
  await page.reload();
  await expect
    .poll(() => account.listRecords('budgets'))
    .toMatchObject([{ season: getCurrentSeason(), amountCents: 200_000, currency: 'USD' }]);
});
