import { group } from 'd3-array';
import { COMPARED_NOTE_LENGTH } from '../../../domain/spreadsheets.js';
import { toMatchKey } from '../cells/text.js';

const includesWords = (entry, other) => other.words.every((word) => entry.words.includes(word));
const hasSameWords = (entry, other) => includesWords(entry, other) && includesWords(other, entry);
const hasSubset = (entry, other) => includesWords(entry, other) || includesWords(other, entry);

// Entries with one key are compared by each test in turn, from the strictest. An expense's note
// identifies it best, because its category and tournament are often corrected after an import.
const RULES = {
  tournaments: {
    toEntry: ({ playerId, name, startDate, division }) => ({
      key: [playerId, toMatchKey(name), startDate].join(),
      division: toMatchKey(division),
    }),
    tests: [
      (row, saved) => row.division === saved.division,
      (row, saved) => !row.division || !saved.division,
    ],
  },
  expenses: {
    toEntry: ({ playerId, date, amountCents, currency, category, note }) => ({
      key: [playerId, date, amountCents, currency].join(),
      category,
      words: (note.slice(0, COMPARED_NOTE_LENGTH).match(/\S+/g) ?? []).map(toMatchKey),
    }),
    tests: [
      (row, saved) => row.category === saved.category && hasSameWords(row, saved),
      hasSameWords,
      (row, saved) => row.category === saved.category && hasSubset(row, saved),
      (row, saved) => row.words.length > 0 && saved.words.length > 0 && hasSubset(row, saved),
    ],
  },
};

const markDuplicate = (row, match) => Object.assign(row, { status: 'duplicate', match });

/** Of rows for one tournament, the first of each division counts. A row without one adds nothing. */
function markRepeatedTournaments(entries) {
  for (const listings of group(entries, (entry) => entry.key).values()) {
    const firstListing = listings.find((entry) => entry.division) ?? listings[0];
    const listingsByDivision = group(listings, (entry) => entry.division);
    for (const { row, division } of listings) {
      const first = division ? listingsByDivision.get(division)[0] : firstListing;
      if (first.row !== row) {
        markDuplicate(row, { rowNumber: first.row.rowNumber });
      }
    }
  }
}

/** A fee from a tournament sheet has the tournament's name as its note, and an estimated date. */
function markSavedFees(rows, { tournaments, expenses }) {
  const namesById = new Map(tournaments.map(({ id, name }) => [id, name]));
  const matchedIds = new Set(rows.map((row) => row.match?.recordId));
  const toKey = ({ tournamentId, category, amountCents, currency }) =>
    [tournamentId, category, amountCents, currency].join();
  const isUnmatchedFee = ({ id, tournamentId, category, note }) =>
    category === 'entry_fee' && note === namesById.get(tournamentId) && !matchedIds.has(id);
  const feesByKey = group(expenses.filter(isUnmatchedFee), toKey);
  for (const row of rows.filter(({ status }) => status === 'new')) {
    const fee = feesByKey.get(toKey(row.record))?.pop();
    if (fee) {
      markDuplicate(row, { recordId: fee.id });
    }
  }
}

/**
 * Sets `status` and `match` on the new `rows` that repeat a saved record or another row. A saved
 * record accounts for one row only. A row with only the key in common gets a warning.
 */
export function markDuplicates(collection, rows, seasonData) {
  const { toEntry, tests } = RULES[collection];
  const entries = rows.flatMap((row) => (row.record ? { ...toEntry(row.record), row } : []));
  const savedEntries = seasonData[collection].map((record) => ({
    ...toEntry(record),
    id: record.id,
  }));
  const savedByKey = group(savedEntries, (entry) => entry.key);
  const listNewEntries = () => entries.filter(({ row }) => row.status === 'new');
  const hasUnmatchedRecord = ({ key }) => savedByKey.get(key)?.length > 0;

  // A tournament is never entered twice, whereas two equal purchases on one day are common.
  if (collection === 'tournaments') {
    markRepeatedTournaments(entries);
  }
  for (const isMatch of tests) {
    for (const entry of listNewEntries()) {
      const candidates = savedByKey.get(entry.key) ?? [];
      const index = candidates.findIndex((saved) => isMatch(entry, saved));
      if (index >= 0) {
        markDuplicate(entry.row, { recordId: candidates.splice(index, 1)[0].id });
      }
    }
  }
  if (collection === 'expenses') {
    markSavedFees(rows, seasonData);
  }
  for (const { key, row } of listNewEntries().filter(hasUnmatchedRecord)) {
    row.match = { recordId: savedByKey.get(key)[0].id };
    row.issues.push({ code: 'similar_record' });
  }
}
