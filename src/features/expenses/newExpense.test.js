import { buildTournament } from '../../../dev/jest/builders';
import { findCurrentTournament } from './newExpense';

const tournament = buildTournament({
  playerId: 'maya',
  startDate: '2027-06-11',
  endDate: '2027-06-13',
});

describe('findCurrentTournament', () => {
  it.each(['2027-06-11', '2027-06-13'])('finds the tournament that is played on %s', (date) => {
    expect(findCurrentTournament({ tournament }, 'maya', date)).toBe(tournament);
  });

  it.each(['2027-06-10', '2027-06-14'])('finds none on %s', (date) => {
    expect(findCurrentTournament({ tournament }, 'maya', date)).toBeUndefined();
  });

  it("ignores a sibling's tournament", () => {
    expect(findCurrentTournament({ tournament }, 'leo', '2027-06-12')).toBeUndefined();
  });

  it('ignores a withdrawn tournament', () => {
    const withdrawn = { ...tournament, status: 'withdrawn' };

    expect(findCurrentTournament({ withdrawn }, 'maya', '2027-06-12')).toBeUndefined();
  });
});
