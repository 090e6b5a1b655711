import { pickPlayedTournament } from '../tournaments/phase';

/** @import { Expense, Tournament } from '../../api/types' */

/**
 * What the phone knows when the form for a new expense opens.
 *
 * @typedef {object} NewExpenseContext
 * @property {Record<string, Tournament>} tournaments
 * @property {string} playerId The active player.
 * @property {string} currency
 * @property {string} today
 * @property {Pick<Expense, 'payer' | 'firstPayerPercent'>} sharing
 */

const isPlayedOn = ({ status, startDate, endDate }, date) =>
  status !== 'withdrawn' && startDate <= date && date <= endDate;

/** The tournament that `playerId` is playing on `date`, if any. */
export function findCurrentTournament(tournaments, playerId, date) {
  const candidates = Object.values(tournaments).filter(
    (tournament) => tournament.playerId === playerId && isPlayedOn(tournament, date),
  );
  return pickPlayedTournament(candidates);
}

/**
 * The defaults of a new expense. During a tournament, it is most often a meal there.
 *
 * @param {{tournamentId?: string, category?: Expense['category']}} params
 * @param {NewExpenseContext} context
 */
export function buildNewExpense(params, { tournaments, playerId, currency, today, sharing }) {
  const tournament =
    tournaments[params.tournamentId] ?? findCurrentTournament(tournaments, playerId, today);
  const isPlaying = Boolean(tournament) && isPlayedOn(tournament, today);
  return {
    playerId: tournament?.playerId ?? playerId,
    tournamentId: tournament?.id ?? null,
    amountCents: 0,
    refundCents: 0,
    currency,
    category: params.category ?? (isPlaying ? 'food' : 'other'),
    date: today,
    note: '',
    ...sharing,
  };
}

/**
 * `expense` as if it were paid again today: with no refund, no tournament that is over, and
 * today's payer and percentage. One that was set to "not shared" stays so.
 *
 * @param {Expense} expense
 * @param {NewExpenseContext} context
 */
export function buildRepeatedExpense(expense, { tournaments, today, sharing }) {
  const isOver = tournaments[expense.tournamentId]?.endDate < today;
  const isNotShared = expense.payer !== null && expense.firstPayerPercent === null;
  return {
    ...expense,
    tournamentId: isOver ? null : expense.tournamentId,
    refundCents: 0,
    date: today,
    payer: sharing.payer,
    firstPayerPercent: isNotShared ? null : sharing.firstPayerPercent,
  };
}
