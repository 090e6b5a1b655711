import { getReminderHint } from './reminderHint';

const now = Date.parse('2020-01-10T12:00:00Z');
const NEAR_DEADLINE = '2020-01-12T14:00:00.000Z';
const SENT_REMINDER = {
  tournamentId: 'tournament-1',
  kind: 'entry_deadline',
  deadlineAt: NEAR_DEADLINE,
  status: 'sent',
  sentAt: '2020-01-09T14:00:00.000Z',
};

const buildFields = (fields) => ({
  id: 'tournament-1',
  status: 'planned',
  entryDeadline: NEAR_DEADLINE,
  withdrawalDeadline: null,
  ...fields,
});

const getHint = (fields, saved = { reminders: [] }) =>
  getReminderHint(buildFields(fields), { ...saved, now, timezone: 'America/Los_Angeles' });

const getHintAfterReminder = (fields, savedFields) =>
  getHint(fields, { savedTournament: buildFields(savedFields), reminders: [SENT_REMINDER] });

it('names the first reminder’s day in the phone’s zone', () => {
  expect(getHint({ entryDeadline: '2020-01-21T02:00:00.000Z' })).toBe(
    'We’ll remind your family on Fri, Jan 17, 2020.',
  );
});

it('promises a reminder right away inside 72 hours', () => {
  expect(getHint()).toMatch(/right away/);
});

it('states the rule while there is no deadline', () => {
  expect(getHint({ entryDeadline: null })).toMatch(/3 days before each deadline/);
});

it('says that a deadline in the past gets no reminder', () => {
  expect(getHint({ entryDeadline: '2020-01-09T14:00:00.000Z' })).toMatch(/won’t be a reminder/);
});

it('is null for a withdrawn tournament', () => {
  expect(getHint({ status: 'withdrawn' })).toBeNull();
});

describe('after the entry reminder was sent', () => {
  it('promises only the final reminder when the withdrawal deadline becomes the same', () => {
    expect(getHintAfterReminder({ withdrawalDeadline: NEAR_DEADLINE })).toBe(
      'We’ll remind your family again on Sat, Jan 11, 2020.',
    );
  });

  it('promises nothing more once the player is entered', () => {
    expect(getHintAfterReminder({ status: 'entered' })).toBe('We’ve already reminded your family.');
  });

  it('promises a new reminder when the deadline is moved back', () => {
    const savedFields = { entryDeadline: '2020-01-21T02:00:00.000Z' };

    expect(getHintAfterReminder({}, savedFields)).toMatch(/right away/);
  });
});
