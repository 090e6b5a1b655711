import { addParentKey, createSyncedTable } from './helpers/syncedTableV1.js';

export async function up(knex) {
  await createSyncedTable(knex, 'travelItems', (table) => {
    addParentKey(table, 'tournamentId', 'tournaments');
    table.enu('type', ['flight', 'hotel', 'car']).notNullable();
    table.text('confirmation').notNullable();
    table.boolean('isCancelled').notNullable();

    table.text('carrier').notNullable();
    table.text('flightNumber').notNullable();
    table.text('departAirport').notNullable();
    table.timestamp('departAt');
    table.text('departTimezone');
    table.text('arriveAirport').notNullable();
    table.timestamp('arriveAt');
    table.text('arriveTimezone');
    table.check("type <> 'flight' OR (depart_at <= arrive_at) IS TRUE");

    table.text('name').notNullable();
    table.text('address').notNullable();
    table.date('checkIn');
    table.date('checkOut');
    table.check("type <> 'hotel' OR (check_in <= check_out) IS TRUE");

    table.text('company').notNullable();
    table.timestamp('pickupAt');
    table.text('pickupTimezone');
    table.timestamp('dropoffAt');
    table.text('dropoffTimezone');
    table.check("type <> 'car' OR (pickup_at <= dropoff_at) IS TRUE");

    table.timestamp('freeCancelUntil');
    table.text('freeCancelTimezone');
    table.check("type <> 'flight' OR free_cancel_until IS NULL");
  });
}

export async function down(knex) {
  await knex.schema.dropTable('travelItems');
}
