import { isWithdrawn } from '../../../server/src/domain/calendar.js';

/** @import { Match, Tournament } from '../../api/types' */

/**
 * The tournaments of `date`, withdrawn ones included, each with that day's matches. A match outside
 * its tournament's dates, as in qualifying or after rain, brings the tournament along.
 *
 * @param {Tournament[]} tournaments
 * @param {Map<string, Match[]>} matchesByTournament
 * @returns {{tournament: Tournament, matches: Match[]}[]}
 */
export function listDayTournaments(tournaments, matchesByTournament, date) {
  return tournaments
    .map((tournament) => ({
      tournament,
      matches: (matchesByTournament.get(tournament.id) ?? []).filter(
        (match) => match.date === date && (match.result || !isWithdrawn(tournament)),
      ),
    }))
    .filter(
      ({ tournament, matches }) =>
        matches.length > 0 || (tournament.startDate <= date && date <= tournament.endDate),
    );
}

/**
 * The first `count` tournaments that start after `date`.
 *
 * @param {Tournament[]} tournaments
 */
export const listNextTournaments = (tournaments, date, count) =>
  tournaments
    .filter((tournament) => tournament.startDate > date && !isWithdrawn(tournament))
    .slice(0, count);
