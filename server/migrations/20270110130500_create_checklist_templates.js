import { createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'checklistTemplates', (table) => {
    table.enu('category', ['registration', 'travel', 'equipment', 'documents']).notNullable();
    table.text('label').notNullable();
    table.check("label <> ''");
  });
}

export async function down(knex) {
  await knex.schema.dropTable('checklistTemplates');
}
