const { generateEmail, getDateInDays } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { fillPlayerForm } = require('./support/players');
const { signInWithEmailedCode } = require('./support/signIn');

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
