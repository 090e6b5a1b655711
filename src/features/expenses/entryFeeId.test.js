import { buildExpense } from '../../../dev/jest/builders';
import { generateId } from '../../store';
import { deriveEntryFeeId } from './entryFeeId';

const fee = buildExpense({ tournamentId: generateId(), category: 'entry_fee', amountCents: 8000 });
const context = { siblingIds: [], expenses: {} };
const feeId = deriveEntryFeeId(fee, context);

it('is the same for the other parent on another day', () => {
  const otherFee = { ...fee, date: '2027-03-01', payer: 'second' };

  expect(deriveEntryFeeId(otherFee, context)).toBe(feeId);
});

it.each([{ amountCents: 3000 }, { note: 'Doubles' }, { tournamentId: generateId() }])(
  'differs for a fee with %j',
  (fields) => {
    expect(deriveEntryFeeId({ ...fee, ...fields }, context)).not.toBe(feeId);
  },
);

it('is undefined for a second fee that equals a logged one', () => {
  expect(
    deriveEntryFeeId(fee, { ...context, expenses: { [feeId]: { ...fee, id: feeId } } }),
  ).toBeUndefined();
});

it('is undefined for another category', () => {
  expect(deriveEntryFeeId({ ...fee, category: 'food' }, context)).toBeUndefined();
});
