import {
  getExpenseSeason,
  getTournamentSeason,
  sumByCurrency,
} from '../../../server/src/domain/season.js';
import { ENUMS } from '../../api/generated/constants';
import { listRecords } from '../../store';
import { groupBy } from '../../utils/groupBy';
import { listMonths } from '../../utils/months';
import {
  createNewestFirstComparator,
  filterExpenses,
  getExpenseMonth,
} from '../expenses/expenseFilter';

/** @import { Expense, Tournament } from '../../api/types' */

/**
 * Everything that the Season screens show. Each `totals` is a result of `sumByCurrency`.
 *
 * @param {{expenses: Record<string, Expense>, tournaments: Record<string, Tournament>}} records
 * @param {{season: number, playerId?: string}} filter Without `playerId`, the whole family's.
 */
export function summarizeSeason(records, { season, playerId }, familyCurrency) {
  const expenses = filterExpenses(records, { season, playerId });
  const tournaments = listRecords(records.tournaments)
    .filter((tournament) => !playerId || tournament.playerId === playerId)
    .filter((tournament) => getTournamentSeason(tournament) === season)
    .sort(createNewestFirstComparator('startDate'));
  const byCategory = groupBy(expenses, ({ category }) => category);
  const byTournament = groupBy(expenses, ({ tournamentId }) => tournamentId);
  const byMonth = groupBy(expenses, (expense) =>
    getExpenseMonth(expense, records.tournaments[expense.tournamentId]),
  );
  const sumGroup = (group = []) => sumByCurrency(group, familyCurrency);
  const hasExpenses = ({ id }) => byTournament.has(id);

  return {
    totals: sumGroup(expenses),
    tournamentCount: tournaments.filter(({ status }) => status !== 'withdrawn').length,
    months: listMonths(season).map((month) => ({ month, totals: sumGroup(byMonth.get(month)) })),
    categories: ENUMS.Expense.category.map((category) => ({
      category,
      totals: sumGroup(byCategory.get(category)),
    })),
    tournaments: [
      ...tournaments.filter(hasExpenses),
      ...tournaments.filter((tournament) => !hasExpenses(tournament)),
    ].map((tournament) => ({ tournament, totals: sumGroup(byTournament.get(tournament.id)) })),
    unassigned: {
      expenses: byTournament.get(null) ?? [],
      totals: sumGroup(byTournament.get(null)),
    },
  };
}

/** The amount of `currency` in `totals`. */
export const getCents = (totals, currency) =>
  totals.find((total) => total.currency === currency)?.cents ?? 0;

/** The years in which the family has a tournament or an expense, and `extraSeasons`; newest first. */
export function listSeasons({ expenses, tournaments }, extraSeasons) {
  const seasons = new Set([...extraSeasons, ...listRecords(tournaments).map(getTournamentSeason)]);
  for (const expense of listRecords(expenses)) {
    // An expense on a tournament is in that tournament's season.
    if (!expense.tournamentId) {
      seasons.add(getExpenseSeason(expense));
    }
  }
  return [...seasons].sort((first, second) => second - first);
}
