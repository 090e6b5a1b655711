// `/v1/expenses` writes one share at a time, as earlier releases of the app do for a split. These
// `afterSave` hooks keep the shares one purchase.
import { PURCHASE_FIELDS } from '../../domain/expense.js';
import { pickPurchaseFields } from '../../domain/purchase.js';

const selectExpenses = ({ trx, family }) => trx('expenses').where({ familyId: family.id });

const selectOtherShares = (write, { id, splitId }) =>
  selectExpenses(write).where({ splitId }).whereNot({ id });

/** Stores `fields`, and sets them on `record`, which is the response. */
async function amendRecord(write, record, fields) {
  await selectExpenses(write).where({ id: record.id }).update(fields);
  Object.assign(record, fields);
}

/** A share that is added to a stored purchase takes that purchase's fields. */
export async function inheritPurchaseFields(write, changes) {
  const newShares = changes
    .filter(({ record, previous }) => record.splitId && !previous)
    .map(({ record }) => record);
  if (newShares.length === 0) {
    return;
  }
  const storedShares = await selectExpenses(write)
    .whereRaw('split_id = ANY(?)', [newShares.map(({ splitId }) => splitId)])
    .whereRaw('id <> ALL(?)', [newShares.map(({ id }) => id)])
    .select('splitId', ...PURCHASE_FIELDS);
  for (const share of newShares) {
    const storedShare = storedShares.find(({ splitId }) => splitId === share.splitId);
    if (storedShare) {
      await amendRecord(write, share, pickPurchaseFields(storedShare));
    }
  }
}

/** A change to one of a purchase's fields reaches every share. */
export async function propagatePurchaseFields(write, changes) {
  for (const { record, previous } of changes.filter((change) => change.previous)) {
    const hasChanged = (field) => record[field] !== previous[field];
    if (record.splitId && ['splitId', ...PURCHASE_FIELDS].some(hasChanged)) {
      await selectOtherShares(write, record).update(pickPurchaseFields(record));
    }
  }
}

/**
 * A share whose `splitId` is set to null is the whole purchase again. The other shares are deleted,
 * and it takes over their refunds unless the update has its own `refundCents`.
 */
export async function mergeUndoneSplit(write, changes) {
  for (const { record, previous, input } of changes) {
    if (previous?.splitId && !record.splitId) {
      const deletedShares = await selectOtherShares(write, previous).delete(['refundCents']);
      const totalRefundCents = [record, ...deletedShares].reduce(
        (sum, share) => sum + share.refundCents,
        0,
      );
      const refundCents = input.refundCents ?? Math.min(totalRefundCents, record.amountCents);
      await amendRecord(write, record, { refundCents });
    }
  }
}
