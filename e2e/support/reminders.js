const { Client } = require('pg');
const { listMail } = require('./api');
const { launchApp, readDeviceState } = require('./phone');

const WITHOUT_TOKEN = { pushMode: 'none' };

const listDisplayed = async (page) => (await readDeviceState(page, 'displayedNotifications')) ?? [];
const listScheduled = async (page) => (await readDeviceState(page, 'scheduledNotifications')) ?? [];
const listSubjects = async ({ email }) => (await listMail(email)).map(({ subject }) => subject);

async function launchWithPushToken(page, account) {
  const registration = page.waitForResponse(/push-token/);
  await launchApp(page, { account });
  await registration;
}

/** Makes the tournament's change notice due now. The shared server's clock cannot be advanced. */
async function skipNoticeDelay(tournament) {
  const client = new Client(process.env.PREVIEW_DATABASE_URL);
  await client.connect();
  await client.query(
    "UPDATE reminders SET fire_at = now() WHERE kind = 'tournament_change' AND tournament_id = $1",
    [tournament.id],
  );
  await client.end();
}

module.exports = {
  WITHOUT_TOKEN,
  launchWithPushToken,
  listDisplayed,
  listScheduled,
  listSubjects,
  skipNoticeDelay,
};
