import { findAmountError, toAmountText } from './amountRules';

it.each(['86.40', '86,40', '$1,234', '1,234.56', '1.234,56', 'USD 5', '1000000'])(
  'accepts %s',
  (text) => {
    expect(findAmountError(text, 'USD')).toBeUndefined();
  },
);

it.each([
  ['', 'Enter an amount'],
  ['lunch', 'Enter a number, like 42.50'],
  ['0', 'Enter an amount above 0'],
  ['-5', 'Enter an amount above 0'],
  ['12.345', 'Use at most two decimal places'],
  ['1000000.01', 'Enter $1,000,000 or less'],
  ['€30', 'This isn’t in USD. Change the currency.'],
])('rejects "%s" with its cause', (text, expectedMessage) => {
  expect(findAmountError(text, 'USD')).toBe(expectedMessage);
});

it('accepts a plain dollar sign for Canadian dollars', () => {
  expect(findAmountError('$30', 'CAD')).toBeUndefined();
});

it.each([
  [8640, '86.40'],
  [10_000, '100'],
])('prefills %d cents as %s', (cents, expectedText) => {
  expect(toAmountText(cents)).toBe(expectedText);
});
