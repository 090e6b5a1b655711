import { Problem } from '../../problem.js';
import { createFamily } from '../account/accountService.js';
import { markAccountChanged } from '../../sync/familyWrite.js';

/** Every user belongs to a family, so the member gets a new empty one. */
export async function removeMember(write, userId) {
  const { trx, family } = write;
  if (userId === family.ownerUserId) {
    throw new Problem(409, 'owner_cannot_leave', 'The owner cannot be removed from the family');
  }
  const deletedCount = await trx('memberships').where({ familyId: family.id, userId }).delete();
  if (deletedCount === 0) {
    throw new Problem(404, 'not_found', `The family has no member with userId ${userId}`);
  }
  await createFamily(trx, userId, family);
  await markAccountChanged(write);
}
