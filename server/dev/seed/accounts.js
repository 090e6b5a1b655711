import { createFamily } from '../../src/features/account/accountService.js';

export const DEMO_TIMEZONE = 'America/Los_Angeles';

export const OWNER = { email: 'dana@example.com', displayName: 'Dana' };
export const MEMBER = { email: 'sam@example.com', displayName: 'Sam' };
const COACH = { email: 'rivera@example.com', displayName: 'Coach Rivera' };
const USERS = [OWNER, MEMBER, COACH];
export const INVITEE_EMAIL = 'nana@example.com';

export const DEMO_LOGINS = [
  { email: OWNER.email, label: 'Dana (owner)' },
  { email: MEMBER.email, label: 'Sam (member)' },
  { email: COACH.email, label: 'Coach Rivera (schedule only)' },
  { email: INVITEE_EMAIL, label: 'Nana (invited)' },
];

export async function hasDemoAccounts(trx) {
  const emails = USERS.map(({ email }) => email);
  return Boolean(await trx('users').whereIn('email', emails).first('id'));
}

export async function seedAccounts(trx) {
  const [owner, ...members] = await trx('users').insert(USERS, ['id', 'email']);
  const familyId = await createFamily(trx, owner.id, { timezone: DEMO_TIMEZONE });
  for (const member of members) {
    // Members are listed in joining order, and now() is constant within a transaction.
    const createdAt = trx.raw('clock_timestamp()');
    const isScheduleOnly = member.email === COACH.email;
    await trx('memberships').insert({
      familyId,
      userId: member.id,
      role: 'member',
      isScheduleOnly,
      createdAt,
    });
  }
  return familyId;
}
