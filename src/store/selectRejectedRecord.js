import { COLLECTIONS, WRITE_TARGETS } from './collections';
import { applyPurchaseWrite } from './expenseOverlay';
import { applyWrite, expandWrite } from './overlay';
import { selectRejectedWrite } from './queueSlice';
import { selectRecord, selectShares } from './selectors';
import { isWriteForFamily } from './writes';

/** Undefined when a required parent of `record` is gone. A missing optional one reads as null. */
function resolveParents(state, collection, record) {
  const { parents = {}, optionalParents = {} } = COLLECTIONS[collection];
  const isMissing = ([foreignKey, parentCollection]) =>
    record[foreignKey] && !selectRecord(state, parentCollection, record[foreignKey]);
  if (!record || Object.entries(parents).some(isMissing)) {
    return undefined;
  }
  return Object.entries(optionalParents)
    .filter(isMissing)
    .reduce((result, [foreignKey]) => ({ ...result, [foreignKey]: null }), record);
}

/** The shares that a rejected write of a purchase gives the players who still exist. */
export function selectRejectedShares(state, write) {
  const shares = write.fields.shares?.filter(({ playerId }) =>
    selectRecord(state, 'players', playerId),
  );
  if (shares?.length === 0) {
    return [];
  }
  const correctedWrite = { ...write, fields: { ...write.fields, shares } };
  return applyPurchaseWrite(correctedWrite, ...selectShares(state, write.id)).map((share) =>
    resolveParents(state, 'expenses', share),
  );
}

/**
 * Returns the record as a rejected write would have left it, or undefined when the write cannot be
 * corrected: it is a deletion, or its record, a required parent or its family is gone. The record
 * of a purchase is its first share. The result is not memoized.
 */
export function selectRejectedRecord(state, key) {
  const write = selectRejectedWrite(state, key)?.write;
  if (
    !WRITE_TARGETS[write?.collection] ||
    !isWriteForFamily(write, state.cache.account.family.id)
  ) {
    return undefined;
  }
  if (write.collection === 'purchases') {
    return selectRejectedShares(state, write)[0];
  }
  const record = applyWrite(selectRecord(state, write.collection, write.id), expandWrite(write)[0]);
  return resolveParents(state, write.collection, record);
}
