import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { formatMatchStart } from './scheduleText';

it.each([
  ['America/Phoenix', 'Today, 14:30'],
  ['America/Denver', 'Today, 14:30'],
  ['America/New_York', 'Today, 14:30 MST'],
])('on a phone in %s, a January match in Arizona reads "%s"', (timezone, expected) => {
  const match = buildMatch({ date: '2027-01-23', time: '14:30' });
  const tournament = buildTournament({ venueTimezone: 'America/Phoenix' });
  const dayFormat = { today: '2027-01-23', timezone, is24Hour: true };

  expect(formatMatchStart(match, tournament, dayFormat)).toBe(expected);
});
