const { confirmPicker, launchApp } = require('./phone');

async function pickValues(page, label, values) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  for (const value of values) {
    await confirmPicker(page, value);
  }
}

/** Fills the given fields. `entryDeadline` is `YYYY-MM-DDTHH:mm` in the form's zone. */
async function fillTournamentForm(page, { name, startDate, endDate, entryDeadline, city }) {
  if (name) {
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  }
  if (startDate) {
    await pickValues(page, 'Starts', [startDate]);
  }
  if (endDate) {
    await pickValues(page, 'Ends', [endDate]);
  }
  if (entryDeadline) {
    await pickValues(page, 'Entry deadline', entryDeadline.split('T'));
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
};
