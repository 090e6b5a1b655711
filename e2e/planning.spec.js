const { grantAiConsent } = require('./support/assistant');
const { fillExpenseForm } = require('./support/expenses');
const { expect, test } = require('./support/fixtures');
const { writeDeviceState } = require('./support/phone');
const { KNOWN_VENUE, launchAfterLastSeason } = require('./support/planning');
const { getVisibleText } = require('./support/sync');
const { createTapCounter } = require('./support/tapCounter');
const {
  changeStatus,
  fillTournamentForm,
  launchOnTournament,
  openTournamentForm,
  saveTournament,
  showCalendarDay,
} = require('./support/tournamentForm');

const PAGE_TEXT = `Canyon Winter Classic
February 20-22, 2027
USTA Level 4
Venue: Canyon Park Courts
Entries close February 11, 2027 at 11:59 AM ET`;

const getButton = (page, name) => page.getByRole('button', { name });

const expectSaved = (account, fields) =>
  expect
    .poll(() => account.listRecords('tournaments'))
    .toContainEqual(expect.objectContaining(fields));

test('a tournament at a known venue takes at most 14 taps', async ({ page, account }) => {
  await launchAfterLastSeason(page, account);
  const { tap, typeText, pickValues, getTapCount } = createTapCounter(page);

  await tap(getButton(page, 'Add tournament'));
  await typeText('Name', 'Spring Championships');
  await tap(getButton(page, /^Dates,/));
  await tap(await showCalendarDay(page, '2027-03-20'));
  await tap(await showCalendarDay(page, '2027-03-26'));
  await tap(page.getByRole('radio', { name: 'L3' }));
  await pickValues('Entry closes', ['2027-02-25']);
  await tap(page.getByRole('radio', { name: '11:59 AM Eastern' }));
  await tap(getButton(page, 'Same as entry'));
  await typeText('Venue', 'ref');
  await tap(getButton(page, /^Reffkin/));
  await tap(getButton(page, 'Save tournament'));

  await expectSaved(account, {
    ...KNOWN_VENUE,
    name: 'Spring Championships',
    startDate: '2027-03-20',
    endDate: '2027-03-26',
    circuit: 'usta',
    level: 'L3',
    division: 'Girls 14',
    timezone: 'America/New_York',
    entryDeadline: '2027-02-25T16:59:00.000Z',
    withdrawalDeadline: '2027-02-25T16:59:00.000Z',
  });
  expect(getTapCount()).toBeLessThanOrEqual(14);
});

test('a pasted page takes at most 5 taps', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchAfterLastSeason(page, account);
  await writeDeviceState(page, 'clipboard', PAGE_TEXT);
  const { tap, getTapCount } = createTapCounter(page);

  await tap(getButton(page, 'Add tournament'));
  await tap(getButton(page, 'Paste its page'));
  await tap(getButton(page, 'Fill in the form'));
  await tap(getButton(page, 'Save tournament'));

  await expectSaved(account, {
    name: 'Canyon Winter Classic',
    startDate: '2027-02-20',
    endDate: '2027-02-22',
    level: 'L4',
    venueName: 'Canyon Park Courts',
    entryDeadline: '2027-02-11T16:59:00.000Z',
  });
  expect(getTapCount()).toBeLessThanOrEqual(5);
});

test('an age warning does not block the save, and stays on the tournament', async ({
  page,
  account,
}) => {
  await launchAfterLastSeason(page, account);
  await openTournamentForm(page);

  await fillTournamentForm(page, {
    name: 'Mesa Cup',
    startDate: '2027-06-05',
    endDate: '2027-06-06',
  });
  await saveTournament(page);

  await expectSaved(account, { name: 'Mesa Cup', division: 'Girls 14' });
  await expect(getVisibleText(page, 'last day in the 14s is May 31')).toBeVisible();
});

test('entering a tournament offers to log its fee', async ({ page, account }) => {
  const { id } = await launchOnTournament(page, account);

  await changeStatus(page, 'Entered');
  await getButton(page, 'Log the fee').click();
  await fillExpenseForm(page, { amount: '120' });
  await getButton(page, 'Save expense').click();

  await expect
    .poll(() => account.listRecords('expenses'))
    .toMatchObject([{ tournamentId: id, category: 'entry_fee', amountCents: 12000 }]);
});

test('a tournament that is added as entered has its entry checked', async ({ page, account }) => {
  await launchAfterLastSeason(page, account);
  await openTournamentForm(page);
  await fillTournamentForm(page, {
    name: 'Mesa Cup',
    startDate: '2027-02-06',
    endDate: '2027-02-07',
  });

  await getButton(page, /^More details/).click();
  await page.getByRole('radio', { name: 'Entered' }).click();
  await saveTournament(page);

  await expect(getVisibleText(page, '1 of 11')).toBeVisible();
});
