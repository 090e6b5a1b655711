import { formatAmount, formatOnOff } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { formatPayer, formatPercent } from '../expenses/expenseLabels';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  costAgreements: {
    noun: 'shared costs',
    icon: 'scale-balance',
    isUpsert: true,
    form: { name: 'CostAgreementForm' },
    fields: {
      isEnabled: { label: 'Shared costs', format: formatOnOff },
      firstPayerName: { label: 'First payer' },
      secondPayerName: { label: 'Second payer' },
      firstPayerPercent: { label: 'First payer’s percentage', format: formatPercent },
    },
  },
  repayments: {
    noun: 'repayment',
    icon: 'cash-check',
    form: { name: 'RepaymentForm', idParam: 'repaymentId' },
    fields: {
      fromPayer: { label: 'Repaid by', format: formatPayer },
      amountCents: { label: 'Amount', format: formatAmount },
      currency: { label: 'Currency' },
      date: { label: 'Date', format: formatDate },
      note: { label: 'Note' },
    },
  },
};
