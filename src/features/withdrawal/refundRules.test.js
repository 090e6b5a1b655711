import { buildExpense } from '../../../dev/jest/builders';
import { buildRefundWrites, findRefundError } from './refundRules';

const fee = buildExpense({ amountCents: 12000, currency: 'USD' });

it.each([
  ['none', '', []],
  ['full', '', [12000]],
  ['part', '86,40', [8640]],
])('turns the answer %s %s into its refund', (choice, text, expectedCents) => {
  const writes = buildRefundWrites([fee], { choice, text });

  expect(writes.map(({ fields }) => fields.refundCents)).toEqual(expectedCents);
});

it.each([
  ['', 'Enter an amount'],
  ['120.01', 'Enter $120 or less'],
])('rejects the partial refund %j', (text, expectedMessage) => {
  expect(findRefundError([fee], { choice: 'part', text })).toBe(expectedMessage);
});

it('divides a refund between the shares of a split fee', () => {
  const writes = buildRefundWrites([fee, buildExpense({ amountCents: 12000 })], {
    choice: 'part',
    text: '150',
  });

  expect(writes.map(({ fields }) => fields.refundCents)).toEqual([7500, 7500]);
});
