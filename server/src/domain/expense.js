import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { Expense, Tournament } from './types.js' */

/** The fields that are the same on every share of a split. */
export const PURCHASE_FIELDS = [
  'currency',
  'category',
  'date',
  'note',
  'payer',
  'firstPayerPercent',
];

/**
 * @param {Expense} expense
 * @param {Tournament} [tournament] The record that `expense.tournamentId` references.
 */
export function validateExpense(expense, tournament) {
  const { amountCents, refundCents, playerId } = expense;
  const errors = validateRequired(expense, ['amountCents', 'category', 'date']);
  if (refundCents > amountCents) {
    const detail = `refundCents (${refundCents}) must not exceed amountCents (${amountCents})`;
    errors.push(createFieldError('refundCents', 'exceeds_amount', detail));
  }
  if (tournament && tournament.playerId !== playerId) {
    const detail = `tournamentId (${tournament.id}) must belong to playerId (${playerId})`;
    errors.push(createFieldError('tournamentId', 'other_player', detail));
  }
  if (Number.isInteger(expense.firstPayerPercent)) {
    errors.push(...validateRequired(expense, ['payer']));
  }
  return errors;
}
