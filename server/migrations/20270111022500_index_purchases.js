// A purchase's shares are the expenses with its id as their split_id, or the one expense with its id.
export async function up(knex) {
  await knex.raw(
    'CREATE INDEX expenses_purchase_index ON expenses (family_id, coalesce(split_id, id))',
  );
}

export async function down(knex) {
  await knex.raw('DROP INDEX expenses_purchase_index');
}
