import { isSubscriptionActive } from '../../access/policy.js';

const USER_FIELDS = [
  'id',
  'email',
  'displayName',
  'hasAiConsent',
  'notifyByPush',
  'notifyByEmail',
  'remindEntry',
  'remindWithdrawal',
  'remindCustom',
  'remindCancellation',
  'remindFinal',
  'remindMatch',
  'remindChanges',
];

export function getUser(trx, userId) {
  return trx('users').where({ id: userId }).first(USER_FIELDS);
}

export function serializeFamily(family, now) {
  const { id, ownerUserId, timezone, currency, subscriptionExpiresAt } = family;
  const subscriptionActive = isSubscriptionActive(family, now);
  return { id, ownerUserId, timezone, currency, subscriptionActive, subscriptionExpiresAt };
}

export function listMembers(trx, familyId, access) {
  return trx('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ familyId })
    .orderBy(['memberships.createdAt', 'userId'])
    .select(
      'userId',
      'displayName',
      'role',
      'isScheduleOnly',
      ...(access === 'full' ? ['email'] : []),
    );
}
