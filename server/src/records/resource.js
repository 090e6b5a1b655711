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
 * @property {(query: object) => void} [filter] Restricts the rows that are listed and synced.
 * @property {(query: object) => void} [calendarFilter] Restricts the rows for calendar access.
 * @property {boolean} [isUpsert] Ids derive from a natural key: creating one again updates it.
 * @property {(write: object) => object} [getDefaults] Values of the fields that a create omits.
 * @property {(previous: object, patch: object) => object} [applyPatch]
 * @property {(record: object, context: { write, parents, previous }) => object} [normalize]
 *   Returns the record in its stored form. Runs before `validate`.
 * @property {(record: object, context: { write, parents, previous }) => object[]} [validate]
 *   Returns field errors. `parents` holds the parent rows by referencing field, with instants in
 *   PostgreSQL's JSON format, which has an offset instead of `Z`.
 * @property {Array<(write: object, changes: { record, previous, input }[]) => Promise<void>>} [afterSave]
 *   Run in the write's transaction. `previous` is undefined for a created record.
 * @property {Array<(write: object, record: object) => Promise<void>>} [beforeDelete]
 *   Run in the write's transaction, but not for a cascaded deletion.
 */

/** @param {Resource} declaration */
export function defineResource(declaration) {
  return {
    parents: {},
    immutableFields: [],
    isUpsert: false,
    filter: () => {},
    calendarFilter: () => {},
    getDefaults: () => ({}),
    applyPatch: (previous, patch) => ({ ...previous, ...patch }),
    normalize: (record) => record,
    validate: () => [],
    afterSave: [],
    beforeDelete: [],
    ...declaration,
  };
}
