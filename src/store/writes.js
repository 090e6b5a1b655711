// Version 7 IDs sort by creation time, which orders the records of one day.
import { v7 as generateId } from 'uuid';
import { SETTINGS_PATHS, WRITE_TARGETS } from './collections';

/** @import { CollectionName, RecordOf } from '../api/types' */

/**
 * @typedef {object} Write
 * @property {string} key The idempotency key.
 * @property {'create' | 'update' | 'delete'} type
 * @property {CollectionName | 'purchases' | 'user' | 'family'} collection
 * @property {string} id The record's ID.
 * @property {object} fields The request body.
 * @property {string} createdAt
 * @property {string} [familyId] Set when the write is queued.
 * @property {string} [label] Set when the write is queued, because its record may be deleted.
 * @property {string} [parentName] The same for the record's tournament or player.
 */

const HTTP_METHODS = { create: 'post', update: 'patch', delete: 'delete' };

export { generateId };

function buildWrite(type, collection, id, fields) {
  if (!WRITE_TARGETS[collection] && !SETTINGS_PATHS[collection]) {
    throw new Error(`collection (${collection}) is not synchronized`);
  }
  return { key: generateId(), type, collection, id, fields, createdAt: new Date().toISOString() };
}

/** @type {<C extends CollectionName>(collection: C, record: Partial<RecordOf<C>>) => Write} */
export const buildCreate = (collection, record) =>
  buildWrite('create', collection, record.id, record);

export const buildUpdate = (collection, id, changedFields) =>
  buildWrite('update', collection, id, changedFields);

export const buildDelete = (collection, id) => buildWrite('delete', collection, id, {});

/** Returns `record` as it is after the server has applied the write's fields. */
export const applyUpdate = (record, { collection, fields }) =>
  WRITE_TARGETS[collection]?.applyPatch?.(record, fields) ?? { ...record, ...fields };

/** A user's own settings follow the user into another family; every other write stays behind. */
export const isWriteForFamily = (write, familyId) =>
  write.collection === 'user' || write.familyId === familyId;

function getUrl({ type, collection, id }) {
  if (SETTINGS_PATHS[collection]) {
    return SETTINGS_PATHS[collection];
  }
  const { path } = WRITE_TARGETS[collection];
  return type === 'create' ? path : `${path}/${id}`;
}

export function toRequest(write) {
  return {
    method: HTTP_METHODS[write.type],
    url: getUrl(write),
    data: write.type === 'delete' ? undefined : write.fields,
    headers: {
      'Idempotency-Key': write.key,
      ...(write.collection !== 'user' && { 'Family-Id': write.familyId }),
    },
  };
}
