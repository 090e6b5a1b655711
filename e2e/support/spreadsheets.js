const moment = require('moment');
const { confirmPicker, launchApp } = require('./phone');
const { openFromMore } = require('./family');

const TOURNAMENT_COUNT = 35;
const CITIES = ['Tucson', 'San José', 'Montréal', 'Carlsbad', 'La Cañada'];
const EVENT_TYPES = ['Open', 'Cup', 'Classic', 'L5', 'Junior Championships', 'Masters', 'Shootout'];

/** Weekly tournaments from 10 January of `season`. */
function listTournaments(season) {
  return Array.from({ length: TOURNAMENT_COUNT }, (_, index) => {
    const city = CITIES[index % CITIES.length];
    const start = moment.utc([season, 0, 10]).add(index, 'weeks');
    return {
      name: `${city} ${EVENT_TYPES[index % EVENT_TYPES.length]}`,
      city,
      start,
      end: start.clone().add(2, 'days'),
      deadline: start.clone().subtract(9, 'days'),
    };
  });
}

function formatDates({ start, end }, index) {
  const endFormat = start.month() === end.month() ? 'D' : 'MMM D';
  return [
    `${start.format('MMM D')}-${end.format(endFormat)}`,
    `${start.format('M/D/YY')} - ${end.format('M/D/YY')}`,
    `${start.format('D MMM')} to ${end.format('D MMM YYYY')}`,
  ][index % 3];
}

/** Windows-1252 with semicolons, a title, empty rows, mixed date styles, a bad row and a total. */
function buildTournamentFile(season) {
  const rows = listTournaments(season).flatMap((tournament, index) => {
    const { name, city, deadline } = tournament;
    const deadlineText = deadline.format(index % 2 ? 'DD MMM YY' : 'M/D/YY').toUpperCase();
    const row = `${city};${name} ;${formatDates(tournament, index)};${deadlineText};Girls 14`;
    return index % 10 === 9 ? [row, ';;;;'] : [row];
  });
  const lines = [
    'Maya, tournament schedule',
    '',
    'LOCATION;event ;Dates;Must enter;Age group',
    ...rows,
    'Orlando;Winter Nationals;after Christmas;TBD;Girls 14',
    ';Total: 36 events;;;',
  ];
  return {
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  };
}

/** Rows as copied from a spreadsheet: a fee and a hotel per tournament, a lesson and a total. */
function buildExpenseText(season) {
  const rows = listTournaments(season).flatMap(({ name, start, deadline }) => [
    ['86,40', deadline.format('M/D/YY'), 'entry', name.toUpperCase(), ''],
    ['$1,234.50', start.format('D MMM YYYY'), 'Hotel', name, 'Two nights'],
  ]);
  return [
    ['Cost', 'Date paid', 'Type', 'Tournament', 'What'],
    ...rows,
    [],
    ['$60', `${season}-03-15`, 'Lessons', '', 'Private lesson'],
    ['$46,291.50', '', '', 'TOTAL', ''],
  ]
    .map((cells) => cells.join('\t'))
    .join('\n');
}

/** @param {'Import a spreadsheet' | 'Export a season'} rowTitle */
async function openSpreadsheetScreen(page, rowTitle) {
  await openFromMore(page, 'Settings');
  await page.getByRole('button', { name: rowTitle }).click();
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(file);
}

async function pasteRows(page, text) {
  await page.getByRole('button', { name: 'Paste rows' }).click();
  await page.getByRole('textbox', { name: 'Rows' }).fill(text);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('heading', { name: 'Match columns' }).waitFor();
}

async function matchDeadlineColumn(page) {
  await page.getByRole('button', { name: 'Must enter: Leave out' }).click();
  await page.getByRole('radio', { name: 'Entry deadline' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function answerTournamentQuestions(page, season) {
  await page.getByRole('radio', { name: String(season) }).click();
  await page.getByRole('button', { name: 'Choose a time', exact: true }).click();
  await confirmPicker(page, '11:59');
  await page.getByRole('button', { name: 'Choose a time zone' }).click();
  await page.getByRole('radio', { name: /^Eastern/ }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
}

/** For a family that shares costs. Ends on the question about the fees. */
async function pasteSheetWithFees(page, account, season) {
  const agreement = { firstPayerName: 'Dana', secondPayerName: 'Sam', firstPayerPercent: 60 };
  const lines = [
    'Tournament,Dates,Level,Who takes,Status,Fee,Venue time zone',
    `Desert Open,Jan 23-25 ${season},Level 4,Grandma,Entered,$65.50,Phoenix`,
    `Lisbon Cup,Mar 6-12 ${season},J60,Sam,Planned,€40,Lisbon`,
    `Club Day,Apr 3 ${season},UTR,TBD,Entered,ask the club,`,
  ];
  await account.createPlayer();
  await account.createRecord('/v1/cost-agreements', agreement);
  await launchApp(page, { account });
  await openSpreadsheetScreen(page, 'Import a spreadsheet');
  await pasteRows(page, lines.join('\n'));
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function answerFeeQuestions(page) {
  for (const name of ['Only if entered', 'Sam']) {
    await page.getByRole('radio', { name }).click();
    await page.getByRole('button', { name: 'Preview' }).click();
  }
}

module.exports = {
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
};
