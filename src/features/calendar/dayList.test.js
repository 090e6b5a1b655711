import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { listDayTournaments, listNextTournaments } from './dayList';

const tournament = buildTournament({ startDate: '2027-01-23', endDate: '2027-01-25' });

describe('listDayTournaments', () => {
  const listOn = (date, matches, fields) =>
    listDayTournaments([{ ...tournament, ...fields }], new Map([[tournament.id, matches]]), date);

  it('keeps only the matches of the day', () => {
    const matches = [buildMatch({ date: '2027-01-23' }), buildMatch({ date: '2027-01-24' })];

    expect(listOn('2027-01-24', matches)).toEqual([{ tournament, matches: [matches[1]] }]);
  });

  it('lists a match on the day before its tournament', () => {
    expect(listOn('2027-01-22', [buildMatch({ date: '2027-01-22' })])).toHaveLength(1);
  });

  it('omits the unplayed match of a withdrawn tournament', () => {
    expect(listOn('2027-01-23', [buildMatch()], { status: 'withdrawn' })[0].matches).toEqual([]);
  });
});

it('lists the next tournaments without past or withdrawn ones', () => {
  const past = buildTournament({ startDate: '2027-01-01' });
  const withdrawn = buildTournament({ startDate: '2027-01-11', status: 'withdrawn' });

  expect(listNextTournaments([past, withdrawn, tournament], '2027-01-05', 3)).toEqual([tournament]);
});
