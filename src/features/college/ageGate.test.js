import { getUnlockDate } from './ageGate';

it('unlocks on the 13th birthday', () => {
  expect(getUnlockDate('2014-03-10')).toBe('2027-03-10');
});

it('unlocks on 1 March for a birthday on 29 February', () => {
  expect(getUnlockDate('2016-02-29')).toBe('2029-03-01');
});
