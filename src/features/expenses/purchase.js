// The writes of a purchase: one expense, or a share for each player of a split.
import { v5 as deriveId, NIL as NIL_ID } from 'uuid';
import {
  applyPurchasePatch,
  findShare,
  getPurchaseId,
  pickPurchaseFields,
  sumField,
} from '../../../server/src/domain/purchase.js';
import { getChangedFields } from '../../forms/recordFormRules';
import { buildCreate, buildDelete, buildUpdate, listRecords } from '../../store';

/** @import { Expense } from '../../api/types' */

/**
 * @typedef {object} Split
 * @property {Pick<Expense, 'playerId' | 'tournamentId'>[]} targets One for each share to save.
 * @property {Expense[]} savedShares Empty for a new purchase.
 * @property {string} [firstShareId] Of a rejected create, whose held writes address its shares by ID.
 */

/**
 * The shares of the purchase that `expense` belongs to, itself first.
 *
 * @param {Record<string, Expense>} expenses
 * @param {Expense} expense
 */
export function listShares(expenses, expense) {
  const isOtherShare = (share) =>
    getPurchaseId(share) === getPurchaseId(expense) && share.id !== expense.id;
  return [expense, ...listRecords(expenses).filter(isOtherShare)];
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

const toRequestFields = (purchase) => ({
  amountCents: purchase.amountCents,
  refundCents: purchase.refundCents,
  ...pickPurchaseFields(purchase),
});

function buildCreateFields(purchase, { targets, firstShareId = purchase.id }) {
  const shares = targets.map((target, index) => ({
    ...target,
    id: index === 0 ? firstShareId : deriveId(target.playerId, purchase.id),
  }));
  return { id: purchase.id, ...toRequestFields(purchase), shares };
}

/**
 * Lists the players of a split in a `patch` that changes a total. The server then rejects it when
 * one of them has been deleted.
 *
 * @param {Pick<Expense, 'playerId'>[]} shares
 */
export function addPlayerIds(patch, shares) {
  const hasTotal = 'amountCents' in patch || 'refundCents' in patch;
  return hasTotal && shares.length > 1
    ? { ...patch, playerIds: shares.map(({ playerId }) => playerId) }
    : patch;
}

/** Only what changed, so that another parent's edit of anything else stays. */
function buildPatch(purchase, { targets, savedShares }) {
  const purchaseId = getPurchaseId(savedShares[0]);
  const hasSamePlayers =
    targets.length === savedShares.length &&
    targets.every((target) => findShare(savedShares, target));
  const shares = targets.map((target) => ({
    ...target,
    id: findShare(savedShares, target)?.id ?? deriveId(target.playerId, purchaseId),
  }));
  const shareTournaments = targets.filter((target) => {
    const savedShare = findShare(savedShares, target);
    return savedShare && savedShare.tournamentId !== target.tournamentId;
  });
  const changedFields = getChangedFields(toRequestFields(purchase), mergeShares(savedShares));
  return {
    ...addPlayerIds(changedFields, targets),
    ...(!hasSamePlayers && { shares }),
    ...(shareTournaments.length > 0 && { shareTournaments }),
  };
}

/**
 * Returns the one write that saves `purchase`, or none when nothing changed.
 *
 * @param {Partial<Expense>} purchase With the totals of all shares. Only a new one needs an `id`.
 * @param {Split} split
 */
export function buildPurchaseWrites(purchase, split) {
  const { savedShares } = split;
  if (savedShares.length === 0) {
    return [buildCreate('purchases', buildCreateFields(purchase, split))];
  }
  const patch = buildPatch(purchase, split);
  return Object.keys(patch).length > 0
    ? [buildUpdate('purchases', getPurchaseId(savedShares[0]), patch)]
    : [];
}

/** @param {Expense[]} shares */
export const buildPurchaseDeletion = ([share]) => buildDelete('purchases', getPurchaseId(share));

/**
 * The amount that saving would give each target's share.
 *
 * @param {Pick<Expense, 'amountCents' | 'currency'>} purchase
 * @param {Split} split
 */
export function listShareAmounts(purchase, split) {
  const [write] = buildPurchaseWrites({ ...purchase, id: NIL_ID, refundCents: 0 }, split);
  const shares = write
    ? applyPurchasePatch(write.id, split.savedShares, write.fields)
    : split.savedShares;
  return split.targets.map((target) => findShare(shares, target).amountCents);
}
