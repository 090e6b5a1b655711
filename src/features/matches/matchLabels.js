import { getMatchInstant, MAX_MATCHES_PER_TOURNAMENT } from '../../../server/src/domain/match.js';
import { formatCourt, formatRound, formatScore } from '../../../server/src/domain/matchText.js';
import { getVenueTimezone } from '../../../server/src/domain/tournament.js';
import { formatWeekdayDate } from '../../utils/dates';
import { replaceNoBreakSpaces } from '../../utils/spaces';
import { getZoneAbbreviation } from '../../utils/timezones';
import { formatMatchTime } from '../tournaments/scheduleText';
import { getAddressLocation } from '../venue/addressLocation';

/** @import { Match, Tournament } from '../../api/types' */

export const MATCH_LIMIT_MESSAGE = `A tournament holds up to ${MAX_MATCHES_PER_TOURNAMENT} matches. Delete one to add another.`;

export const EVENT_LABELS = { singles: 'Singles', doubles: 'Doubles' };

export const ENDING_LABELS = {
  played_out: 'Played out',
  retired: 'Retired',
  walkover: 'Walkover',
  default: 'Default',
};

/** @param {import('../../api/types').MatchResult} result */
export const formatResult = (result) =>
  `${result.isWin ? 'Won' : 'Lost'} ${formatScore(result)}`.trim();

function formatSharedStart(match, { tournament, is24Hour }) {
  const start = `${formatWeekdayDate(match.date)}, ${formatMatchTime(match, is24Hour)}`;
  const instant = getMatchInstant(match, tournament);
  return instant ? `${start} ${getZoneAbbreviation(getVenueTimezone(tournament), instant)}` : start;
}

/**
 * A line for the group text. It names the day and the zone, because it is read later and elsewhere.
 *
 * @param {Match} match
 * @param {{tournament: Tournament, playerName: string, is24Hour: boolean}} context
 */
export function formatShareLine(match, context) {
  const { tournament, playerName } = context;
  const opponent = match.opponentName ? ` vs. ${match.opponentName}` : '';
  const subject = `${playerName}’s ${formatRound(match).toLowerCase()}${opponent} at ${tournament.name}`;
  if (match.result) {
    return `${subject}: ${formatResult(match.result)}`;
  }
  const details = [
    replaceNoBreakSpaces(formatSharedStart(match, context)),
    formatCourt(match.court),
    match.siteName || (match.siteAddress ? '' : tournament.venueName),
    match.siteAddress,
  ];
  return `${subject}: ${details.filter(Boolean).join(', ')}`;
}

/**
 * Where Directions leads: the match's own site when it has one, and otherwise the venue.
 *
 * @param {Match} match
 * @param {Tournament} tournament
 */
export function getMatchLocation({ siteName, siteAddress }, tournament) {
  const address = siteAddress || siteName;
  return address ? getAddressLocation({ address }, tournament) : tournament;
}
