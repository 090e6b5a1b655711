import { convertRows, quoteIdentifier } from '../database/identifiers.js';
import { runStatement } from '../database/preparedStatement.js';
import { createNotFoundProblem } from './recordQueries.js';

/** One column per referencing field, which holds the referenced rows as a JSON array. */
function buildParentColumns(resource) {
  return Object.entries(resource.parents).map(
    ([field, collection]) => `(
      SELECT coalesce(json_agg(parent), '[]') FROM ${quoteIdentifier(collection)} AS parent
      WHERE family_id = :familyId AND id = ANY(:${field})
    ) AS ${quoteIdentifier(field)}`,
  );
}

function buildBindings(family, resource, records) {
  const bindings = { familyId: family.id };
  for (const field of Object.keys(resource.parents)) {
    bindings[field] = [...new Set(records.map((record) => record[field]).filter(Boolean))];
  }
  return bindings;
}

function matchParents(resource, records, rowsByField) {
  const parentsByIndex = records.map(() => ({}));
  for (const [field, collection] of Object.entries(resource.parents)) {
    const rowsById = new Map(convertRows(rowsByField[field]).map((row) => [row.id, row]));
    records.forEach(({ [field]: id }, index) => {
      if (id && !rowsById.has(id)) {
        throw createNotFoundProblem(collection, id);
      }
      parentsByIndex[index][field] = rowsById.get(id);
    });
  }
  return parentsByIndex;
}

/** Returns the record's parent rows by referencing field. A parent outside the family is a 404. */
export async function loadParents({ trx, family }, resource, record) {
  const statement = {
    name: `load_parents_${resource.collection}`,
    sql: `SELECT ${buildParentColumns(resource)}`,
  };
  const [row] = await runStatement(trx, statement, buildBindings(family, resource, [record]));
  return matchParents(resource, [record], row)[0];
}

/** As `loadParents` for each of `records`. The same query counts the family's stored records. */
export async function loadParentsAndCount({ trx, family }, resource, records) {
  const countColumn = `(
    SELECT count(*) FROM ${quoteIdentifier(resource.collection)} WHERE family_id = :familyId
  ) AS record_count`;
  const statement = {
    name: `load_parents_and_count_${resource.collection}`,
    sql: `SELECT ${[...buildParentColumns(resource), countColumn]}`,
  };
  const [row] = await runStatement(trx, statement, buildBindings(family, resource, records));
  return { parentsByIndex: matchParents(resource, records, row), recordCount: row.recordCount };
}
