import { getExpenseSeason, getTournamentSeason } from '../../../server/src/domain/season';
import { isRowIncluded } from '../../../server/src/domain/spreadsheets';

/** Assigns `field` to the column, replacing its previous field. A null `field` only clears it. */
export function assignColumn(columnIndexes, columnIndex, field) {
  const others = Object.entries(columnIndexes).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...others, [field, columnIndex]] : others);
}

export function listMissingFields(fields, columnIndexes) {
  return fields.filter(({ name, isRequired }) => isRequired && !(name in columnIndexes));
}

export function hasOpenQuestions({ questions }) {
  return questions.some((question) => question.answer === null);
}

/** The records of the included rows, and the entry fees that are saved with them. */
export function listRecordsToSave(rows, selection) {
  const includedRows = rows.filter((row) => isRowIncluded(row, selection));
  return {
    records: includedRows.map((row) => row.record),
    entryFees: includedRows.flatMap((row) => row.entryFee ?? []),
  };
}

export function getRecordSeason(collection, record, tournaments) {
  return collection === 'tournaments'
    ? getTournamentSeason(record)
    : getExpenseSeason(record, tournaments[record.tournamentId]);
}

/** A player and a season that `savedRecords` went to: the chosen player's latest, if any. */
export function findImportedSeason(
  { collection, playerId: chosenPlayerId, savedRecords },
  tournaments,
) {
  const { playerId } =
    savedRecords.find((record) => record.playerId === chosenPlayerId) ?? savedRecords[0];
  const seasons = savedRecords
    .filter((record) => record.playerId === playerId)
    .map((record) => getRecordSeason(collection, record, tournaments));
  return { playerId, season: Math.max(...seasons) };
}

const ROW_FILTERS = [
  { value: 'all', label: 'All', isMatch: () => true },
  { value: 'invalid', label: 'Problems', isMatch: (row) => row.status === 'invalid' },
  {
    value: 'adjusted',
    label: 'To check',
    isMatch: (row) => row.status === 'new' && row.issues.length > 0,
  },
  { value: 'duplicate', label: 'Duplicates', isMatch: (row) => row.status === 'duplicate' },
  { value: 'skipped', label: 'Skipped', isMatch: (row) => row.status === 'skipped' },
];

/** The filters that match any of `rows`, each with its rows. The first has them all. */
export function groupRows(rows) {
  return ROW_FILTERS.map(({ value, label, isMatch }) => ({
    value,
    label,
    rows: rows.filter(isMatch),
  })).filter((group) => group.rows.length > 0);
}
