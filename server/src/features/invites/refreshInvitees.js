/**
 * Makes the next pull of each invited user include `receivedInvites`. It runs after the invite's
 * own write: two owners who invite each other would deadlock on the two families' locks.
 */
export async function refreshInvitees({ db }, invites) {
  const emails = invites.map(({ email }) => email);
  await db.transaction(async (trx) => {
    const inviteeFamilyIds = trx('memberships')
      .join('users', 'users.id', 'memberships.userId')
      .whereIn('email', emails)
      .select('familyId');
    // Locking in id order, as `acceptInvite` does, prevents a deadlock between the two.
    const familyIds = await trx('families')
      .whereIn('id', inviteeFamilyIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .pluck('id');
    const nextRevision = trx.raw('revision + 1');
    await trx('families')
      .whereIn('id', familyIds)
      .update({ revision: nextRevision, accountRevision: nextRevision });
  });
}
