import { validateRepayment } from '../../domain/sharedCosts.js';
import { defineResource } from '../../records/resource.js';
import { createPayerCheck } from './payerChecks.js';

export const repaymentResource = defineResource({
  collection: 'repayments',
  path: '/v1/repayments',
  limit: 2000,
  fields: ['id', 'fromPayer', 'toPayer', 'amountCents', 'currency', 'date', 'note'],
  getDefaults: ({ family }) => ({ currency: family.currency, note: '' }),
  validate: validateRepayment,
  beforeSave: [createPayerCheck('fromPayer')],
});
