import { capitalize } from './capitalize.js';

/** @import { Match, MatchResult } from './types.js' */

export const ROUND_LABELS = {
  qualifying: 'Qualifying',
  round_robin: 'Round robin',
  round_of_128: 'Round of 128',
  round_of_64: 'Round of 64',
  round_of_32: 'Round of 32',
  round_of_16: 'Round of 16',
  quarterfinal: 'Quarterfinal',
  semifinal: 'Semifinal',
  final: 'Final',
  playoff: 'Playoff',
};

const ENDING_NOTES = { played_out: '', retired: 'ret.', walkover: 'Walkover', default: 'Default' };

/**
 * @param {Pick<Match, 'event' | 'round' | 'isConsolation'>} match
 * @returns {string} Such as "Quarterfinal" or "Doubles consolation final". Never empty.
 */
export function formatRound({ event, round, isConsolation }) {
  const text = [
    event === 'doubles' && 'doubles',
    isConsolation && 'consolation',
    round ? ROUND_LABELS[round].toLowerCase() : 'match',
  ]
    .filter(Boolean)
    .join(' ');
  return capitalize(text);
}

const COURT_NUMBER_PATTERN = /^(\d.*|[a-z]\d*)$/i;

/** "4" and "B2" gain the word "Court". A name, such as "Stadium", stays as it is. */
export const formatCourt = (court) => (COURT_NUMBER_PATTERN.test(court) ? `Court ${court}` : court);

function formatSet({ playerScore, opponentScore, isMatchTiebreak }) {
  const score = `${playerScore}–${opponentScore}`;
  return isMatchTiebreak ? `[${score}]` : score;
}

/**
 * @param {MatchResult} result
 * @returns {string} The score from the player's side, such as "4–6 6–3 [10–7]".
 */
export function formatScore({ sets, ending }) {
  return [...sets.map(formatSet), ENDING_NOTES[ending]].join(' ').trim();
}
