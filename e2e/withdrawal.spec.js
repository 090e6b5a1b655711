const { getInstantInHours } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { createEntryFee } = require('./support/planning');
const { returnToForeground, setServerReachable } = require('./support/phone');
const { changeStatus, chooseMenuAction, saveTournament } = require('./support/tournamentForm');
const {
  buildFlight,
  buildHotel,
  createSiblingTournament,
  launchOnTrip,
} = require('./support/travel');

async function confirmWithdrawal(page) {
  await page.getByRole('button', { name: 'Yes, mark as withdrawn' }).click();
  await expect(page.getByRole('button', { name: 'Status, Withdrawn' })).toBeVisible();
}

test('the form opens the sheet, which warns of a passed deadline', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    tournament: { status: 'entered', withdrawalDeadline: getInstantInHours(-3) },
  });

  await chooseMenuAction(page, 'Edit');
  await page.getByRole('radio', { name: 'Withdrawn' }).click();
  await saveTournament(page);

  await expect(page.getByText('The withdrawal deadline has passed')).toBeVisible();
  await confirmWithdrawal(page);
});

test('“Not yet” keeps the status', async ({ page, account }) => {
  await launchOnTrip(page, account, { tournament: { status: 'entered' } });

  await changeStatus(page, 'Withdrawn');
  await page.getByRole('button', { name: 'Not yet' }).click();

  await expect(page.getByRole('button', { name: 'Status, Entered' })).toBeVisible();
});

test('withdrawing records a partial refund of the entry fee', async ({ page, account }) => {
  const tournament = await launchOnTrip(page, account, { tournament: { status: 'entered' } });
  await createEntryFee(account, tournament);
  await returnToForeground(page);

  await changeStatus(page, 'Withdrawn');
  await page.getByRole('radio', { name: 'In part' }).click();
  await page.getByRole('textbox', { name: 'Amount refunded' }).fill('86.40');
  await confirmWithdrawal(page);

  await expect.poll(() => account.listRecords('expenses')).toMatchObject([{ refundCents: 8640 }]);
});

test('withdrawing keeps the hotel’s cancellation reminder', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    bookings: [buildHotel({ freeCancelUntil: getInstantInHours(400) })],
  });

  await changeStatus(page, 'Withdrawn');
  await confirmWithdrawal(page);

  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([{ status: 'withdrawn' }]);
  expect(await account.listRecords('reminders')).toMatchObject([
    { kind: 'cancellation_deadline', status: 'scheduled' },
  ]);
});

test('cancels the flight and moves the hotel to a sibling, offline', async ({ page, account }) => {
  const siblingTournament = await createSiblingTournament(account);
  const tournament = await launchOnTrip(page, account, { bookings: [buildFlight(), buildHotel()] });
  await setServerReachable(page, false);

  await changeStatus(page, 'Withdrawn');
  await page.getByRole('checkbox', { name: /^Southwest/ }).click();
  await page.getByRole('switch', { name: 'Move to Leo’s trip' }).click();
  await confirmWithdrawal(page);
  await setServerReachable(page, true);
  await page.reload();

  await expect
    .poll(() => account.listRecords('travelItems'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ isCancelled: true, type: 'flight', tournamentId: tournament.id }),
        expect.objectContaining({ type: 'hotel', tournamentId: siblingTournament.id }),
      ]),
    );
});
