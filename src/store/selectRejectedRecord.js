import { COLLECTIONS } from './collections';
import { applyWrite, expandWrite } from './overlay';
import { selectRejectedWrite } from './queueSlice';
import { selectRecord } from './selectors';
import { isWriteForFamily } from './writes';

/**
 * Returns the record as a rejected write would have left it, or undefined when the write cannot be
 * corrected: it is a deletion, or its record, a required parent or its family is gone.
 * The result is not memoized.
 */
export function selectRejectedRecord(state, key) {
  const write = selectRejectedWrite(state, key)?.write;
  if (!COLLECTIONS[write?.collection] || !isWriteForFamily(write, state.cache.account.family.id)) {
    return undefined;
  }
  const record = applyWrite(selectRecord(state, write.collection, write.id), expandWrite(write)[0]);
  const { parents = {}, optionalParents = {} } = COLLECTIONS[write.collection];
  const isMissing = ([foreignKey, collection]) =>
    record[foreignKey] && !selectRecord(state, collection, record[foreignKey]);
  if (!record || Object.entries(parents).some(isMissing)) {
    return undefined;
  }
  return Object.entries(optionalParents)
    .filter(isMissing)
    .reduce((result, [foreignKey]) => ({ ...result, [foreignKey]: null }), record);
}
