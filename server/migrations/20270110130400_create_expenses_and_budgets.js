import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

function addMoneyColumns(table) {
  table.integer('amountCents').notNullable();
  table.text('currency').notNullable();
  table.check('amount_cents BETWEEN 1 AND 100000000');
  table.check("currency ~ '^[A-Z]{3}$'");
}

export async function up(knex) {
  await createSyncedTable(knex, 'expenses', (table) => {
    addParentKey(table, 'playerId', 'players');
    table.uuid('tournamentId').index().references('tournaments.id').onDelete('SET NULL');
    // Deferred, so that it is checked after the SET NULL of a tournament's deletion.
    table
      .foreign(['tournamentId', 'playerId'])
      .references(['id', 'playerId'])
      .inTable('tournaments')
      .deferrable('deferred');
    addMoneyColumns(table);
    table.integer('refundCents').notNullable();
    table
      .enu('category', ['entry_fee', 'travel', 'equipment', 'coaching', 'food', 'other'])
      .notNullable();
    table.date('date').notNullable();
    table.text('note').notNullable();
    table.check('refund_cents BETWEEN 0 AND amount_cents');
  });

  await createSyncedTable(knex, 'budgets', (table) => {
    addParentKey(table, 'playerId', 'players');
    table.integer('season').notNullable();
    addMoneyColumns(table);
    table.unique(['playerId', 'season']);
  });
}

export async function down(knex) {
  await knex.raw('DROP TABLE budgets, expenses');
}
