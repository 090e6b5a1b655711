import { buildTournament } from '../../../dev/jest/builders';
import { findEarliestDeadline, formatOrganizerTime, getDeadlineBadge } from './deadlines';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const getInstantInHours = (hourCount) => new Date(NOW + hourCount * 3_600_000).toISOString();
const deadlines = {
  entryDeadline: getInstantInHours(102.9),
  withdrawalDeadline: getInstantInHours(217),
};

describe('getDeadlineBadge', () => {
  const getBadge = (fields) => getDeadlineBadge(buildTournament({ ...deadlines, ...fields }), NOW);

  it('counts down to the entry deadline while planned, rounding down', () => {
    expect(getBadge()).toEqual({ label: 'Entry closes in 4d 6h', tone: 'accent' });
  });

  it('counts down to the withdrawal deadline once entered', () => {
    expect(getBadge({ status: 'entered' }).label).toBe('Withdrawal closes in 9d 1h');
  });

  it('moves on to the withdrawal deadline when entry has closed', () => {
    expect(getBadge({ entryDeadline: getInstantInHours(0) }).label).toMatch(/^Withdrawal/);
  });

  it('shows hours and minutes in red under 24 hours', () => {
    expect(getBadge({ entryDeadline: getInstantInHours(14.3) })).toEqual({
      label: 'Entry closes in 14h 18m',
      tone: 'danger',
    });
  });

  it('reads Closed when every deadline has passed', () => {
    const badge = getBadge({ entryDeadline: getInstantInHours(-1), withdrawalDeadline: null });

    expect(badge.label).toBe('Closed');
  });

  it.each(['withdrawn', 'completed'])('is null when %s', (status) => {
    expect(getBadge({ status })).toBeNull();
  });

  it('is null without deadlines', () => {
    expect(getBadge({ entryDeadline: null, withdrawalDeadline: null })).toBeNull();
  });
});

describe('findEarliestDeadline', () => {
  it('finds the nearest deadline that still matters', () => {
    const expected = buildTournament({ entryDeadline: getInstantInHours(30) });
    const withdrawn = buildTournament({ entryDeadline: getInstantInHours(2), status: 'withdrawn' });

    const earliest = findEarliestDeadline([buildTournament(deadlines), withdrawn, expected], NOW);

    expect(earliest.tournament).toBe(expected);
  });
});

describe('formatOrganizerTime', () => {
  const phone = { timezone: 'America/Los_Angeles', is24Hour: false };

  it('gives the time in the tournament’s zone', () => {
    expect(formatOrganizerTime('2020-05-12T14:00:00Z', 'UTC', phone)).toBe('2:00\u00a0PM GMT');
  });

  it('adds the date when it differs from the phone’s', () => {
    expect(formatOrganizerTime('2020-05-12T02:00:00Z', 'UTC', phone)).toBe(
      'May 12, 2020, 2:00\u00a0AM GMT',
    );
  });

  it('is null when both clocks read the same', () => {
    expect(formatOrganizerTime('2020-05-12T14:00:00Z', 'America/Phoenix', phone)).toBeNull();
  });
});
