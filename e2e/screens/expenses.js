const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const {
  addExpense,
  createExpense,
  fillExpenseForm,
  launchOnSeason,
  openExpenseForm,
} = require('../support/expenses');
const { expect, test } = require('../support/fixtures');
const { launchApp } = require('../support/phone');

test('new expense', async ({ page }) => {
  await launchOnSeason(page, await createAccount('dana@example.com'));
  await openExpenseForm(page);
  await fillExpenseForm(page, { amount: '42.50', category: 'Food', note: 'Lunch after practice' });
  await captureScreen(page, 'expense-form');

  await page.getByRole('button', { name: 'Split between players' }).click();
  await page.getByRole('button', { name: /^Choose Leo/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'expense-split');

  await page.getByRole('button', { name: /^Choose Leo/ }).click();
  await captureScreen(page, 'expense-sibling-tournament');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await fillExpenseForm(page, { amount: '1,000,000.01' });
  await page.getByRole('button', { name: 'Save expense' }).click();
  await captureScreen(page, 'expense-error');

  await page.getByRole('button', { name: /^Currency,/ }).click();
  await captureScreen(page, 'expense-currency');
});

test('on a tournament', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await page
    .getByRole('button', { name: /Desert/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Add expense' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'expense-section');
});

test('list and refund', async ({ page, context, account }) => {
  await createExpense(account, await account.createPlayer(), {
    amountCents: 46_800,
    refundCents: 15_600,
    category: 'travel',
    note: 'Foothills Inn, two queen beds, late checkout requested because of the consolation draw',
  });
  await launchOnSeason(page, account);
  await page
    .getByRole('button', { name: /^[A-Z][a-z]+, \$0$/ })
    .first()
    .click();
  await captureScreen(page, 'expense-list-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Travel,/ }).click();
  await context.setOffline(true);
  await addExpense(page, { amount: '61.20', note: 'Gas' });
  await expect(page.getByText(/^Saved to/)).toBeHidden();
  await captureScreen(page, 'expense-list');

  await page.getByRole('button', { name: /Foothills Inn/ }).click();
  await captureScreen(page, 'expense-refund');
});
