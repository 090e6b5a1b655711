const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp, relaunchOnceStored } = require('../support/phone');
const { fillTournamentForm, openTournamentForm } = require('../support/tournamentForm');

test('the offer to restore a form', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openTournamentForm(page);
  await fillTournamentForm(page, { name: 'Mesa Open' });
  await relaunchOnceStored(page, 'Mesa Open');
  await openTournamentForm(page);
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await captureScreen(page, 'form-draft-offer');
});
