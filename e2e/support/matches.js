const { expect } = require('@playwright/test');

/** Taps the topmost button called `name`. */
const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function typeScore(page, digits) {
  for (const digit of digits) {
    await tapButton(page, digit);
  }
}

async function saveMatch(page) {
  await tapButton(page, 'Save match');
  await expect(page.getByRole('button', { name: 'Save match' })).toBeHidden();
}

module.exports = { saveMatch, tapButton, typeScore };
