import { getExpenseSeason } from '../../../server/src/domain/season.js';
import { listRecords } from '../../store';

/** @import { Expense, Tournament } from '../../api/types' */

/**
 * Returns the expenses that match every given criterion, newest first.
 *
 * @param {{expenses: Record<string, Expense>, tournaments: Record<string, Tournament>}} records
 * @param {{playerId?: string, tournamentId?: string, season?: number, category?: string}} filter
 */
export function filterExpenses(
  { expenses, tournaments },
  { playerId, tournamentId, season, category },
) {
  return listRecords(expenses)
    .filter(
      (expense) =>
        (!playerId || expense.playerId === playerId) &&
        (!tournamentId || expense.tournamentId === tournamentId) &&
        (!category || expense.category === category) &&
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
