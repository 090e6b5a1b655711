import { addDays } from '../../../server/src/domain/dates.js';
import { compareKeys } from '../../utils/compareKeys';

// Two payers in different zones, or a transfer that takes a weekend, give different dates.
const MAX_DAY_COUNT = 3;

const getPaymentKey = ({ fromPayer, amountCents, currency }) =>
  `${fromPayer} ${amountCents} ${currency}`;

/**
 * The IDs of the repayments that repeat another within MAX_DAY_COUNT days, as when both payers record it.
 *
 * @param {import('../../api/types').Repayment[]} repayments
 * @returns {Set<string>}
 */
export function findDuplicateRepaymentIds(repayments) {
  const oldestFirst = [...repayments].sort(
    (first, second) => compareKeys(first.date, second.date) || compareKeys(first.id, second.id),
  );
  const lastDates = new Map();
  const ids = new Set();
  for (const repayment of oldestFirst) {
    const key = getPaymentKey(repayment);
    if (lastDates.has(key) && repayment.date <= addDays(lastDates.get(key), MAX_DAY_COUNT)) {
      ids.add(repayment.id);
    }
    lastDates.set(key, repayment.date);
  }
  return ids;
}
