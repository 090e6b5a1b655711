const { createAccount, getDateInDays } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { createExpense, launchOnSeason } = require('../support/expenses');
const { addMember } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { openSharedCosts } = require('../support/sharedCosts');

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('balance, statement and agreement', async ({ page }) => {
  await launchOnSeason(page, await createAccount('dana@example.com'));
  await openSharedCosts(page);
  await captureScreen(page, 'shared-filled');

  await pressButton(page, 'Share a statement');
  await captureScreen(page, 'shared-statement');

  await pressButton(page, 'Close');
  await pressButton(page, /Change$/);
  await captureScreen(page, 'shared-agreement');
});

test('repayment and a shared split', async ({ page }) => {
  await launchOnSeason(page, await createAccount('dana@example.com'));
  await openSharedCosts(page);
  await pressButton(page, 'Record a repayment');
  await captureScreen(page, 'shared-repayment');

  await pressButton(page, 'Close');
  await pressButton(page, /Case of balls.*You paid/);
  await pressButton(page, 'Shared 60/40');
  await captureScreen(page, 'shared-expense');
});

test('turning it on', async ({ page, account }) => {
  await account.createPlayer();
  await addMember(account);
  await account.request('PATCH', '/v1/me', { displayName: 'Dana' });
  await launchOnSeason(page, account);
  await openSharedCosts(page);
  await captureScreen(page, 'shared-off');

  await pressButton(page, 'Set up shared costs');
  await page.getByRole('textbox', { name: 'Second payer' }).fill('Sam');
  await page.getByRole('textbox', { name: /percentage$/ }).fill('120');
  await pressButton(page, 'Turn on shared costs');
  await captureScreen(page, 'shared-setup-error');

  await page.getByRole('textbox', { name: /percentage$/ }).fill('60');
  await pressButton(page, 'Turn on shared costs');
  await captureScreen(page, 'shared-empty');
});

test('long names, two currencies and offline', async ({ page, context, account }) => {
  const player = await account.createPlayer();
  await account.createRecord('/v1/cost-agreements', {
    firstPayerName: 'The Featherstonehaugh household',
    secondPayerName: 'Grandma Maximiliana-Josephine',
    firstPayerPercent: 50,
  });
  await createExpense(account, player, {
    amountCents: 98_765_432,
    payer: 'first',
    firstPayerPercent: 25,
  });
  await createExpense(account, player, { currency: 'EUR', payer: 'second', firstPayerPercent: 50 });
  await launchOnSeason(page, account);
  await openSharedCosts(page);
  await context.setOffline(true);
  await pressButton(page, 'Record a repayment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await pressButton(page, 'Save repayment');
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await captureScreen(page, 'shared-long-text');
});

test('unlinked payer and a duplicate repayment', async ({ page, account }) => {
  await account.createPlayer();
  await account.createRecord('/v1/cost-agreements', {
    firstPayerName: 'Dana',
    secondPayerName: 'Sam',
    firstPayerPercent: 60,
  });
  const repayment = {
    fromPayer: 'second',
    toPayer: 'first',
    amountCents: 5000,
    currency: 'USD',
    date: getDateInDays(0),
  };
  await account.createRecord('/v1/repayments', repayment);
  await account.createRecord('/v1/repayments', repayment);
  await launchOnSeason(page, account);
  await openSharedCosts(page);
  await expect(page.getByRole('button', { name: 'That’s me' })).toBeVisible();
  await expect(page.getByText('Recorded twice?').first()).toBeVisible();
  await captureScreen(page, 'shared-unlinked-payer');
});
