import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'collegeSteps', (table) => {
    addParentKey(table, 'playerId', 'players');
    table.text('stepKey').notNullable();
    table.boolean('done').notNullable();
    table.unique(['playerId', 'stepKey']);
  });

  await createSyncedTable(knex, 'ratings', (table) => {
    addParentKey(table, 'playerId', 'players');
    table
      .enu('system', ['utr', 'wtn', 'usta_ranking', 'itf_ranking', 'tennis_recruiting'])
      .notNullable();
    table.text('value').notNullable();
    table.date('recordedOn').notNullable();
  });

  await createSyncedTable(knex, 'coachContacts', (table) => {
    addParentKey(table, 'playerId', 'players');
    table.text('school').notNullable();
    table.text('coachName').notNullable();
    table.date('contactedOn').notNullable();
    table.enu('method', ['email', 'call', 'camp', 'visit']).notNullable();
    table.text('notes').notNullable();
    table.check("school <> ''");
  });
}

export async function down(knex) {
  await knex.raw('DROP TABLE coach_contacts, ratings, college_steps');
}
