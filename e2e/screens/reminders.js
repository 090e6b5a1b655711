const { randomUUID } = require('node:crypto');
const { createAccount, getDateInDays, getInstantInHours, listMail } = require('../support/api');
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

test('scrolled list', async ({ page }) => {
  await openReminders(page, await createAccount('dana@example.com'));
  await page.getByRole('radio', { name: /^Scheduled/ }).hover();
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('button', { name: 'Add reminder' })).not.toBeInViewport();
  await captureScreen(page, 'reminders-scrolled');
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

test('matches and change notices', async ({ page, account }) => {
  const player = await account.createPlayer();
  const date = getDateInDays(1);
  const tournament = await account.createTournament(player, { startDate: date, endDate: date });
  const fields = { tournamentId: tournament.id, date };
  await account.createRecord('/v1/matches', {
    ...fields,
    event: 'singles',
    round: 'semifinal',
    time: '09:00',
  });
  await account.createRecord('/v1/matches', {
    ...fields,
    event: 'doubles',
    round: 'quarterfinal',
    isConsolation: true,
    time: '14:30',
  });
  // The server sends a notice only after ten minutes, so these are added to the first pull.
  const buildNotice = (title, tournamentId, hourCount) => ({
    id: randomUUID(),
    playerId: player.id,
    tournamentId,
    kind: 'tournament_change',
    title,
    status: 'sent',
    fireAt: getInstantInHours(hourCount),
    sentAt: getInstantInHours(hourCount),
  });
  const pull = await account.request('GET', '/v1/sync');
  pull.changes.reminders.push(
    buildNotice('Moved by Sam to Mar 8–10 (was Mar 1–3)', tournament.id, -80),
    buildNotice('Coastal Junior Classic (Feb 27 – Mar 2) deleted by Sam', null, -100),
  );
  await page.route('**/v1/sync*', (route) => route.fulfill({ json: pull }), { times: 1 });

  await openReminders(page, account);
  await expect(page.getByText('Semifinal reminder')).toBeVisible();
  await captureScreen(page, 'reminders-matches');

  await page.getByRole('radio', { name: /^Sent/ }).click();
  await expect(page.getByText(/^Moved by Sam/)).toBeVisible();
  await captureScreen(page, 'reminders-notices');
});

test('settings', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: /^Kinds of reminder/ }).click();
  await captureScreen(page, 'reminders-settings');
});

test('page that turns e-mails off', async ({ page, account }) => {
  await account.createTournament(await account.createPlayer(), {
    entryDeadline: getInstantInHours(48),
  });
  await expect.poll(() => listMail(account.email)).toHaveLength(1);
  const [{ listHeaders }] = await listMail(account.email);

  await page.goto(listHeaders.unsubscribe.url);
  await captureScreen(page, 'reminders-unsubscribe');

  await page.getByRole('button', { name: 'Turn off e-mails' }).click();
  await expect(page.getByRole('heading', { name: 'Reminder e-mails are off' })).toBeVisible();
  await captureScreen(page, 'reminders-unsubscribed');
});

test('view-only', async ({ page }) => {
  await openReminders(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'reminders-view-only');
});

test('section of a tournament', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openTournament(page, 'Desert Winter Open');
  await page.getByRole('button', { name: /^Reminders \d/ }).click();
  await page.getByText('Free cancellation reminder').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-tournament-section');
});
