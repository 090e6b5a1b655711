const moment = require('moment-timezone');
const { FAMILY_TIMEZONE, getInstantInHours } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp, returnToForeground } = require('./support/phone');
const {
  WITHOUT_TOKEN,
  launchWithPushToken,
  listDisplayed,
  listScheduled,
} = require('./support/reminders');

const HOUR_MS = 3_600_000;

function getMatchStart(instant) {
  const start = moment.tz(instant, FAMILY_TIMEZONE);
  return { date: start.format('YYYY-MM-DD'), time: start.format('HH:mm') };
}

async function createFinal(account, player, startsAt) {
  const { date, time } = getMatchStart(startsAt);
  const tournament = await account.createTournament(player, { startDate: date, endDate: date });
  const fields = { tournamentId: tournament.id, event: 'singles', round: 'final', court: '4' };
  return account.createRecord('/v1/matches', { ...fields, date, time });
}

test('a match within the hour arrives as a push', async ({ page, account }) => {
  const player = await account.createPlayer();
  await launchWithPushToken(page, account);

  await createFinal(account, player, getInstantInHours(0.5));

  await expect
    .poll(() => listDisplayed(page))
    .toMatchObject([{ body: expect.stringMatching(/^Final in \d+m \(.*\)\. Court 4\.$/) }]);
});

test('a phone without a push token moves its reminder with the match', async ({
  page,
  account,
}) => {
  const [startsAt, delayedStartsAt] = [getInstantInHours(3), getInstantInHours(4)];
  const match = await createFinal(account, await account.createPlayer(), startsAt);
  await launchApp(page, { account, settings: WITHOUT_TOKEN });
  const expectReminderFor = (instant) =>
    expect
      .poll(() => listScheduled(page))
      .toMatchObject([{ timestamp: Date.parse(instant) - HOUR_MS }]);
  await expectReminderFor(startsAt);

  await account.request('PATCH', `/v1/matches/${match.id}`, getMatchStart(delayedStartsAt));
  await returnToForeground(page);

  await expectReminderFor(delayedStartsAt);
});
