export async function up(knex) {
  await knex.schema.createTable('calendarFeeds', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('membershipId').notNullable().references('memberships.id').onDelete('CASCADE');
    table
      .uuid('playerId')
      .index()
      .references('players.id')
      .onDelete('CASCADE')
      .comment('Null for a feed of the whole family.');
    table
      .text('secret')
      .notNullable()
      .unique()
      .comment('Not hashed: the member copies it again, and it only reads calendar data.');
    table.unique(['membershipId', 'playerId']);
    table.unique(['membershipId'], { predicate: knex.whereRaw('player_id IS NULL') });
  });
}

export async function down(knex) {
  await knex.schema.dropTable('calendarFeeds');
}
