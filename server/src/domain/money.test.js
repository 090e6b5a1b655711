import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCurrencyLabel, formatPlainAmount, MAX_AMOUNT_CENTS, parseAmount } from './money.js';

describe('parseAmount', () => {
  it.each([
    ['86.40', 8640],
    ['86,40', 8640],
    ['86,4', 8640],
    ['19.99', 1999],
    ['.5', 50],
    ['50.', 5000],
    ['$1,234', 123400],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1\u202f234,56 €', 123456],
    ["CHF 1'234.50", 123450],
    ['1,23,456', 12345600],
    [' US$ 12 ', 1200],
    ['12usd', 1200],
    ['1.000.000', MAX_AMOUNT_CENTS],
  ])('reads %j as %i hundredths', (text, cents) => {
    expect(parseAmount(text)).toEqual({ cents });
  });

  it.each([
    ['', 'amount_not_a_number'],
    ['$', 'amount_not_a_number'],
    ['free', 'amount_not_a_number'],
    ['5k', 'amount_not_a_number'],
    ['50 each', 'amount_not_a_number'],
    ['50-60', 'amount_not_a_number'],
    ['12 34', 'amount_not_a_number'],
    ['1,2,3', 'amount_not_a_number'],
    ['1e3', 'amount_not_a_number'],
    ['1.234', 'amount_too_many_decimals'],
    ['0,500', 'amount_too_many_decimals'],
    ['0.00', 'amount_not_positive'],
    ['-$5', 'amount_not_positive'],
    ['($5.00)', 'amount_not_positive'],
    ['1,000,000.01', 'amount_too_large'],
  ])('rejects %j with %s', (text, errorCode) => {
    expect(parseAmount(text)).toEqual({ errorCode });
  });

  it('accepts zero when isZeroAllowed is set', () => {
    expect(parseAmount('0', { isZeroAllowed: true })).toEqual({ cents: 0 });
  });

  it('reads back every amount that formatPlainAmount writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (cents) => {
        expect(parseAmount(formatPlainAmount(cents))).toEqual({ cents });
      }),
      { seed: 1 },
    );
  });
});

describe('findCurrencyLabel', () => {
  it.each([
    ['86,40 €', '€'],
    ['C$12', 'C$'],
    ['eur 12', 'EUR'],
    ['12.50', null],
  ])('finds in %j the label %j', (text, label) => {
    expect(findCurrencyLabel(text)).toBe(label);
  });
});
