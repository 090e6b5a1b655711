import { createSelector } from '@reduxjs/toolkit';
import { findUserPayer } from '../../../server/src/domain/sharedCosts.js';
import { listRecords, selectCollection } from '../../store';
import {
  selectCostAgreement,
  selectExpensesById,
  selectFamilyCurrency,
  selectUserId,
} from '../expenses/selectors';
import { findDuplicateRepaymentIds } from './duplicateRepayments';
import { groupByMonth, listBalances, listLedgerEntries } from './ledger';
import { describeBalances } from './ledgerText';

const selectRepaymentsById = (state) => selectCollection(state, 'repayments');

/**
 * Null until the family has payers. A member who is neither sees the first payer's side.
 *
 * @type {(state: object) => import('./ledgerText').Viewpoint | null}
 */
export const selectViewpoint = createSelector(
  [selectCostAgreement, selectUserId],
  (agreement, userId) => {
    if (!agreement) {
      return null;
    }
    const userPayer = findUserPayer(agreement, userId);
    return { agreement, payer: userPayer ?? 'first', isUser: userPayer !== null };
  },
);

export const selectLedgerEntries = createSelector(
  [selectExpensesById, selectRepaymentsById],
  listLedgerEntries,
);

export const selectLedgerMonths = createSelector([selectLedgerEntries], groupByMonth);

export const selectDuplicateRepaymentIds = createSelector([selectRepaymentsById], (repayments) =>
  findDuplicateRepaymentIds(listRecords(repayments)),
);

/** The balances of the viewpoint's payer. */
export const selectBalances = createSelector(
  [selectLedgerEntries, (state) => selectViewpoint(state)?.payer, selectFamilyCurrency],
  listBalances,
);

/** The sentence that the dialog for deleting a player adds about the balance, or null. */
export function selectBalanceChangeNote(state, playerId) {
  const viewpoint = selectViewpoint(state);
  if (!viewpoint) {
    return null;
  }
  const remainingExpenses = listRecords(selectExpensesById(state))
    .filter((expense) => expense.playerId !== playerId)
    .map((expense) => [expense.id, expense]);
  const entries = listLedgerEntries(
    Object.fromEntries(remainingExpenses),
    selectRepaymentsById(state),
  );
  const before = describeBalances(viewpoint, selectBalances(state));
  const after = describeBalances(
    viewpoint,
    listBalances(entries, viewpoint.payer, selectFamilyCurrency(state)),
  );
  return before === after ? null : `Shared costs change from “${before}” to “${after}”.`;
}
