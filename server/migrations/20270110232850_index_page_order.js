// A pull reads rows in the order of revision and id. One write, such as an import, can give
// thousands of these tables' rows the same revision, and every batch would sort them again.
const COLLECTIONS = ['tournaments', 'checklistItems', 'travelItems', 'reminders', 'expenses'];

async function replaceIndexes(knex, previousColumns, columns) {
  for (const collection of COLLECTIONS) {
    await knex.schema.alterTable(collection, (table) => {
      table.index(columns);
      table.dropIndex(previousColumns);
    });
  }
}

export async function up(knex) {
  await replaceIndexes(knex, ['familyId', 'revision'], ['familyId', 'revision', 'id']);
}

export async function down(knex) {
  await replaceIndexes(knex, ['familyId', 'revision', 'id'], ['familyId', 'revision']);
}
