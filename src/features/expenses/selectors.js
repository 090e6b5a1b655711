import { createSelector } from '@reduxjs/toolkit';
import {
  findUserPayer,
  getDefaultSharing,
  PAYERS,
} from '../../../server/src/domain/sharedCosts.js';
import {
  listRecords,
  selectAccount,
  selectActivePlayerId,
  selectCollection,
  selectRejectedRecord,
  selectRejectedShares,
  selectRejectedWrite,
  selectShares,
} from '../../store';
import { buildNewExpense, buildRepeatedExpense } from './newExpense';
import { listShares } from './purchase';
import { describeSeasonMove } from './seasonNotes';

export const selectExpensesById = (state) => selectCollection(state, 'expenses');

export const selectTournamentsById = (state) => selectCollection(state, 'tournaments');

/** `{ expenses, tournaments }`, each by ID. */
export const selectExpenseRecords = createSelector(
  [selectExpensesById, selectTournamentsById],
  (expenses, tournaments) => ({ expenses, tournaments }),
);

export const selectFamilyCurrency = (state) => selectAccount(state)?.family.currency;

/** @type {(state: object) => import('../../api/types').CostAgreement | undefined} */
export const selectCostAgreement = (state) =>
  Object.values(selectCollection(state, 'costAgreements'))[0];

export const selectUserId = (state) => selectAccount(state)?.user.id;

/** `{ payer, firstPayerPercent }` for an expense that this user logs now. */
export const selectDefaultSharing = createSelector(
  [selectCostAgreement, selectUserId],
  getDefaultSharing,
);

/** The payer that has no member, while shared costs are on and the user is neither payer. */
export function selectLinkablePayer(state) {
  const agreement = selectCostAgreement(state);
  if (!agreement?.isEnabled || findUserPayer(agreement, selectUserId(state))) {
    return null;
  }
  return PAYERS.findLast((payer) => agreement[`${payer}PayerUserId`] === null) ?? null;
}

/** A `Map` from each `splitId` to the amount of the whole purchase. */
export const selectSplitTotals = createSelector([selectExpensesById], (expenses) => {
  const totals = new Map();
  for (const { splitId, amountCents } of listRecords(expenses)) {
    if (splitId) {
      totals.set(splitId, (totals.get(splitId) ?? 0) + amountCents);
    }
  }
  return totals;
});

/** The sentence that the dialog for deleting a tournament adds about its expenses, or null. */
export const selectSeasonMoveNote = (state, tournamentId) =>
  describeSeasonMove(selectExpenseRecords(state), tournamentId);

function selectNewShares(state, params, today) {
  const agreement = selectCostAgreement(state);
  const context = {
    tournaments: selectTournamentsById(state),
    playerId: selectActivePlayerId(state),
    currency: selectFamilyCurrency(state),
    today,
    // A user who is neither payer is asked who paid, because the expense starts as shared.
    sharing: {
      payer: selectDefaultSharing(state).payer,
      firstPayerPercent: agreement?.isEnabled ? agreement.firstPayerPercent : null,
    },
  };
  const expenses = selectExpensesById(state);
  const original = expenses[params.repeatedExpenseId];
  return original
    ? listShares(expenses, original).map((share) => buildRepeatedExpense(share, context))
    : [buildNewExpense(params, context)];
}

/**
 * The shares that the form starts with for the route's `params`, and those that are saved.
 * With `isSingleShare` it corrects a rejected write of one share, without the rest of its purchase.
 */
export function selectFormShares(state, params, today) {
  const rejectedExpense = selectRejectedRecord(state, params.rejectedWriteKey);
  if (rejectedExpense) {
    const { write } = selectRejectedWrite(state, params.rejectedWriteKey);
    return write.collection === 'purchases'
      ? {
          initialShares: selectRejectedShares(state, write),
          savedShares: selectShares(state, write.id),
        }
      : { initialShares: [rejectedExpense], savedShares: [], isSingleShare: true };
  }
  const expenses = selectExpensesById(state);
  const expense = expenses[params.expenseId];
  const savedShares = expense ? listShares(expenses, expense) : [];
  return {
    initialShares: expense ? savedShares : selectNewShares(state, params, today),
    savedShares,
  };
}
