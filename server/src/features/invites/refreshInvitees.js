import { markAccountChanged, writeFamily } from '../sync/familyWrite.js';

/**
 * Makes the next pull of each invited user include `receivedInvites`. It runs after the invite's
 * own write: two owners who invite each other would deadlock on the two families' locks.
 */
export async function refreshInvitees(dependencies, invites) {
  const emails = invites.map(({ email }) => email);
  const families = await dependencies
    .db('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .whereIn('email', emails)
    .distinct('familyId');
  for (const { familyId } of families) {
    await writeFamily(dependencies, familyId, markAccountChanged);
  }
}
