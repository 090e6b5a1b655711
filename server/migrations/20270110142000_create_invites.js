export async function up(knex) {
  await knex.schema.createTable('invites', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('familyId').notNullable().index().references('families.id').onDelete('CASCADE');
    table.text('email').notNullable().index();
    table
      .text('code')
      .notNullable()
      .unique()
      .comment('Not hashed: the owner shares it again, and it admits only `email`.');
    table.enu('status', ['pending', 'accepted', 'revoked', 'expired']).notNullable();
    table.timestamp('expiresAt').notNullable();
    table.unique(['familyId', 'email'], { predicate: knex.whereRaw("status = 'pending'") });
  });
}

export async function down(knex) {
  await knex.schema.dropTable('invites');
}
