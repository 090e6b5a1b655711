const { launchApp } = require('./phone');

const ROUNDS = ['round_of_32', 'round_of_16', 'quarterfinal', 'semifinal', 'final'];

/** Plays `tournament` from the round of 32. `outcomes` has a W or an L for each match. */
async function addResults(account, tournament, outcomes, event = 'singles') {
  for (const [index, outcome] of [...outcomes].entries()) {
    const isWin = outcome === 'W';
    const set = {
      playerScore: isWin ? 6 : 3,
      opponentScore: isWin ? 3 : 6,
      isMatchTiebreak: false,
    };
    await account.createRecord('/v1/matches', {
      tournamentId: tournament.id,
      event,
      date: tournament.startDate,
      round: ROUNDS[index],
      result: { isWin, ending: 'played_out', sets: [set, set] },
    });
  }
}

/** Opens the Results view on a phone whose clock is fixed at 20:00 UTC of `today`. */
async function launchOnResults(page, account, today) {
  await page.clock.setFixedTime(`${today}T20:00:00Z`);
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'Season' }).click();
  await page.getByRole('radio', { name: 'Results' }).click();
}

module.exports = { addResults, launchOnResults };
