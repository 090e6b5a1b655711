import AsyncLock from 'async-lock';
import { Problem } from '../problem.js';

/** @import { Knex } from 'knex' */

const QUEUE_TIMEOUT_MS = 20_000;
const SNAPSHOT_OPTIONS = { isolationLevel: 'repeatable read', readOnly: true };

// A family's transactions wait in these queues before they take a connection, so that the family
// uses at most one of the pool's connections to write and one to read. The queues protect only
// this process's pool: PostgreSQL's row lock serializes writes across processes.
const writeQueues = new AsyncLock({ timeout: QUEUE_TIMEOUT_MS });
const readQueues = new AsyncLock({ timeout: QUEUE_TIMEOUT_MS });

/** Runs `runTask` after the earlier tasks of `familyIds` in `queues`, or rejects with a 503. */
export async function runQueued(queues, familyIds, runTask) {
  try {
    // The same order in every caller prevents a deadlock.
    return await queues.acquire([...new Set(familyIds)].sort(), runTask);
  } catch (error) {
    if (error instanceof AsyncLock.AsyncLockError) {
      const detail = "The request is queued behind too many of the family's earlier requests";
      throw new Problem(503, 'family_busy', detail, { cause: error });
    }
    throw error;
  }
}

/**
 * Runs a transaction that locks the rows of `familyIds`.
 *
 * @param {Knex} db The pool, or a transaction, which already has its connection.
 * @param {string[]} familyIds
 * @param {(trx: Knex.Transaction) => Promise<unknown>} runStatements
 */
export function runWriteTransaction(db, familyIds, runStatements) {
  const startTransaction = () => db.transaction(runStatements);
  return db.isTransaction
    ? startTransaction()
    : runQueued(writeQueues, familyIds, startTransaction);
}

/**
 * Runs a read-only transaction on one snapshot of the database.
 *
 * @param {Knex} db
 * @param {string} familyId
 * @param {(trx: Knex.Transaction) => Promise<unknown>} runStatements
 */
export function runReadTransaction(db, familyId, runStatements) {
  return runQueued(readQueues, [familyId], () => db.transaction(runStatements, SNAPSHOT_OPTIONS));
}
