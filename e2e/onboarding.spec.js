const { generateEmail, getDateInDays, listMail } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { fillPlayerForm } = require('./support/players');

async function signInWithEmailedCode(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [{ text }] = await listMail(email);
  await page.getByRole('textbox', { name: 'Code' }).fill(text.match(/\b\d{6}\b/)[0]);
}

test('acceptance check 1: a new account creates a player and sees no tournaments yet', async ({
  page,
}) => {
  await launchApp(page);

  await signInWithEmailedCode(page, generateEmail());
  await expect(page.getByRole('heading', { name: 'New player' })).toBeVisible();
  await fillPlayerForm(page, { name: 'Maya', birthDate: getDateInDays(-5000) });
  await page.getByRole('button', { name: 'Save player' }).click();

  await expect(page.getByRole('heading', { name: 'No tournaments yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add tournament' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ask assistant' })).toBeVisible();
});
