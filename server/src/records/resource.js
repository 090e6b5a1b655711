/** @import { Knex } from 'knex' */
/** @import { FieldError } from '../domain/fieldErrors.js' */
/** @import { SyncedRecord, Write } from '../sync/types.js' */

/**
 * A synced collection. The record service and the sync are driven by these declarations.
 *
 * @typedef {object} Resource
 * @property {string} collection Key in a pull, and the camelCase name of the table.
 * @property {string} path Route of the collection. openapi.yaml decides which methods exist.
 * @property {string[]} fields Columns that are stored and returned, `id` included.
 * @property {number} [limit] Maximum record count per family.
 * @property {Record<string, string>} [parents] Parent collection by referencing field.
 * @property {string[]} [immutableFields] Fields that an update must not change.
 * @property {string[]} [calendarFields] What calendar access may read; nothing when absent.
 * @property {(query: Knex.QueryBuilder) => void} [filter] Restricts the rows that are listed and synced.
 * @property {(query: Knex.QueryBuilder) => void} [calendarFilter] Restricts the rows for calendar access.
 * @property {boolean} [isUpsert] Ids derive from a natural key: creating one again updates it.
 * @property {(input: object) => object} [toUpsertPatch] The fields that such a create updates; all by default.
 * @property {(write: Write) => Partial<SyncedRecord>} [getDefaults] Values of the fields that a create omits.
 * @property {(previous: SyncedRecord, patch: object) => SyncedRecord} [applyPatch]
 * @property {(record: SyncedRecord, context: { write, parents, previous }) => SyncedRecord} [normalize]
 *   Returns the record in its stored form. Runs before `validate`.
 * @property {(record: SyncedRecord, context: { write, parents, previous }) => FieldError[]} [validate]
 *   Returns field errors. `parents` holds the parent rows by referencing field, with instants in
 *   PostgreSQL's JSON format, which has an offset instead of `Z`.
 * @property {Array<(write: Write, records: SyncedRecord[]) => Promise<void>>} [beforeSave]
 *   Checks that need a query. They run after `validate`.
 * @property {Array<(write: Write, changes: { record, previous, input }[]) => Promise<void>>} [afterSave]
 *   Run in the write's transaction. `previous` is undefined for a created record.
 * @property {Array<(write: Write, record: SyncedRecord) => Promise<void>>} [beforeDelete]
 *   Run in the write's transaction, but not for a cascaded deletion.
 */

/** @param {Resource} declaration */
export function defineResource(declaration) {
  return {
    parents: {},
    immutableFields: [],
    isUpsert: false,
    toUpsertPatch: (input) => input,
    filter: () => {},
    calendarFilter: () => {},
    getDefaults: () => ({}),
    applyPatch: (previous, patch) => ({ ...previous, ...patch }),
    normalize: (record) => record,
    validate: () => [],
    beforeSave: [],
    afterSave: [],
    beforeDelete: [],
    ...declaration,
  };
}
