/** @import { Match } from '../../api/types' */

/**
 * A walkover, or a default before the first game, has a winner but was never started.
 *
 * @param {Match} match
 */
export function wasStarted({ result }) {
  if (!result || result.ending === 'walkover') {
    return false;
  }
  return result.ending !== 'default' || result.sets.length > 0;
}

/**
 * @param {Match[]} matches
 * @param {Match['event']} event
 * @returns {string | null} Wins and losses, such as "17–8", or null without a started match.
 */
export function formatWinLoss(matches, event) {
  const startedMatches = matches.filter((match) => match.event === event && wasStarted(match));
  const winCount = startedMatches.filter(({ result }) => result.isWin).length;
  return startedMatches.length === 0 ? null : `${winCount}–${startedMatches.length - winCount}`;
}

/**
 * @param {Match[]} matches
 * @returns {string} Such as "17–8 in singles, 5–4 in doubles". Empty without a started match.
 */
export const describeWinLoss = (matches) =>
  ['singles', 'doubles']
    .map((event) => ({ event, winLoss: formatWinLoss(matches, event) }))
    .filter(({ winLoss }) => winLoss)
    .map(({ event, winLoss }) => `${winLoss} in ${event}`)
    .join(', ');
