import { formatAmount } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { CATEGORY_LABELS, formatPayer, formatSharing, summarizeNote } from './expenseLabels';

const formatPlayers = (shares, { players }) =>
  shares.map(({ playerId }) => players[playerId]?.name ?? 'a deleted player').join(' and ');

function formatTournaments(shares, { tournaments }) {
  const getName = ({ tournamentId }) =>
    tournamentId ? (tournaments[tournamentId]?.name ?? 'A deleted tournament') : 'None';
  return [...new Set(shares.map(getName))].join(', ');
}

/** @type {import('../../forms/recordType').RecordType} */
const expenseType = {
  noun: 'expense',
  icon: 'receipt-text-outline',
  formatLabel: summarizeNote,
  form: { name: 'ExpenseForm', idParam: 'expenseId', fieldParams: ['tournamentId'] },
  fields: {
    amountCents: { label: 'Amount', format: formatAmount },
    refundCents: { label: 'Refund', format: formatAmount },
    currency: { label: 'Currency' },
    category: { label: 'Category', format: (category) => CATEGORY_LABELS[category] },
    date: { label: 'Date', format: formatDate },
    note: { label: 'Note' },
    shares: { label: 'For', format: formatPlayers },
    shareTournaments: { label: 'Tournament', format: formatTournaments },
    payer: { label: 'Paid by', format: formatPayer },
    firstPayerPercent: { label: 'Shared', format: formatSharing },
  },
};

export const recordTypes = { expenses: expenseType, purchases: expenseType };
