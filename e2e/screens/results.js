const { createAccount, getDateInDays } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const { addResults, launchOnResults } = require('../support/results');

const TODAY = '2026-06-13';

test('a season of results', async ({ page, account }) => {
  const player = await account.createPlayer({ birthDate: '2011-06-01' });
  for (const [name, start, end, singles, doubles] of [
    ['Southern California Junior Sectional Championships', '01-02', '01-04', 'WL', 'WWWWW'],
    ['Desert Winter Open', '01-23', '01-25', 'WWWL', ''],
    ['Coastal Junior Classic', '02-13', '02-15', 'WWWWW', ''],
    ['Spring Championships', '03-20', '03-26', 'WL', 'L'],
    ['Summer Open', '06-12', '06-14', 'WW', ''],
  ]) {
    const dates = { startDate: `2026-${start}`, endDate: `2026-${end}` };
    const fields = { name, ...dates, circuit: 'usta', level: 'L4', status: 'entered' };
    const tournament = await account.createTournament(player, fields);
    await addResults(account, tournament, singles);
    await addResults(account, tournament, doubles, 'doubles');
  }
  for (const [value, recordedOn] of [
    ['5.61', '2025-12-01'],
    ['6.42', '2026-06-01'],
  ]) {
    await account.createRecord('/v1/ratings', {
      playerId: player.id,
      system: 'utr',
      value,
      recordedOn,
    });
  }
  await launchOnResults(page, account, TODAY);
  await captureScreen(page, 'results-filled');
});

test('results of the demo family', async ({ page }) => {
  await launchOnResults(page, await createAccount('dana@example.com'), getDateInDays(0));
  await captureScreen(page, 'results-demo');
});

test('no results', async ({ page, account }) => {
  await account.createPlayer();
  await launchOnResults(page, account, TODAY);
  await captureScreen(page, 'results-empty');
});
