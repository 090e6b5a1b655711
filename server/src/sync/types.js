// The types of the write path and the pull, for JSDoc.

/** @import { Knex } from 'knex' */
/** @import { Schemas } from '../domain/types.js' */

/**
 * @typedef {Omit<Schemas['Family'], 'subscriptionActive'> & {revision: number, accountRevision: number}} FamilyRow
 * @typedef {NonNullable<Schemas['Changes'][keyof Schemas['Changes']]>[number]} SyncedRecord
 * @typedef {'calendar' | 'full' | 'owner'} Permission
 */

/**
 * @typedef {object} Actor
 * @property {string} userId
 * @property {Schemas['Account']['role']} role
 * @property {Schemas['Account']['access']} access
 */

/**
 * A signed-in user, as read at the start of a request (`req.auth`) or of a snapshot.
 *
 * @typedef {Actor & {family: FamilyRow, epoch: string}} Reader
 */

/**
 * @typedef {object} Write
 * @property {Knex.Transaction} trx Holds the family's row lock.
 * @property {FamilyRow} family Its `revision` is the one that this write stamps.
 * @property {Date} now
 * @property {Actor} [actor] Absent in jobs.
 */

export {};
