import { createFamily } from '../../src/features/account/accountService.js';

export const DEMO_TIMEZONE = 'America/Los_Angeles';

const OWNER = { email: 'dana@example.com', displayName: 'Dana' };
const MEMBER = { email: 'sam@example.com', displayName: 'Sam' };

export const DEMO_LOGINS = [
  { email: OWNER.email, label: 'Dana (owner)' },
  { email: MEMBER.email, label: 'Sam (member)' },
];

export async function hasDemoAccounts(trx) {
  return Boolean(await trx('users').whereIn('email', [OWNER.email, MEMBER.email]).first('id'));
}

export async function seedAccounts(trx) {
  const [owner, member] = await trx('users').insert([OWNER, MEMBER], ['id']);
  const familyId = await createFamily(trx, owner.id, { timezone: DEMO_TIMEZONE });
  await trx('memberships').insert({ familyId, userId: member.id, role: 'member' });
  return familyId;
}
