import { formatAmount, formatOnOff } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  costAgreements: {
    noun: 'shared costs',
    icon: 'scale-balance',
    isUpsert: true,
    fields: {
      isEnabled: { label: 'Shared costs', format: formatOnOff },
      firstPayerName: { label: 'First payer' },
      secondPayerName: { label: 'Second payer' },
      firstPayerPercent: { label: 'First payer’s share', format: (percent) => `${percent}%` },
    },
  },
  repayments: {
    noun: 'repayment',
    icon: 'cash-check',
    fields: {
      amountCents: { label: 'Amount', format: formatAmount },
      currency: { label: 'Currency' },
      date: { label: 'Date', format: formatDate },
      note: { label: 'Note' },
    },
  },
};
