export async function up(knex) {
  await knex.schema.alterTable('tournaments', (table) => {
    table.text('venueTimezone');
  });
  await knex.schema.alterTable('travelItems', (table) => {
    // No foreign key: a booking whose expense was deleted reads as one without a price.
    table.uuid('expenseId');
  });
}

export async function down(knex) {
  await knex.schema.alterTable('travelItems', (table) => {
    table.dropColumn('expenseId');
  });
  await knex.schema.alterTable('tournaments', (table) => {
    table.dropColumn('venueTimezone');
  });
}
