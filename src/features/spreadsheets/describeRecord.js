import { formatDate, formatDateRange, formatInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney } from '../../utils/money';
import { CATEGORY_LABELS } from '../expenses/expenseLabels';
import { STATUS_LABELS } from '../tournaments/tournamentLabels';
import { FIELD_LABELS } from './labels';

function describeTournament(tournament, { is24Hour }) {
  const { startDate, endDate, timezone, status, lat } = tournament;
  const describeDeadline = (field) =>
    tournament[field] &&
    `${FIELD_LABELS[field]} ${formatInstant(tournament[field], { timezone, is24Hour, isShort: true })}`;
  return {
    title: tournament.name,
    details: [
      joinDetails([formatDateRange(startDate, endDate), tournament.city]),
      joinDetails([
        STATUS_LABELS[status],
        tournament.isAlternate && 'Alternate',
        tournament.division,
      ]),
      joinDetails([tournament.venueName, tournament.address, lat !== null && 'Map pin']),
      describeDeadline('entryDeadline'),
      describeDeadline('withdrawalDeadline'),
      tournament.notes,
      tournament.sourceUrl,
    ],
  };
}

function describeExpense(expense, { tournament }) {
  const { note, currency, refundCents } = expense;
  return {
    title: joinDetails([
      formatMoney(expense.amountCents, currency),
      CATEGORY_LABELS[expense.category],
    ]),
    details: [
      joinDetails([formatDate(expense.date), note]),
      tournament ? `${tournament.name}, ${formatDate(tournament.startDate)}` : 'No tournament',
      refundCents > 0 && `${formatMoney(refundCents, currency)} refunded`,
    ],
  };
}

const DESCRIBERS = { tournaments: describeTournament, expenses: describeExpense };

/** @returns {{title: string, details: string[]}} What the preview shows of a record. */
export function describeRecord(collection, record, context) {
  const { title, details } = DESCRIBERS[collection](record, context);
  return { title, details: details.filter(Boolean) };
}

const SUMMARIZERS = {
  tournaments: ({ name, startDate, endDate, division }) =>
    joinDetails([name, formatDateRange(startDate, endDate), division]),
  expenses: ({ amountCents, currency, category, note }) =>
    joinDetails([
      formatMoney(amountCents, currency),
      CATEGORY_LABELS[category],
      note.split('\n')[0],
    ]),
};

/** Names the earlier row or the saved record that a row's `match` refers to, if any. */
export function describeMatch(collection, match, savedRecord) {
  if (match?.rowNumber) {
    return `Same as row ${match.rowNumber}`;
  }
  return savedRecord ? `You already have ${SUMMARIZERS[collection](savedRecord)}` : null;
}
