import { formatAmount } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { CATEGORY_LABELS, formatPayer, formatPercent, summarizeNote } from './expenseLabels';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  expenses: {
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
      firstPayerPercent: { label: 'First payer’s percentage', format: formatPercent },
      payer: { label: 'Paid by', format: formatPayer },
    },
  },
};
