const { createAccount } = require('./support/api');
const { grantAiConsent } = require('./support/assistant');
const { openFromMore } = require('./support/family');
const { expect, test } = require('./support/fixtures');
const { launchApp, setServerReachable } = require('./support/phone');
const { signInWithEmailedCode } = require('./support/signIn');
const {
  getVisibleText,
  launchOnPlayers,
  rejectNextRequest,
  renamePlayer,
} = require('./support/sync');
const { launchOnTrip, saveHotel } = require('./support/travel');

const PLAYER_URL = '**/v1/players/*';

const expectServerName = (account, name) =>
  expect.poll(() => account.listRecords('players')).toMatchObject([{ name }]);

test('acceptance check 10: offline, a tournament opens and the assistant cannot send', async ({
  page,
  context,
  account,
}) => {
  await account.createTournament(await account.createPlayer(), { notes: 'Courts 5 to 8' });
  await grantAiConsent(account);
  await launchApp(page, { account });
  const tournamentRow = page.getByRole('button', { name: /Desert Winter Open/ });
  await expect(tournamentRow).toBeVisible();

  await context.setOffline(true);
  await tournamentRow.click();

  await expect(page.getByText('Courts 5 to 8')).toBeVisible();
  await expect(getVisibleText(page, /^Offline$/).last()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('When does entry close?');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('an edit made in airplane mode is sent on reconnect', async ({ page, context, account }) => {
  await launchOnPlayers(page, account);
  await context.setOffline(true);
  await renamePlayer(page, 'Maya', 'Mia');
  await expect(getVisibleText(page, 'Offline · 1 change waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expectServerName(account, 'Mia');
  await expect(getVisibleText(page, /waiting to sync/i)).toHaveCount(0);
});

test('a cold start without a route out shows the data and the unsent edit', async ({
  page,
  account,
}) => {
  await launchOnPlayers(page, account);
  await setServerReachable(page, false);
  await renamePlayer(page, 'Maya', 'Mia');

  await page.reload();

  await expect(page.getByRole('button', { name: /^Switch player, Mia/ })).toBeVisible();
  await expect(getVisibleText(page, 'Offline · 1 change waiting to sync')).toBeVisible();
});

test('a request that never answers counts as offline after its timeout', async ({
  page,
  account,
}) => {
  await launchOnPlayers(page, account);
  await page.route('**/v1/**', () => {});

  await renamePlayer(page, 'Maya', 'Mia');

  await expect(getVisibleText(page, 'Offline · 1 change waiting to sync')).toBeVisible({
    timeout: 60_000,
  });
});

test('two parents who edit different fields both win', async ({ page, context, account }) => {
  const player = await launchOnPlayers(page, account);
  await context.setOffline(true);
  await renamePlayer(page, 'Maya', 'Mia');
  await account.request('PATCH', `/v1/players/${player.id}`, { hand: 'left' });

  await context.setOffline(false);

  await expect
    .poll(() => account.listRecords('players'))
    .toMatchObject([{ name: 'Mia', hand: 'left' }]);
});

test('an edit of a record that was deleted meanwhile is shown with the reason', async ({
  page,
  context,
  account,
}) => {
  const player = await launchOnPlayers(page, account);
  await context.setOffline(true);
  await renamePlayer(page, 'Maya', 'Mia');
  await account.createPlayer({ name: 'Leo' });
  await account.request('DELETE', `/v1/players/${player.id}`);

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByText(/was deleted on another phone/)).toBeVisible();
});

test('a rejected edit can be corrected', async ({ page, account }) => {
  await launchOnPlayers(page, account);
  const errors = [{ field: 'name', code: 'too_long' }];
  await rejectNextRequest(page, PLAYER_URL, { status: 422, code: 'validation_failed', errors });
  await renamePlayer(page, 'Maya', 'Mia Josephine');
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Edit: Mia Josephine' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Mia Josephine');

  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await page.getByRole('button', { name: 'Save player' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expectServerName(account, 'Mia');
});

test('a 401 returns to sign-in, after which the queue is sent', async ({
  page,
  context,
  account,
}) => {
  await launchOnPlayers(page, account);
  await context.setOffline(true);
  await renamePlayer(page, 'Maya', 'Mia');
  await account.request('DELETE', '/v1/auth/sessions/current');
  await context.setOffline(false);

  await signInWithEmailedCode(page, account.email);

  await expectServerName(await createAccount(account.email), 'Mia');
});

test('a booking for a tournament that was deleted meanwhile stays readable', async ({
  page,
  context,
  account,
}) => {
  const tournament = await launchOnTrip(page, account);
  await context.setOffline(true);
  await saveHotel(page, { confirmation: '88412907' });
  await account.request('DELETE', `/v1/tournaments/${tournament.id}`);

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByText('Confirmation: 88412907')).toBeVisible();
});

test('a session that was signed out offline is revoked on reconnect', async ({
  page,
  context,
  account,
}) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openFromMore(page, 'Settings');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await context.setOffline(false);

  await expect(() => expect(account.request('GET', '/v1/sync')).rejects.toThrow('401')).toPass();
});
