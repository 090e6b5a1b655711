const { createAccount, getDateInDays, getInstantInHours } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { addChecklistItem, openChecklist, swipeItem } = require('../support/checklist');
const { expect, test } = require('../support/fixtures');
const { dispatchDeviceEvent, launchApp } = require('../support/phone');
const {
  changeStatus,
  chooseMenuAction,
  fillTournamentForm,
  launchOnTournament,
  openTournament,
  openTournamentForm,
  saveTournament,
} = require('../support/tournamentForm');

const DEMO_NAME = 'Desert Winter Open';

const launchDemo = async (page) =>
  launchApp(page, { account: await createAccount('dana@example.com') });

test('tournament list', async ({ page }) => {
  await launchDemo(page);
  await expect(page.getByText(/^Upcoming/)).toBeVisible();
  await captureScreen(page, 'tournaments');

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('pasadena');
  await captureScreen(page, 'tournaments-no-match');
});

test('tournament detail', async ({ page }) => {
  await launchDemo(page);
  await openTournament(page, DEMO_NAME);
  await captureScreen(page, 'tournament-detail');

  await page.getByRole('button', { name: /^Status,/ }).click();
  await captureScreen(page, 'tournament-status');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Tournament options' }).click();
  await captureScreen(page, 'tournament-menu');
});

test('tournament form', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await expect(page.getByText('No tournaments yet')).toBeVisible();
  await captureScreen(page, 'tournaments-empty');

  await openTournamentForm(page);
  await fillTournamentForm(page, {
    name: DEMO_NAME,
    startDate: getDateInDays(13),
    endDate: getDateInDays(12),
    entryDeadline: `${getDateInDays(4)}T16:59`,
  });
  await saveTournament(page);
  await captureScreen(page, 'tournament-form-error');
});

test('tournament copy with a conflict', async ({ page }) => {
  await launchDemo(page);
  await openTournament(page, DEMO_NAME);
  await chooseMenuAction(page, 'Copy to Leo');
  await captureScreen(page, 'tournament-copy');

  await fillTournamentForm(page, { city: 'San Diego, CA' });
  await page.getByText('Two cities at once').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournament-form-conflict');
});

test('tournament with long text, offline', async ({ page, context, account }) => {
  await launchOnTournament(page, account, {
    name: 'Southern California Junior Sectional Level 3 Closed Doubles Championships',
    venueName: 'The Rancho Santa Margarita Tennis and Racquet Club',
    address: '22205 Avenida de las Banderas, North Entrance',
    city: 'Rancho Santa Margarita, CA',
    timezone: 'UTC',
    entryDeadline: getInstantInHours(-30),
    withdrawalDeadline: getInstantInHours(14),
    sourceUrl: 'https://playtennis.usta.com/Competitions/socal/Tournaments/Overview/1',
    notes: 'Doubles with Priya. Check in 30 minutes early.\nPark behind the pool.',
  });
  await context.setOffline(true);
  await changeStatus(page, 'Alternate');
  await captureScreen(page, 'tournament-detail-long');

  await page.getByRole('button', { name: /^Details/ }).click();
  await captureScreen(page, 'tournament-details-section');

  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'tournaments-long');
});

test('tournament deleted on another phone', async ({ page, account }) => {
  const { id } = await launchOnTournament(page, account);
  await account.request('DELETE', `/v1/tournaments/${id}`);
  await expect(page.getByText('This tournament was deleted')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'tournament-deleted');
});

test('tournaments of a view-only member', async ({ page }) => {
  const account = await createAccount('sam@example.com');
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'Tournaments' }).click();
  await captureScreen(page, 'tournaments-view-only');

  const { id } = (await account.listRecords('tournaments')).find(({ name }) => name === DEMO_NAME);
  await dispatchDeviceEvent(page, 'notificationpress', { tournamentId: id });
  await expect(page.getByRole('heading', { name: DEMO_NAME })).toBeVisible();
  await captureScreen(page, 'tournament-detail-view-only');
});

test('checklist', async ({ page, context, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await page.getByRole('checkbox', { name: 'Entry submitted' }).click();
  await swipeItem(page, 'Car booked');
  await captureScreen(page, 'checklist');

  await context.setOffline(true);
  await addChecklistItem(page, 'Cooling towel and the spare pair of shoelaces', {
    shouldKeep: true,
  });
  await page.getByRole('button', { name: /^Remove Cooling towel/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'checklist-kept');

  await addChecklistItem(page, 'grips');
  await captureScreen(page, 'checklist-add-error');
});

test('time zone search', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await chooseMenuAction(page, 'Edit');
  await page.getByRole('button', { name: /^Times are in/ }).click();
  await captureScreen(page, 'timezone-sheet');
});
