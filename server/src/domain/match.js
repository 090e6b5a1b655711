import { addDays } from './dates.js';
import { createFieldError, validateRequired } from './fieldErrors.js';
import { convertToInstant } from './timezones.js';
import { getVenueTimezone } from './tournament.js';

/** @import { Match, MatchSet, Tournament } from './types.js' */

export const MAX_MATCHES_PER_TOURNAMENT = 40;

// Qualifying starts before a tournament's dates, and rain moves matches past them.
const DATE_MARGIN_DAYS = 7;

export const MATCH_DEFAULTS = {
  time: null,
  isNotBefore: false,
  round: null,
  isConsolation: false,
  siteName: '',
  siteAddress: '',
  court: '',
  opponentName: '',
  partnerName: '',
  result: null,
  notes: '',
};

/**
 * @param {MatchSet[]} sets
 * @returns {boolean | null} Whether the player won more sets; null when the sets are level.
 */
export function getIsWinBySets(sets) {
  const setMargin = sets.reduce(
    (margin, { playerScore, opponentScore }) => margin + Math.sign(playerScore - opponentScore),
    0,
  );
  return setMargin === 0 ? null : setMargin > 0;
}

/**
 * @param {Match} match
 * @param {Tournament} tournament
 * @returns {string | null} When the match starts; null while its time is to be announced.
 */
export const getMatchInstant = ({ date, time }, tournament) =>
  time ? convertToInstant(`${date}T${time}`, getVenueTimezone(tournament)) : null;

function validateDate({ date }, { startDate, endDate }) {
  const firstDate = addDays(startDate, -DATE_MARGIN_DAYS);
  const lastDate = addDays(endDate, DATE_MARGIN_DAYS);
  if (date && (date < firstDate || date > lastDate)) {
    const detail = `date (${date}) must be from ${firstDate} to ${lastDate}`;
    return [createFieldError('date', 'outside_tournament', detail)];
  }
  return [];
}

function validateResult({ isWin, ending, sets }) {
  if (ending === 'walkover' && sets.length > 0) {
    const detail = `result.sets (${sets.length} sets) must be empty when result.ending is walkover`;
    return [createFieldError('result', 'walkover_with_sets', detail)];
  }
  if (ending === 'played_out' && getIsWinBySets(sets) === !isWin) {
    const detail = `result.isWin (${isWin}) must follow from result.sets`;
    return [createFieldError('result', 'contradicts_sets', detail)];
  }
  return [];
}

/**
 * An unchanged date stays valid, so that moving a tournament never blocks a score.
 *
 * @param {Match} match
 * @param {{ tournament: Tournament, previous?: Match }} context
 */
export function validateMatch(match, { tournament, previous }) {
  return [
    ...validateRequired(match, ['event', 'date']),
    ...(match.date === previous?.date ? [] : validateDate(match, tournament)),
    ...(match.result ? validateResult(match.result) : []),
  ];
}
