import { describeSubscribedAccess, formatExpiry } from './familyRules';

const invite = { expiresAt: '2027-01-17T12:00:00.000Z' };

it.each([
  ['2027-01-10T12:00:30Z', 'Expires in 7 days'],
  ['2027-01-16T10:00:00Z', 'Expires in 1 day'],
  ['2027-01-17T11:00:00Z', 'Expires within a day'],
  ['2027-01-17T12:00:00Z', 'Expired'],
])('at %s an invite reads "%s"', (now, expected) => {
  expect(formatExpiry(invite, Date.parse(now))).toBe(expected);
});

it('does not say that everyone has full access while a schedule-only invite is pending', () => {
  const account = { members: [], invites: [{ isScheduleOnly: true }] };

  expect(describeSubscribedAccess(account)).toBe('Your family is unlocked');
});
