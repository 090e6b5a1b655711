import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { formatMatchLine } from './dayLabels';

it('names a match’s zone on a phone in another zone', () => {
  const match = buildMatch({ time: '14:30', isNotBefore: true, round: 'final' });
  const tournament = buildTournament({ venueTimezone: 'America/Phoenix' });

  const line = formatMatchLine(match, tournament, { timezone: 'America/Chicago', is24Hour: true });

  expect(line).toBe('Not before 14:30 MST, Final');
});
