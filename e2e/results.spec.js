const { getDateInDays } = require('./support/api');
const { openCollege } = require('./support/college');
const { expect, test } = require('./support/fixtures');
const { readDeviceState } = require('./support/phone');
const { addResults, launchOnResults } = require('./support/results');

async function addTitle(account, player, date) {
  const fields = { name: 'Coastal Classic', startDate: date, endDate: date };
  await addResults(account, await account.createTournament(player, fields), 'WWWWW');
}

async function shareText(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  const [{ message }] = await readDeviceState(page, 'sharedTexts');
  return message;
}

test("Results shows and shares only the player's own season", async ({ page, account }) => {
  const maya = await account.createPlayer();
  await addTitle(account, maya, '2026-02-14');
  await addTitle(account, maya, '2025-12-06');
  await addTitle(account, await account.createPlayer({ name: 'Leo' }), '2026-03-07');

  await launchOnResults(page, account, '2026-06-01');

  await expect(page.getByRole('button', { name: /^Coastal Classic.*Champion/ })).toHaveCount(1);
  expect(await shareText(page, 'Share results')).toBe(
    'Maya’s 2026 season: 5–0 in singles\n\nCoastal Classic (Feb 14 · 5–0): Champion',
  );
});

test('College shares a profile with the latest rating', async ({ page, account }) => {
  const player = await account.createPlayer();
  await addTitle(account, player, getDateInDays(-30));
  for (const [value, dayCount] of [
    ['6.42', -5],
    ['5.61', -90],
  ]) {
    const rating = { system: 'utr', value, recordedOn: getDateInDays(dayCount) };
    await account.createRecord('/v1/ratings', { playerId: player.id, ...rating });
  }
  await openCollege(page, account);

  await page.getByRole('button', { name: /^Profile for a coach/ }).click();

  expect(await shareText(page, 'Share profile')).toMatch(
    /^Maya\nUTR 6\.42 .*\nLast 12 months: 5–0 in singles\n\nBest finishes\n• Champion, Coastal/,
  );
});
