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

/** Returns the records, by ID, that result from applying each of `writes` exactly once. */
function replayWrites(writes) {
  const records = new Map();
  for (const { type, id, fields } of writes) {
    if (type === 'create') {
      const { checklistItems = [], ...record } = fields;
      [record, ...checklistItems].forEach((created) => records.set(created.id, { ...created }));
    } else if (type === 'update') {
      updateRecord(records.get(id), fields);
    } else {
      deleteRecord(records, id);
    }
  }
  return Object.fromEntries(records);
}

module.exports = { replayWrites };
