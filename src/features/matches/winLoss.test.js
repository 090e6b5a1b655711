import { buildMatch } from '../../../dev/jest/builders';
import { describeWinLoss, formatWinLoss } from './winLoss';

const SET = { playerScore: 6, opponentScore: 3, isMatchTiebreak: false };
const buildWin = (result, fields) =>
  buildMatch({ result: { isWin: true, ending: 'played_out', sets: [], ...result }, ...fields });

it('counts singles and doubles apart', () => {
  const matches = [buildWin(), buildWin({ isWin: false }), buildWin({}, { event: 'doubles' })];

  expect(describeWinLoss(matches)).toBe('1–1 in singles, 1–0 in doubles');
});

it.each([
  ['a retirement', { ending: 'retired' }],
  ['a default during play', { ending: 'default', sets: [SET] }],
])('counts %s', (_description, result) => {
  expect(formatWinLoss([buildWin(result)], 'singles')).toBe('1–0');
});

it.each([
  ['a walkover', buildWin({ ending: 'walkover' })],
  ['a default before play', buildWin({ ending: 'default' })],
  ['a match without a result', buildMatch()],
])('does not count %s', (_description, match) => {
  expect(formatWinLoss([match], 'singles')).toBeNull();
});
