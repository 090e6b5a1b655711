const moment = require('moment-timezone');
const { FAMILY_TIMEZONE, getDateInDays, getInstantInHours, listMail } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp, readDeviceState, setServerReachable } = require('./support/phone');
const { getVisibleText } = require('./support/sync');
const {
  changeStatus,
  chooseMenuAction,
  fillTournamentForm,
  getTournamentRow,
  launchOnTournament,
  openTournamentForm,
  saveTournament,
} = require('./support/tournamentForm');

const NAME = 'Desert Winter Open';

const getMomentInHours = (hourCount) => moment.tz(getInstantInHours(hourCount), FAMILY_TIMEZONE);

async function launchOnForm(page, account, settings) {
  await account.createPlayer();
  await launchApp(page, { account, settings });
  await openTournamentForm(page);
}

function fillWithDeadline(page, deadline) {
  return fillTournamentForm(page, {
    name: NAME,
    startDate: getDateInDays(20),
    endDate: getDateInDays(22),
    entryDeadline: deadline.format('YYYY-MM-DDTHH:mm'),
  });
}

test('acceptance check 2: a deadline 10 days away has its countdown, checklist and reminder', async ({
  page,
  account,
}) => {
  const deadline = getMomentInHours(240);
  const reminderTime = deadline.clone().subtract(72, 'hours');
  await launchOnForm(page, account);

  await fillWithDeadline(page, deadline);
  await saveTournament(page);

  await expect(getVisibleText(page, /^9d 2[23]h$/)).toBeVisible();
  await expect(page.getByText('0 of 11')).toBeVisible();
  await page.getByRole('button', { name: /^Reminders 1 to come/ }).click();
  await expect(page.getByText('Entry reminder')).toBeVisible();
  await expect(getVisibleText(page, reminderTime.format('ddd, MMM D'))).toBeVisible();
  await expect.poll(() => account.listRecords('checklistItems')).toHaveLength(11);
  const [{ entryDeadline }] = await account.listRecords('tournaments');
  expect(await account.listRecords('reminders')).toMatchObject([
    { status: 'scheduled', fireAt: moment(entryDeadline).subtract(72, 'hours').toISOString() },
  ]);
});

test('acceptance check 3: a deadline 2 days away reminds at once', async ({ page, account }) => {
  const expectedText = expect.stringContaining('closes in');
  await launchOnForm(page, account);

  await fillWithDeadline(page, getMomentInHours(48));
  await expect(page.getByText('we’ll remind your family right away')).toBeVisible();
  await saveTournament(page);

  await expect
    .poll(() => readDeviceState(page, 'displayedNotifications'))
    .toMatchObject([{ body: expectedText }]);
  await expect.poll(() => listMail(account.email)).toMatchObject([{ subject: expectedText }]);
});

test('acceptance check 5: an end date before the start date blocks the save', async ({
  page,
  account,
}) => {
  await launchOnForm(page, account);

  await fillTournamentForm(page, {
    name: NAME,
    startDate: getDateInDays(20),
    endDate: getDateInDays(19),
  });
  await saveTournament(page);

  await expect(page.getByRole('alert')).toHaveText('End date can’t be before the start date');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue(NAME);
  expect(await account.listRecords('tournaments')).toEqual([]);
});

test('a fact sheet’s Tuesday at 14:00 GMT reads 6 a.m. in Los Angeles', async ({
  page,
  account,
}) => {
  await page.clock.setFixedTime('2027-01-10T09:30:00-08:00');
  await launchOnForm(page, account);

  await page.getByRole('button', { name: /^Times are in/ }).click();
  await page.getByRole('radio', { name: /^GMT/ }).click();
  await fillTournamentForm(page, {
    name: 'J60 San Diego',
    startDate: '2027-02-08',
    endDate: '2027-02-13',
    entryDeadline: '2027-01-19T14:00',
  });
  await saveTournament(page);

  await expect(getVisibleText(page, 'Jan 19, 6:00 AM PST')).toBeVisible();
  await expect(getVisibleText(page, /^2:00\sPM GMT$/)).toBeVisible();
  await expect(getVisibleText(page, /^8d 20h$/)).toBeVisible();
  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([{ entryDeadline: '2027-01-19T14:00:00.000Z' }]);
});

test('a tournament saved offline has its checklist and its scheduled notification', async ({
  page,
  account,
}) => {
  await launchOnForm(page, account, { pushMode: 'none' });
  await setServerReachable(page, false);

  await fillWithDeadline(page, getMomentInHours(240));
  await saveTournament(page);

  await expect(page.getByText('0 of 11')).toBeVisible();
  await expect
    .poll(() => readDeviceState(page, 'scheduledNotifications'))
    .toContainEqual(expect.objectContaining({ body: expect.stringContaining('closes in 72h') }));
});

test('an edit shows in the list', async ({ page, account }) => {
  await launchOnTournament(page, account);

  await chooseMenuAction(page, 'Edit');
  await fillTournamentForm(page, { city: 'Tucson, AZ' });
  await saveTournament(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTournamentRow(page, NAME)).toContainText('Tucson, AZ');
});

test('the alternate mark set offline shows in the list and is sent later', async ({
  page,
  context,
  account,
}) => {
  await launchOnTournament(page, account);
  await context.setOffline(true);

  await changeStatus(page, 'Alternate');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTournamentRow(page, NAME)).toContainText('Alternate');
  await context.setOffline(false);
  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([{ status: 'entered', isAlternate: true }]);
});

test('a dismissed overlap warning stays dismissed and does not block the save', async ({
  page,
  context,
  account,
}) => {
  const { endDate } = await account.createTournament(await account.createPlayer());
  await launchApp(page, { account });
  await openTournamentForm(page);
  await context.setOffline(true);
  await fillTournamentForm(page, { name: 'Mesa Cup', startDate: endDate, endDate });
  await expect(page.getByText(`Maya has both ${NAME} and Mesa Cup`)).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await saveTournament(page);
  await chooseMenuAction(page, 'Edit');

  await expect(page.getByRole('heading', { name: 'Edit tournament' })).toBeVisible();
  await expect(page.getByText('Overlapping dates')).toBeHidden();
});

test('deleting a tournament returns to the empty list', async ({ page, account }) => {
  await launchOnTournament(page, account);

  await chooseMenuAction(page, 'Delete');
  await expect(page.getByText('Its expenses stay')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No tournaments yet' })).toBeVisible();
  await expect.poll(() => account.listRecords('tournaments')).toEqual([]);
});
