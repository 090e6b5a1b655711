import { addParentKey } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await knex.schema.createTable('chatMessages', (table) => {
    table.uuid('id').primary();
    table.uuid('familyId').notNullable();
    addParentKey(table, 'playerId', 'players');
    // The user who sent the message, or who received the reply.
    table.uuid('userId').index().references('users.id').onDelete('SET NULL');
    table.bigIncrements('position', { primaryKey: false });
    table.enu('role', ['user', 'assistant']).notNullable();
    table.text('text').notNullable();
    table.jsonb('actions').notNullable();
    table.jsonb('pendingReminder');
    table.boolean('isModelContext').notNullable().defaultTo(false);
    table.timestamp('createdAt').notNullable();
    table.index(['playerId', 'position']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('chatMessages');
}
