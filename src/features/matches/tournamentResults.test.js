import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { getDecidedFinish } from './tournamentResults';

const tournament = buildTournament({ startDate: '2027-01-23', endDate: '2027-01-25' });

function getLabel(round, isWin, today) {
  const matches = [buildMatch({ round, result: { isWin, ending: 'played_out', sets: [] } })];
  return getDecidedFinish({ tournament, matches }, 'singles', today)?.label;
}

it.each([
  ['after a win', 'quarterfinal', true, undefined],
  ['after a loss in a round robin', 'round_robin', false, undefined],
  ['after a loss', 'quarterfinal', false, 'Quarterfinal'],
  ['after the final', 'final', true, 'Champion'],
])('during the tournament, %s in %s', (_description, round, isWin, expected) => {
  expect(getLabel(round, isWin, '2027-01-24')).toBe(expected);
});

it('is the last round played once the tournament is over', () => {
  expect(getLabel('quarterfinal', true, '2027-01-26')).toBe('Quarterfinal');
});
