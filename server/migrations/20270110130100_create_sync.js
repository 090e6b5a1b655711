export async function up(knex) {
  await knex.schema.createTable('databaseEpoch', (table) => {
    table.uuid('epoch').primary();
  });
  await knex('databaseEpoch').insert({ epoch: knex.fn.uuid() });

  await knex.schema.createTable('idempotencyKeys', (table) => {
    table.uuid('userId').references('users.id').onDelete('CASCADE');
    table.text('key');
    table.primary(['userId', 'key']);
  });

  await knex.schema.createTable('tombstones', (table) => {
    table.uuid('familyId').references('families.id').onDelete('CASCADE');
    table.text('collection');
    table.uuid('id');
    table.bigint('revision').notNullable();
    table.boolean('isRestricted').notNullable().comment('Withheld from calendar access.');
    table.primary(['familyId', 'collection', 'id']);
    table.index(['familyId', 'revision']);
  });

  // Both trigger functions take the collection name as their first argument. While a family is
  // being deleted its row is not found: rows keep their revision and leave no tombstone.
  await knex.raw(`
    CREATE FUNCTION stamp_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.revision := coalesce((SELECT revision FROM families WHERE id = NEW.family_id), NEW.revision);
      IF TG_OP = 'INSERT' THEN
        DELETE FROM tombstones
        WHERE family_id = NEW.family_id AND collection = TG_ARGV[0] AND id = NEW.id;
      END IF;
      RETURN NEW;
    END $$
  `);
  await knex.raw(`
    CREATE FUNCTION insert_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO tombstones (family_id, collection, id, revision, is_restricted)
      SELECT families.id, TG_ARGV[0], OLD.id, families.revision, TG_ARGV[1]::boolean
      FROM families WHERE families.id = OLD.family_id;
      RETURN NULL;
    END $$
  `);
}

export async function down(knex) {
  await knex.raw('DROP FUNCTION insert_tombstone, stamp_revision');
  await knex.raw('DROP TABLE tombstones, idempotency_keys, database_epoch');
}
