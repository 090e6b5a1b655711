import { buildDirectionsUrl } from './directions';

const address = 'Courts #3 & 4, 12 Main St';

it.each([
  ['apple', 'maps.apple.com', 'daddr'],
  ['google', 'www.google.com', 'destination'],
])('keeps the address whole for %s', (provider, host, parameter) => {
  const url = new URL(buildDirectionsUrl({ address, lat: null, lng: null }, provider));

  expect([url.host, url.searchParams.get(parameter)]).toEqual([host, address]);
});

it('prefers the pin to the address', () => {
  expect(buildDirectionsUrl({ address, lat: 32.2226, lng: -110.9747 }, 'apple')).toBe(
    'https://maps.apple.com/?daddr=32.222600%2C-110.974700',
  );
});

it('treats zero as a coordinate', () => {
  expect(buildDirectionsUrl({ address, lat: 0, lng: 0 }, 'apple')).toContain('0.000000%2C0.000000');
});

it('has no URL for a blank address without a pin', () => {
  expect(buildDirectionsUrl({ address: '  ' }, 'google')).toBeNull();
});

it('adds the city to an address that lacks it', () => {
  const url = new URL(buildDirectionsUrl({ address, city: 'Tucson, AZ' }, 'apple'));

  expect(url.searchParams.get('daddr')).toBe(`${address}, Tucson, AZ`);
});

it('has no URL for a city alone', () => {
  expect(buildDirectionsUrl({ address: '', city: 'Tucson, AZ' }, 'google')).toBeNull();
});
