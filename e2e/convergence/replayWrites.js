// Deliberately shares no code with the app or the server, whose result it predicts.

function deleteRecord(records, id) {
  records.delete(id);
  for (const record of [...records.values()]) {
    const isExpense = 'amountCents' in record;
    if (isExpense && record.tournamentId === id) {
      record.tournamentId = null;
    } else if (record.playerId === id || record.tournamentId === id) {
      deleteRecord(records, record.id);
    }
  }
}

function updateRecord(record, { addAllergies = [], removeAllergies = [], ...fields }) {
  Object.assign(record, fields);
  if (record.allergies) {
    record.allergies = [...new Set([...record.allergies, ...addAllergies])].filter(
      (allergy) => !removeAllergies.includes(allergy),
    );
  }
}

const PURCHASE_FIELDS = ['currency', 'category', 'date', 'note', 'payer', 'firstPayerPercent'];

const listOtherShares = (records, { id, splitId }) =>
  splitId
    ? [...records.values()].filter((other) => other.splitId === splitId && other.id !== id)
    : [];

const copyPurchaseFields = (source, target) =>
  PURCHASE_FIELDS.forEach((field) => (target[field] = source[field]));

function updateExpense(records, expense, fields) {
  if (fields.splitId === null) {
    for (const share of listOtherShares(records, expense)) {
      expense.refundCents = Math.min(expense.refundCents + share.refundCents, fields.amountCents);
      records.delete(share.id);
    }
  }
  Object.assign(expense, fields);
  listOtherShares(records, expense).forEach((share) => copyPurchaseFields(expense, share));
}

function createRecord(records, { checklistItems = [], ...record }) {
  const [otherShare] = listOtherShares(records, record);
  if (otherShare) {
    copyPurchaseFields(otherShare, record);
  }
  [record, ...checklistItems].forEach((created) => records.set(created.id, { ...created }));
}

/** Returns the records, by ID, that result from applying each of `writes` exactly once. */
function replayWrites(writes) {
  const records = new Map();
  for (const { type, collection, id, fields } of writes) {
    // Two devices derive one ID for an agreement or a share, and the second create updates it.
    if (type === 'create' && !records.has(id)) {
      createRecord(records, fields);
    } else if (type === 'delete') {
      deleteRecord(records, id);
    } else if (collection === 'expenses') {
      updateExpense(records, records.get(id), fields);
    } else {
      updateRecord(records.get(id), fields);
    }
  }
  return Object.fromEntries(records);
}

module.exports = { replayWrites };
