import { normalizeSearchText } from '../../../server/src/domain/searchText.js';

/** @import { Match } from '../../api/types' */

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

/**
 * Groups one player's results by opponent, whatever the case, accents and punctuation of the name.
 *
 * @param {Match[]} matches By start.
 * @returns {Map<string, Match[]>} Each list has the latest result first.
 */
export function groupResultsByOpponent(matches) {
  const groups = new Map();
  for (const match of matches.filter(({ result, opponentName }) => result && opponentName)) {
    const key = normalizeSearchText(match.opponentName);
    groups.set(key, [match, ...(groups.get(key) ?? [])]);
  }
  return groups;
}

/** @returns {Match[]} */
export const listMeetings = (resultsByOpponent, name) =>
  resultsByOpponent.get(normalizeSearchText(name)) ?? [];

/** The earlier opponents whose names contain `text`. */
export function suggestOpponents(resultsByOpponent, text) {
  const query = normalizeSearchText(text);
  if (query.length < MIN_QUERY_LENGTH) {
    return [];
  }
  return [...resultsByOpponent]
    .filter(([key]) => key.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, [latest]]) => latest.opponentName);
}
