import { getUser } from '../account/accountQueries.js';
import { createFamilies } from '../account/accountService.js';
import { recordDeletedAccountTokens } from '../auth/sessionService.js';
import { listPendingInvites } from '../invites/inviteQueries.js';
import { refreshInvitees } from '../invites/refreshInvitees.js';
import { unlinkChangeNotices } from '../reminders/changeNotices.js';
import { markAccountChanged, writeAsUser } from '../../sync/familyWrite.js';

async function removeAllMembers({ trx, family }) {
  const members = await trx('memberships')
    .where({ familyId: family.id, role: 'member' })
    .delete(['userId']);
  const userIds = members.map(({ userId }) => userId);
  if (userIds.length > 0) {
    await createFamilies(trx, userIds, family);
  }
}

/** Deleting an owner cascades to the family. Returns the pending invites deleted with it. */
async function deleteUser(write) {
  const { trx, family, actor, now } = write;
  const isOwner = actor.role === 'owner';
  const deletedInvites = isOwner ? await listPendingInvites(trx, family.id) : [];
  if (isOwner) {
    await removeAllMembers(write);
  } else {
    await unlinkChangeNotices(write, actor.userId);
    await markAccountChanged(write);
  }
  const { email } = await getUser(trx, actor.userId);
  // A pending invite is retained: its sender still lists it, and a new account can accept it.
  await trx('invites').where({ email }).whereNot({ status: 'pending' }).delete();
  await recordDeletedAccountTokens(trx, actor.userId, now);
  await trx('users').where({ id: actor.userId }).delete();
  return deletedInvites;
}

export async function deleteAccount(dependencies, auth) {
  const { result } = await writeAsUser(dependencies, auth, { permission: 'calendar' }, deleteUser);
  await refreshInvitees(dependencies, result);
}
