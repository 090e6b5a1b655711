import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { formatShareLine, getMatchLocation } from './matchLabels';

const tournament = buildTournament({
  name: 'Desert Open',
  venueName: 'Saguaro Tennis Center',
  city: 'Tucson, AZ',
  timezone: 'America/New_York',
  venueTimezone: 'America/Phoenix',
  lat: 32.2,
  lng: -110.9,
});
const context = { tournament, playerName: 'Maya', is24Hour: false };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T20:00:00Z') }));

it('shares a match with its day, the venue’s zone and the court', () => {
  const match = buildMatch({ time: '14:30', round: 'final', court: '7', opponentName: 'A. Chen' });

  expect(formatShareLine(match, context)).toBe(
    'Maya’s final vs. A. Chen at Desert Open: Sat, Jan 23, 2:30 PM MST, Court 7, Saguaro Tennis Center',
  );
});

it('shares a match at another site without the venue', () => {
  expect(formatShareLine(buildMatch({ siteName: 'Himmel Park' }), context)).toBe(
    'Maya’s match at Desert Open: Sat, Jan 23, time to be announced, Himmel Park',
  );
});

it('leads to a match’s own site instead of the venue’s pin', () => {
  expect(getMatchLocation(buildMatch({ siteName: 'Himmel Park' }), tournament)).toEqual({
    address: 'Himmel Park',
    city: 'Tucson, AZ',
  });
});

it('does not add the tournament’s city to a site in another town', () => {
  const siteAddress = '12 Main St, Oro Valley';

  expect(getMatchLocation(buildMatch({ siteAddress }), tournament)).toEqual({
    address: siteAddress,
    city: '',
  });
});
