import { quoteColumns } from '../database/identifiers.js';
import { runStatement } from '../database/preparedStatement.js';
import { Problem } from '../problem.js';
import { assertPermission, createAccountDeletedProblem, getAccess } from '../access/policy.js';
import { FAMILY_FIELDS } from './familyFields.js';
import { runWriteTransaction } from './familyTransactions.js';

/** @import { Permission, Reader, Write } from './types.js' */

const INCREMENT_REVISION = {
  name: 'increment_revision',
  sql: `
    UPDATE families SET revision = revision + 1 WHERE id = :familyId
    RETURNING ${quoteColumns(FAMILY_FIELDS)}`,
};

// Not part of INCREMENT_REVISION: a statement that waits for the lock keeps its earlier snapshot,
// and would miss a change of membership that was committed in the meantime.
const READ_MEMBERSHIP_AND_RECORD_KEY = {
  name: 'read_membership_and_record_key',
  sql: `
    WITH membership AS (
      SELECT user_id, family_id, role, is_schedule_only FROM memberships WHERE user_id = :userId
    ), new_key AS (
      INSERT INTO idempotency_keys (user_id, key)
      SELECT user_id, :key::text FROM membership WHERE :key::text IS NOT NULL
      ON CONFLICT DO NOTHING RETURNING key
    )
    SELECT family_id, role, is_schedule_only, EXISTS (SELECT FROM new_key) AS is_key_new
    FROM membership`,
};

/** Thrown to roll back the revision increment of a repeated write. */
class RepeatedWriteError extends Error {}

/** The row lock serializes a family's writes, so revisions are committed in ascending order. */
async function incrementRevision(trx, familyId) {
  const [family] = await runStatement(trx, INCREMENT_REVISION, { familyId });
  return family;
}

/**
 * Runs `applyWrite` without a user, as jobs do. It is skipped when the family no longer exists.
 *
 * @param {(write: Write) => Promise<unknown>} applyWrite
 */
export function writeFamily({ db, clock }, familyId, applyWrite) {
  return runWriteTransaction(db, [familyId], async (trx) => {
    const family = await incrementRevision(trx, familyId);
    return family && applyWrite({ trx, family, now: clock.now() });
  });
}

/**
 * Runs `applyWrite` for a user: at most once per key, and authorized under the family's lock.
 *
 * @param {Reader} auth
 * @param {{permission: Permission, idempotencyKey?: string, familyId?: string}} options
 * @param {(write: Write) => Promise<unknown>} applyWrite
 * @returns {Promise<{isRepeat: boolean, result?: unknown}>}
 */
export async function writeAsUser({ db, clock }, auth, options, applyWrite) {
  const { userId } = auth;
  const { permission, idempotencyKey, familyId = auth.family.id } = options;

  async function runTransaction(trx) {
    const family = await incrementRevision(trx, auth.family.id);
    const [membership] = await runStatement(trx, READ_MEMBERSHIP_AND_RECORD_KEY, {
      userId,
      key: idempotencyKey || null,
    });
    if (!membership) {
      throw createAccountDeletedProblem();
    }
    if (idempotencyKey && !membership.isKeyNew) {
      throw new RepeatedWriteError();
    }
    if (membership.familyId !== familyId || family?.id !== familyId) {
      throw new Problem(409, 'family_changed', `The user is not a member of family ${familyId}`);
    }
    const now = clock.now();
    const { role, isScheduleOnly } = membership;
    const actor = { userId, role, access: getAccess({ role, isScheduleOnly, family, now }) };
    assertPermission(actor, permission);
    return applyWrite({ trx, family, now, actor });
  }

  try {
    const result = await runWriteTransaction(db, [auth.family.id], runTransaction);
    return { isRepeat: false, result };
  } catch (error) {
    if (error instanceof RepeatedWriteError) {
      return { isRepeat: true };
    }
    throw error;
  }
}

/**
 * Returns a function that makes an Express handler of `applyWrite`. The handler responds with the
 * result (201 to a POST), or with 204 when there is none.
 *
 * @returns {(permission: Permission,
 *   applyWrite: (write: Write, req: import('express').Request) => Promise<unknown>) => Function}
 */
export function createWriteHandlerFactory(dependencies) {
  return (permission, applyWrite) => async (req, res) => {
    const options = {
      permission,
      idempotencyKey: req.get('Idempotency-Key'),
      familyId: req.get('Family-Id'),
    };
    const { result } = await writeAsUser(dependencies, req.auth, options, (write) =>
      applyWrite(write, req),
    );
    if (result === undefined) {
      res.status(204).end();
    } else {
      res.status(req.method === 'POST' ? 201 : 200).json(result);
    }
  };
}

/**
 * Makes every member's next pull include `account`.
 *
 * @param {Write} write
 */
export async function markAccountChanged({ trx, family }) {
  await trx('families').where({ id: family.id }).update({ accountRevision: family.revision });
}
