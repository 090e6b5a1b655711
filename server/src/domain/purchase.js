// A purchase is one expense, or the expenses with one `splitId`: a share for each player. The
// server stores the result of these rules, and the app shows it while the write is queued.
import { PURCHASE_FIELDS } from './expense.js';
import { createFieldError } from './fieldErrors.js';
import { MAX_AMOUNT_CENTS } from './money.js';
import { splitCents, splitRefund } from './moneySplit.js';

/** @import { FieldError } from './fieldErrors.js' */
/** @import { Expense, PurchasePatch } from './types.js' */

/** @type {(expense: Expense) => string} */
export const getPurchaseId = ({ id, splitId }) => splitId ?? id;

/** @type {(shares: Expense[], field: 'amountCents' | 'refundCents') => number} */
export const sumField = (shares, field) => shares.reduce((sum, share) => sum + share[field], 0);

export const findShare = (shares, { playerId }) =>
  shares.find((share) => share.playerId === playerId);

/** The fields of `record` that are the same on every share of a purchase. */
export const pickPurchaseFields = (record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => PURCHASE_FIELDS.includes(field)));

/** Every phone and the server must give an odd cent to the same share. */
function sortShares(shares, purchaseId) {
  const getSortKey = ({ id, playerId }) => (id === purchaseId ? '' : playerId);
  return [...shares].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Shares keep their amounts and refunds, even uneven ones, for as long as those still fit. */
function divideTotals(shares, savedShares, { amountCents, refundCents, currency }) {
  const hasSameShares =
    shares.length === savedShares.length && shares.every((share) => savedShares.includes(share));
  const shouldKeepAmounts =
    hasSameShares &&
    sumField(shares, 'amountCents') === amountCents &&
    shares[0].currency === currency;
  const amounts = shouldKeepAmounts
    ? shares.map((share) => share.amountCents)
    : splitCents(amountCents, shares.length, currency);
  const shouldKeepRefunds =
    hasSameShares &&
    sumField(shares, 'refundCents') === refundCents &&
    shares.every((share, index) => share.refundCents <= amounts[index]);
  const refunds = shouldKeepRefunds
    ? shares.map((share) => share.refundCents)
    : splitRefund(refundCents, amounts, currency);
  return { amounts, refunds };
}

/**
 * Returns the shares of the purchase after `patch`. They always add up to its amount and refund.
 *
 * @param {string} purchaseId
 * @param {Expense[]} savedShares Empty for a new purchase, whose `patch` has every field.
 * @param {PurchasePatch} patch
 * @returns {Expense[]}
 */
export function applyPurchasePatch(purchaseId, savedShares, patch) {
  const {
    amountCents = sumField(savedShares, 'amountCents'),
    refundCents = sumField(savedShares, 'refundCents'),
    shareTournaments = [],
  } = patch;
  const fields = pickPurchaseFields({ ...savedShares[0], ...patch });
  const shares = sortShares(
    patch.shares?.map((share) => findShare(savedShares, share) ?? share) ?? savedShares,
    purchaseId,
  );
  const totals = { amountCents, refundCents, currency: fields.currency };
  const { amounts, refunds } = divideTotals(shares, savedShares, totals);
  const isSplit = shares.some(({ id }) => id !== purchaseId);
  return shares.map((share, index) => ({
    ...share,
    ...fields,
    ...shareTournaments.findLast(({ playerId }) => playerId === share.playerId),
    splitId: isSplit ? purchaseId : null,
    amountCents: amounts[index],
    refundCents: refunds[index],
  }));
}

/**
 * One patch with the effect of `first` and then `second`.
 *
 * @type {(first: PurchasePatch, second: PurchasePatch) => PurchasePatch}
 */
export const combinePurchasePatches = (first, second) => ({
  ...first,
  ...second,
  shareTournaments: [first, second].flatMap((patch) => patch.shareTournaments ?? []),
});

const hasDuplicates = (records, field) =>
  new Set(records.map((record) => record[field])).size < records.length;

/**
 * The rules that `validateExpense` cannot check on one share.
 *
 * @param {Expense[]} shares The result of `applyPurchasePatch`.
 * @param {PurchasePatch} patch
 * @returns {FieldError[]}
 */
export function validatePurchase(shares, patch) {
  const errors = [];
  if (hasDuplicates(shares, 'id') || hasDuplicates(patch.shares ?? [], 'playerId')) {
    errors.push(
      createFieldError('shares', 'invalid', 'shares must not repeat an id or a playerId'),
    );
  }
  if (shares.some(({ amountCents }) => amountCents === 0)) {
    const detail = `amountCents must leave an amount for each of the ${shares.length} shares`;
    errors.push(createFieldError('amountCents', 'too_small', detail));
  }
  if (shares.some(({ amountCents }) => amountCents > MAX_AMOUNT_CENTS)) {
    const detail = `amountCents of a share must not exceed ${MAX_AMOUNT_CENTS}`;
    errors.push(createFieldError('amountCents', 'too_large', detail));
  }
  return errors;
}
