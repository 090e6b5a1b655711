import { listAddressLines } from './location';

const city = 'Tucson, AZ';

it('adds the city to a street address', () => {
  expect(listAddressLines({ address: '12 Main St', city })).toEqual(['12 Main St', city]);
});

it.each(['12 Main St, tucson az', '12 Main St, Oro Valley, AZ 85737'])(
  'adds no city to the complete address %s',
  (address) => {
    expect(listAddressLines({ address, city })).toEqual([address]);
  },
);

it('lists the city alone without an address', () => {
  expect(listAddressLines({ address: '', city })).toEqual([city]);
});
