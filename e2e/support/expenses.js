const { expect } = require('@playwright/test');
const { getDateInDays } = require('./api');
const { launchApp } = require('./phone');

const getCurrentSeason = () => Number(getDateInDays(0).slice(0, 4));

function createExpense(account, player, fields) {
  return account.createRecord('/v1/expenses', {
    playerId: player.id,
    amountCents: 5000,
    category: 'entry_fee',
    date: getDateInDays(0),
    ...fields,
  });
}

/** Starts and ends today, so that on any date it is upcoming and in the current season. */
function createTournamentToday(account, player, fields) {
  const today = getDateInDays(0);
  return account.createTournament(player, { startDate: today, endDate: today, ...fields });
}

const openSeason = (page) => page.getByRole('tab', { name: 'Season' }).click();

async function launchOnSeason(page, account) {
  await launchApp(page, { account });
  await openSeason(page);
}

const openExpenseForm = (page) => page.getByRole('button', { name: 'Add expense' }).click();

async function fillExpenseForm(page, { amount, category, tournament, note }) {
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  if (category) {
    await page.getByRole('radio', { name: category }).click();
  }
  if (tournament) {
    await page.getByRole('button', { name: /^Tournament,/ }).click();
    await page.getByRole('radio', { name: tournament }).click();
  }
  if (note) {
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
  }
}

async function saveExpense(page) {
  const saveButton = page.getByRole('button', { name: 'Save expense' });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

async function addExpense(page, values) {
  await openExpenseForm(page);
  await fillExpenseForm(page, values);
  await saveExpense(page);
}

function expectSeasonTotal(page, text) {
  const heading = page.getByRole('heading', { name: `Season total, ${text}`, exact: true });
  return expect(heading).toBeVisible();
}

module.exports = {
  addExpense,
  createExpense,
  createTournamentToday,
  expectSeasonTotal,
  fillExpenseForm,
  getCurrentSeason,
  launchOnSeason,
  openExpenseForm,
  openSeason,
  saveExpense,
};
