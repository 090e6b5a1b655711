import { Problem } from '../problem.js';
import { getAccess } from '../access/policy.js';
import { FAMILY_FIELDS } from './familyFields.js';

/** Runs `read(trx, reader, now)` on one snapshot, in which the user's access is resolved again. */
export function readSnapshot({ db, clock }, { userId, epoch }, read) {
  async function runTransaction(trx) {
    const row = await trx('memberships')
      .join('families', 'families.id', 'memberships.familyId')
      .where({ userId })
      .first('role', ...FAMILY_FIELDS);
    if (!row) {
      throw new Problem(401, 'unauthorized', 'The user no longer exists');
    }
    const { role, ...family } = row;
    const now = clock.now();
    const access = getAccess({ role, family, now });
    return read(trx, { userId, epoch, role, access, family }, now);
  }

  return db.transaction(runTransaction, { isolationLevel: 'repeatable read', readOnly: true });
}
