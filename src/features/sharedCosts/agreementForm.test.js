import { buildDefaultAgreement } from './agreementForm';

const dana = { userId: 'dana', displayName: 'Dana' };
const sam = { userId: 'sam', displayName: 'Sam' };
const coach = { userId: 'coach', displayName: 'Coach Rivera', isScheduleOnly: true };

const buildForUser = (userId, members) =>
  buildDefaultAgreement({ user: { id: userId }, family: { ownerUserId: 'dana' }, members });

it("offers the same payers in the same order on both parents' phones", () => {
  const members = [dana, coach, sam];

  expect(buildForUser('sam', members)).toEqual(buildForUser('dana', members));
});

it('does not offer a schedule-only member as a payer', () => {
  expect(buildForUser('dana', [dana, coach]).secondPayerUserId).toBeNull();
});
