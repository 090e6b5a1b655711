import { getExpenseSeason, getTournamentSeason } from '../../../server/src/domain/season.js';
import { formatCount } from '../../utils/formatCount';
import { filterExpenses } from './expenseFilter';

/**
 * Says where an expense will count when that could surprise: its shares fall in different seasons,
 * or outside the season that the user was looking at. Otherwise returns null.
 *
 * @param {{name: string, season: number}[]} shares
 * @param {number} [shownSeason]
 */
export function describeSeasons(shares, shownSeason) {
  const [{ name, season }, ...others] = shares;
  if (others.some((other) => other.season !== season)) {
    const otherTexts = others.map((other) => `${other.name}’s in ${other.season}`);
    return `${name}’s share counts in the ${season} season, and ${otherTexts.join(', ')}. To move a share, choose its tournament.`;
  }
  return shownSeason && shownSeason !== season
    ? `This counts in the ${season} season. To add it to ${shownSeason}, change its date or tournament.`
    : null;
}

/** Says which expenses leave the tournament's season when it is deleted, or returns null. */
export function describeSeasonMove(records, tournamentId) {
  const season = getTournamentSeason(records.tournaments[tournamentId]);
  const newSeasons = filterExpenses(records, { tournamentId })
    .map((expense) => getExpenseSeason(expense))
    .filter((newSeason) => newSeason !== season);
  if (newSeasons.length === 0) {
    return null;
  }
  const years = [...new Set(newSeasons)].sort().join(' and ');
  return `${formatCount(newSeasons.length, 'expenses')} paid in ${years} will move from the ${season} season to ${years}.`;
}
