import { randomUUID } from 'node:crypto';
import { group } from 'd3-array';
import { PURCHASE_FIELDS } from '../../domain/expense.js';

/**
 * Replaces the sheet's split IDs with new ones. Rows are the shares of one purchase when they have
 * one split ID, different players, and agree on what a purchase's shares have in common.
 */
function linkShares(expenses) {
  const toKey = (expense) =>
    expense.splitId && ['splitId', ...PURCHASE_FIELDS].map((field) => expense[field]).join();
  return [...group(expenses, toKey)].flatMap(([key, shares]) => {
    const playerCount = new Set(shares.map((share) => share.playerId)).size;
    const splitId = key && playerCount > 1 && playerCount === shares.length ? randomUUID() : null;
    return shares.map((share) => ({ ...share, splitId }));
  });
}

/** The records to create for the included preview `rows`, by collection and parents first. */
export function buildRecords(collection, rows) {
  const records = rows.map((row) => ({ ...row.record, id: randomUUID() }));
  if (collection === 'expenses') {
    return { expenses: linkShares(records) };
  }
  const expenses = rows.flatMap(({ entryFee }, index) =>
    entryFee ? { ...entryFee, id: randomUUID(), tournamentId: records[index].id } : [],
  );
  return { tournaments: records, expenses };
}
