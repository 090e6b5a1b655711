const { getDateInDays } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const {
  fillExpenseForm,
  launchOnSeason,
  openExpenseForm,
  saveExpense,
} = require('../support/expenses');
const { openFromMore } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp, setServerReachable } = require('../support/phone');
const {
  buildProblemResponse,
  getVisibleText,
  launchOnPlayers,
  rejectNextRequest,
  renamePlayer,
} = require('../support/sync');
const { launchOnTrip, saveHotel } = require('../support/travel');

test('first load', async ({ page, account }) => {
  await page.route('**/v1/sync*', () => {});
  await launchApp(page, { account });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'first-load-skeleton');

  await setServerReachable(page, false);
  await page.reload();
  await expect(page.getByText('We couldn’t load your season')).toBeVisible();
  await captureScreen(page, 'first-load-offline');
});

test('sync banners and rejected writes', async ({ page, context, account }) => {
  await account.createPlayer({ name: 'Leo' });
  await account.createPlayer({ name: 'Ana' });
  await launchOnPlayers(page, account);
  // Each write renames another player, because a later write replaces a rejected one's fields.
  const rejections = [
    ['Leo', 'Maximiliana Alexandrovna Featherstonhaug', { status: 422, code: 'validation_failed' }],
    ['Ana', 'Mia', { status: 403, code: 'forbidden' }],
  ];
  for (const [index, [savedName, name, problem]] of rejections.entries()) {
    await rejectNextRequest(page, '**/v1/players/*', problem);
    await renamePlayer(page, savedName, name);
    await expect(getVisibleText(page, new RegExp(`^${index + 1} changes? couldn’t`))).toBeVisible();
  }
  await context.setOffline(true);
  await renamePlayer(page, 'Maya', 'Maya Rose');
  await captureScreen(page, 'sync-banners');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(getVisibleText(page, /waiting to sync/i)).toHaveCount(0);
  await captureScreen(page, 'rejected-writes');

  for (const [, name] of rejections) {
    await page.getByRole('button', { name: `Discard: ${name}` }).click();
    await page.getByRole('button', { name: 'Yes, discard' }).click();
  }
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'rejected-writes-empty');
});

test('rejected booking of a deleted tournament', async ({ page, context, account }) => {
  const tournament = await launchOnTrip(page, account);
  await context.setOffline(true);
  await saveHotel(page, {
    confirmation: '88412907',
    freeCancelUntil: `${getDateInDays(17)}T18:00`,
  });
  await account.request('DELETE', `/v1/tournaments/${tournament.id}`);
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Changes not saved')).toBeVisible();
  await captureScreen(page, 'rejected-writes-values');
});

test('rejected split with a deleted player', async ({ page, context, account }) => {
  await account.createPlayer();
  const leo = await account.createPlayer({ name: 'Leo' });
  await launchOnSeason(page, account);
  await openExpenseForm(page);
  await context.setOffline(true);
  await fillExpenseForm(page, { amount: '468', category: 'Travel', note: 'Hotel' });
  await page.getByRole('button', { name: 'Split between players' }).click();
  await saveExpense(page);
  await account.request('DELETE', `/v1/players/${leo.id}`);
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('For: Maya and a deleted player')).toBeVisible();
  await captureScreen(page, 'rejected-split');

  await page.getByRole('button', { name: 'Edit: Hotel' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('468');
  await captureScreen(page, 'rejected-split-form');
});

test('failing server and sign-out with an unsent change', async ({ page, account }) => {
  await launchOnPlayers(page, account);
  await page.route('**/v1/players/*', (route) =>
    route.fulfill(buildProblemResponse({ status: 503, code: 'database_unavailable' })),
  );
  await renamePlayer(page, 'Maya', 'Mia');
  await expect(getVisibleText(page, 'Can’t sync right now').last()).toBeVisible();
  await captureScreen(page, 'sync-failing');

  await page.getByRole('button', { name: 'Back' }).click();
  await openFromMore(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out and lose 1 change?')).toBeVisible();
  await captureScreen(page, 'sign-out-unsent');
});

test('slow server', async ({ page, account }) => {
  await launchOnPlayers(page, account);
  await page.route('**/v1/players/*', () => {});
  await renamePlayer(page, 'Maya', 'Mia');
  await expect(getVisibleText(page, '1 change waiting to sync').last()).toBeVisible();
  await captureScreen(page, 'sync-slow');
});

test('unreadable queue', async ({ page, account }) => {
  await account.createPlayer();
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getUnlessQueue(key) {
      if (key.startsWith('queue:')) {
        throw new Error(`key (${key}) is unreadable`);
      }
      return get.call(this, key);
    };
  });
  await launchApp(page, { account });
  await expect(getVisibleText(page, /saving is paused/)).toBeVisible();
  await captureScreen(page, 'sync-unreadable-queue');
});

test('error boundary', async ({ page, account }) => {
  await account.createPlayer();
  await page.route('**/v1/sync*', async (route) => {
    const json = await (await route.fetch()).json();
    json.changes.players?.forEach((player) => Object.assign(player, { name: null }));
    await route.fulfill({ json });
  });
  await launchApp(page, { account });
  await expect(page.getByText('Something went wrong').first()).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
