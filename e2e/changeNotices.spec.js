const { addMember } = require('./support/family');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const {
  WITHOUT_TOKEN,
  launchWithPushToken,
  listDisplayed,
  listSubjects,
  skipNoticeDelay,
} = require('./support/reminders');

const NOTICE = { title: 'Maya · Desert Winter Open', body: 'Withdrawn by Dana' };

async function withdrawTournament(owner) {
  await owner.request('PATCH', '/v1/me', { displayName: 'Dana' });
  const tournament = await owner.createTournament(await owner.createPlayer());
  await owner.request('PATCH', `/v1/tournaments/${tournament.id}`, { status: 'withdrawn' });
  return tournament;
}

test('a withdrawal reaches a view-only member as a push', async ({ page, account }) => {
  const member = await addMember(account);
  const tournament = await withdrawTournament(account);
  await launchWithPushToken(page, member);

  await skipNoticeDelay(tournament);

  await expect.poll(() => listDisplayed(page)).toMatchObject([NOTICE]);
});

test('a withdrawal reaches a phone without a push token', async ({ page, account }) => {
  const member = await addMember(account);
  await skipNoticeDelay(await withdrawTournament(account));
  await expect.poll(() => listSubjects(member)).toContain(`${NOTICE.body} · ${NOTICE.title}`);

  await launchApp(page, { account: member, settings: WITHOUT_TOKEN });

  await expect.poll(() => listDisplayed(page)).toMatchObject([NOTICE]);
});
