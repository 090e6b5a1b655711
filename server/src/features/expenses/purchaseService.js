import { applyPurchasePatch, sumField, validatePurchase } from '../../domain/purchase.js';
import { assertValid, Problem } from '../../problem.js';
import { createNotFoundProblem, hasTombstone } from '../../records/recordQueries.js';
import { createRecords, deleteRecord, updateRecord } from '../../records/recordService.js';
import { expenseResource } from './expenseResource.js';

/** @import { Expense, PurchaseCreate, PurchasePatch } from '../../domain/types.js' */
/** @import { Write } from '../../sync/types.js' */

const selectShares = ({ trx, family }, purchaseId) =>
  trx('expenses')
    .where({ familyId: family.id })
    .whereRaw('coalesce(split_id, id) = ?', [purchaseId]);

const listShares = (write, purchaseId) =>
  selectShares(write, purchaseId).select(expenseResource.fields);

const includesId = (shares, { id }) => shares.some((share) => share.id === id);

async function assertPlayersExist({ trx, family }, playerIds) {
  const storedIds = await trx('players').where({ familyId: family.id }).pluck('id');
  const missingId = playerIds.find((id) => !storedIds.includes(id));
  if (missingId) {
    throw createNotFoundProblem('players', missingId);
  }
}

async function saveShares(write, { purchaseId, savedShares }, patch) {
  const shares = applyPurchasePatch(purchaseId, savedShares, patch);
  assertValid(validatePurchase(shares, patch));

  for (const { id } of savedShares.filter((share) => !includesId(shares, share))) {
    await deleteRecord(write, expenseResource, id);
  }
  const keptShares = [];
  for (const share of shares.filter((keptShare) => includesId(savedShares, keptShare))) {
    keptShares.push(await updateRecord(write, expenseResource, share.id, share));
  }
  const newShares = shares.filter((share) => !includesId(savedShares, share));
  return [...keptShares, ...(await createRecords(write, expenseResource, newShares))];
}

/**
 * Two phones can log one entry fee or booking. The first stays, because it may since have been
 * changed, and another price is rejected so that its user sees it.
 *
 * @type {(write: Write, purchase: PurchaseCreate) => Promise<Expense[]>}
 */
export async function createPurchase(write, { id, ...fields }) {
  const savedShares = await listShares(write, id);
  const patch = { currency: write.family.currency, ...fields };
  if (savedShares.length === 0) {
    return saveShares(write, { purchaseId: id, savedShares }, patch);
  }
  const savedCents = sumField(savedShares, 'amountCents');
  if (savedCents !== patch.amountCents || savedShares[0].currency !== patch.currency) {
    throw new Problem(
      409,
      'duplicate_id',
      `Purchase ${id} exists with another amountCents or currency`,
    );
  }
  return savedShares;
}

/** @type {(write: Write, purchaseId: string, patch: PurchasePatch) => Promise<Expense[]>} */
export async function updatePurchase(write, purchaseId, patch) {
  const savedShares = await listShares(write, purchaseId);
  if (savedShares.length === 0) {
    throw createNotFoundProblem('purchases', purchaseId);
  }
  if (patch.playerIds) {
    await assertPlayersExist(write, patch.playerIds);
  }
  return saveShares(write, { purchaseId, savedShares }, patch);
}

/**
 * Deleting it again succeeds if a share had its id, because that share left a tombstone.
 *
 * @type {(write: Write, purchaseId: string) => Promise<void>}
 */
export async function deletePurchase(write, purchaseId) {
  const deletedCount = await selectShares(write, purchaseId).delete();
  if (deletedCount === 0 && !(await hasTombstone(write, expenseResource, purchaseId))) {
    throw createNotFoundProblem('purchases', purchaseId);
  }
}
