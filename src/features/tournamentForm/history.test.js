import { buildTournament } from '../../../dev/jest/builders';
import { findLastChoices, listDeadlineTimes, listNextEditions, searchVenues } from './history';

const buildOwn = (fields) => buildTournament({ playerId: 'maya', ...fields });

describe('findLastChoices', () => {
  const tournaments = [
    buildOwn({ circuit: 'itf', division: 'Girls singles' }),
    buildOwn({ circuit: 'usta', division: 'Girls 14' }),
    buildOwn({ playerId: 'leo', circuit: 'utr', division: 'Boys 10' }),
  ];

  it('takes the player’s own last circuit and division', () => {
    expect(findLastChoices(tournaments, { playerId: 'maya' })).toEqual({
      circuit: 'usta',
      division: 'Girls 14',
    });
  });

  it('takes the division from the draft’s circuit', () => {
    const { division } = findLastChoices(tournaments, { playerId: 'maya', circuit: 'itf' });

    expect(division).toBe('Girls singles');
  });
});

describe('listDeadlineTimes', () => {
  const buildEastern = (entryDeadline) =>
    buildOwn({ circuit: 'usta', timezone: 'America/New_York', entryDeadline });

  it('lists a time of day once, in winter and in summer', () => {
    const tournaments = ['2027-01-07T16:59:00Z', '2027-07-08T15:59:00Z'].map(buildEastern);

    expect(listDeadlineTimes(tournaments, 'usta')).toEqual([
      { time: '11:59', timezone: 'America/New_York' },
    ]);
  });

  it('offers nothing from another circuit', () => {
    expect(listDeadlineTimes([buildEastern('2027-01-07T16:59:00Z')], 'itf')).toEqual([]);
  });
});

describe('searchVenues', () => {
  const venue = { venueName: 'Reffkin Tennis Center', city: 'Tucson, AZ' };
  const withAddress = buildOwn({ ...venue, address: '50 S Alvernon Way' });

  it.each(['ref', 'TENNIS c', 'tuc'])('finds a venue by %j', (query) => {
    expect(searchVenues([withAddress], query)).toEqual([withAddress]);
  });

  it.each(['', ' ', 'kin'])('finds nothing by %j', (query) => {
    expect(searchVenues([withAddress], query)).toEqual([]);
  });

  it('lists a venue once, with its address', () => {
    expect(searchVenues([withAddress, buildOwn(venue)], 'ref')).toEqual([withAddress]);
  });
});

describe('listNextEditions', () => {
  const buildEdition = (date) => buildOwn({ name: 'Mesa Cup', startDate: date, endDate: date });
  const listStartDates = (dates) =>
    listNextEditions(dates.map(buildEdition), { playerId: 'maya', today: '2027-01-10' }).map(
      ({ draft }) => draft.startDate,
    );

  it('offers only the edition that is still ahead', () => {
    expect(listStartDates(['2025-03-08', '2026-03-07'])).toEqual(['2027-03-06']);
  });

  it('leaves out an edition that is on the list, on whichever dates', () => {
    expect(listStartDates(['2026-03-07', '2027-03-20'])).toEqual([]);
  });
});
