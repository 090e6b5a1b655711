const moment = require('moment-timezone');
const { getDateInDays } = require('./api');
const { returnToForeground } = require('./phone');

const VENUE_TIMEZONE = 'America/Phoenix';
const FIRST_DAY_OFFSET = 20;

/** The date of the tournament's day `dayNumber`, where 1 is the first and 0 the travel day. */
const getEventDate = (dayNumber) => getDateInDays(FIRST_DAY_OFFSET + dayNumber - 1);

const getEventInstant = (dayNumber, time) =>
  moment.tz(`${getEventDate(dayNumber)}T${time}`, VENUE_TIMEZONE).toISOString();

/** Sets the phone's clock to `time` at the venue on the tournament's day `dayNumber`. */
async function setEventTime(page, dayNumber, time) {
  await page.clock.setFixedTime(getEventInstant(dayNumber, time));
  await returnToForeground(page);
}

/** Creates Maya, entered in a three-day event in Tucson, with a flight there and a hotel. */
async function createEvent(account, fields) {
  const tournament = await account.createTournament(await account.createPlayer(), {
    startDate: getEventDate(1),
    endDate: getEventDate(3),
    status: 'entered',
    venueName: 'Saguaro Tennis Center',
    address: '50 S Alvernon Way',
    city: 'Tucson, AZ',
    venueTimezone: VENUE_TIMEZONE,
    ...fields,
  });
  await account.createRecord('/v1/travel-items', {
    tournamentId: tournament.id,
    type: 'flight',
    carrier: 'Southwest',
    flightNumber: 'WN 1482',
    departAirport: 'SAN',
    departAt: getEventInstant(0, '17:10'),
    departTimezone: 'America/Los_Angeles',
    arriveAirport: 'TUS',
    arriveAt: getEventInstant(0, '18:25'),
    arriveTimezone: VENUE_TIMEZONE,
    confirmation: 'K7Q2PD',
  });
  await account.createRecord('/v1/travel-items', {
    tournamentId: tournament.id,
    type: 'hotel',
    name: 'Foothills Inn',
    address: '5151 E Grant Rd',
    checkIn: getEventDate(0),
    checkOut: getEventDate(3),
    confirmation: '88412907',
  });
  return tournament;
}

const createMatch = (account, tournament, fields) =>
  account.createRecord('/v1/matches', {
    tournamentId: tournament.id,
    event: 'singles',
    date: tournament.startDate,
    ...fields,
  });

module.exports = { createEvent, createMatch, getEventDate, getEventInstant, setEventTime };
