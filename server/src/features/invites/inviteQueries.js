import { isInviteExpired } from '../../domain/invites.js';

export const INVITE_FIELDS = ['id', 'email', 'code', 'status', 'expiresAt', 'isScheduleOnly'];

/** An invite expires without a write, so its stored status can be outdated. */
export function getInviteStatus(invite, now) {
  return invite.status === 'pending' && isInviteExpired(invite, now) ? 'expired' : invite.status;
}

export function serializeInvite(invite, { publicUrl, now }) {
  const { id, email, code, expiresAt, isScheduleOnly } = invite;
  const status = getInviteStatus(invite, now);
  return {
    id,
    email,
    code,
    url: `${publicUrl}/invites/${code}`,
    status,
    expiresAt,
    isScheduleOnly,
  };
}

function joinOwner(trx) {
  return trx('invites')
    .join('families', 'families.id', 'invites.familyId')
    .join('users', 'users.id', 'families.ownerUserId');
}

export function findInviteByCode(trx, code) {
  return joinOwner(trx).where({ code }).first('invites.*', { ownerName: 'users.displayName' });
}

/** Includes the expired ones that the owner has neither revoked nor replaced. */
export function listPendingInvites(trx, familyId) {
  return trx('invites')
    .where({ familyId, status: 'pending' })
    .orderBy(['expiresAt', 'email'])
    .select(INVITE_FIELDS);
}

export function listReceivedInvites(trx, email, now) {
  return joinOwner(trx)
    .where({ 'invites.email': email, status: 'pending' })
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .select('invites.id', 'code', 'expiresAt', {
      ownerName: 'users.displayName',
      ownerEmail: 'users.email',
    });
}

export function setInviteStatus(trx, id, status) {
  return trx('invites').where({ id }).update({ status });
}
