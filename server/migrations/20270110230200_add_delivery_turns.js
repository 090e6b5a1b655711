export async function up(knex) {
  await knex.schema.alterTable('reminderDeliveries', (table) => {
    table.integer('turn').notNullable().defaultTo(1).comment("Position in its family's backlog.");
    table.integer('failureCount').notNullable().defaultTo(0);
    table.boolean('isLeased').notNullable().defaultTo(false);
    table.index(['channel', 'turn', 'id']);
    table.dropIndex(['channel', 'availableAt']);
  });

  await knex.schema.createTable('mailUsages', (table) => {
    table.uuid('familyId').references('families.id').onDelete('CASCADE');
    table.text('kind');
    table.date('date').notNullable().comment('The latest UTC day with a reminder of this kind.');
    table.integer('reminderCount').notNullable();
    table.primary(['familyId', 'kind']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('mailUsages');
  await knex.schema.alterTable('reminderDeliveries', (table) => {
    table.dropColumns('turn', 'failureCount', 'isLeased');
    table.index(['channel', 'availableAt']);
  });
}
