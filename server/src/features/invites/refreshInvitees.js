import { runWriteTransaction } from '../../sync/familyTransactions.js';

/**
 * Makes the next pull of each invited user include `receivedInvites`. It runs after the invite's
 * own write: two owners who invite each other would deadlock on the two families' locks.
 */
export async function refreshInvitees({ db }, invites) {
  const emails = invites.map(({ email }) => email);
  const familyIds = await db('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .whereIn('email', emails)
    .pluck('family_id');
  await runWriteTransaction(db, familyIds, async (trx) => {
    // Locking in id order, as `acceptInvite` does, prevents a deadlock between the two.
    await trx('families').whereIn('id', familyIds).orderBy('id').forNoKeyUpdate().select('id');
    const nextRevision = trx.raw('revision + 1');
    await trx('families')
      .whereIn('id', familyIds)
      .update({ revision: nextRevision, accountRevision: nextRevision });
  });
}
