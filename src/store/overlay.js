import { weakMapMemoize } from '@reduxjs/toolkit';
import { COLLECTIONS } from './collections';
import { completeRecord } from './completeRecord';
import { listRecords } from './listRecords';
import { applyUpdate } from './writes';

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

export function applyWrites(records, writes) {
  if (writes.length === 0) {
    return records;
  }
  const result = { ...records };
  for (const write of writes) {
    const record = applyWrite(result[write.id], write);
    if (record) {
      result[write.id] = record;
    } else {
      delete result[write.id];
    }
  }
  return result;
}

/** Hides or detaches the records whose `foreignKey` is not in `parents`. */
export function resolveOrphans(records, parents, { foreignKey, isOptional }) {
  const orphans = listRecords(records).filter(
    (record) => record[foreignKey] && !parents[record[foreignKey]],
  );
  if (orphans.length === 0) {
    return records;
  }
  const result = { ...records };
  for (const orphan of orphans) {
    if (isOptional) {
      result[orphan.id] = clearForeignKey(orphan, foreignKey);
    } else {
      delete result[orphan.id];
    }
  }
  return result;
}
