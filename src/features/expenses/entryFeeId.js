import { v5 as deriveId } from 'uuid';
import { getPurchaseId } from '../../../server/src/domain/purchase.js';
import { listRecords } from '../../store';

/** @import { Expense } from '../../api/types' */

/**
 * The ID for the fee that entering a tournament offers to log, which is the same on two offline
 * phones that accept the offer. Fees that differ, as for singles and doubles, stay apart. Undefined
 * for any other expense, and for a fee that is logged again although `expenses` has it.
 *
 * @param {Pick<Expense, 'tournamentId' | 'category' | 'amountCents' | 'currency' | 'note'>} purchase
 * @param {{siblingIds: string[], expenses: Record<string, Expense>}} context
 */
export function deriveEntryFeeId(purchase, { siblingIds, expenses }) {
  const { tournamentId, category, amountCents, currency, note } = purchase;
  if (category !== 'entry_fee' || !tournamentId) {
    return undefined;
  }
  const key = JSON.stringify([amountCents, currency, note, [...siblingIds].sort()]);
  const id = deriveId(key, tournamentId);
  return listRecords(expenses).some((expense) => getPurchaseId(expense) === id) ? undefined : id;
}
