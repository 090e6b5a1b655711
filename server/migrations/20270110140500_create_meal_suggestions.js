import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'mealSuggestions', (table) => {
    addParentKey(table, 'playerId', 'players');
    table.text('title').notNullable();
    table.specificType('ingredients', 'text[]').notNullable();
    table.enu('timing', ['pre_match', 'between_matches', 'post_match']).notNullable();
    table.specificType('avoidedAllergens', 'text[]').notNullable();
    table.specificType('checkedAllergies', 'text[]').notNullable();
    table.specificType('unsafeSiblingIds', 'uuid[]').notNullable();
    table.timestamp('createdAt').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('mealSuggestions');
}
