import { describe, expect, it } from 'vitest';
import { HOUR_MS } from './dates.js';
import { composeNotification, composeSummary } from './reminderText.js';

const DEADLINE_AT = '2027-01-12T14:00:00.000Z';
const DEADLINE_TIME = Date.parse(DEADLINE_AT);

const buildReminder = (fields) => ({
  key: 'key-1',
  kinds: ['entry_deadline'],
  isFinal: false,
  deadlineAt: DEADLINE_AT,
  ...fields,
});

const context = {
  player: { name: 'Maya' },
  tournament: { id: 'tournament-1', name: 'Desert Open' },
  travelItem: null,
  sendTime: DEADLINE_TIME - 24 * HOUR_MS,
  formatDeadline: () => 'Tue 6:00 AM',
};

describe('composeSummary', () => {
  it.each([
    [72 * HOUR_MS - 2000, 'Entry closes in 72h'],
    [47.9 * HOUR_MS, 'Entry closes in 47h'],
    [0.75 * HOUR_MS, 'Entry closes in 45m'],
    [5000, 'Entry closes in 1m'],
  ])('with %i ms left reads "%s"', (durationMs, expected) => {
    expect(composeSummary(buildReminder(), DEADLINE_TIME - durationMs)).toBe(expected);
  });

  it.each([
    ['planned', 'Entry closes in 24h'],
    ['entered', 'Already entered. Entry closes in 24h'],
    ['alternate', 'Entered as an alternate. Entry closes in 24h'],
  ])('with the entry status %s reads "%s"', (entryStatus, expected) => {
    expect(composeSummary(buildReminder({ entryStatus }), context.sendTime)).toBe(expected);
  });

  it('marks a final reminder', () => {
    expect(composeSummary(buildReminder({ isFinal: true }), context.sendTime)).toBe(
      'Final reminder: Entry closes in 24h',
    );
  });
});

describe('composeNotification', () => {
  it('names the player, the tournament and the deadline', () => {
    expect(composeNotification(buildReminder(), context)).toEqual({
      id: 'key-1',
      title: 'Maya · Desert Open',
      body: 'Entry closes in 24h (Tue 6:00 AM).',
      data: { tournamentId: 'tournament-1' },
    });
  });

  it('mentions both deadlines of a merged reminder', () => {
    const reminder = buildReminder({ kinds: ['entry_deadline', 'withdrawal_deadline'] });

    expect(composeNotification(reminder, context).body).toBe(
      'Entry closes in 24h (Tue 6:00 AM). Withdrawal closes at the same time.',
    );
  });

  it('leads a merged reminder with the withdrawal once the player is entered', () => {
    const kinds = ['entry_deadline', 'withdrawal_deadline'];
    const reminder = buildReminder({ kinds, entryStatus: 'entered' });

    expect(composeNotification(reminder, context).body).toBe(
      'Already entered. Withdrawal closes in 24h (Tue 6:00 AM). Entry closes at the same time.',
    );
  });

  it('names the booking of a cancellation reminder', () => {
    const reminder = buildReminder({ kinds: ['cancellation_deadline'] });
    const travelItem = { type: 'hotel', name: 'Foothills Inn' };

    expect(composeNotification(reminder, { ...context, travelItem }).body).toBe(
      'Free cancellation ends in 24h for Foothills Inn (Tue 6:00 AM).',
    );
  });

  it.each([
    [{ court: '', siteName: '' }, false, 'Final in 24h (Tue 6:00 AM).'],
    [{ court: '4', siteName: 'Reffkin' }, false, 'Final in 24h (Tue 6:00 AM). Court 4 at Reffkin.'],
    [
      { court: 'Stadium', siteName: '' },
      true,
      'Final in 24h at the earliest (Tue 6:00 AM). Stadium.',
    ],
  ])('describes the match %j', (match, isNotBefore, expected) => {
    const reminder = buildReminder({ kinds: ['match'], title: 'Final', isNotBefore });

    expect(composeNotification(reminder, { ...context, match }).body).toBe(expected);
  });

  it('uses the title of a custom reminder that has no tournament', () => {
    const reminder = buildReminder({ kinds: ['custom'], deadlineAt: null, title: 'Restring' });

    expect(composeNotification(reminder, { ...context, tournament: null })).toEqual({
      id: 'key-1',
      title: 'Maya',
      body: 'Restring',
      data: {},
    });
  });
});
