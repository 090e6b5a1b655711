import { formatDate, formatDateRange, formatInstant } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { CATEGORY_LABELS } from '../expenses/expenseLabels';
import { STATUS_LABELS } from '../tournaments/tournamentLabels';
import { FIELD_LABELS } from './labels';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

function describeTournament(tournament, { is24Hour }) {
  const { startDate, endDate, timezone, status, lat } = tournament;
  const describeDeadline = (field) =>
    tournament[field] &&
    `${FIELD_LABELS[field]} ${formatInstant(tournament[field], { timezone, is24Hour, isShort: true })}`;
  return {
    title: tournament.name,
    details: [
      joinParts(formatDateRange(startDate, endDate), tournament.city),
      joinParts(STATUS_LABELS[status], tournament.isAlternate && 'Alternate', tournament.division),
      joinParts(tournament.venueName, tournament.address, lat !== null && 'Map pin'),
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
    title: joinParts(formatMoney(expense.amountCents, currency), CATEGORY_LABELS[expense.category]),
    details: [
      joinParts(formatDate(expense.date), note),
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
