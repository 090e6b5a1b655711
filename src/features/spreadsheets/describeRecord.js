import { formatLevel } from '../../../server/src/domain/circuits';
import { getPayerName, getPayerPercent } from '../../../server/src/domain/sharedCosts';
import { formatDate, formatDateRange, formatInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney } from '../../utils/money';
import { getZoneName } from '../../utils/timezoneNames';
import { CATEGORY_LABELS } from '../expenses/expenseLabels';
import { STATUS_LABELS } from '../tournaments/tournamentLabels';
import { FIELD_LABELS } from './labels';

function describePayer(expense, agreement) {
  const { payer, firstPayerPercent } = expense;
  if (!payer || !agreement) {
    return null;
  }
  const name = getPayerName(agreement, payer);
  return firstPayerPercent === null
    ? `${name} paid · Not shared`
    : `${name} paid · ${name}’s share is ${getPayerPercent(expense, payer)}%`;
}

function describeTournament(tournament, { is24Hour, entryFee, agreement }) {
  const { startDate, endDate, timezone, venueTimezone, chaperoneName, status, lat } = tournament;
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
        formatLevel(tournament),
        tournament.division,
        chaperoneName && `With ${chaperoneName}`,
      ]),
      joinDetails([
        tournament.venueName,
        tournament.address,
        lat !== null && 'Map pin',
        venueTimezone && `${getZoneName(venueTimezone)} time`,
      ]),
      describeDeadline('entryDeadline'),
      describeDeadline('withdrawalDeadline'),
      entryFee &&
        joinDetails([
          `Entry fee ${formatMoney(entryFee.amountCents, entryFee.currency)}`,
          describePayer(entryFee, agreement),
        ]),
      tournament.notes,
      tournament.sourceUrl,
    ],
  };
}

function describeExpense(expense, { tournament, agreement }) {
  const { note, currency, refundCents } = expense;
  return {
    title: joinDetails([
      formatMoney(expense.amountCents, currency),
      CATEGORY_LABELS[expense.category],
    ]),
    details: [
      joinDetails([formatDate(expense.date), note]),
      tournament
        ? joinDetails([
            `${tournament.name}, ${formatDate(tournament.startDate)}`,
            tournament.division,
          ])
        : 'No tournament',
      describePayer(expense, agreement),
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
