import { isSubscriptionActive } from '../access/policy.js';
import { listUserFeeds, serializeFeed } from '../calendarFeeds/feedQueries.js';
import {
  listPendingInvites,
  listReceivedInvites,
  serializeInvite,
} from '../invites/inviteQueries.js';

export const FAMILY_FIELDS = [
  'id',
  'ownerUserId',
  'timezone',
  'currency',
  'subscriptionExpiresAt',
  'revision',
  'accountRevision',
].map((field) => `families.${field}`);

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
    .select('userId', 'displayName', 'role', ...(access === 'full' ? ['email'] : []));
}

export async function getAccount(trx, { userId, role, access, family }, { publicUrl, now }) {
  const user = await getUser(trx, userId);
  const invites = role === 'owner' ? await listPendingInvites(trx, family.id) : [];
  const feeds = await listUserFeeds(trx, userId);
  return {
    user,
    family: serializeFamily(family, now),
    role,
    access,
    members: await listMembers(trx, family.id, access),
    invites: invites.map((invite) => serializeInvite(invite, { publicUrl, now })),
    receivedInvites: await listReceivedInvites(trx, user.email, now),
    calendarFeeds: feeds.map((feed) => serializeFeed(feed, publicUrl)),
  };
}
