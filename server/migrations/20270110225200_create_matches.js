import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'matches', (table) => {
    addParentKey(table, 'tournamentId', 'tournaments');
    table.enu('event', ['singles', 'doubles']).notNullable();
    table.date('date').notNullable();
    table.text('time');
    table.boolean('isNotBefore').notNullable();
    table.enu('round', [
      'qualifying',
      'round_robin',
      'round_of_128',
      'round_of_64',
      'round_of_32',
      'round_of_16',
      'quarterfinal',
      'semifinal',
      'final',
      'playoff',
    ]);
    table.boolean('isConsolation').notNullable();
    ['siteName', 'siteAddress', 'court', 'opponentName', 'partnerName', 'notes'].forEach((column) =>
      table.text(column).notNullable(),
    );
    table.jsonb('result');
    table.check("time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'");
    table.check("jsonb_array_length(result -> 'sets') <= 3");
  });
}

export async function down(knex) {
  await knex.schema.dropTable('matches');
}
