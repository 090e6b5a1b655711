const { createAccount } = require('../support/api');
const {
  getDayCell,
  launchOnCalendar,
  launchOnCalendarLinks,
  openCalendar,
} = require('../support/calendar');
const { captureScreen } = require('../support/captureScreen');
const { addMember } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp } = require('../support/phone');
const { changeStatus } = require('../support/tournamentForm');

const LONG_PLAYER_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function addBusyMonth(account) {
  const maya = await account.createPlayer();
  const leo = await account.createPlayer({ name: 'Leo', colorIndex: 1 });
  const max = await account.createPlayer({ name: LONG_PLAYER_NAME, colorIndex: 2 });
  const longName =
    'Southern California Junior Sectional Singles and Doubles Championships, Level 3';
  const itfDeadline = { entryDeadline: '2027-09-14T14:00:00Z', timezone: 'UTC' };
  for (const [player, name, startDate, endDate, fields] of [
    [leo, 'Labor Day Classic', '08-28', '09-06', { status: 'completed' }],
    [maya, 'Desert Open', '09-18', '09-20', { city: 'Tucson, AZ', status: 'entered' }],
    [maya, 'Mesa Open', '09-19', '09-22', { status: 'entered', isAlternate: true }],
    [leo, 'Harbor Cup', '09-18', '09-19', { entryDeadline: '2027-09-06T19:00:00Z' }],
    [leo, 'Doubles Day', '09-19', '09-19'],
    [leo, 'Valley Cup', '09-14', '09-14', { status: 'withdrawn' }],
    [max, longName, '09-17', '09-21', { city: 'Rancho Santa Margarita, CA', ...itfDeadline }],
    [maya, 'Fall Nationals', '09-30', '10-04', itfDeadline],
  ]) {
    const dates = { startDate: `2027-${startDate}`, endDate: `2027-${endDate}` };
    await account.createTournament(player, { name, ...dates, ...fields });
  }
}

test('calendar', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openCalendar(page);
  await captureScreen(page, 'calendar');

  await page.getByRole('button', { name: /^Add tournament on/ }).click();
  await captureScreen(page, 'tournament-form-player');
});

test('empty calendar', async ({ page, account }) => {
  await account.createPlayer();
  await launchOnCalendar(page, account, '2027-09-08');
  await captureScreen(page, 'calendar-empty');
});

test('busy calendar', async ({ page, account }) => {
  await addBusyMonth(account);
  await launchOnCalendar(page, account, '2027-09-08');
  await getDayCell(page, '2027-09-19').click();
  await captureScreen(page, 'calendar-conflicts');

  await getDayCell(page, '2027-09-14').click();
  await page.getByRole('button', { name: /^Leo: Valley Cup/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-deadlines');
});

test('calendar on a tournament weekend', async ({ page, account }) => {
  const dates = { startDate: '2027-02-13', endDate: '2027-02-15', status: 'entered' };
  const { id: tournamentId } = await account.createTournament(await account.createPlayer(), {
    ...dates,
    name: 'Coastal Junior Classic',
    city: 'Tucson, AZ',
    chaperoneName: 'Dana',
    venueTimezone: 'America/Phoenix',
  });
  const leo = await account.createPlayer({ name: 'Leo', colorIndex: 1 });
  await account.createTournament(leo, {
    ...dates,
    name: 'Irvine 12s Open',
    city: 'Irvine, CA',
    endDate: '2027-02-14',
  });
  await account.createRecord('/v1/matches', {
    tournamentId,
    event: 'singles',
    date: '2027-02-13',
    time: '09:00',
    round: 'round_of_32',
  });
  await account.createRecord('/v1/matches', {
    tournamentId,
    event: 'singles',
    date: '2027-02-16',
    round: 'final',
  });
  for (const booking of [
    { type: 'hotel', name: 'Foothills Inn', checkIn: '2027-02-12', checkOut: '2027-02-15' },
    {
      type: 'flight',
      carrier: 'Southwest',
      flightNumber: 'WN 1482',
      departAirport: 'SAN',
      departAt: '2027-02-13T00:10:00Z',
      departTimezone: 'America/Los_Angeles',
      arriveAt: '2027-02-13T01:25:00Z',
      arriveTimezone: 'America/Phoenix',
    },
  ]) {
    await account.createRecord('/v1/travel-items', { tournamentId, ...booking });
  }
  await launchOnCalendar(page, account, '2027-02-12');
  await captureScreen(page, 'calendar-travel-day');

  await getDayCell(page, '2027-02-13').click();
  await captureScreen(page, 'calendar-weekend');

  await pressButton(page, 'Who’s going?');
  await captureScreen(page, 'calendar-who-is-going');
});

test('calendar of a view-only member, offline', async ({ page, account, context }) => {
  await addBusyMonth(account);
  await launchOnCalendar(page, await addMember(account), '2027-09-02');
  await context.setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await captureScreen(page, 'calendar-view-only-offline');
});

test('calendar with a change waiting to sync', async ({ page, account, context }) => {
  const dates = { startDate: '2027-09-08', endDate: '2027-09-09' };
  await account.createTournament(await account.createPlayer(), { name: 'Mesa Open', ...dates });
  await launchOnCalendar(page, account, '2027-09-08');
  await page.getByRole('button', { name: /^Maya: Mesa Open/ }).click();
  await context.setOffline(true);
  await changeStatus(page, 'Entered');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /Waiting to sync$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-waiting-to-sync');
});

test('calendar links', async ({ page, account, context }) => {
  await account.createPlayer();
  await account.createPlayer({ name: LONG_PLAYER_NAME, colorIndex: 1 });
  await launchOnCalendarLinks(page, account);
  await captureScreen(page, 'calendar-links-none');

  await pressButton(page, 'Create link for Maya');
  await pressButton(page, 'Create my link');
  await expect(page.getByRole('heading', { name: 'Your link' })).toBeVisible();
  await captureScreen(page, 'calendar-links');

  await page.getByRole('button', { name: /^Add to Google Calendar/ }).click();
  await captureScreen(page, 'calendar-links-google');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Turn off my link');
  await captureScreen(page, 'calendar-links-confirm');

  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await page.getByText(LONG_PLAYER_NAME).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-links-offline');
});
