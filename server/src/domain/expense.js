import { createFieldError, validateRequired } from './fieldErrors.js';

/** `tournament` is the record that `expense.tournamentId` references, if any. */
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
  return errors;
}
