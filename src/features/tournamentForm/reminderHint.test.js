import { getReminderHint } from './reminderHint';

const now = Date.parse('2020-01-10T12:00:00Z');
const NEAR_DEADLINE = '2020-01-12T14:00:00.000Z';

const getHint = (fields, savedFields = null) =>
  getReminderHint(
    { status: 'planned', entryDeadline: null, withdrawalDeadline: null, ...fields },
    { savedFields, now, timezone: 'America/Los_Angeles' },
  );

it('names the first reminder’s day in the phone’s zone', () => {
  expect(getHint({ entryDeadline: '2020-01-21T02:00:00.000Z' })).toBe(
    'We’ll remind your family on Fri, Jan 17, 2020.',
  );
});

it('promises a reminder right away inside 72 hours', () => {
  expect(getHint({ entryDeadline: NEAR_DEADLINE })).toMatch(/right away/);
});

it('does not promise again a reminder that has gone out', () => {
  const fields = { entryDeadline: NEAR_DEADLINE };

  expect(getHint(fields, fields)).toBe('We remind your family 3 days before each deadline.');
});

it('says that a deadline in the past gets no reminder', () => {
  expect(getHint({ entryDeadline: '2020-01-09T14:00:00.000Z' })).toMatch(/won’t be a reminder/);
});

it('is null for a withdrawn tournament', () => {
  expect(getHint({ status: 'withdrawn', entryDeadline: NEAR_DEADLINE })).toBeNull();
});
