import { ROUND_LABELS } from '../../../server/src/domain/matchText.js';

/** @import { Match } from '../../api/types' */

const MAIN_DRAW_ROUNDS = Object.keys(ROUND_LABELS).filter((round) => round !== 'playoff');

/**
 * The last main-draw round that was played in `event`, or null when none has a result.
 *
 * @param {Match[]} matches The matches of one tournament.
 * @param {Match['event']} event
 * @returns {{label: string, rank: number} | null} A better finish has a higher `rank`.
 */
export function getFinish(matches, event) {
  const results = matches.filter(
    (match) => match.event === event && match.result && !match.isConsolation,
  );
  const rank = Math.max(-1, ...results.map(({ round }) => MAIN_DRAW_ROUNDS.indexOf(round)));
  if (rank === -1) {
    return null;
  }
  const round = MAIN_DRAW_ROUNDS[rank];
  if (round !== 'final') {
    return { label: ROUND_LABELS[round], rank };
  }
  const isChampion = results.some((match) => match.round === 'final' && match.result.isWin);
  return isChampion ? { label: 'Champion', rank: rank + 1 } : { label: 'Finalist', rank };
}

/** "Semifinal" or "Doubles semifinal", from a finish's `label`. */
export const formatFinish = (label, event) =>
  event === 'doubles' ? `Doubles ${label.toLowerCase()}` : label;
