import { weakMapMemoize } from '@reduxjs/toolkit';
import { COLLECTIONS } from './collections';
import { completeRecord } from './completeRecord';
import { applyUpdate } from './writes';

/** @typedef {Record<string, object | null>} Changes Records by ID, with null for a removed one. */

// These three are memoized by identity, so that a record that a new write does not touch keeps its
// identity and its row does not render again.

/** Splits the checklist items that a new tournament carries into writes of their own. */
export const expandWrite = weakMapMemoize((write) => {
  if (!write.fields.checklistItems) {
    return [write];
  }
  const { checklistItems, ...fields } = write.fields;
  const itemWrites = checklistItems.map((item) => ({
    ...write,
    collection: 'checklistItems',
    id: item.id,
    fields: { done: false, ...item, tournamentId: write.id },
  }));
  return [{ ...write, fields }, ...itemWrites];
});

export const applyWrite = weakMapMemoize((record, write) => {
  if (write.type === 'create') {
    const defaults = COLLECTIONS[write.collection].getDefaults?.(write);
    return completeRecord(write.collection, { ...defaults, ...record, ...write.fields });
  }
  return write.type === 'update' && record ? applyUpdate(record, write) : undefined;
});

const clearForeignKey = weakMapMemoize((record, foreignKey) => ({ ...record, [foreignKey]: null }));

/** @returns {Changes} What `writes` make of the records that they address. */
export function getWrittenRecords(records, writes) {
  const changes = {};
  for (const write of writes) {
    const record = write.id in changes ? changes[write.id] : records[write.id];
    changes[write.id] = applyWrite(record, write) ?? null;
  }
  return changes;
}

/** The foreign keys of `collection`, each with the collection that it references. */
export function listRelations(collection) {
  const { parents, optionalParents = {} } = COLLECTIONS[collection];
  return Object.entries({ ...parents, ...optionalParents }).map(([foreignKey, parent]) => ({
    foreignKey,
    parent,
    isOptional: foreignKey in optionalParents,
  }));
}

/**
 * Returns null for a record whose required parent is missing, and clears the key of an optional one.
 *
 * @param {object[]} parentRecords The parents by ID, for each of `relations`.
 */
export function resolveParents(record, relations, parentRecords) {
  let result = record;
  for (let index = 0; result && index < relations.length; index += 1) {
    const { foreignKey, isOptional } = relations[index];
    if (result[foreignKey] && !parentRecords[index][result[foreignKey]]) {
      result = isOptional ? clearForeignKey(result, foreignKey) : null;
    }
  }
  return result;
}

/** @param {Changes} changes */
export function applyChanges(records, changes) {
  const entries = Object.entries(changes);
  if (entries.length === 0) {
    return records;
  }
  const result = { ...records };
  for (const [id, record] of entries) {
    if (record) {
      result[id] = record;
    } else {
      delete result[id];
    }
  }
  return result;
}
