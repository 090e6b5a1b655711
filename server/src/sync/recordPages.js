import { getReadableFields } from '../access/policy.js';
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

const addTextLength = (length, value) => length + (typeof value === 'string' ? value.length : 0);

function buildRecords(fields, rows) {
  // Copying a template is faster than adding each field to an empty object.
  const template = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((row) => {
    const record = { ...template };
    fields.forEach((field, index) => (record[field] = row[index]));
    return record;
  });
}

/** Reads the records after `previousKey`. Each row is an array: the fields, then the revision. */
async function readBatch(trx, resource, scope, previousKey) {
  const query = listRecords(trx, resource, scope)
    .select('revision')
    .orderBy(['revision', 'id'])
    .limit(BATCH_ROW_COUNT);
  if (previousKey) {
    query.whereRaw('(revision, id) > (?, ?)', [previousKey.revision, previousKey.id]);
  }
  const rows = await query.options({ rowMode: 'array' });
  const records = buildRecords(getReadableFields(resource, scope.access), rows);
  return {
    records,
    textLength: rows.reduce((length, row) => row.reduce(addTextLength, length), 0),
    lastKey: { revision: rows.at(-1)?.at(-1), id: records.at(-1)?.id },
  };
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
    let previousKey = collection === start.collection ? start : undefined;
    let batch;
    do {
      batch = await readBatch(trx, resource, scope, previousKey);
      if (batch.records.length === 0) {
        break;
      }
      (changes[collection] ??= []).push(...batch.records);
      length += batch.textLength;
      if (length > PAGE_LENGTH) {
        return { changes, position: { sinceRevision, collection, ...batch.lastKey } };
      }
      previousKey = batch.lastKey;
    } while (batch.records.length === BATCH_ROW_COUNT);
  }
  return { changes };
}
