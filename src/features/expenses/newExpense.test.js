import { buildExpense, buildTournament } from '../../../dev/jest/builders';
import { buildNewExpense, buildRepeatedExpense, findCurrentTournament } from './newExpense';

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

  it('prefers the entered one of two on the same days', () => {
    const entered = { ...tournament, status: 'entered' };

    expect(findCurrentTournament({ tournament, entered }, 'maya', '2027-06-12')).toBe(entered);
  });

  it('ignores a withdrawn tournament', () => {
    const withdrawn = { ...tournament, status: 'withdrawn' };

    expect(findCurrentTournament({ withdrawn }, 'maya', '2027-06-12')).toBeUndefined();
  });
});

const buildContext = (today) => ({
  tournaments: { [tournament.id]: tournament },
  playerId: 'maya',
  currency: 'USD',
  today,
  sharing: { payer: 'second', firstPayerPercent: 70 },
});

describe('buildNewExpense', () => {
  it('is food at the tournament that is being played', () => {
    expect(buildNewExpense({}, buildContext('2027-06-12'))).toMatchObject({
      tournamentId: tournament.id,
      category: 'food',
    });
  });

  it('is not food for a tournament that has yet to start', () => {
    const params = { tournamentId: tournament.id };

    expect(buildNewExpense(params, buildContext('2027-06-01')).category).toBe('other');
  });
});

describe('buildRepeatedExpense', () => {
  const repeatExpense = (fields) =>
    buildRepeatedExpense(buildExpense(fields), buildContext('2027-07-01'));

  it.each([
    ['drops the refund', { refundCents: 100 }, { refundCents: 0 }],
    ['drops a tournament that is over', { tournamentId: tournament.id }, { tournamentId: null }],
    [
      "takes today's payer and percentage",
      { payer: 'first', firstPayerPercent: 50 },
      { payer: 'second', firstPayerPercent: 70 },
    ],
    ['keeps "not shared"', { payer: 'first' }, { firstPayerPercent: null }],
  ])('%s', (_title, fields, expected) => {
    expect(repeatExpense(fields)).toMatchObject(expected);
  });
});
