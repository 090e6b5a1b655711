const { createAccount, getDateInDays } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp } = require('../support/phone');
const {
  answerFeeQuestions,
  answerTournamentQuestions,
  buildTournamentFile,
  chooseFile,
  matchDeadlineColumn,
  openSpreadsheetScreen,
  pasteRows,
  pasteSheetWithFees,
} = require('../support/spreadsheets');

const SEASON = Number(getDateInDays(0).slice(0, 4));
const EXPENSE_TEXT = [
  'Date,Amount,Type,Tournament,Note',
  '2026-03-14,50,Food,,Lunch',
  '2026-03-15,"€1.234,50",Physio,Copa Ibérica,Three sessions after the long quarter-final on clay',
  '2026-03-16,free,Travel,,Parking',
  '2026-03-17,150,Payment,,Ben paid Ana',
  'Total,1284.50',
].join('\n');

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('tournament import', async ({ page, account }) => {
  await account.createPlayer();
  await account.createPlayer({ name: 'Leo' });
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await captureWhenVisible(page, 'Bring your season in', 'import-source');
  await chooseFile(page, buildTournamentFile(SEASON));
  await captureWhenVisible(page, 'Match columns', 'import-columns');
  await matchDeadlineColumn(page);
  await captureWhenVisible(page, 'Which year?', 'import-questions');
  await answerTournamentQuestions(page, SEASON);
  await captureWhenVisible(page, 'Ready to import', 'import-preview');
  await page.getByRole('button', { name: 'Import 35 tournaments' }).click();
  await captureWhenVisible(page, '35 tournaments imported', 'import-done');
});

test('expense import with problems', async ({ page, account }) => {
  const { id: playerId } = await account.createPlayer();
  const expense = { playerId, date: '2026-03-14', amountCents: 5000, category: 'food' };
  await account.createRecord('/v1/expenses', expense);
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await page.getByRole('radio', { name: 'Expenses' }).click();
  await chooseFile(page, { name: 'a.pdf', mimeType: 'text/csv', buffer: Buffer.from('%PDF-1.7') });
  await captureWhenVisible(page, 'That isn’t a spreadsheet', 'import-error');
  await pasteRows(page, EXPENSE_TEXT);
  await page.getByRole('button', { name: 'Back' }).click();
  await captureWhenVisible(page, 'Paste what I copied', 'import-paste');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('heading', { name: 'Match columns' }).waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureWhenVisible(page, 'Ready to import', 'import-preview-expenses');
  await page.getByText('Row 6').scrollIntoViewIfNeeded();
  await page.route('**/v1/imports', () => {});
  await page.getByRole('button', { name: 'Import 1 expense' }).click();
  await captureScreen(page, 'import-saving');
});

test('expenses pasted as tournaments', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await pasteRows(page, 'Date,Amount,Category,Tournament\n2026-03-14,50,Food,Hill Cup');
  await captureWhenVisible(page, 'These look like expenses', 'import-suggested-collection');
});

test('questions about expenses', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await page.getByRole('radio', { name: 'Expenses' }).click();
  await pasteRows(page, 'Player,Date,Amount\nLeo,Nov 20,-¥500\nMaya,Nov 21,-¥800\nMaya,Jan 3,-20');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureWhenVisible(page, 'Who is “Leo”?', 'import-questions-expenses');
});

test('open deadlines and a tournament listed twice', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  const lines = [
    'Name,Start,Entry deadline',
    'Hill Cup,2026-06-14,31 May midnight IST',
    'Hill Cup,2026-06-14,see website',
  ];
  await pasteRows(page, lines.join('\n'));
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureWhenVisible(page, 'Which midnight?', 'import-questions-deadlines');
  await page.getByRole('radio', { name: 'End of that day' }).click();
  await page.getByRole('button', { name: 'Choose a time zone' }).click();
  await page.getByRole('radio', { name: /^Eastern/ }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('Same as row 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-repeated');
});

test('import with entry fees and a payer', async ({ page, account }) => {
  await pasteSheetWithFees(page, account, SEASON);
  await answerFeeQuestions(page);
  await captureWhenVisible(page, 'in entry fees', 'import-preview-fees');
  await page.getByRole('button', { name: 'Change answers' }).click();
  await captureWhenVisible(page, 'Who paid for these?', 'import-questions-fees');
});

test('export', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openSpreadsheetScreen(page, 'Export a season');
  await captureWhenVisible(page, 'What to export', 'export-filled');
});

test('export, empty and offline', async ({ page, account, context }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Export a season');
  await context.setOffline(true);
  await captureWhenVisible(page, 'Spreadsheets need a connection', 'export-empty-offline');
});
