import { buildTournament } from '../../../dev/jest/builders';
import { findSiblingTournaments, getPenaltyWarning } from './withdrawalRules';

describe('findSiblingTournaments', () => {
  const tournament = buildTournament({
    playerId: 'maya',
    city: 'Tucson, AZ',
    venueName: 'Reffkin',
  });
  const buildOther = (fields) =>
    buildTournament({ playerId: 'leo', name: 'Boys 12s', city: 'Tucson, AZ', ...fields });

  it.each([
    ['the same city in another spelling', { city: 'tucson' }],
    ['one shared day', { startDate: '2027-01-25', endDate: '2027-01-27' }],
    ['the same venue and no city', { city: '', venueName: 'reffkin' }],
    ['the same name and no city', { city: '', name: tournament.name }],
  ])('matches %s', (_description, fields) => {
    const other = buildOther(fields);

    expect(findSiblingTournaments([tournament, other], tournament)).toEqual([other]);
  });

  it.each([
    ['the same player', { playerId: 'maya' }],
    ['the same name in another city', { city: 'Irvine', name: tournament.name }],
    ['a city of the same name in another state', { city: 'Tucson, NM' }],
    ['an unknown location', { city: '' }],
    ['later dates', { startDate: '2027-01-26', endDate: '2027-01-27' }],
    ['earlier dates', { startDate: '2027-01-20', endDate: '2027-01-22' }],
    ['a sibling who has withdrawn', { status: 'withdrawn' }],
  ])('does not match %s', (_description, fields) => {
    expect(findSiblingTournaments([buildOther(fields)], tournament)).toEqual([]);
  });
});

describe('getPenaltyWarning', () => {
  const PAST = '2027-01-09T00:00:00Z';
  const FUTURE = '2027-01-11T00:00:00Z';
  const getWarning = (fields) =>
    getPenaltyWarning(
      buildTournament({ status: 'entered', ...fields }),
      Date.parse('2027-01-10T00:00:00Z'),
    );

  it('warns once the withdrawal deadline has passed', () => {
    expect(getWarning({ withdrawalDeadline: PAST }).title).toBe(
      'The withdrawal deadline has passed',
    );
  });

  it('does not warn while the withdrawal deadline is open', () => {
    expect(getWarning({ entryDeadline: PAST, withdrawalDeadline: FUTURE })).toBeNull();
  });

  it('falls back to the entry deadline', () => {
    expect(getWarning({ entryDeadline: PAST }).title).toBe('Entries have closed');
  });

  it('does not warn a player who never entered', () => {
    expect(getWarning({ status: 'planned', withdrawalDeadline: PAST })).toBeNull();
  });

  it('does not warn without a deadline', () => {
    expect(getWarning()).toBeNull();
  });
});
