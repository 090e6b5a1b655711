import { addParentKey, restrictTombstones } from './helpers/syncedTableV1.js';

const DEADLINE_KINDS = ['entry_deadline', 'withdrawal_deadline'];
const RESTRICTED_KINDS = ['cancellation_deadline', 'custom'];
const NEW_KINDS = ['match', 'tournament_change'];

const quoteList = (kinds) => kinds.map((kind) => `'${kind}'`).join(', ');

async function replaceKindRules(knex, { calendarKinds, kindsWithoutDeadline }) {
  await knex.raw(`
    ALTER TABLE reminders
      DROP CONSTRAINT reminders_kind_check,
      ADD CONSTRAINT reminders_kind_check
        CHECK (kind IN (${quoteList([...calendarKinds, ...RESTRICTED_KINDS])})),
      DROP CONSTRAINT reminders_deadline_at_check,
      ADD CONSTRAINT reminders_deadline_at_check
        CHECK ((kind IN (${quoteList(kindsWithoutDeadline)})) = (deadline_at IS NULL))
  `);
  await knex.raw('DROP TRIGGER insert_restricted_tombstone ON reminders');
  await restrictTombstones(knex, 'reminders', `OLD.kind NOT IN (${quoteList(calendarKinds)})`);
}

export async function up(knex) {
  await knex.schema.alterTable('users', (table) => {
    table.boolean('remindMatch').notNullable().defaultTo(true);
    table.boolean('remindChanges').notNullable().defaultTo(true);
  });
  await knex.schema.alterTable('reminders', (table) => {
    addParentKey(table, 'matchId', 'matches', { isNullable: true });
    // Not a foreign key: deleting a user must not update a row outside its family's write.
    table.uuid('changedByUserId');
    table.jsonb('change');
  });
  await replaceKindRules(knex, {
    calendarKinds: [...DEADLINE_KINDS, ...NEW_KINDS],
    kindsWithoutDeadline: ['custom', 'tournament_change'],
  });
}

export async function down(knex) {
  await knex('reminders').whereIn('kind', NEW_KINDS).delete();
  await replaceKindRules(knex, { calendarKinds: DEADLINE_KINDS, kindsWithoutDeadline: ['custom'] });
  await knex.schema.alterTable('reminders', (table) =>
    table.dropColumns('matchId', 'changedByUserId', 'change'),
  );
  await knex.schema.alterTable('users', (table) =>
    table.dropColumns('remindMatch', 'remindChanges'),
  );
}
