import { DateTime } from 'luxon';
import { addDays } from '../../src/domain/dates.js';
import { tournamentResource } from '../../src/features/tournaments/tournamentResource.js';
import { DEMO_TIMEZONE } from './accounts.js';
import { seedRecords, toInstant } from './support.js';

const SATURDAY = 6;
const MIN_LEAD_DAYS = 4;

// `week` 0 is the first Saturday after MIN_LEAD_DAYS. A tournament in play has `daysAgo` instead.
// Deadline offsets are days before the start.
const SCHEDULE = {
  sonoran: {
    player: 'maya',
    daysAgo: 1,
    dayCount: 3,
    entryOffset: 9,
    withdrawalOffset: 9,
    name: 'Sonoran Junior Open',
    venueName: 'Camelback Tennis Center',
    address: '4289 N Hayden Rd, Scottsdale, AZ 85251',
    city: 'Scottsdale, AZ',
    timezone: 'America/Phoenix',
    lat: 33.4992,
    lng: -111.9084,
    status: 'entered',
    chaperoneName: 'Sam',
    sourceUrl: 'https://playtennis.usta.com/tournaments',
  },
  bayside: {
    player: 'leo',
    daysAgo: 0,
    dayCount: 1,
    name: 'Bayside 10s',
    venueName: 'Canyon Park Courts',
    address: '2221 Morley Field Dr, San Diego, CA 92104',
    city: 'San Diego, CA',
    status: 'entered',
    chaperoneName: 'Dana',
  },
  desert: {
    player: 'maya',
    week: 1,
    dayCount: 3,
    entryOffset: 9,
    withdrawalOffset: 4,
    name: 'Desert Winter Open',
    venueName: 'Saguaro Tennis Center',
    address: '50 S Alvernon Way, Tucson, AZ 85711',
    city: 'Tucson, AZ',
    timezone: 'America/Phoenix',
    lat: 32.2195,
    lng: -110.9113,
    notes: 'Check in 30 minutes before the first match. Parking is behind court 12.',
  },
  coastal: {
    player: 'maya',
    week: 4,
    dayCount: 3,
    entryOffset: 9,
    withdrawalOffset: 5,
    name: 'Coastal Junior Classic',
    venueName: 'Harbor View Tennis Club',
    address: '4490 W Point Loma Blvd, San Diego, CA 92107',
    city: 'San Diego, CA',
    status: 'entered',
  },
  fullerton: {
    player: 'maya',
    week: 4,
    dayCount: 2,
    entryOffset: 12,
    name: 'Fullerton Open',
    city: 'Fullerton, CA',
    circuit: 'utr',
    level: '',
  },
  spring: {
    player: 'maya',
    week: 9,
    dayCount: 7,
    entryOffset: 23,
    withdrawalOffset: 10,
    name: 'Spring Championships',
    venueName: 'Palm Valley Tennis Park',
    address: '78200 Miles Ave, Indian Wells, CA 92210',
    city: 'Indian Wells, CA',
    level: 'L3',
    chaperoneName: 'Dana',
  },
  valley: {
    player: 'leo',
    week: 2,
    dayCount: 2,
    entryOffset: 6,
    withdrawalOffset: 6,
    name: 'Valley 10s Round Robin',
    venueName: 'Canyon Park Courts',
    address: '2221 Morley Field Dr, San Diego, CA 92104',
    city: 'San Diego, CA',
  },
  harbor: { player: 'maya', week: -2, dayCount: 3, name: 'Harbor Cup', city: 'Long Beach, CA' },
  foothill: { player: 'maya', week: -6, dayCount: 2, name: 'Foothill Open', city: 'Pasadena, CA' },
  sectionals: { player: 'maya', week: -11, dayCount: 4, name: 'Sectionals', city: 'Irvine, CA' },
  starter: { player: 'leo', week: -5, dayCount: 1, name: 'Starter Series', city: 'Carlsbad, CA' },
};

const PLAYER_DEFAULTS = {
  maya: { division: 'Girls 14', circuit: 'usta', level: 'L4' },
  leo: { division: 'Boys 10', circuit: 'usta', level: 'L7' },
};

function getFirstSaturday(fromDate) {
  return addDays(fromDate, (SATURDAY - DateTime.fromISO(fromDate).weekday + 7) % 7);
}

function buildTournament(demo, entry) {
  const { player, week, daysAgo, dayCount, entryOffset, withdrawalOffset, ...fields } = entry;
  const startDate =
    week === undefined
      ? addDays(demo.today, -daysAgo)
      : addDays(getFirstSaturday(addDays(demo.today, MIN_LEAD_DAYS)), week * 7);
  const timezone = fields.timezone ?? DEMO_TIMEZONE;
  const getDeadline = (offset, time) =>
    offset ? toInstant(addDays(startDate, -offset), time, timezone) : null;
  return {
    playerId: demo.players[player].id,
    ...PLAYER_DEFAULTS[player],
    venueTimezone: timezone,
    status: week < 0 ? 'completed' : 'planned',
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    entryDeadline: getDeadline(entryOffset, '16:59'),
    withdrawalDeadline: getDeadline(withdrawalOffset, '11:59'),
    ...fields,
  };
}

export async function seedTournaments(write, demo) {
  const inputs = Object.values(SCHEDULE).map((entry) => buildTournament(demo, entry));
  const tournaments = await seedRecords(write, tournamentResource, inputs);
  return Object.fromEntries(Object.keys(SCHEDULE).map((key, index) => [key, tournaments[index]]));
}
