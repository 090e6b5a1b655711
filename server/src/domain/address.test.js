import { expect, it } from 'vitest';
import { listAddressLines } from './address.js';

const city = 'Tucson, AZ';

it.each(['12 Main St', '12 Tucson Blvd'])('adds the city to the street address %s', (address) => {
  expect(listAddressLines({ address, city })).toEqual([address, city]);
});

it.each(['12 Main St, tucson az', '12 Main St Tucson AZ', '12 Main St, Oro Valley, AZ 85737'])(
  'adds no city to the complete address %s',
  (address) => {
    expect(listAddressLines({ address, city })).toEqual([address]);
  },
);

it('lists the city alone without an address', () => {
  expect(listAddressLines({ address: '', city })).toEqual([city]);
});

it.each([
  ['1200 Jackson St', 'Jackson, MS'],
  ['1200 Jackson', 'Jackson'],
  ['4 Hartford Ct', 'Hartford, CT'],
])('adds the city to %s, which is named after %s', (address, namesakeCity) => {
  expect(listAddressLines({ address, city: namesakeCity })).toEqual([address, namesakeCity]);
});

it('keeps the state when the address ends in the name of the city', () => {
  expect(listAddressLines({ address: '12 Main St, Portland', city: 'Portland, ME' })).toEqual([
    '12 Main St',
    'Portland, ME',
  ]);
});
