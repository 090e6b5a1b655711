import { buildExpense } from '../../../dev/jest/builders';
import { buildRefundWrites, findRefundError } from './refundRules';

const fee = buildExpense({ amountCents: 12000, currency: 'USD' });

it.each([
  ['none', '', []],
  ['full', '', [12000]],
  ['part', '86,40', [8640]],
])('turns the answer %s %s into its refund', (choice, text, expectedCents) => {
  const writes = buildRefundWrites({ shares: [fee], isWholePurchase: true }, { choice, text });

  expect(writes.map(({ fields }) => fields.refundCents)).toEqual(expectedCents);
});

it.each([
  ['', 'Enter an amount'],
  ['120.01', 'Enter $120 or less'],
])('rejects the partial refund %j', (text, expectedMessage) => {
  expect(findRefundError([fee], { choice: 'part', text })).toBe(expectedMessage);
});

it('divides a refund between the shares of a split fee', () => {
  const writes = buildRefundWrites(
    { shares: [fee, buildExpense({ amountCents: 12000 })] },
    {
      choice: 'part',
      text: '150',
    },
  );

  expect(writes.map(({ fields }) => fields.refundCents)).toEqual([7500, 7500]);
});

it('refunds a whole split fee in one write', () => {
  const shares = [buildExpense({ amountCents: 6000, splitId: fee.id }), fee];

  const writes = buildRefundWrites({ shares, isWholePurchase: true }, { choice: 'full' });

  expect(writes).toMatchObject([
    { collection: 'purchases', id: fee.id, fields: { refundCents: 18_000 } },
  ]);
});
