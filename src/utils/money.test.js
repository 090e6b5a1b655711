import { formatMoney } from './money';

it.each([
  [8640, 'USD', '$86.40'],
  [126500, 'USD', '$1,265'],
  [500000, 'JPY', '¥5,000'],
])('formats %i hundredths of %s as %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});
