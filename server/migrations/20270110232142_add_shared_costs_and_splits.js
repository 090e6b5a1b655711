import { createSyncedTable } from './helpers/syncedTableV1.js';

const PAYERS = ['first', 'second'];

export async function up(knex) {
  await createSyncedTable(knex, 'costAgreements', (table) => {
    table.unique(['familyId']);
    table.boolean('isEnabled').notNullable();
    for (const payer of PAYERS) {
      table.text(`${payer}PayerName`).notNullable();
      // The end of a membership removes the link and keeps the payer.
      table
        .uuid(`${payer}PayerUserId`)
        .index()
        .references('memberships.userId')
        .onDelete('SET NULL');
    }
    table.integer('firstPayerPercent').notNullable();
    table.check('first_payer_percent BETWEEN 0 AND 100');
    table.check('first_payer_user_id <> second_payer_user_id');
  });

  await createSyncedTable(knex, 'repayments', (table) => {
    table.enu('fromPayer', PAYERS).notNullable();
    table.enu('toPayer', PAYERS).notNullable();
    table.integer('amountCents').notNullable();
    table.text('currency').notNullable();
    table.date('date').notNullable();
    table.text('note').notNullable();
    table.check('from_payer <> to_payer');
    table.check('amount_cents BETWEEN 1 AND 100000000');
    table.check("currency ~ '^[A-Z]{3}$'");
  });

  await knex.schema.alterTable('expenses', (table) => {
    table.uuid('splitId');
    table.enu('payer', PAYERS);
    table.integer('firstPayerPercent');
    table.check(
      'first_payer_percent IS NULL OR (first_payer_percent BETWEEN 0 AND 100 AND payer IS NOT NULL)',
      [],
      'expenses_first_payer_percent_check',
    );
  });
}

export async function down(knex) {
  await knex.schema.alterTable('expenses', (table) => {
    table.dropColumns('splitId', 'payer', 'firstPayerPercent');
  });
  await knex.raw('DROP TABLE repayments, cost_agreements');
}
