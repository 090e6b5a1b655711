import { buildRepayment } from '../../../dev/jest/builders';
import { findDuplicateRepaymentIds } from './duplicateRepayments';

const original = buildRepayment({ id: 'a', date: '2027-01-10', amountCents: 5000 });

it.each([
  ['on the same day', {}, ['b']],
  ['three days later', { date: '2027-01-13' }, ['b']],
  ['a week later', { date: '2027-01-17' }, []],
  ['of another amount', { amountCents: 5001 }, []],
  ['in another currency', { currency: 'EUR' }, []],
  ['by the other payer', { fromPayer: 'first' }, []],
])('checks a second repayment %s', (_description, fields, expectedIds) => {
  const repayments = [{ ...original, id: 'b', ...fields }, original];

  expect([...findDuplicateRepaymentIds(repayments)]).toEqual(expectedIds);
});
