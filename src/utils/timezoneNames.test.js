import { formatZoneLabel, getZoneName, searchZones } from './timezoneNames';

test('lists the US zones and GMT first', () => {
  const names = searchZones('').map(({ timezone }) => getZoneName(timezone));

  expect(names.slice(0, 8)).toEqual([
    'Eastern',
    'Central',
    'Mountain',
    'Arizona',
    'Pacific',
    'Alaska',
    'Hawaii',
    'GMT (UTC)',
  ]);
});

test.each([
  ['tucson', 'America/Phoenix'],
  [' San Diego ', 'America/Los_Angeles'],
  ['st louis', 'America/Chicago'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['france', 'Europe/Paris'],
  ['utc', 'UTC'],
])('ranks first for "%s" the zone %s', (query, expectedTimezone) => {
  expect(searchZones(query)[0].timezone).toBe(expectedTimezone);
});

test('labels a zone with the abbreviation in effect at the instant', () => {
  expect(formatZoneLabel('America/Los_Angeles', '2027-07-01T12:00:00Z')).toBe('Pacific (PDT)');
});
