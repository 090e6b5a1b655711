import { addParentKey, createSyncedTable, restrictTombstones } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'reminders', (table) => {
    addParentKey(table, 'playerId', 'players');
    addParentKey(table, 'tournamentId', 'tournaments', { isNullable: true });
    addParentKey(table, 'travelItemId', 'travelItems', { isNullable: true });
    table
      .enum('kind', ['entry_deadline', 'withdrawal_deadline', 'cancellation_deadline', 'custom'])
      .notNullable();
    table.text('title').notNullable();
    table.timestamp('fireAt').notNullable();
    table.timestamp('deadlineAt');
    table.boolean('isFinal').notNullable();
    table.enum('status', ['scheduled', 'sent', 'cancelled']).notNullable();
    table.enum('createdBy', ['system', 'assistant', 'user']).notNullable();
    table.timestamp('sentAt');
    table.text('key').comment('Null on a custom reminder and once the deadline has moved.');
    table.unique(['familyId', 'key']);
    table.check("(kind = 'custom') = (deadline_at is null)", [], 'reminders_deadline_at_check');
    table.index('fireAt', 'reminders_due_index', {
      predicate: knex.whereRaw("status = 'scheduled'"),
    });
  });
  await restrictTombstones(
    knex,
    'reminders',
    "OLD.kind NOT IN ('entry_deadline', 'withdrawal_deadline')",
  );

  await knex.schema.createTable('reminderDeliveries', (table) => {
    table.bigIncrements('id');
    table.uuid('reminderId').notNullable().references('reminders.id').onDelete('cascade').index();
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    table.enum('channel', ['email', 'push']).notNullable();
    table.text('pushToken');
    table.timestamp('availableAt').notNullable().comment('End of the lease or the retry delay.');
    table.index(['channel', 'availableAt']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('reminderDeliveries');
  await knex.schema.dropTable('reminders');
}
