import { createAccountDeletedProblem, getAccess } from '../access/policy.js';
import { FAMILY_FIELDS } from './familyFields.js';
import { runReadTransaction } from './familyTransactions.js';

/** @import { Reader } from './types.js' */

/**
 * Runs `read` on one snapshot, in which the user's access is resolved again.
 *
 * @param {Reader} auth
 * @param {(trx: import('knex').Knex.Transaction, reader: Reader, now: Date) => Promise<unknown>} read
 */
export function readSnapshot({ db, clock }, auth, read) {
  const { userId, epoch } = auth;

  async function runTransaction(trx) {
    const row = await trx('memberships')
      .join('families', 'families.id', 'memberships.familyId')
      .where({ userId })
      .first('role', 'isScheduleOnly', ...FAMILY_FIELDS);
    if (!row) {
      throw createAccountDeletedProblem();
    }
    const { role, isScheduleOnly, ...family } = row;
    const now = clock.now();
    const access = getAccess({ role, isScheduleOnly, family, now });
    return read(trx, { userId, epoch, role, access, family }, now);
  }

  return runReadTransaction(db, auth.family.id, runTransaction);
}
