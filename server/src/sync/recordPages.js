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
// A page ends with the batch that takes its JSON past this length.
const PAGE_LENGTH = 2_000_000;

function readBatch(trx, resource, scope, previous) {
  const query = listRecords(trx, resource, scope)
    .select('revision')
    .orderBy(['revision', 'id'])
    .limit(BATCH_ROW_COUNT);
  return previous
    ? query.whereRaw('(revision, id) > (?, ?)', [previous.revision, previous.id])
    : query;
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
    let rows;
    do {
      rows = await readBatch(trx, resource, scope, previous);
      if (rows.length === 0) {
        break;
      }
      const records = rows.map(({ revision, ...record }) => record);
      (changes[collection] ??= []).push(...records);
      length += JSON.stringify(records).length;
      previous = rows.at(-1);
      if (length > PAGE_LENGTH) {
        const { revision, id } = previous;
        return { changes, position: { sinceRevision, collection, revision, id } };
      }
    } while (rows.length === BATCH_ROW_COUNT);
  }
  return { changes };
}
