import { expect, it } from 'vitest';
import { formatRound, formatScore } from './matchText.js';

const buildSet = (playerScore, opponentScore, isMatchTiebreak = false) => ({
  playerScore,
  opponentScore,
  isMatchTiebreak,
});

it.each([
  [{ event: 'singles', round: 'round_of_16' }, 'Round of 16'],
  [{ event: 'doubles', round: 'final', isConsolation: true }, 'Doubles consolation final'],
  [{ event: 'singles', round: null }, 'Match'],
])('names %o "%s"', (match, expected) => {
  expect(formatRound(match)).toBe(expected);
});

it.each([
  ['played_out', [buildSet(4, 6), buildSet(6, 3), buildSet(10, 7, true)], '4–6 6–3 [10–7]'],
  ['retired', [buildSet(6, 3), buildSet(2, 0)], '6–3 2–0 ret.'],
  ['walkover', [], 'Walkover'],
])('writes the score of a match that ended as %s', (ending, sets, expected) => {
  expect(formatScore({ ending, sets })).toBe(expected);
});
