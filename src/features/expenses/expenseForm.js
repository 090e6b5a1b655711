import { validateExpense } from '../../../server/src/domain/expense.js';
import { parseAmount } from '../../../server/src/domain/money.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { buildCreate, generateId } from '../../store';
import { findAmountError, toAmountText } from './amountRules';
import { buildShares, splitCents } from './expenseSplit';

const FORM_FIELD_NAMES = { amountCents: 'amount', refundCents: 'refund' };
const REFUND_PARSE_OPTIONS = { isZeroAllowed: true };

const ERROR_MESSAGES = {
  exceeds_amount: 'The refund can’t be more than the amount',
  other_player: 'This tournament belongs to another player',
};

export function describeExpenseError({ field, code }) {
  return {
    name: FORM_FIELD_NAMES[field] ?? field,
    message: ERROR_MESSAGES[code] ?? describeFieldErrorCode(code),
  };
}

/** The tournament that `playerId` is playing on `date`, if any. */
export function findCurrentTournament(tournaments, playerId, date) {
  return Object.values(tournaments)
    .filter((tournament) => tournament.playerId === playerId && tournament.status !== 'withdrawn')
    .find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function toExpenseValues({
  amountCents,
  refundCents,
  currency,
  category,
  date,
  tournamentId,
  note,
}) {
  return {
    amount: amountCents ? toAmountText(amountCents) : '',
    refund: refundCents ? toAmountText(refundCents) : '',
    currency,
    category,
    date,
    tournamentId,
    note,
    siblingIds: [],
  };
}

export function toExpenseFields({ amount, refund, currency, category, date, tournamentId, note }) {
  return {
    amountCents: parseAmount(amount).cents,
    refundCents: parseAmount(refund, REFUND_PARSE_OPTIONS).cents ?? 0,
    currency,
    category,
    date,
    tournamentId,
    note: note.trim(),
  };
}

/** Replaces the create of one expense with a create for each player's share. */
export function splitExpenseWrite({ fields: expense }, siblingIds, tournaments) {
  return buildShares(expense, siblingIds, tournaments).map((share) =>
    buildCreate('expenses', { ...expense, ...share, id: generateId() }),
  );
}

function listTextErrors({ amount, refund, currency }) {
  const refundMessage = refund.trim() && findAmountError(refund, currency, REFUND_PARSE_OPTIONS);
  return [
    { name: 'amount', message: findAmountError(amount, currency) },
    { name: 'refund', message: refundMessage },
  ].filter(({ message }) => message);
}

function listErrors(values, playerId, tournaments) {
  const textErrors = listTextErrors(values);
  if (textErrors.length > 0) {
    return textErrors;
  }
  const expense = { ...toExpenseFields(values), playerId };
  const shareCount = values.siblingIds.length + 1;
  if (splitCents(expense.amountCents, shareCount, expense.currency).includes(0)) {
    return [{ name: 'amount', message: 'This amount is too small to split' }];
  }
  return validateExpense(expense, tournaments[expense.tournamentId]).map(describeExpenseError);
}

export function buildExpenseSchema(playerId, tournaments) {
  return buildRecordSchema(
    (values) => listErrors(values, playerId, tournaments),
    (error) => error,
  );
}
