const TABLE_NAMES = ['players', 'tournaments', 'matches'];

export async function up(knex) {
  await knex.raw(`
    CREATE FUNCTION stamp_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.updated_at := clock_timestamp();
      RETURN NEW;
    END $$
  `);
  for (const tableName of TABLE_NAMES) {
    await knex.schema.alterTable(tableName, (table) => {
      table.timestamp('updatedAt').notNullable().defaultTo(knex.fn.now());
    });
    await knex.raw(
      `CREATE TRIGGER stamp_updated_at BEFORE UPDATE ON ??
       FOR EACH ROW EXECUTE FUNCTION stamp_updated_at()`,
      [tableName],
    );
  }
}

export async function down(knex) {
  await knex.raw('DROP FUNCTION stamp_updated_at CASCADE');
  for (const tableName of TABLE_NAMES) {
    await knex.schema.alterTable(tableName, (table) => table.dropColumn('updatedAt'));
  }
}
