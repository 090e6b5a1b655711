import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'players', (table) => {
    table.text('name').notNullable();
    table.date('birthDate').notNullable();
    table
      .enu('playStyle', ['baseline', 'all_court', 'serve_and_volley', 'counterpuncher'])
      .notNullable();
    table.enu('hand', ['left', 'right']).notNullable();
    table.specificType('allergies', 'text[]').notNullable();
    table.specificType('nonFoodAllergies', 'text[]').notNullable();
    table.integer('colorIndex').notNullable();
    table.integer('graduationYear');
    table.timestamp('createdAt').notNullable();
    table.check('char_length(name) BETWEEN 1 AND 40');
  });

  await createSyncedTable(knex, 'tournaments', (table) => {
    addParentKey(table, 'playerId', 'players');
    ['name', 'venueName', 'address', 'city', 'timezone', 'division', 'notes', 'sourceUrl'].forEach(
      (column) => table.text(column).notNullable(),
    );
    table.double('lat');
    table.double('lng');
    table.date('startDate').notNullable();
    table.date('endDate').notNullable();
    table.timestamp('entryDeadline');
    table.timestamp('withdrawalDeadline');
    table.enu('status', ['planned', 'entered', 'withdrawn', 'completed']).notNullable();
    table.boolean('isAlternate').notNullable();
    table.unique(['id', 'playerId']);
    table.check('char_length(name) BETWEEN 1 AND 80');
    table.check('start_date <= end_date');
    table.check('(lat IS NULL) = (lng IS NULL)');
  });

  await createSyncedTable(knex, 'checklistItems', (table) => {
    addParentKey(table, 'tournamentId', 'tournaments');
    table.enu('category', ['registration', 'travel', 'equipment', 'documents']).notNullable();
    table.text('label').notNullable();
    table.boolean('done').notNullable();
    table.integer('sortOrder').notNullable();
    table.check("label <> ''");
  });
}

export async function down(knex) {
  await knex.raw('DROP TABLE checklist_items, tournaments, players');
}
