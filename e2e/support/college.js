const { confirmPicker, launchApp } = require('./phone');

async function openCollege(page, account) {
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^College/ }).click();
}

async function addRating(page, { system, value, date }) {
  await page.getByRole('button', { name: 'Add rating' }).click();
  await page.getByRole('radiogroup', { name: 'System', exact: true }).getByText(system).click();
  await page.getByRole('textbox', { name: 'Rating' }).fill(value);
  if (date) {
    await page.getByRole('button', { name: /^Date,/ }).click();
    await confirmPicker(page, date);
  }
  await page.getByRole('button', { name: 'Save rating' }).click();
}

async function addContact(page, { school, method }) {
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'School' }).fill(school);
  await page.getByRole('radio', { name: method }).click();
  await page.getByRole('button', { name: 'Save contact' }).click();
}

module.exports = { addContact, addRating, openCollege };
