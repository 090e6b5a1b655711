import { addDays } from '../../../server/src/domain/dates.js';
import { MAX_MATCHES_PER_TOURNAMENT } from '../../../server/src/domain/match.js';
import { formatRound } from '../../../server/src/domain/matchText.js';
import { compareRounds } from '../tournaments/matchSelectors';

/** @import { Match, Tournament } from '../../api/types' */
/** @typedef {Pick<Match, 'event' | 'round' | 'isConsolation' | 'partnerName'>} MatchDraft */

const KNOCKOUT_ROUNDS = [
  'round_of_128',
  'round_of_64',
  'round_of_32',
  'round_of_16',
  'quarterfinal',
  'semifinal',
  'final',
];
const LAST_ROUNDS = ['final', 'playoff'];
const USUAL_MATCHES_PER_DAY = 2;

// Within a day the rounds decide, because a match may have been played without a time.
const findLastMatch = (matches, event) =>
  matches
    .filter((match) => match.event === event)
    .sort((first, second) => first.date.localeCompare(second.date) || compareRounds(first, second))
    .at(-1);

/**
 * The next round after a win, and the consolation draw after a loss.
 *
 * @param {Match} match
 * @returns {MatchDraft | null} Null when the player's event ends with `match`.
 */
function getFollowingMatch({ event, round, isConsolation, partnerName }, isWin) {
  const draft = { event, round, isConsolation, partnerName };
  if (round === 'round_robin') {
    return draft;
  }
  if (LAST_ROUNDS.includes(round) || (!isWin && isConsolation)) {
    return null;
  }
  if (!isWin) {
    return { ...draft, round: null, isConsolation: true };
  }
  const roundIndex = KNOCKOUT_ROUNDS.indexOf(round);
  return roundIndex === -1 ? draft : { ...draft, round: KNOCKOUT_ROUNDS[roundIndex + 1] };
}

/** @param {Match[]} matches The matches of one tournament. */
export const canAddMatch = (matches) => matches.length < MAX_MATCHES_PER_TOURNAMENT;

/**
 * What to offer when a result is saved: "the semifinal" or "a consolation match". Null when nothing
 * follows, or when the following match is already there.
 *
 * @param {Match} match
 * @param {{isWin: boolean, matches: Match[]}} context `matches` are the tournament's, by start.
 */
export function describeFollowingMatch(match, { isWin, matches }) {
  const following = getFollowingMatch(match, isWin);
  const isLatest = findLastMatch(matches, match.event).id === match.id;
  if (!following || !isLatest || !canAddMatch(matches)) {
    return null;
  }
  if (following.isConsolation && !match.isConsolation) {
    return 'a consolation match';
  }
  return following.round === match.round
    ? 'the next match'
    : `the ${formatRound({ round: following.round }).toLowerCase()}`;
}

/**
 * The draw of the next match in `event`. A match without a result is taken as won.
 *
 * @param {Match[]} matches The matches of one tournament, by start.
 * @returns {MatchDraft}
 */
function getNextDraw(matches, event) {
  const last = findLastMatch(matches, event);
  const following = last && getFollowingMatch(last, last.result?.isWin ?? true);
  return following ?? { event, round: null, isConsolation: false, partnerName: '' };
}

function getNextDate(eventMatches, { tournament: { startDate, endDate }, today }) {
  const lastDate = eventMatches.at(-1)?.date ?? startDate;
  if (today > lastDate && today <= endDate) {
    return today;
  }
  const isDayFull =
    eventMatches.filter(({ date }) => date === lastDate).length >= USUAL_MATCHES_PER_DAY;
  return isDayFull && lastDate < endDate ? addDays(lastDate, 1) : lastDate;
}

/**
 * The values that a new match's form starts with. Without `event`, it continues the last match's.
 *
 * @param {Match[]} matches The matches of `tournament`, by start.
 * @param {{tournament: Tournament, today: string, event?: Match['event']}} context
 * @returns {MatchDraft & {date: string}}
 */
export function buildMatchDraft(matches, context) {
  const event = context.event ?? matches.at(-1)?.event ?? 'singles';
  const eventMatches = matches.filter((match) => match.event === event);
  return { ...getNextDraw(matches, event), date: getNextDate(eventMatches, context) };
}
