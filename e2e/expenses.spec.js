const { randomUUID } = require('node:crypto');
const {
  addExpense,
  createExpense,
  createTournamentToday,
  expectSeasonTotal,
  fillExpenseForm,
  launchOnSeason,
  openExpenseForm,
  openSeason,
  saveExpense,
} = require('./support/expenses');
const { expect, test } = require('./support/fixtures');
const { launchApp, setServerReachable } = require('./support/phone');
const { switchPlayer } = require('./support/players');

const pollExpenses = (account) => expect.poll(() => account.listRecords('expenses'));

test('logs lunch at the courts with the top card, the amount and Save', async ({
  page,
  account,
}) => {
  const tournament = await createTournamentToday(account, await account.createPlayer());
  await launchApp(page, { account });

  await page.getByRole('button', { name: 'Expense', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('86,40');
  await saveExpense(page);

  await pollExpenses(account).toMatchObject([
    {
      amountCents: 8640,
      category: 'food',
      tournamentId: tournament.id,
      date: tournament.startDate,
    },
  ]);
});

test('keeps expenses logged offline through a restart, and sends them later', async ({
  page,
  account,
}) => {
  await account.createPlayer();
  await launchOnSeason(page, account);
  await setServerReachable(page, false);

  await addExpense(page, { amount: '50' });
  await addExpense(page, { amount: '30' });
  await page.reload();
  await openSeason(page);

  await expectSeasonTotal(page, '$80');
  await expect(page.getByText('Waiting to sync', { exact: true })).toHaveCount(2);
  await setServerReachable(page, true);
  await page.reload();
  await pollExpenses(account).toHaveLength(2);
});

test('takes a partial refund off the totals', async ({ page, account }) => {
  await createExpense(account, await account.createPlayer(), {
    amountCents: 46_800,
    note: 'Hotel',
  });
  await launchOnSeason(page, account);

  await page.getByRole('button', { name: /Hotel/ }).click();
  await page.getByRole('button', { name: 'Add a refund' }).click();
  await page.getByRole('textbox', { name: 'Refund' }).fill('156');
  await saveExpense(page);

  await expectSeasonTotal(page, '$312');
  await pollExpenses(account).toMatchObject([{ amountCents: 46_800, refundCents: 15_600 }]);
});

test('splits an expense between two players to the cent', async ({ page, account }) => {
  await account.createPlayer({ name: 'Maya' });
  await account.createPlayer({ name: 'Leo' });
  await launchOnSeason(page, account);

  await openExpenseForm(page);
  await fillExpenseForm(page, { amount: '100.01' });
  await page.getByRole('button', { name: 'Split between players' }).click();
  await saveExpense(page);

  await expectSeasonTotal(page, '$50.01');
  await switchPlayer(page, 'Leo');
  await expectSeasonTotal(page, '$50');
  await pollExpenses(account).toHaveLength(2);
});

test('refunds a split expense as one purchase', async ({ page, account }) => {
  const fields = { splitId: randomUUID(), note: 'Hotel' };
  await createExpense(account, await account.createPlayer(), { ...fields, amountCents: 61_729 });
  await createExpense(account, await account.createPlayer({ name: 'Leo' }), {
    ...fields,
    amountCents: 61_728,
  });
  await launchOnSeason(page, account);

  await page.getByRole('button', { name: /Hotel.*Share of \$1,234\.57/ }).click();
  await page.getByRole('button', { name: 'Add a refund' }).click();
  await page.getByRole('textbox', { name: 'Refund' }).fill('200');
  await saveExpense(page);

  await pollExpenses(account).toMatchObject([{ refundCents: 10_000 }, { refundCents: 10_000 }]);
});
