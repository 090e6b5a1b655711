import { buildTournament } from '../../../dev/jest/builders';
import { groupByPeriod, searchTournaments } from './tournamentList';

describe('groupByPeriod', () => {
  const january = buildTournament({ startDate: '2027-01-23', endDate: '2027-01-25' });
  const february = buildTournament({ startDate: '2027-02-13', endDate: '2027-02-15' });

  it('keeps a tournament upcoming through its end date', () => {
    expect(groupByPeriod([january, february], '2027-01-25').upcoming).toEqual([january, february]);
  });

  it('lists past tournaments latest first', () => {
    expect(groupByPeriod([january, february], '2027-02-16').past).toEqual([february, january]);
  });
});

describe('searchTournaments', () => {
  const match = buildTournament({
    name: 'St. Mary’s Open',
    city: 'San José',
    venueName: 'Bay Club',
  });
  const tournaments = [buildTournament({ name: 'Desert Open' }), match];

  it.each(["st mary's", 'SAN JOSE', ' open  bay '])('finds a tournament by “%s”', (query) => {
    expect(searchTournaments(tournaments, query)).toEqual([match]);
  });

  it('keeps everything for a blank query', () => {
    expect(searchTournaments(tournaments, '  ')).toEqual(tournaments);
  });
});
