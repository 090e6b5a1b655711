import { getUser, listMembers } from '../account/accountQueries.js';
import { listPendingInvites } from '../invites/inviteQueries.js';
import { refreshInvitees } from '../invites/refreshInvitees.js';
import { markAccountChanged, writeAsUser } from '../sync/familyWrite.js';
import { removeMember } from './memberService.js';

async function removeAllMembers(write) {
  const members = await listMembers(write.trx, write.family.id, 'full');
  for (const { userId } of members.filter(({ role }) => role === 'member')) {
    await removeMember(write, userId);
  }
}

/** Deleting an owner cascades to the family. Returns the pending invites deleted with it. */
async function deleteUser(write) {
  const { trx, family, actor } = write;
  const isOwner = actor.role === 'owner';
  const deletedInvites = isOwner ? await listPendingInvites(trx, family.id) : [];
  await (isOwner ? removeAllMembers(write) : markAccountChanged(write));
  const { email } = await getUser(trx, actor.userId);
  // A pending invite stays: its sender still sees it, and a new account can accept it.
  await trx('invites').where({ email }).whereNot({ status: 'pending' }).delete();
  await trx('users').where({ id: actor.userId }).delete();
  return deletedInvites;
}

export async function deleteAccount(dependencies, auth) {
  const { result } = await writeAsUser(dependencies, auth, { permission: 'calendar' }, deleteUser);
  await refreshInvitees(dependencies, result);
}
