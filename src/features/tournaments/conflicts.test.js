import { buildPlayer, buildTournament } from '../../../dev/jest/builders';
import { describeConflict, listConflicts, listTournamentConflicts } from './conflicts';

const maya = buildPlayer({ name: 'Maya' });
const leo = buildPlayer({ name: 'Leo' });
const desert = buildTournament({
  playerId: maya.id,
  name: 'Desert Open',
  city: 'Tucson, AZ',
  startDate: '2020-01-24',
  endDate: '2020-01-26',
});
const buildOther = (fields) =>
  buildTournament({
    playerId: maya.id,
    name: 'Mesa Cup',
    startDate: '2020-01-26',
    endDate: '2020-01-28',
    ...fields,
  });

describe('listConflicts', () => {
  it('finds the days that one player’s tournaments share', () => {
    expect(listConflicts([desert, buildOther()])).toMatchObject([
      { kind: 'overlap', first: desert, startDate: '2020-01-26', endDate: '2020-01-26' },
    ]);
  });

  it('allows tournaments on consecutive days', () => {
    expect(listConflicts([desert, buildOther({ startDate: '2020-01-27' })])).toEqual([]);
  });

  it('pairs a long tournament with each one inside it', () => {
    const long = buildOther({ startDate: '2020-01-01', endDate: '2020-02-15' });
    const later = buildOther({ startDate: '2020-02-01', endDate: '2020-02-02' });

    expect(listConflicts([long, desert, later]).map(({ second }) => second)).toEqual([
      desert,
      later,
    ]);
  });

  it('ignores a withdrawn tournament', () => {
    expect(listConflicts([desert, buildOther({ status: 'withdrawn' })])).toEqual([]);
  });

  it('finds two players in different cities', () => {
    const other = buildOther({ playerId: leo.id, city: 'San Diego, CA' });

    expect(listConflicts([desert, other])).toMatchObject([{ kind: 'different_cities' }]);
  });

  it.each(['tucson', ' Tucson AZ', 'Tucson, Arizona', ''])(
    'does not take “%s” for another city than Tucson, AZ',
    (city) => {
      expect(listConflicts([desert, buildOther({ playerId: leo.id, city })])).toEqual([]);
    },
  );

  it('tells apart two cities of one name', () => {
    const other = buildOther({ playerId: leo.id, city: 'Portland, ME' });

    expect(listConflicts([{ ...desert, city: 'Portland, OR' }, other])).toHaveLength(1);
  });

  it.each([
    ['80 Bay Rd', 1],
    ['12 main st.', 0],
  ])('compares “%s” with 12 Main St when a city is missing', (address, expectedCount) => {
    const other = buildOther({ playerId: leo.id, city: '', address });

    expect(listConflicts([{ ...desert, address: '12 Main St' }, other])).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    ['', 1],
    ['dana', 1],
    ['Sam', 0],
  ])('with Dana in Tucson and “%s” in Irvine, finds %i', (chaperoneName, expectedCount) => {
    const other = buildOther({ playerId: leo.id, city: 'Irvine', chaperoneName });

    expect(listConflicts([{ ...desert, chaperoneName: 'Dana' }, other])).toHaveLength(
      expectedCount,
    );
  });

  it('lists one conflict per further tournament when 2,000 share a day', () => {
    const tournaments = Array.from({ length: 2000 }, () => buildOther());

    expect(listConflicts(tournaments)).toHaveLength(1999);
  });

  it('changes the key when the shared days change', () => {
    const other = buildOther();
    const [before] = listConflicts([desert, other]);
    const [after] = listConflicts([desert, { ...other, startDate: '2020-01-25' }]);

    expect(after.key).not.toBe(before.key);
  });
});

describe('listTournamentConflicts', () => {
  it('yields the conflict that listConflicts yields after the save', () => {
    const other = buildOther();

    expect(listTournamentConflicts(other, [desert])).toEqual(listConflicts([desert, other]));
  });

  it('stops at two of a kind', () => {
    const others = [buildOther(), buildOther(), buildOther()];

    expect(listTournamentConflicts(desert, others)).toHaveLength(2);
  });

  it('ignores the tournament’s stored version', () => {
    expect(listTournamentConflicts({ ...desert, endDate: '2020-01-27' }, [desert])).toEqual([]);
  });

  it.each([
    ['has no end date', { endDate: null }],
    ['ends before it starts', { endDate: '2020-01-24' }],
    ['is withdrawn', { status: 'withdrawn' }],
  ])('finds none for a tournament that %s', (_description, fields) => {
    expect(listTournamentConflicts(buildOther(fields), [desert])).toEqual([]);
  });
});

describe('describeConflict', () => {
  const getMessage = (other) =>
    describeConflict(listConflicts([desert, other])[0], { [maya.id]: maya, [leo.id]: leo }).message;

  it('names both tournaments of an overlap', () => {
    expect(getMessage(buildOther())).toBe(
      'Maya has both Desert Open and Mesa Cup on Jan 26, 2020.',
    );
  });

  it('names each player’s city', () => {
    expect(getMessage(buildOther({ playerId: leo.id, city: 'Irvine' }))).toBe(
      'Maya is in Tucson, AZ and Leo is in Irvine on Jan 26, 2020.',
    );
  });
});
