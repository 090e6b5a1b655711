import { describe, expect, it } from 'vitest';
import { HOUR_MS } from './dates.js';
import { isKeySuperseded } from './reminderKeys.js';
import { applyPreferences } from './reminderRecipients.js';
import {
  isFinalRedundant,
  planBookingReminders,
  planMatchReminders,
  planStoredReminder,
  planTournamentReminders,
} from './reminders.js';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const addHours = (hours) => new Date(NOW + hours * HOUR_MS).toISOString();

const buildTournament = (fields) => ({
  id: 'tournament-1',
  status: 'planned',
  entryDeadline: addHours(240),
  withdrawalDeadline: addHours(360),
  ...fields,
});

const planAll = (fields) => planTournamentReminders(buildTournament(fields), NOW);
const planFirsts = (fields) => planAll(fields).filter(({ isFinal }) => !isFinal);
const planFinal = (fields) => planAll(fields).find(({ isFinal }) => isFinal);

describe('planTournamentReminders', () => {
  it('fires 72 hours before each deadline', () => {
    expect(planFirsts()).toMatchObject([
      { kinds: ['entry_deadline'], fireAt: addHours(168) },
      { kinds: ['withdrawal_deadline'], fireAt: addHours(288) },
    ]);
  });

  it('plans nothing for a passed or missing deadline', () => {
    expect(planAll({ entryDeadline: addHours(0), withdrawalDeadline: null })).toEqual([]);
  });

  it.each(['withdrawn', 'completed'])('plans nothing for a %s tournament', (status) => {
    expect(planAll({ status })).toEqual([]);
  });

  it('merges two deadlines at one instant, however they are written', () => {
    expect(planFirsts({ withdrawalDeadline: '2027-01-20T04:00:00-08:00' })).toMatchObject([
      { kinds: ['entry_deadline', 'withdrawal_deadline'] },
    ]);
  });

  it('keeps the key when a second deadline is added at the same instant', () => {
    const [single] = planFirsts({ withdrawalDeadline: null });
    const [merged] = planFirsts({ withdrawalDeadline: addHours(240) });

    expect(merged.key).toBe(single.key);
  });

  it('changes the key when the deadline moves', () => {
    expect(planFirsts({ entryDeadline: addHours(241) })[0].key).not.toBe(planFirsts()[0].key);
  });

  it.each([
    ['planned', 'entry_deadline', 216],
    ['entered', 'withdrawal_deadline', 336],
  ])('while %s, plans the final reminder a day before %s', (status, kind, hours) => {
    expect(planFinal({ status })).toMatchObject({ kinds: [kind], fireAt: addHours(hours) });
  });

  it('plans no final reminder once entered without a withdrawal deadline', () => {
    expect(planFinal({ status: 'entered', withdrawalDeadline: null })).toBeUndefined();
  });
});

describe('planBookingReminders', () => {
  const hotel = { id: 'hotel-1', freeCancelUntil: addHours(100), isCancelled: false };

  it('fires a day before free cancellation ends', () => {
    expect(planBookingReminders(hotel, NOW)).toMatchObject([
      { kinds: ['cancellation_deadline'], fireAt: addHours(76) },
    ]);
  });

  it('plans nothing for a cancelled booking', () => {
    expect(planBookingReminders({ ...hotel, isCancelled: true }, NOW)).toEqual([]);
  });
});

describe('isFinalRedundant', () => {
  it.each([
    [48, false],
    [36, false],
    [35, true],
    [10, true],
  ])('for a first reminder sent %i hours before the deadline returns %s', (hours, expected) => {
    expect(isFinalRedundant(planFinal({ entryDeadline: addHours(hours) }), NOW)).toBe(expected);
  });
});

describe('isKeySuperseded', () => {
  const [{ key }] = planFirsts();

  it('is true after the deadline moves', () => {
    expect(isKeySuperseded(key, buildTournament({ entryDeadline: addHours(241) }))).toBe(true);
  });

  it('is false after a withdrawal', () => {
    expect(isKeySuperseded(key, buildTournament({ status: 'withdrawn' }))).toBe(false);
  });
});

describe('planMatchReminders', () => {
  const planMatch = (matchFields, tournamentFields) =>
    planMatchReminders(
      { id: 'match-1', event: 'singles', date: '2027-01-23', time: '10:00', ...matchFields },
      buildTournament({
        timezone: 'America/New_York',
        venueTimezone: 'America/Phoenix',
        ...tournamentFields,
      }),
      NOW,
    );

  it("fires an hour before the time in the venue's zone", () => {
    expect(planMatch()).toMatchObject([{ fireAt: '2027-01-23T16:00:00.000Z' }]);
  });

  it.each([
    ['has no time', { time: null }, {}],
    ['has a result', { result: { isWin: true } }, {}],
    ['has started', { date: '2027-01-09' }, {}],
    ['is in a withdrawn tournament', {}, { status: 'withdrawn' }],
  ])('plans nothing for a match that %s', (_title, matchFields, tournamentFields) => {
    expect(planMatch(matchFields, tournamentFields)).toEqual([]);
  });
});

describe('applyPreferences', () => {
  const buildRecipient = ({ access = 'full', ...preferences }) => ({
    access,
    user: {
      remindEntry: true,
      remindWithdrawal: true,
      remindCustom: true,
      remindFinal: true,
      ...preferences,
    },
  });

  it('keeps the enabled half of a merged reminder', () => {
    const [merged] = planFirsts({ withdrawalDeadline: addHours(240) });

    expect(applyPreferences(merged, buildRecipient({ remindEntry: false })).kinds).toEqual([
      'withdrawal_deadline',
    ]);
  });

  it.each(['remindFinal', 'remindEntry'])('drops a final entry reminder when %s is off', (name) => {
    expect(applyPreferences(planFinal(), buildRecipient({ [name]: false }))).toBeNull();
  });

  it('keeps a deadline reminder for a view-only member', () => {
    expect(applyPreferences(planFinal(), buildRecipient({ access: 'calendar' }))).not.toBeNull();
  });

  it('drops a custom reminder for a view-only member', () => {
    const custom = planStoredReminder({
      id: 'custom-1',
      kind: 'custom',
      title: 'Restring',
      fireAt: addHours(1),
    });

    expect(applyPreferences(custom, buildRecipient({ access: 'calendar' }))).toBeNull();
  });
});
