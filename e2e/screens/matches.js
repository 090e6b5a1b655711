const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const {
  createEvent,
  createMatch,
  getEventDate,
  getEventInstant,
  setEventTime,
} = require('../support/event');
const { expect, test } = require('../support/fixtures');
const { saveMatch, tapButton, typeScore } = require('../support/matches');
const { dispatchDeviceEvent, launchApp, setServerReachable } = require('../support/phone');
const { openTournament, pickValues } = require('../support/tournamentForm');

const DEMO_NAME = 'Sonoran Junior Open';

const launchDemo = async (page) =>
  launchApp(page, { account: await createAccount('dana@example.com') });

test('match day', async ({ page }) => {
  await launchDemo(page);
  await page.getByRole('button', { name: /^Switch player/ }).click();
  await captureScreen(page, 'day-switcher');

  await tapButton(page, 'Close');
  await captureScreen(page, 'day-top-match');

  await openTournament(page, DEMO_NAME);
  await captureScreen(page, 'day-detail-during');

  await tapButton(page, 'Delay');
  await captureScreen(page, 'day-delay');

  await tapButton(page, 'Close');
  await tapButton(page, 'Enter score');
  await typeScore(page, '6475');
  await captureScreen(page, 'day-score');

  await page.getByRole('radio', { name: 'Retired' }).click();
  await tapButton(page, 'Save score');
  await captureScreen(page, 'day-score-winner');
});

test('match form and results', async ({ page }) => {
  await launchDemo(page);
  await openTournament(page, DEMO_NAME);
  await page
    .getByRole('button', { name: /Court 7/ })
    .last()
    .click();
  await captureScreen(page, 'day-match-form');

  await page.getByRole('button', { name: /^Played at another site/ }).click();
  await page.getByRole('textbox', { name: 'Site address' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-match-form-site');

  await tapButton(page, 'Close');
  await page.getByRole('button', { name: /^Deadlines/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-detail-folded');

  await page.getByRole('button', { name: /^Deadlines/ }).click();
  await captureScreen(page, 'day-section');

  await page.reload();
  await page.getByRole('radio', { name: /^Past/ }).click();
  await captureScreen(page, 'day-list-past');

  await openTournament(page, 'Harbor Cup');
  await captureScreen(page, 'day-detail-after');
});

test('travel day to completion', async ({ page, account }) => {
  const tournament = await createEvent(account);
  await account.createRecord('/v1/travel-items', {
    tournamentId: tournament.id,
    type: 'car',
    company: 'Alamo',
    pickupAt: getEventInstant(0, '19:00'),
    dropoffAt: getEventInstant(3, '17:00'),
    confirmation: '1748820391',
  });
  await setEventTime(page, 0, '14:05');
  await launchApp(page, { account });
  await expect(page.getByText('In 3h 5m')).toBeVisible();
  await captureScreen(page, 'day-top-flight');

  await setEventTime(page, 0, '18:40');
  await expect(page.getByText(/^Car pick-up/)).toBeVisible();
  await captureScreen(page, 'day-top-car');

  await setEventTime(page, 0, '21:30');
  await captureScreen(page, 'day-top-hotel');

  await setEventTime(page, 1, '08:00');
  await captureScreen(page, 'day-top-playing');

  await setEventTime(page, 4, '08:00');
  await captureScreen(page, 'day-completion');
});

test('tournament under way with no booking ahead', async ({ page, account }) => {
  const { name } = await createEvent(account);
  await setEventTime(page, 1, '08:00');
  await launchApp(page, { account });
  await openTournament(page, name);
  await captureScreen(page, 'day-detail-arrived');
});

test('the widest times', async ({ page, account }) => {
  const tournament = await createEvent(account);
  const [flight] = (await account.listRecords('travelItems')).filter(
    ({ type }) => type === 'flight',
  );
  await account.request('PATCH', `/v1/travel-items/${flight.id}`, {
    departAt: getEventInstant(0, '11:00'),
    arriveAt: getEventInstant(0, '12:40'),
  });
  await createMatch(account, tournament, { time: '10:00' });
  await setEventTime(page, 0, '08:00');
  await launchApp(page, { account });
  await captureScreen(page, 'day-wide-flight');

  await setEventTime(page, 1, '08:00');
  await captureScreen(page, 'day-wide-match');
});

test('match with long text, offline', async ({ page, account }) => {
  const tournament = await createEvent(account, {
    name: 'Southern California Junior Sectional Level 3 Closed Doubles Championships',
    venueTimezone: null,
  });
  await createMatch(account, tournament, {
    event: 'doubles',
    time: '14:30',
    isNotBefore: true,
    round: 'quarterfinal',
    isConsolation: true,
    court: 'Stadium',
    opponentName: 'Konstantinopoulou / Vanderbilt-Ramírez',
    partnerName: 'Priya Nair',
    siteName: 'Himmel Park Tennis Center',
  });
  await setEventTime(page, 1, '12:00');
  await launchApp(page, { account });
  await expect(page.getByText('Not before')).toBeVisible();
  await captureScreen(page, 'day-top-long');

  await setServerReachable(page, false);
  await openTournament(page, tournament.name);
  await tapButton(page, 'Add match');
  await pickValues(page, 'Date', [getEventDate(30)]);
  await tapButton(page, 'Save match');
  await captureScreen(page, 'day-match-form-error');

  await page.getByRole('checkbox', { name: 'Today' }).click();
  await saveMatch(page);
  await captureScreen(page, 'day-detail-long');
});

test('menu of a result', async ({ page }) => {
  await launchDemo(page);
  await openTournament(page, DEMO_NAME);
  await page.getByRole('button', { name: /R\. Okafor/ }).click();
  await captureScreen(page, 'day-result-menu');
});

test('match without a time', async ({ page, account }) => {
  await createMatch(account, await createEvent(account), { round: 'round_of_16' });
  await setEventTime(page, 1, '08:00');
  await launchApp(page, { account });
  await expect(page.getByRole('button', { name: 'Set time' })).toBeVisible();
  await captureScreen(page, 'day-top-unannounced');

  await tapButton(page, 'Set time');
  await captureScreen(page, 'day-set-time');
});

test('meals between matches, offline', async ({ page, account }) => {
  const tournament = await createEvent(account, {
    notes: 'Park behind the pool, and bring cash for the ball fee.',
  });
  await createMatch(account, tournament, { time: '09:00' });
  await createMatch(account, tournament, { time: '12:30', event: 'doubles' });
  await setEventTime(page, 1, '10:45');
  await launchApp(page, { account });
  await openTournament(page, tournament.name);
  await setServerReachable(page, false);
  await page.getByRole('button', { name: /^Details/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-detail-gap');

  await page.getByRole('button', { name: /between starts/ }).click();
  await captureScreen(page, 'day-gap-meals');
});

test('match day of a view-only member', async ({ page }) => {
  const account = await createAccount('sam@example.com');
  await launchApp(page, { account });
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  const { id } = (await account.listRecords('tournaments')).find(({ name }) => name === DEMO_NAME);
  await dispatchDeviceEvent(page, 'notificationpress', { tournamentId: id });
  await expect(page.getByRole('heading', { name: DEMO_NAME })).toBeVisible();
  await captureScreen(page, 'day-detail-view-only');
});
