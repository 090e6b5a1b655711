const { getInstantInHours } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const { returnToForeground } = require('../support/phone');
const { createEntryFee } = require('../support/planning');
const { changeStatus } = require('../support/tournamentForm');
const {
  buildFlight,
  buildHotel,
  createSiblingTournament,
  launchOnTrip,
} = require('../support/travel');

test('without bookings', async ({ page, account }) => {
  await launchOnTrip(page, account);
  await changeStatus(page, 'Withdrawn');
  await captureScreen(page, 'withdrawal-plain');
});

test('with an entry fee', async ({ page, account }) => {
  const tournament = await launchOnTrip(page, account, { tournament: { status: 'entered' } });
  await createEntryFee(account, tournament);
  await returnToForeground(page);
  await changeStatus(page, 'Withdrawn');
  await page.getByRole('radio', { name: 'In part' }).click();
  await captureScreen(page, 'withdrawal-refund');
});

test('with a fee that is split with a sibling', async ({ page, account }) => {
  const siblingTournament = await createSiblingTournament(account);
  const tournament = await launchOnTrip(page, account, { tournament: { status: 'entered' } });
  await createEntryFee(account, tournament, { splitId: tournament.id });
  await createEntryFee(account, siblingTournament, { splitId: tournament.id });
  await returnToForeground(page);
  await changeStatus(page, 'Withdrawn');
  await page.getByText(/didn’t withdraw/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'withdrawal-split-fee');
});

test('late, with bookings and a sibling', async ({ page, account }) => {
  await createSiblingTournament(account);
  await launchOnTrip(page, account, {
    tournament: {
      status: 'entered',
      withdrawalDeadline: getInstantInHours(-3),
      sourceUrl: 'https://playtennis.usta.com/desert',
    },
    bookings: [buildFlight(), buildHotel({ freeCancelUntil: getInstantInHours(30) })],
  });
  await changeStatus(page, 'Withdrawn');
  await captureScreen(page, 'withdrawal-late');

  await page.getByRole('checkbox', { name: /^Southwest/ }).click();
  await page.getByRole('checkbox', { name: /^Foothills Inn/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'withdrawal-bookings');
});
