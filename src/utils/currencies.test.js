import { searchCurrencies } from './currencies';

const searchCodes = (query) => searchCurrencies(query).map(({ code }) => code);

it.each(['jpy', 'Yen', 'japan'])('finds the yen by %s', (query) => {
  expect(searchCodes(query)).toContain('JPY');
});

it('lists common currencies first', () => {
  expect(searchCodes('').slice(0, 3)).toEqual(['USD', 'CAD', 'EUR']);
});

it('leaves out metals', () => {
  expect(searchCodes('XAU')).toEqual([]);
});
