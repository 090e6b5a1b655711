import { getExpenseSeason } from '../../../server/src/domain/season.js';
import { listRecords } from '../../store';
import { getMonth } from '../../utils/months';

/** @import { Expense, Tournament } from '../../api/types' */

/**
 * The month of its season in which an expense counts: that of its date, or its tournament's when
 * it was paid in another year. A season's months therefore add up to its total.
 *
 * @type {(expense: Expense, tournament?: Tournament) => string}
 */
export function getExpenseMonth(expense, tournament) {
  const isPaidInSeason = getExpenseSeason(expense) === getExpenseSeason(expense, tournament);
  return getMonth(isPaidInSeason ? expense.date : tournament.startDate);
}

/**
 * Returns the expenses that match every given criterion, newest first.
 *
 * @param {{expenses: Record<string, Expense>, tournaments: Record<string, Tournament>}} records
 * @param {{playerId?: string, tournamentId?: string, season?: number, month?: string, category?: string}} filter
 */
export function filterExpenses(
  { expenses, tournaments },
  { playerId, tournamentId, season, month, category },
) {
  return listRecords(expenses)
    .filter(
      (expense) =>
        (!playerId || expense.playerId === playerId) &&
        (!tournamentId || expense.tournamentId === tournamentId) &&
        (!category || expense.category === category) &&
        (!month || getExpenseMonth(expense, tournaments[expense.tournamentId]) === month) &&
        (!season || getExpenseSeason(expense, tournaments[expense.tournamentId]) === season),
    )
    .sort(createNewestFirstComparator('date'));
}

/** Compares with operators, because `localeCompare` is slow in Hermes. IDs keep ties in one order. */
export function createNewestFirstComparator(dateField) {
  return (first, second) => {
    if (first[dateField] === second[dateField]) {
      return first.id < second.id ? -1 : 1;
    }
    return first[dateField] > second[dateField] ? -1 : 1;
  };
}
