const moment = require('moment-timezone');
const { getDateInDays, getInstantInHours } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const {
  confirmPicker,
  dispatchDeviceEvent,
  launchApp,
  setServerReachable,
} = require('./support/phone');
const {
  WITHOUT_TOKEN,
  launchWithPushToken,
  listDisplayed,
  listScheduled,
  listSubjects,
} = require('./support/reminders');
const { launchOnTournament } = require('./support/tournamentForm');
const { launchOnTrip, saveHotel } = require('./support/travel');

const HOUR_MS = 3_600_000;

const getBell = (page) => page.getByRole('button', { name: 'Reminders', exact: true });

/** Resolves after the app's next pull, which is when it rebuilds its notifications. */
const waitForPull = (page) => page.waitForResponse(/\/v1\/sync/);

async function addCustomReminder(page, title) {
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByLabel('Remind us to').fill(title);
  await page.getByRole('button', { name: /^When,/ }).click();
  await confirmPicker(page, getDateInDays(3));
  await confirmPicker(page, '18:00');
  await page.getByRole('button', { name: 'Save reminder' }).click();
}

async function expectRemindedOnce(page, account) {
  const expected = expect.stringMatching(/closes in 4[78]h/);
  await expect.poll(() => listDisplayed(page)).toMatchObject([{ body: expected }]);
  await expect.poll(() => listSubjects(account)).toEqual([expected]);

  await Promise.all([waitForPull(page), page.reload()]);
  await getBell(page).click();
  await expect(page.getByRole('radio', { name: 'Sent 1' })).toBeVisible();

  expect(await listDisplayed(page)).toHaveLength(1);
  expect(await listSubjects(account)).toHaveLength(1);
}

test('a near deadline arrives once by e-mail and once as a push', async ({ page, account }) => {
  const player = await account.createPlayer();
  await launchWithPushToken(page, account);

  await account.createTournament(player, { entryDeadline: getInstantInHours(48) });

  await expectRemindedOnce(page, account);
});

test('a near deadline arrives once by e-mail and once from a phone without a push token', async ({
  page,
  account,
}) => {
  await account.createTournament(await account.createPlayer(), {
    entryDeadline: getInstantInHours(48),
  });

  await launchApp(page, { account, settings: WITHOUT_TOKEN });

  await expectRemindedOnce(page, account);
});

test('the final reminder is scheduled a day before the deadline', async ({ page, account }) => {
  const entryDeadline = getInstantInHours(240);
  await account.createTournament(await account.createPlayer(), { entryDeadline });

  await launchApp(page, { account, settings: WITHOUT_TOKEN });

  const deadlineTime = Date.parse(entryDeadline);
  await expect
    .poll(() => listScheduled(page))
    .toMatchObject([
      {
        timestamp: deadlineTime - 72 * HOUR_MS,
        body: expect.stringMatching(/^Entry closes in 72h/),
      },
      {
        timestamp: deadlineTime - 24 * HOUR_MS,
        body: expect.stringMatching(/^Final reminder: Entry/),
      },
    ]);
});

test('the final reminder is listed once the first has gone out', async ({ page, account }) => {
  await account.createTournament(await account.createPlayer(), {
    status: 'entered',
    withdrawalDeadline: getInstantInHours(60),
  });
  await expect.poll(() => listSubjects(account)).toHaveLength(1);

  await launchApp(page, { account });
  await getBell(page).click();

  await expect(page.getByText('Final withdrawal reminder')).toBeVisible();
});

test("a withdrawn tournament's hotel still reminds before free cancellation ends", async ({
  page,
  account,
}) => {
  const registration = page.waitForResponse(/push-token/);
  const { timezone } = await launchOnTrip(page, account, { tournament: { status: 'withdrawn' } });
  await registration;

  const freeCancelUntil = moment.tz(getInstantInHours(20), timezone).format('YYYY-MM-DDTHH:mm');
  await saveHotel(page, { freeCancelUntil });

  await expect
    .poll(() => listDisplayed(page))
    .toMatchObject([
      { body: expect.stringMatching(/^Free cancellation ends in \d+h for Foothills Inn/) },
    ]);
  await expect.poll(() => listSubjects(account)).toHaveLength(1);
});

test('a custom reminder saved offline is scheduled on the phone', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account, settings: WITHOUT_TOKEN });
  await getBell(page).click();
  await setServerReachable(page, false);

  await addCustomReminder(page, 'Restring');

  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await expect.poll(() => listScheduled(page)).toMatchObject([{ body: 'Restring' }]);
});

test('a custom reminder is added and cancelled', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await getBell(page).click();
  await addCustomReminder(page, 'Restring');

  await page.getByRole('button', { name: 'Cancel Restring' }).click();
  await page.getByRole('button', { name: 'Cancel reminder' }).click();

  await expect(page.getByText('No reminders coming up')).toBeVisible();
  await expect
    .poll(() => account.listRecords('reminders'))
    .toMatchObject([{ status: 'cancelled' }]);
});

test('a custom reminder is added from its tournament', async ({ page, account }) => {
  const tournament = await launchOnTournament(page, account);

  await addCustomReminder(page, 'Restring');

  await expect(page.getByRole('button', { name: /^Reminders 1 to come/ })).toBeVisible();
  await expect
    .poll(() => account.listRecords('reminders'))
    .toMatchObject([{ tournamentId: tournament.id }]);
});

test('tapping a notification opens its tournament', async ({ page, account }) => {
  const player = await account.createPlayer();
  await launchApp(page, { account });
  await expect(getBell(page)).toBeVisible();
  const tournament = await account.createTournament(player, { name: 'Harbor Cup' });

  await dispatchDeviceEvent(page, 'notificationpress', { tournamentId: tournament.id });

  await expect(page.getByRole('heading', { name: 'Harbor Cup' })).toBeVisible();
});
