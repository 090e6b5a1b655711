import { createSelector } from '@reduxjs/toolkit';
import { getDefaultSharing } from '../../../server/src/domain/sharedCosts.js';
import {
  selectAccount,
  selectActivePlayerId,
  selectCollection,
  selectRecord,
  selectRejectedRecord,
} from '../../store';
import { findCurrentTournament } from './expenseForm';

export const selectTournamentsById = (state) => selectCollection(state, 'tournaments');

/** `{ expenses, tournaments }`, each by ID. */
export const selectExpenseRecords = createSelector(
  [(state) => selectCollection(state, 'expenses'), selectTournamentsById],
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

/** The expense that the form's route `params` name, or the defaults of a new one. */
export function selectInitialExpense(state, params, today) {
  const expense =
    selectRejectedRecord(state, params.rejectedWriteKey) ??
    selectRecord(state, 'expenses', params.expenseId);
  if (expense) {
    return expense;
  }
  const tournaments = selectTournamentsById(state);
  const activePlayerId = selectActivePlayerId(state);
  const tournament =
    tournaments[params.tournamentId] ?? findCurrentTournament(tournaments, activePlayerId, today);
  return {
    playerId: tournament?.playerId ?? activePlayerId,
    tournamentId: tournament?.id ?? null,
    currency: selectFamilyCurrency(state),
    category: params.category ?? 'other',
    date: today,
    note: '',
  };
}
