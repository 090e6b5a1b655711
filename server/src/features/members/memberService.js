import { Problem } from '../../problem.js';
import { createFamily } from '../account/accountService.js';
import { unlinkChangeNotices } from '../reminders/changeNotices.js';
import { markAccountChanged } from '../../sync/familyWrite.js';

const createMemberNotFoundProblem = (userId) =>
  new Problem(404, 'not_found', `The family has no member with userId ${userId}`);

/** Every user belongs to a family, so the member gets a new empty one. */
export async function removeMember(write, userId) {
  const { trx, family } = write;
  if (userId === family.ownerUserId) {
    throw new Problem(409, 'owner_cannot_leave', 'The owner cannot be removed from the family');
  }
  const deletedCount = await trx('memberships').where({ familyId: family.id, userId }).delete();
  if (deletedCount === 0) {
    throw createMemberNotFoundProblem(userId);
  }
  await unlinkChangeNotices(write, userId);
  await createFamily(trx, userId, family);
  await markAccountChanged(write);
}

export async function updateMember(write, userId, { isScheduleOnly }) {
  const { trx, family } = write;
  if (userId === family.ownerUserId) {
    throw new Problem(409, 'owner_has_full_access', "The owner's access cannot be changed");
  }
  const updatedCount = await trx('memberships')
    .where({ familyId: family.id, userId })
    .update({ isScheduleOnly });
  if (updatedCount === 0) {
    throw createMemberNotFoundProblem(userId);
  }
  await markAccountChanged(write);
}
