export async function up(knex) {
  await knex.schema.alterTable('memberships', (table) => {
    table.boolean('isScheduleOnly').notNullable().defaultTo(false);
    table.check("role = 'member' OR NOT is_schedule_only", [], 'memberships_schedule_only_check');
  });
  await knex.schema.alterTable('invites', (table) => {
    table.boolean('isScheduleOnly').notNullable().defaultTo(false);
  });
  await knex.schema.createTable('deletedAccountTokens', (table) => {
    table.text('tokenHash').primary();
    table.timestamp('expiresAt').notNullable().index();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('deletedAccountTokens');
  await knex.schema.alterTable('invites', (table) => table.dropColumn('isScheduleOnly'));
  await knex.schema.alterTable('memberships', (table) => table.dropColumn('isScheduleOnly'));
}
