const { createAccount, getInstantInHours } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp, setServerReachable } = require('../support/phone');
const { openTournament } = require('../support/tournamentForm');

const LONG_TITLE =
  'Ask the stringer whether the backup racquets can be ready before we leave on Thursday';

async function openReminders(page, account, settings) {
  await launchApp(page, { account, settings });
  // A view-only member opens on the calendar, which has no bell.
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reminders', exact: true }).last().click();
  await expect(page.getByRole('radio', { name: /^Scheduled/ })).toBeVisible();
}

test('filled list and form', async ({ page }) => {
  await openReminders(page, await createAccount('dana@example.com'));
  await captureScreen(page, 'reminders-filled');

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await captureScreen(page, 'reminder-form-new');

  await page.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByText('Choose a date and time')).toBeVisible();
  await captureScreen(page, 'reminder-form-errors');
});

test('empty', async ({ page, account }) => {
  await account.createPlayer();
  await openReminders(page, account);
  await captureScreen(page, 'reminders-empty');
});

test('long text, permission denied, offline and sent', async ({ page, account }) => {
  const player = await account.createPlayer({ name: 'Anastasia Konstantinopoulou-Wright' });
  await account.createTournament(player, {
    name: 'Southern California Level 3 Closed Junior Sectional Championships, Girls 14',
    entryDeadline: getInstantInHours(48),
  });
  await account.createRecord('/v1/reminders', {
    playerId: player.id,
    title: LONG_TITLE,
    fireAt: getInstantInHours(5),
  });
  await expect
    .poll(() => account.listRecords('reminders'))
    .toContainEqual(expect.objectContaining({ status: 'sent' }));
  await openReminders(page, account, { permissionAnswer: 'denied' });
  await setServerReachable(page, false);

  await page.getByRole('button', { name: /^Ask the stringer/ }).click();
  await page.getByLabel('Remind us to').fill(`${LONG_TITLE} morning`);
  await captureScreen(page, 'reminder-form-edit');
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await captureScreen(page, 'reminders-offline');

  await page.getByRole('radio', { name: /^Sent/ }).click();
  await captureScreen(page, 'reminders-sent');
});

test('view-only', async ({ page }) => {
  await openReminders(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'reminders-view-only');
});

test('section of a tournament', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openTournament(page, 'Desert Winter Open');
  await page.getByText('Free cancellation reminder').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-tournament-section');
});
