import { buildMatch } from '../../../dev/jest/builders';
import { getFinish } from './finish';

const buildPlayed = (round, isWin, fields) =>
  buildMatch({ round, result: { isWin, ending: 'played_out', sets: [] }, ...fields });

it.each([
  ['Champion', [buildPlayed('final', true), buildPlayed('semifinal', true)]],
  ['Finalist', [buildPlayed('final', false)]],
  ['Semifinal', [buildPlayed('semifinal', false), buildPlayed('playoff', true)]],
  ['Quarterfinal', [buildPlayed('quarterfinal', true), buildMatch({ round: 'semifinal' })]],
  [
    'Round of 16',
    [buildPlayed('round_of_16', false), buildPlayed('final', true, { isConsolation: true })],
  ],
  [undefined, [buildPlayed('final', true, { event: 'doubles' }), buildPlayed(null, true)]],
])('derives the singles finish %s', (label, matches) => {
  expect(getFinish(matches, 'singles')?.label).toBe(label);
});
