// A purchase is one expense, or the expenses with one `splitId`: a share for each player.
import { v5 as deriveId } from 'uuid';
import { buildCreate, buildDelete, buildUpdate, listRecords } from '../../store';
import { splitCents, splitRefund } from './expenseSplit';

/** @import { Expense } from '../../api/types' */
/** @typedef {Pick<Expense, 'playerId' | 'tournamentId'>} ShareTarget */

const sumField = (shares, field) => shares.reduce((sum, share) => sum + share[field], 0);

const findShare = (shares, { playerId }) => shares.find((share) => share.playerId === playerId);

/**
 * The shares of the purchase that `expense` belongs to, itself first.
 *
 * @param {Record<string, Expense>} expenses
 * @param {Expense} expense
 */
export function listShares(expenses, expense) {
  const isOtherShare = ({ id, splitId }) => splitId === expense.splitId && id !== expense.id;
  return [expense, ...(expense.splitId ? listRecords(expenses).filter(isOtherShare) : [])];
}

/**
 * The first of `shares`, with the amount and the refund of all of them.
 *
 * @type {(shares: Expense[]) => Expense}
 */
export const mergeShares = (shares) => ({
  ...shares[0],
  amountCents: sumField(shares, 'amountCents'),
  refundCents: sumField(shares, 'refundCents'),
});

/**
 * The amount of each target's share. Saved shares keep theirs while the total and the players are
 * the same, so that an odd cent does not move to whichever share was opened.
 *
 * @param {Pick<Expense, 'amountCents' | 'currency'>} purchase
 * @param {{targets: ShareTarget[], savedShares: Expense[]}} split
 */
export function listShareAmounts({ amountCents, currency }, { targets, savedShares }) {
  const keptShares = targets.map((target) => findShare(savedShares, target));
  const isUnchanged =
    keptShares.every(Boolean) && sumField(keptShares, 'amountCents') === amountCents;
  return isUnchanged
    ? keptShares.map((share) => share.amountCents)
    : splitCents(amountCents, targets.length, currency);
}

function buildShares(purchase, split) {
  const { targets, savedShares } = split;
  const splitId = savedShares[0]?.splitId ?? purchase.id;
  const amounts = listShareAmounts(purchase, split);
  const isRefundUnchanged =
    purchase.refundCents === sumField(savedShares, 'refundCents') &&
    targets.every(
      (target, index) => findShare(savedShares, target)?.amountCents === amounts[index],
    ) &&
    targets.length === savedShares.length;
  const refunds = isRefundUnchanged
    ? targets.map((target) => findShare(savedShares, target).refundCents)
    : splitRefund(purchase.refundCents, amounts, purchase.currency);
  return targets.map((target, index) => ({
    ...purchase,
    ...target,
    // Derived, so that two phones that add the same sibling cannot both add a share.
    id:
      index === 0
        ? purchase.id
        : (findShare(savedShares, target)?.id ?? deriveId(target.playerId, splitId)),
    splitId,
    amountCents: amounts[index],
    refundCents: refunds[index],
  }));
}

/**
 * Returns the writes that turn `savedShares` into one share of `purchase` for each of `targets`.
 * A field that changes in one share is sent for all, so that the later of two edits wins whole.
 *
 * @param {Omit<Expense, 'playerId' | 'splitId'>} purchase Its `id` is that of the first share.
 * @param {{targets: ShareTarget[], savedShares: Expense[]}} split
 */
export function buildPurchaseWrites(purchase, split) {
  const shares = buildShares(purchase, split);
  const getSaved = ({ id }) => split.savedShares.find((saved) => saved.id === id);
  const keptShares = shares.filter(getSaved);
  const hasChanged = (share, field) => share[field] !== getSaved(share)[field];
  const shouldSend = (share, field) =>
    field === 'tournamentId'
      ? hasChanged(share, field)
      : keptShares.some((keptShare) => hasChanged(keptShare, field));

  const updates = keptShares.map((share) => {
    const changedEntries = Object.entries(share).filter(([field]) => shouldSend(share, field));
    return buildUpdate('expenses', share.id, Object.fromEntries(changedEntries));
  });
  return [
    ...updates.filter(({ fields }) => Object.keys(fields).length > 0),
    ...shares.filter((share) => !getSaved(share)).map((share) => buildCreate('expenses', share)),
    ...buildShareDeletions(
      split.savedShares.filter(({ id }) => !shares.some((share) => share.id === id)),
    ),
  ];
}

/**
 * The patch for the `changedFields` of an expense that is not split. Its amount is that of the whole
 * purchase, so a new one also undoes a split that another phone made in the meantime.
 *
 * @param {Partial<Expense>} changedFields
 */
export const toUnsplitPatch = (changedFields) =>
  'amountCents' in changedFields ? { ...changedFields, splitId: null } : changedFields;

/** @param {Expense[]} shares */
export const buildShareDeletions = (shares) => shares.map(({ id }) => buildDelete('expenses', id));
