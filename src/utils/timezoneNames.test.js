import { formatZoneLabel, getZoneName, searchZones } from './timezoneNames';

test('lists the US zones and GMT for an empty query', () => {
  const names = searchZones('').map(({ timezone }) => getZoneName(timezone));

  expect(names).toEqual([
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

test('lists a selected zone outside the US first for an empty query', () => {
  expect(searchZones('', 'Europe/Madrid')[0]).toEqual({
    timezone: 'Europe/Madrid',
    region: 'Spain',
  });
});

test.each([
  ['tucson', 'America/Phoenix'],
  [' San Diego ', 'America/Los_Angeles'],
  ['st louis', 'America/Chicago'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['france', 'Europe/Paris'],
  ['india', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('ranks first for "%s" the zone %s', (query, expectedTimezone) => {
  expect(searchZones(query)[0].timezone).toBe(expectedTimezone);
});

test('labels a zone with the abbreviation in effect at the instant', () => {
  expect(formatZoneLabel('America/Los_Angeles', '2027-07-01T12:00:00Z')).toBe('Pacific (PDT)');
});
