import { toMatchKey } from '../cells/text.js';

// A record that was typed in by hand seldom has the sheet's division or note, so a row that has no
// exact match falls back to a compatible one.
const RULES = {
  tournaments: {
    getKey: ({ playerId, name, startDate }) => [playerId, toMatchKey(name), startDate].join(),
    isExact: (record, saved) => toMatchKey(record.division) === toMatchKey(saved.division),
    isCompatible: (record, saved) => !record.division || !saved.division,
  },
  expenses: {
    getKey: ({ playerId, date, amountCents, currency }) =>
      [playerId, date, amountCents, currency].join(),
    isExact: (record, saved) =>
      ['tournamentId', 'category', 'note'].every((field) => record[field] === saved[field]),
    isCompatible: (record, saved) =>
      (record.category === saved.category || [record.category, saved.category].includes('other')) &&
      (record.tournamentId === saved.tournamentId || !record.tournamentId || !saved.tournamentId),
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

/**
 * Returns the `records` that the family already has. A saved record accounts for one of them only,
 * so of two equal purchases with one saved, the second is new.
 */
export function findDuplicates(collection, records, savedRecords) {
  const { getKey, isExact, isCompatible } = RULES[collection];
  const savedByKey = groupByKey(savedRecords, getKey);
  const duplicates = new Set();
  for (const isMatch of [isExact, isCompatible]) {
    for (const record of records.filter((candidate) => !duplicates.has(candidate))) {
      const unmatched = savedByKey.get(getKey(record)) ?? [];
      const index = unmatched.findIndex((saved) => isMatch(record, saved));
      if (index >= 0) {
        unmatched.splice(index, 1);
        duplicates.add(record);
      }
    }
  }
  return duplicates;
}
