import { formatAmount } from '../../forms/recordType';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  budgets: {
    noun: 'budget',
    icon: 'wallet-outline',
    formatLabel: (season) => `${season} budget`,
    form: { name: 'BudgetForm', fieldParams: ['playerId', 'season'] },
    fields: {
      amountCents: { label: 'Amount', format: formatAmount },
      currency: { label: 'Currency' },
    },
  },
};
