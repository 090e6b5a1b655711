import { addDays } from '../../../server/src/domain/dates.js';
import { getTournamentSeason } from '../../../server/src/domain/season.js';

/** @import { Tournament } from '../../api/types' */

const DAYS_IN_52_WEEKS = 364;
const DAYS_IN_53_WEEKS = 371;

export const NEXT_YEAR_NOTICE =
  'Same weekdays, a year later. Check the dates and division, and add the deadlines once they’re published.';

/** @param {Tournament} tournament */
export const getVenueFields = ({ venueName, address, city, lat, lng, venueTimezone }) => ({
  venueName,
  address,
  city,
  lat,
  lng,
  venueTimezone,
});

function getEventFields(tournament) {
  const { circuit, level, timezone } = tournament;
  return { ...getVenueFields(tournament), circuit, level, timezone };
}

/**
 * The same event for another player, whose division, status and notes are their own.
 *
 * @param {Tournament} tournament
 */
export function buildSiblingDraft(tournament, playerId) {
  const { name, startDate, endDate, entryDeadline, withdrawalDeadline, sourceUrl } = tournament;
  return {
    ...getEventFields(tournament),
    playerId,
    name,
    startDate,
    endDate,
    entryDeadline,
    withdrawalDeadline,
    sourceUrl,
  };
}

/**
 * Next year's edition, on the same weekdays. Its deadlines and its page are not known yet.
 *
 * @param {Tournament} tournament
 */
export function buildNextYearDraft(tournament) {
  const { playerId, name, startDate, endDate, division, notes } = tournament;
  const season = getTournamentSeason(tournament);
  // 52 weeks after 1 January is still in the same year.
  const isSameSeason = addDays(startDate, DAYS_IN_52_WEEKS).startsWith(season);
  const dayCount = isSameSeason ? DAYS_IN_53_WEEKS : DAYS_IN_52_WEEKS;
  return {
    ...getEventFields(tournament),
    playerId,
    name: name.replace(new RegExp(`\\b${season}\\b`), season + 1),
    startDate: addDays(startDate, dayCount),
    endDate: addDays(endDate, dayCount),
    division,
    notes,
  };
}
