import { WRITE_TARGETS } from './collections';
import { applyPurchaseWrite } from './expenseOverlay';
import { applyWrite, expandWrite, listRelations, resolveParents } from './overlay';
import { selectRejectedWrite } from './queueSlice';
import { selectCollection, selectRecord, selectShares } from './selectors';
import { isWriteForFamily } from './writes';

function selectWithParents(state, collection, record) {
  const relations = listRelations(collection);
  const parentRecords = relations.map(({ parent }) => selectCollection(state, parent));
  return resolveParents(record, relations, parentRecords) ?? undefined;
}

/** The shares that a rejected write of a purchase gives the players who still exist. */
export function selectRejectedShares(state, { type, id, fields }) {
  const savedShares = selectShares(state, id);
  const shares = fields.shares?.filter(({ playerId }) => selectRecord(state, 'players', playerId));
  if (shares?.length === 0) {
    return [];
  }
  // Of a purchase that another phone created first, only the price is left to correct.
  const { amountCents, currency } = fields;
  const write =
    type === 'create' && savedShares.length > 0
      ? { type: 'update', id, fields: { amountCents, currency } }
      : { type, id, fields: { ...fields, shares } };
  return applyPurchaseWrite(write, ...savedShares).map((share) =>
    selectWithParents(state, 'expenses', share),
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
  return selectWithParents(state, write.collection, record);
}
