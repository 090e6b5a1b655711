const { createAccount, getInstantInHours } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp, setServerReachable } = require('../support/phone');
const { openPlayers, openPlayerSwitcher } = require('../support/players');

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Rodríguez';

test('first player', async ({ page, account }) => {
  await launchApp(page, { account });
  await expect(page.getByText('Who’s playing?')).toBeVisible();
  await captureScreen(page, 'player-first');

  await page.getByRole('button', { name: 'Save player' }).click();
  await expect(page.getByText('Add the date of birth')).toBeVisible();
  await captureScreen(page, 'player-errors');
});

test('more and the switcher', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more');

  await openPlayerSwitcher(page);
  await captureScreen(page, 'player-switcher');
});

test('long text, offline and delete', async ({ page, account }) => {
  const allergies = ['peanut', 'sesame', 'raw stone fruit, especially peaches and nectarines'];
  await account.createPlayer({ name: LONG_NAME, allergies });
  const leo = await account.createPlayer({ name: 'Leo', colorIndex: 1 });
  await account.createTournament(leo, { entryDeadline: getInstantInHours(14) });
  await launchApp(page, { account });
  await openPlayerSwitcher(page);
  await captureScreen(page, 'player-switcher-long');

  await page.getByRole('button', { name: 'Close' }).click();
  await openPlayers(page);
  await page.getByRole('button', { name: /Allergies: peanut/ }).click();
  await page.getByRole('radio', { name: 'Lilac' }).click();
  await page.getByRole('button', { name: 'Delete player' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'player-edit');

  await page.getByRole('button', { name: 'Delete player' }).click();
  await captureScreen(page, 'player-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await setServerReachable(page, false);
  await page.getByRole('button', { name: 'Save player' }).click();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await captureScreen(page, 'players-offline');
});
