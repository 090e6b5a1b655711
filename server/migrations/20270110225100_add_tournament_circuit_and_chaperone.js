export async function up(knex) {
  await knex.schema.alterTable('tournaments', (table) => {
    table.enu('circuit', ['usta', 'itf', 'utr', 'other']);
    table.text('level').notNullable().defaultTo('');
    table.text('chaperoneName').notNullable().defaultTo('');
  });
}

export async function down(knex) {
  await knex.schema.alterTable('tournaments', (table) => {
    table.dropColumns('circuit', 'level', 'chaperoneName');
  });
}
