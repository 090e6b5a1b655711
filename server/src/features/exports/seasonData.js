import { COMPARED_NOTE_LENGTH } from '../../domain/spreadsheets.js';

const TABLES = ['players', 'tournaments', 'expenses', 'costAgreements'];
const TOURNAMENT_COLUMNS = ['id', 'playerId', 'name', 'startDate', 'endDate', 'division'];
const EXPENSE_COLUMNS = ['id', 'playerId', 'tournamentId', 'date'];

async function loadRecords(trx, family, expenseQuery) {
  const select = (table, ...columns) =>
    trx(table)
      .where({ familyId: family.id })
      .select(...columns);
  return {
    family,
    players: await select('players', 'id', 'name').orderBy(['createdAt', 'id']),
    tournaments: await select('tournaments', ...TOURNAMENT_COLUMNS).orderBy(['startDate', 'id']),
    expenses: await expenseQuery.where({ familyId: family.id }).orderBy(['date', 'id']),
    agreement: await select('costAgreements', '*').first(),
  };
}

/**
 * What an import of `collection` needs to know of a family's records, in a stable order. It omits
 * long text, of which a family can have 100 MB. Tournaments need only the expenses that are entry
 * fees.
 */
export function loadSeasonData(trx, family, collection) {
  const noteStart = trx.raw('left(note, ?) AS note', COMPARED_NOTE_LENGTH);
  const expenseQuery = trx('expenses')
    .select(...EXPENSE_COLUMNS, 'amountCents', 'currency', 'category', noteStart)
    .where(collection === 'expenses' ? {} : { category: 'entry_fee' });
  return loadRecords(trx, family, expenseQuery);
}

/** As `loadSeasonData`, with only the fields of an expense that decide its player and season. */
export function loadExportData(trx, family) {
  return loadRecords(trx, family, trx('expenses').select(EXPENSE_COLUMNS));
}

/** True when a record that `loadSeasonData` reads was created or updated after `revision`. */
export async function hasSeasonDataChanged({ trx, family }, revision) {
  const queries = TABLES.map((table) =>
    trx(table).select('id').where({ familyId: family.id }).where('revision', '>', revision),
  );
  return (await trx.unionAll(queries).limit(1)).length > 0;
}
