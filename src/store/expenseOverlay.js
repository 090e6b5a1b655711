import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyPurchasePatch, getPurchaseId } from '../../server/src/domain/purchase.js';
import { completeRecord } from './completeRecord';
import { listRecords } from './listRecords';
import { applyWrite } from './overlay';

/** A player's deletion counts, because a later amount is divided between the shares that remain. */
export const isExpenseWrite = ({ collection, type }) =>
  collection === 'expenses' ||
  collection === 'purchases' ||
  (collection === 'players' && type === 'delete');

/** Returns the purchase's shares after `write`. Memoized by identity, as `applyWrite` is. */
export const applyPurchaseWrite = weakMapMemoize(({ type, id, fields }, ...shares) => {
  if (type === 'delete') {
    return [];
  }
  // The server keeps a purchase that is created again, and rejects an update of a deleted one.
  const isApplicable = type === 'create' ? shares.length === 0 : shares.length > 0;
  return isApplicable
    ? applyPurchasePatch(id, shares, fields).map((share) => completeRecord('expenses', share))
    : shares;
});

function applyExpenseWrite(expenses, write) {
  if (write.collection === 'players') {
    return expenses.filter(({ playerId }) => playerId !== write.id);
  }
  const isPurchase = write.collection === 'purchases';
  const isWritten = (expense) => (isPurchase ? getPurchaseId(expense) : expense.id) === write.id;
  const written = isPurchase
    ? applyPurchaseWrite(write, ...expenses.filter(isWritten))
    : applyWrite(expenses.find(isWritten), write);
  return expenses.filter((expense) => !isWritten(expense)).concat(written ?? []);
}

/** `getWrittenRecords` for the expenses, where one write can change several records. */
export function getWrittenExpenses(expenses, writes) {
  if (writes.length === 0) {
    return {};
  }
  const writtenIds = new Set(writes.map(({ id }) => id));
  const cachedExpenses = listRecords(expenses).filter(
    ({ id, splitId }) => writtenIds.has(id) || writtenIds.has(splitId),
  );
  return Object.fromEntries([
    ...cachedExpenses.map(({ id }) => [id, null]),
    ...writes.reduce(applyExpenseWrite, cachedExpenses).map((expense) => [expense.id, expense]),
  ]);
}
