const moment = require('moment-timezone');
const { getDateInDays } = require('./api');
const { launchApp } = require('./phone');
const { openTournament, pickValues } = require('./tournamentForm');

const VENUE = {
  venueName: 'Saguaro Tennis Center',
  address: 'Courts #3 & 4, 12 Main St',
  city: 'Tucson, AZ',
  timezone: 'America/Phoenix',
};

const getInstant = (dayCount, time, timezone) =>
  moment.tz(`${getDateInDays(dayCount)}T${time}`, timezone).toISOString();

const buildFlight = (fields) => ({
  type: 'flight',
  carrier: 'Southwest',
  flightNumber: 'WN 1482',
  departAirport: 'SAN',
  departAt: getInstant(19, '16:10', 'America/Los_Angeles'),
  departTimezone: 'America/Los_Angeles',
  arriveAirport: 'TUS',
  arriveAt: getInstant(19, '18:25', VENUE.timezone),
  confirmation: 'K7Q2PD',
  ...fields,
});

const buildHotel = (fields) => ({
  type: 'hotel',
  name: 'Foothills Inn',
  address: '5151 E Grant Rd, Tucson, AZ',
  checkIn: getDateInDays(19),
  checkOut: getDateInDays(22),
  confirmation: '88412907',
  ...fields,
});

const buildCar = (fields) => ({
  type: 'car',
  company: 'Sunway Rentals',
  pickupAt: getInstant(19, '19:00', VENUE.timezone),
  dropoffAt: getInstant(22, '17:00', VENUE.timezone),
  confirmation: 'R-550132',
  ...fields,
});

const buildRoundTripText = () => `Southwest confirmation: K7Q2PD
Flight WN 1482
Departs San Diego (SAN) ${getDateInDays(19)} 4:10 PM
Arrives Tucson (TUS) ${getDateInDays(19)} 6:25 PM
Flight WN 2210
Departs Tucson (TUS) ${getDateInDays(22)} 7:05 PM
Arrives San Diego (SAN) ${getDateInDays(22)} 7:25 PM
Total: $412.60`;

/** Creates Maya's tournament in Tucson with `bookings`, launches the app and opens it. */
async function launchOnTrip(page, account, { player, tournament: fields, bookings = [] } = {}) {
  const tournament = await account.createTournament(await account.createPlayer(player), {
    ...VENUE,
    ...fields,
  });
  for (const booking of bookings) {
    await account.createRecord('/v1/travel-items', { tournamentId: tournament.id, ...booking });
  }
  await launchApp(page, { account });
  await openTournament(page, tournament.name);
  return tournament;
}

/** Call before `launchOnTrip`. Leo plays at the same venue on the same dates. */
async function createSiblingTournament(account) {
  const sibling = await account.createPlayer({
    name: 'Leo',
    colorIndex: 1,
    // Later than Maya's, so that she stays the first player.
    createdAt: moment().add(1, 'hour').toISOString(),
  });
  return account.createTournament(sibling, { ...VENUE, name: 'Desert 12s' });
}

async function openTravelForm(page, type) {
  await page.getByRole('button', { name: 'Add travel' }).click();
  await page.getByRole('radio', { name: type }).click();
}

/** Adds Foothills Inn through the form. `freeCancelUntil` is `YYYY-MM-DDTHH:mm` in the form's zone. */
async function saveHotel(page, { confirmation = '', freeCancelUntil }) {
  await openTravelForm(page, 'Hotel');
  await page.getByRole('textbox', { name: 'Hotel name' }).fill('Foothills Inn');
  await pickValues(page, 'Check-in', [getDateInDays(19)]);
  await pickValues(page, 'Check-out', [getDateInDays(22)]);
  await page.getByRole('textbox', { name: 'Confirmation number' }).fill(confirmation);
  if (freeCancelUntil) {
    await pickValues(page, 'Free to cancel until', freeCancelUntil.split('T'));
  }
  const saveButton = page.getByRole('button', { name: 'Save hotel' });
  await saveButton.click();
  await saveButton.waitFor({ state: 'hidden' });
}

async function submitConfirmation(page, text) {
  await page.getByRole('textbox', { name: 'Confirmation e-mail or message' }).fill(text);
  await page.getByRole('button', { name: 'Fill in the form' }).click();
}

module.exports = {
  buildCar,
  buildFlight,
  buildHotel,
  buildRoundTripText,
  createSiblingTournament,
  getInstant,
  launchOnTrip,
  openTravelForm,
  saveHotel,
  submitConfirmation,
};
