const { expect, test } = require('./support/fixtures');
const { launchApp, relaunchOnceStored } = require('./support/phone');
const { openTournament, openTournamentForm } = require('./support/tournamentForm');
const { launchOnTrip, openTravelForm } = require('./support/travel');

const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

test('restores an unsaved booking after a relaunch', async ({ page, account }) => {
  const tournament = await launchOnTrip(page, account);
  await openTravelForm(page, 'Hotel');
  await getTextbox(page, 'Hotel name').fill('Foothills Inn');
  await relaunchOnceStored(page, 'Foothills Inn');
  await openTournament(page, tournament.name);
  await page.getByRole('button', { name: 'Add travel' }).click();

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(getTextbox(page, 'Hotel name')).toHaveValue('Foothills Inn');
});

test('restores an unsaved tournament after a relaunch', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openTournamentForm(page);
  await getTextbox(page, 'Name').fill('Mesa Open');
  await relaunchOnceStored(page, 'Mesa Open');
  await openTournamentForm(page);

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Mesa Open');
});
