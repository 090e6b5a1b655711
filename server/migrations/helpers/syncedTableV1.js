// Frozen: released migrations run these functions. A new migration may import them as they are.
// One that needs other behavior gets a new file, syncedTableV2.js.

/**
 * Creates the table of a synced collection. Its triggers stamp each inserted or updated row with
 * the family's revision, and leave a tombstone for each deleted row, cascaded deletions included.
 */
export async function createSyncedTable(knex, collection, defineColumns) {
  await knex.schema.createTable(collection, (table) => {
    table.uuid('id').primary();
    table.uuid('familyId').notNullable().references('families.id').onDelete('CASCADE');
    table.bigint('revision').notNullable();
    table.unique(['familyId', 'id']);
    table.index(['familyId', 'revision']);
    defineColumns(table);
  });
  await knex.raw(
    `CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON ??
     FOR EACH ROW EXECUTE FUNCTION stamp_revision('${collection}')`,
    [collection],
  );
  await knex.raw(
    `CREATE TRIGGER insert_tombstone AFTER DELETE ON ??
     FOR EACH ROW EXECUTE FUNCTION insert_tombstone('${collection}', false)`,
    [collection],
  );
}

/** Withholds from calendar access the tombstones of the rows that match `condition`, SQL on OLD. */
export async function restrictTombstones(knex, collection, condition) {
  await knex.raw('DROP TRIGGER insert_tombstone ON ??', [collection]);
  await knex.raw(
    `CREATE TRIGGER insert_tombstone AFTER DELETE ON ?? FOR EACH ROW WHEN (NOT (${condition}))
     EXECUTE FUNCTION insert_tombstone('${collection}', false)`,
    [collection],
  );
  await knex.raw(
    `CREATE TRIGGER insert_restricted_tombstone AFTER DELETE ON ?? FOR EACH ROW WHEN (${condition})
     EXECUTE FUNCTION insert_tombstone('${collection}', true)`,
    [collection],
  );
}

/** Adds a cascading reference to a record of the same family. */
export function addParentKey(table, column, parentCollection, { isNullable = false } = {}) {
  const builder = table.uuid(column).index();
  if (!isNullable) {
    builder.notNullable();
  }
  table
    .foreign(['familyId', column])
    .references(['familyId', 'id'])
    .inTable(parentCollection)
    .onDelete('CASCADE');
}
