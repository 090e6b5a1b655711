const moment = require('moment');
const { confirmPicker, launchApp } = require('./phone');

async function pickValues(page, label, values) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  for (const value of values) {
    await confirmPicker(page, value);
  }
}

/** Pages the open range calendar to the month of `date` and returns that day. */
async function showCalendarDay(page, date) {
  const day = moment.utc(date);
  const heading = await page
    .getByRole('dialog')
    .getByRole('heading', { name: / \d{4}$/ })
    .innerText();
  const monthCount = day.clone().startOf('month').diff(moment.utc(heading, 'MMMM YYYY'), 'months');
  const name = monthCount > 0 ? 'Next month' : 'Previous month';
  for (let index = 0; index < Math.abs(monthCount); index += 1) {
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  return page.getByRole('checkbox', { name: day.format('dddd, MMMM D'), exact: true });
}

async function pickDates(page, { startDate, endDate }) {
  await page.getByRole('button', { name: /^Dates,/ }).click();
  await page.getByRole('radio', { name: startDate ? /^Starts/ : /^Ends/ }).click();
  for (const date of [startDate, endDate].filter(Boolean)) {
    await (await showCalendarDay(page, date)).click();
  }
  // A valid last day closes the sheet.
  if (await page.getByRole('dialog').isVisible()) {
    await page.getByRole('button', { name: 'Done' }).click();
  }
}

async function pickEntryDeadline(page, wallClock) {
  const [date, time] = wallClock.split('T');
  await pickValues(page, 'Entry closes', [date]);
  // The time picker follows by itself only when the form has no earlier time to offer.
  if (!(await page.getByTestId('system-picker').isVisible())) {
    await page.getByRole('button', { name: 'Another time' }).first().click();
  }
  await confirmPicker(page, time);
}

/** Fills the given fields. `entryDeadline` is `YYYY-MM-DDTHH:mm` in the form's zone. */
async function fillTournamentForm(page, { name, startDate, endDate, entryDeadline, city }) {
  if (name) {
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  }
  if (startDate || endDate) {
    await pickDates(page, { startDate, endDate });
  }
  if (entryDeadline) {
    await pickEntryDeadline(page, entryDeadline);
  }
  if (city) {
    await page.getByRole('textbox', { name: 'City' }).fill(city);
  }
}

const openTournamentForm = (page) => page.getByRole('button', { name: 'Add tournament' }).click();

const saveTournament = (page) => page.getByRole('button', { name: 'Save tournament' }).click();

/** The row of the Tournaments tab, as opposed to the next-deadline card. */
const getTournamentRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

const openTournament = (page, name) => getTournamentRow(page, name).click();

/** Creates the player Maya with one tournament, launches the app and opens that tournament. */
async function launchOnTournament(page, account, fields) {
  const tournament = await account.createTournament(await account.createPlayer(), fields);
  await launchApp(page, { account });
  await openTournament(page, tournament.name);
  return tournament;
}

async function chooseMenuAction(page, name) {
  await page.getByRole('button', { name: 'Tournament options' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

async function changeStatus(page, status) {
  await page.getByRole('button', { name: /^Status,/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${status}`) }).click();
}

module.exports = {
  changeStatus,
  chooseMenuAction,
  fillTournamentForm,
  getTournamentRow,
  launchOnTournament,
  openTournament,
  openTournamentForm,
  pickValues,
  saveTournament,
  showCalendarDay,
};
