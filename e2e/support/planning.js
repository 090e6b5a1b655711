const { getDateInDays } = require('./api');
const { launchApp } = require('./phone');

const KNOWN_VENUE = {
  venueName: 'Reffkin Tennis Center',
  address: '50 S Alvernon Way',
  city: 'Tucson, AZ',
  lat: 32.2205,
  lng: -110.9112,
  venueTimezone: 'America/Phoenix',
};

/** Launches on January 10, 2027, for a player whose last USTA event closed at 11:59 a.m. Eastern. */
async function launchAfterLastSeason(page, account) {
  const player = await account.createPlayer({ birthDate: '2012-06-18' });
  await account.createTournament(player, {
    ...KNOWN_VENUE,
    name: 'Tucson Fall Classic',
    startDate: '2026-10-10',
    endDate: '2026-10-12',
    circuit: 'usta',
    level: 'L5',
    division: 'Girls 14',
    timezone: 'America/New_York',
    entryDeadline: '2026-10-01T15:59:00.000Z',
  });
  await page.clock.setFixedTime('2027-01-10T09:30:00-08:00');
  await launchApp(page, { account });
}

const createEntryFee = (account, { id, playerId }, fields) =>
  account.createRecord('/v1/expenses', {
    playerId,
    tournamentId: id,
    amountCents: 12000,
    currency: 'USD',
    category: 'entry_fee',
    date: getDateInDays(0),
    ...fields,
  });

module.exports = { KNOWN_VENUE, createEntryFee, launchAfterLastSeason };
