import { listRecords } from './listRecords.js';

/** @import { Resource } from '../records/resource.js' */
/** @import { Reader, SyncedRecord } from './types.js' */

/**
 * The last record of a page. Records are ordered by collection, revision and id.
 *
 * @typedef {object} Position
 * @property {number} [sinceRevision] Only later changes are read. Without it, every record is.
 * @property {string} collection
 * @property {number} revision
 * @property {string} id
 */

const BATCH_ROW_COUNT = 500;
// A page ends with the batch that takes the text of its values past this length.
const PAGE_LENGTH = 1_000_000;

const selectRevision = (trx, collection, id) => trx(collection).where({ id }).select('revision');

const getValueLength = (records) =>
  records.reduce((length, record) => length + Object.values(record).join().length, 0);

/** Records have no `revision` field, so that of the previous batch's last record is looked up. */
function readBatch(trx, resource, scope, previous) {
  const query = listRecords(trx, resource, scope)
    .orderBy(['revision', 'id'])
    .limit(BATCH_ROW_COUNT);
  if (!previous) {
    return query;
  }
  const { id, revision = selectRevision(trx, resource.collection, id) } = previous;
  return query.whereRaw('(revision, id) > (?, ?)', [revision, id]);
}

/**
 * Reads the first page of `resources`, or the page after `start` when that is a `Position`.
 *
 * @param {Resource[]} resources
 * @param {Reader} reader
 * @param {Position | {sinceRevision?: number}} start
 * @returns {Promise<{changes: Record<string, SyncedRecord[]>, position?: Position}>} The last page
 *   has no `position`.
 */
export async function readRecordPage(trx, resources, { family, access }, start) {
  const { sinceRevision } = start;
  const scope = { familyId: family.id, access, sinceRevision };
  const firstIndex = start.collection
    ? resources.findIndex(({ collection }) => collection === start.collection)
    : 0;
  const changes = {};
  let length = 0;

  for (const resource of resources.slice(firstIndex)) {
    const { collection } = resource;
    let previous = collection === start.collection ? start : undefined;
    let records;
    do {
      records = await readBatch(trx, resource, scope, previous);
      if (records.length === 0) {
        break;
      }
      (changes[collection] ??= []).push(...records);
      length += getValueLength(records);
      const { id } = records.at(-1);
      if (length > PAGE_LENGTH) {
        const [{ revision }] = await selectRevision(trx, collection, id);
        return { changes, position: { sinceRevision, collection, revision, id } };
      }
      previous = { id };
    } while (records.length === BATCH_ROW_COUNT);
  }
  return { changes };
}
