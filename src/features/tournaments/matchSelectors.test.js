import { buildMatch } from '../../../dev/jest/builders';
import { sortMatches } from './matchSelectors';

const result = { isWin: true, ending: 'played_out', sets: [] };
const quarterfinal = buildMatch({ round: 'quarterfinal', time: '09:00', result });

it.each([
  ['a later round played without a time', { round: 'semifinal', result }],
  ['a consolation match played without a time', { isConsolation: true, result }],
  ['a match that is to be announced', { event: 'doubles' }],
])('puts %s after the morning’s quarterfinal', (_title, fields) => {
  const match = buildMatch({ time: null, ...fields });

  expect(sortMatches([match, quarterfinal])).toEqual([quarterfinal, match]);
});

it('puts an earlier round played without a time first', () => {
  const match = buildMatch({ round: 'round_of_16', time: null, result });

  expect(sortMatches([quarterfinal, match])).toEqual([match, quarterfinal]);
});
