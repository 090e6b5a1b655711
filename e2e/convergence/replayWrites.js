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

const sumField = (shares, field) => shares.reduce((sum, share) => sum + share[field], 0);

const listShares = (records, purchaseId) =>
  [...records.values()].filter((record) => (record.splitId ?? record.id) === purchaseId);

/** Equal parts, with the odd cents on the share that has the purchase's ID and then by player. */
function divideAmount(shares, amountCents) {
  shares.forEach((share, index) => {
    share.amountCents = Math.ceil((amountCents - index) / shares.length);
  });
}

function divideRefund(shares, refundCents) {
  shares.forEach((share, index) => {
    const remainingCents = refundCents - sumField(shares.slice(0, index), 'refundCents');
    const fraction = share.amountCents / sumField(shares.slice(index), 'amountCents');
    share.refundCents = Math.round(remainingCents * fraction);
  });
}

function savePurchase(records, purchaseId, patch) {
  const savedShares = listShares(records, purchaseId);
  const {
    amountCents = sumField(savedShares, 'amountCents'),
    refundCents = sumField(savedShares, 'refundCents'),
    shares: targets = savedShares,
    shareTournaments = [],
    playerIds: _playerIds,
    ...fields
  } = patch;
  const findByPlayer = (list, { playerId }) => list.find((item) => item.playerId === playerId);
  const getSortKey = ({ id, playerId }) => (id === purchaseId ? '' : playerId);
  const shares = targets
    .map((target) => findByPlayer(savedShares, target) ?? { ...savedShares[0], ...target })
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const hasOtherPlayers =
    shares.length !== savedShares.length || shares.some((share) => !savedShares.includes(share));

  if (hasOtherPlayers || amountCents !== sumField(shares, 'amountCents')) {
    divideAmount(shares, amountCents);
  }
  const isRefundTooLarge = shares.some((share) => share.refundCents > share.amountCents);
  if (hasOtherPlayers || isRefundTooLarge || refundCents !== sumField(shares, 'refundCents')) {
    divideRefund(shares, refundCents);
  }
  const splitId = shares.length === 1 && shares[0].id === purchaseId ? null : purchaseId;
  savedShares.forEach(({ id }) => records.delete(id));
  for (const share of shares) {
    const { id } = share;
    records.set(id, { ...share, ...fields, ...findByPlayer(shareTournaments, share), id, splitId });
  }
}

function createRecord(records, { checklistItems = [], ...record }) {
  [record, ...checklistItems].forEach((created) => records.set(created.id, { ...created }));
}

/** Returns the records, by ID, that result from applying each of `writes` exactly once. */
function replayWrites(writes) {
  const records = new Map();
  for (const { type, collection, id, fields } of writes) {
    if (collection === 'purchases' && type === 'delete') {
      listShares(records, id).forEach((share) => records.delete(share.id));
    } else if (collection === 'purchases') {
      savePurchase(records, id, fields);
    } else if (type === 'create' && !records.has(id)) {
      // Two devices derive one ID for an agreement, and the second create updates it.
      createRecord(records, fields);
    } else if (type === 'delete') {
      deleteRecord(records, id);
    } else {
      updateRecord(records.get(id), fields);
    }
  }
  return Object.fromEntries(records);
}

module.exports = { replayWrites };
