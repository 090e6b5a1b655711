import { buildMatch } from '../../../dev/jest/builders';
import { listRecentForm } from './seasonResults';

const buildResult = (day, isWin, ending = 'played_out') =>
  buildMatch({ date: `2027-01-${day}`, result: { isWin, ending, sets: [] } });

it('lists the last ten matches as the recent form, oldest first', () => {
  const wins = Array.from({ length: 10 }, () => buildResult(10, true));

  expect(listRecentForm([buildResult(20, false), ...wins], 'singles')).toEqual([
    ...Array(9).fill(true),
    false,
  ]);
});

it('leaves a walkover out of the recent form', () => {
  expect(listRecentForm([buildResult(10, true, 'walkover')], 'singles')).toEqual([]);
});
