import { toMatchKey } from '../cells/text.js';
import { COMPARED_NOTE_LENGTH } from '../../../domain/spreadsheets.js';

// Each record is compared with many others.
const wordsByExpense = new WeakMap();

function listWords(expense) {
  if (!wordsByExpense.has(expense)) {
    const words = expense.note.slice(0, COMPARED_NOTE_LENGTH).match(/\S+/g) ?? [];
    wordsByExpense.set(expense, words.map(toMatchKey));
  }
  return wordsByExpense.get(expense);
}

const hasWordsOf = (expense, other) =>
  listWords(other).every((word) => listWords(expense).includes(word));
const hasSameNote = (record, saved) => hasWordsOf(record, saved) && hasWordsOf(saved, record);
const hasSimilarNote = (record, saved) => hasWordsOf(record, saved) || hasWordsOf(saved, record);
const hasSameCategory = (record, saved) => record.category === saved.category;

// Records with one key are compared by each test in turn, from the strictest. An expense's note
// identifies it best, because its category and tournament are often corrected after an import.
const RULES = {
  tournaments: {
    getKey: ({ playerId, name, startDate }) => [playerId, toMatchKey(name), startDate].join(),
    tests: [
      (record, saved) => toMatchKey(record.division) === toMatchKey(saved.division),
      (record, saved) => !record.division || !saved.division,
    ],
  },
  expenses: {
    getKey: ({ playerId, date, amountCents, currency }) =>
      [playerId, date, amountCents, currency].join(),
    tests: [
      (record, saved) => hasSameCategory(record, saved) && hasSameNote(record, saved),
      hasSameNote,
      (record, saved) => hasSameCategory(record, saved) && hasSimilarNote(record, saved),
      (record, saved) => record.note && saved.note && hasSimilarNote(record, saved),
    ],
  },
};

/** Groups `items` in a Map by the result of `getKey`. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, groups.get(key) ?? []);
    groups.get(key).push(item);
  }
  return groups;
}

/** A tournament is never entered twice, whereas two equal purchases on one day are common. */
function markRepeatedTournaments(rows) {
  const { getKey } = RULES.tournaments;
  const getRowKey = ({ record }) => `${getKey(record)},${toMatchKey(record.division)}`;
  for (const [firstRow, ...laterRows] of groupByKey(rows, getRowKey).values()) {
    const match = { rowNumber: firstRow.rowNumber };
    laterRows.forEach((row) => Object.assign(row, { status: 'duplicate', match }));
  }
}

/**
 * Sets `status` and `match` on the new `rows` that repeat a saved record or an earlier row. A saved
 * record accounts for one row only. An expense with only the key in common gets a warning.
 */
export function markDuplicates(collection, rows, savedRecords) {
  const { getKey, tests } = RULES[collection];
  const listNewRows = () => rows.filter((row) => row.status === 'new');
  const savedByKey = groupByKey(savedRecords, getKey);
  if (collection === 'tournaments') {
    markRepeatedTournaments(listNewRows());
  }
  for (const isMatch of tests) {
    for (const row of listNewRows()) {
      const candidates = savedByKey.get(getKey(row.record)) ?? [];
      const index = candidates.findIndex((saved) => isMatch(row.record, saved));
      if (index >= 0) {
        const [{ id }] = candidates.splice(index, 1);
        Object.assign(row, { status: 'duplicate', match: { recordId: id } });
      }
    }
  }
  for (const row of collection === 'expenses' ? listNewRows() : []) {
    const [similar] = savedByKey.get(getKey(row.record)) ?? [];
    if (similar) {
      row.match = { recordId: similar.id };
      row.issues.push({ code: 'similar_expense' });
    }
  }
}
