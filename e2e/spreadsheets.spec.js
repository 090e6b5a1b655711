const fs = require('node:fs/promises');
const moment = require('moment-timezone');
const { createAccount, getDateInDays } = require('./support/api');
const { expectSeasonTotal } = require('./support/expenses');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { fillPlayerForm } = require('./support/players');
const {
  answerFeeQuestions,
  answerTournamentQuestions,
  buildExpenseText,
  buildTournamentFile,
  chooseFile,
  listTournaments,
  matchDeadlineColumn,
  openSpreadsheetScreen,
  pasteRows,
  pasteSheetWithFees,
} = require('./support/spreadsheets');

const LAST_YEAR = Number(getDateInDays(0).slice(0, 4)) - 1;

const clickButton = (page, name) => page.getByRole('button', { name }).click();

function listExpectedTournaments(season) {
  return listTournaments(season).map(({ name, city, start, end, deadline }) => ({
    name,
    city,
    startDate: start.format('YYYY-MM-DD'),
    endDate: end.format('YYYY-MM-DD'),
    entryDeadline: moment.tz(deadline.format('YYYY-MM-DD 11:59'), 'America/New_York').toISOString(),
  }));
}

async function previewTournamentFile(page, account) {
  await account.createPlayer();
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await chooseFile(page, buildTournamentFile(LAST_YEAR));
  await matchDeadlineColumn(page);
  await answerTournamentQuestions(page, LAST_YEAR);
}

async function previewExpenseText(page, account, text) {
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await page.getByRole('radio', { name: 'Expenses' }).click();
  await pasteRows(page, text);
  await clickButton(page, 'Continue');
}

test('names the row and the cause of a problem in the preview', async ({ page, account }) => {
  await previewTournamentFile(page, account);

  await page.getByRole('radio', { name: 'Problems 1' }).click();

  await expect(page.getByText('Start date “after Christmas” isn’t a date')).toBeVisible();
  await expect(page.getByText('Row 42')).toBeVisible();
});

test('imports an untidy sheet of 35 tournaments', async ({ page, account }) => {
  await previewTournamentFile(page, account);

  await clickButton(page, 'Import 35 tournaments');

  await expect(page.getByRole('heading', { name: '35 tournaments imported' })).toBeVisible();
  const tournaments = await account.listRecords('tournaments');
  tournaments.sort((first, second) => first.startDate.localeCompare(second.startDate));
  expect(tournaments).toMatchObject(listExpectedTournaments(LAST_YEAR));
});

test('continues from the tournaments to their expenses', async ({ page, account }) => {
  await previewTournamentFile(page, account);
  await clickButton(page, 'Import 35 tournaments');

  await clickButton(page, 'Import expenses next');
  await pasteRows(page, buildExpenseText(LAST_YEAR));
  await clickButton(page, 'Continue');
  await clickButton(page, 'Import 71 expenses');

  await expect(page.getByRole('heading', { name: '71 expenses imported' })).toBeVisible();
  const tournaments = await account.listRecords('tournaments');
  const expenses = await account.listRecords('expenses');
  const getTotal = ({ id }) =>
    expenses.reduce((sum, item) => sum + (item.tournamentId === id ? item.amountCents : 0), 0);
  expect(tournaments.map(getTotal)).toEqual(Array(35).fill(8640 + 123450));
});

test('shows the total of the expenses before they are saved', async ({ page, account }) => {
  await account.createPlayer();

  await previewExpenseText(page, account, buildExpenseText(LAST_YEAR));

  await expect(page.getByText('$46,291.50', { exact: true })).toBeVisible();
});

test('saves only the rows that the parent includes', async ({ page, account }) => {
  await account.createPlayer();
  await previewExpenseText(
    page,
    account,
    'Date,Amount,Note\n2026-01-23,50,Grips\n2026-01-24,30,Balls',
  );

  await page.getByRole('checkbox', { name: /Grips/ }).click();
  await clickButton(page, 'Import 1 expense');

  await expect(page.getByRole('heading', { name: '1 expense imported' })).toBeVisible();
  expect(await account.listRecords('expenses')).toMatchObject([{ note: 'Balls' }]);
});

test('saves an import once when its response is lost and the parent retries', async ({
  page,
  account,
}) => {
  await account.createPlayer();
  await previewExpenseText(page, account, 'Date,Amount\n2026-01-23,50\n2026-01-24,30');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/v1/imports', dropResponse, { times: 1 });

  await clickButton(page, 'Import 2 expenses');
  await expect(page.getByText('We couldn’t reach Changeover')).toBeVisible();
  await clickButton(page, 'Import 2 expenses');

  await expect(page.getByRole('heading', { name: '2 expenses imported' })).toBeVisible();
  expect(await account.listRecords('expenses')).toHaveLength(2);
});

test('adds a player that the sheet names, and opens the imported season', async ({
  page,
  account,
}) => {
  await account.createPlayer({ name: 'Maya' });
  await previewExpenseText(page, account, `Player,Date,Amount\nLeo,${LAST_YEAR}-01-23,50`);

  await clickButton(page, 'Add a player');
  await fillPlayerForm(page, { name: 'Leo', birthDate: '2016-05-02' });
  await clickButton(page, 'Save player');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await clickButton(page, 'Preview');
  await clickButton(page, 'Import 1 expense');
  await clickButton(page, 'See the season');

  await expect(page.getByRole('button', { name: /^Switch player, Leo/ })).toBeVisible();
  await expectSeasonTotal(page, '$50');
});

test('another family imports the shared export', async ({ page, account, secondPhone }) => {
  const fields = { amountCents: 8640, category: 'food', date: getDateInDays(0), note: '=Café' };
  const player = await account.createPlayer();
  await account.createRecord('/v1/expenses', { ...fields, playerId: player.id });
  const otherAccount = await createAccount();
  await otherAccount.createPlayer();

  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Export a season');
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Share CSV file');
  const download = await downloadEvent;
  const buffer = await fs.readFile(await download.path());

  await launchApp(secondPhone, { account: otherAccount });
  await openSpreadsheetScreen(secondPhone, 'Import a spreadsheet');
  await secondPhone.getByRole('radio', { name: 'Expenses' }).click();
  await chooseFile(secondPhone, {
    name: download.suggestedFilename(),
    mimeType: 'text/csv',
    buffer,
  });
  await clickButton(secondPhone, 'Continue');
  await clickButton(secondPhone, 'Import 1 expense');

  await expect(secondPhone.getByRole('heading', { name: '1 expense imported' })).toBeVisible();
  expect(await otherAccount.listRecords('expenses')).toMatchObject([fields]);
});

test('logs a sheet’s entry fees for the payer that the parent names', async ({ page, account }) => {
  await pasteSheetWithFees(page, account, LAST_YEAR);
  await answerFeeQuestions(page);

  await clickButton(page, 'Import 3 tournaments');

  await expect(page.getByRole('heading', { name: '3 tournaments imported' })).toBeVisible();
  expect(await account.listRecords('expenses')).toMatchObject([
    { category: 'entry_fee', amountCents: 6550, payer: 'second', firstPayerPercent: 60 },
  ]);
});
