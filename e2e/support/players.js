const { confirmPicker } = require('./phone');

async function fillPlayerForm(page, { name, birthDate }) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: /^Date of birth,/ }).click();
  await confirmPicker(page, birthDate);
}

function openPlayerSwitcher(page) {
  return page.getByRole('button', { name: /^Switch player/ }).click();
}

async function switchPlayer(page, name) {
  await openPlayerSwitcher(page);
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

async function openPlayers(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Players/ }).click();
}

module.exports = { fillPlayerForm, openPlayers, openPlayerSwitcher, switchPlayer };
