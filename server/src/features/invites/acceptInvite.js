import { parseInviteCode } from '../../domain/invites.js';
import { Problem } from '../../problem.js';
import { isSubscriptionActive } from '../../access/policy.js';
import { getUser } from '../account/accountQueries.js';
import { runWriteTransaction } from '../../sync/familyTransactions.js';
import { markAccountChanged, writeAsUser, writeFamily } from '../../sync/familyWrite.js';
import {
  findInviteByCode,
  getInviteStatus,
  listPendingInvites,
  setInviteStatus,
} from './inviteQueries.js';
import { refreshInvitees } from './refreshInvitees.js';

const PROBLEM_CODES_BY_STATUS = {
  accepted: 'invite_used',
  revoked: 'invite_revoked',
  expired: 'invite_expired',
};

async function getInvite(trx, code) {
  const invite = code && (await findInviteByCode(trx, code));
  if (!invite) {
    throw new Problem(404, 'invite_not_found', 'code matches no invite');
  }
  return invite;
}

async function assertAcceptable({ trx, family, actor, now }, invite) {
  const user = await getUser(trx, actor.userId);
  if (invite.email !== user.email) {
    throw new Problem(403, 'invite_wrong_address', 'The invite was sent to another address');
  }
  if (invite.familyId === family.id) {
    throw new Problem(409, 'already_member', 'The user is a member of the inviting family');
  }
  const status = getInviteStatus(invite, now);
  if (status !== 'pending') {
    throw new Problem(410, PROBLEM_CODES_BY_STATUS[status], `The invite's status is ${status}`);
  }
}

async function assertReplaceable({ trx, family, actor, now }) {
  if (actor.role === 'member') {
    throw new Problem(409, 'in_other_family', 'The user must leave their family first');
  }
  if (isSubscriptionActive(family, now)) {
    throw new Problem(409, 'family_has_subscription', "The user's family has a subscription");
  }
  if (await trx('memberships').where({ familyId: family.id, role: 'member' }).first('id')) {
    throw new Problem(409, 'family_has_members', "The user's family has other members");
  }
  if (await trx('players').where({ familyId: family.id }).first('id')) {
    throw new Problem(409, 'family_has_players', "The user's family has players");
  }
}

/** Deletes the user's own family and returns the invites that were deleted with it. */
async function moveUser(write, code) {
  const { trx, family, actor } = write;
  // Read again, because the first read preceded the locks.
  const invite = await getInvite(trx, code);
  await assertAcceptable(write, invite);
  await assertReplaceable(write);
  const deletedInvites = await listPendingInvites(trx, family.id);
  await trx('families').where({ id: family.id }).delete();
  await trx('memberships').insert({
    familyId: invite.familyId,
    userId: actor.userId,
    role: 'member',
    isScheduleOnly: invite.isScheduleOnly,
  });
  await setInviteStatus(trx, invite.id, 'accepted');
  return deletedInvites;
}

export async function acceptInvite(dependencies, auth, text) {
  const code = parseInviteCode(text);
  const { familyId } = await getInvite(dependencies.db, code);
  const familyIds = [auth.family.id, familyId];
  const deletedInvites = await runWriteTransaction(dependencies.db, familyIds, async (trx) => {
    // Locking in id order keeps two owners who accept each other's invites from deadlocking.
    await trx('families').whereIn('id', familyIds).orderBy('id').forUpdate();
    const transactionDependencies = { ...dependencies, db: trx };
    const { result } = await writeAsUser(
      transactionDependencies,
      auth,
      { permission: 'calendar' },
      (write) => moveUser(write, code),
    );
    await writeFamily(transactionDependencies, familyId, markAccountChanged);
    return result;
  });
  await refreshInvitees(dependencies, deletedInvites);
}
