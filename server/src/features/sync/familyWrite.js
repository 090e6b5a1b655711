import { Problem } from '../../problem.js';
import { assertPermission, getAccess } from '../access/policy.js';
import { FAMILY_FIELDS } from '../account/accountQueries.js';

/**
 * @typedef {object} Write
 * @property {import('knex').Knex.Transaction} trx Holds the family's row lock.
 * @property {object} family Its `revision` is the one that this write stamps.
 * @property {Date} now
 * @property {{ userId: string, role: string, access: string }} [actor] Absent in jobs.
 */

/** Thrown to roll back the revision increment of a repeated write. */
class RepeatedWriteError extends Error {}

/** The row lock serializes a family's writes, so revisions are committed in ascending order. */
async function incrementRevision(trx, familyId) {
  const [family] = await trx('families')
    .where({ id: familyId })
    .increment('revision')
    .returning(FAMILY_FIELDS);
  return family;
}

async function recordIdempotencyKey(trx, userId, key) {
  const inserted = await trx('idempotencyKeys')
    .insert({ userId, key }, ['key'])
    .onConflict()
    .ignore();
  if (inserted.length === 0) {
    throw new RepeatedWriteError();
  }
}

/**
 * Runs `work` as a write of the server's own. It is skipped when the family no longer exists.
 *
 * @param {(write: Write) => Promise<unknown>} work
 */
export function writeFamily({ db, clock }, familyId, work) {
  return db.transaction(async (trx) => {
    const family = await incrementRevision(trx, familyId);
    return family && work({ trx, family, now: clock.now() });
  });
}

/** Runs `work` as a user's write: at most once per key, and authorized under the family's lock. */
export async function writeAsUser({ db, clock }, auth, options, work) {
  const { userId } = auth;
  const { permission, idempotencyKey, familyId = auth.family.id } = options;

  async function runTransaction(trx) {
    const family = await incrementRevision(trx, auth.family.id);
    const membership = await trx('memberships').where({ userId }).first('familyId', 'role');
    if (!membership) {
      throw new Problem(401, 'unauthorized', 'The user no longer exists');
    }
    if (idempotencyKey) {
      await recordIdempotencyKey(trx, userId, idempotencyKey);
    }
    if (membership.familyId !== familyId || family?.id !== familyId) {
      throw new Problem(409, 'family_changed', `The user is not a member of family ${familyId}`);
    }
    const now = clock.now();
    const { role } = membership;
    const actor = { userId, role, access: getAccess({ role, family, now }) };
    assertPermission(actor, permission);
    return work({ trx, family, now, actor });
  }

  try {
    return { isRepeat: false, result: await db.transaction(runTransaction) };
  } catch (error) {
    if (error instanceof RepeatedWriteError) {
      return { isRepeat: true };
    }
    throw error;
  }
}

/** An Express handler that responds with the result of `work`, or 204 when there is none. */
export function createWriteHandler(dependencies, { permission, status = 200 }, work) {
  return async function handleWrite(req, res) {
    const options = {
      permission,
      idempotencyKey: req.get('Idempotency-Key'),
      familyId: req.get('Family-Id'),
    };
    const { result } = await writeAsUser(dependencies, req.auth, options, (write) =>
      work(write, req),
    );
    if (result === undefined) {
      res.status(204).end();
    } else {
      res.status(status).json(result);
    }
  };
}

/** Makes every member's next pull include `account`. */
export async function markAccountChanged({ trx, family }) {
  await trx('families').where({ id: family.id }).update({ accountRevision: family.revision });
}
