import { COUNTRY_BY_ZONE } from '../../../server/src/domain/generated/timezoneData.js';
import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { findZoneByName } from '../../../server/src/domain/zoneNames.js';
import { findFeaturedZoneByCity } from '../../utils/timezoneNames';

// A state that spans two zones is listed under the one where most of its people live.
const STATES_BY_ZONE = {
  'America/New_York':
    'CT Connecticut, DC District of Columbia, DE Delaware, FL Florida, GA Georgia, IN Indiana, ' +
    'KY Kentucky, MA Massachusetts, MD Maryland, ME Maine, MI Michigan, NC North Carolina, ' +
    'NH New Hampshire, NJ New Jersey, NY New York, OH Ohio, PA Pennsylvania, RI Rhode Island, ' +
    'SC South Carolina, VA Virginia, VT Vermont, WV West Virginia',
  'America/Chicago':
    'AL Alabama, AR Arkansas, IA Iowa, IL Illinois, KS Kansas, LA Louisiana, MN Minnesota, ' +
    'MO Missouri, MS Mississippi, ND North Dakota, NE Nebraska, OK Oklahoma, SD South Dakota, ' +
    'TN Tennessee, TX Texas, WI Wisconsin',
  'America/Denver': 'CO Colorado, ID Idaho, MT Montana, NM New Mexico, UT Utah, WY Wyoming',
  'America/Phoenix': 'AZ Arizona',
  'America/Los_Angeles': 'CA California, NV Nevada, OR Oregon, WA Washington',
  'America/Anchorage': 'AK Alaska',
  'Pacific/Honolulu': 'HI Hawaii',
  'America/Puerto_Rico': 'PR Puerto Rico',
  'America/Toronto': 'ON Ontario, QC Quebec',
  'America/Edmonton': 'AB Alberta',
  'America/Vancouver': 'BC British Columbia',
};

const ZONE_BY_CITY_AND_STATE = new Map([
  ['el paso tx', 'America/Denver'],
  ['pensacola fl', 'America/Chicago'],
  ['destin fl', 'America/Chicago'],
  ['panama city fl', 'America/Chicago'],
  ['chattanooga tn', 'America/New_York'],
  ['knoxville tn', 'America/New_York'],
  ['evansville in', 'America/Chicago'],
  ['bowling green ky', 'America/Chicago'],
]);

const STATES = Object.entries(STATES_BY_ZONE).flatMap(([timezone, states]) =>
  states
    .toLowerCase()
    .split(', ')
    .map((state) => ({ code: state.slice(0, 2), name: state.slice(3), timezone })),
);

const TRAILING_STATE_CODE = / ([A-Z]{2})$/;

/** `Tucson, Arizona` and `Tucson AZ` both give the name `tucson` and the same state. */
function parseCity(city) {
  const parts = city.trim().replace(TRAILING_STATE_CODE, ',$1').split(',');
  const [name = '', ...regions] = parts.map(normalizeSearchText).filter(Boolean);
  const state = STATES.find(
    (entry) => regions.includes(entry.code) || regions.includes(entry.name),
  );
  return { name, regions, state };
}

const listCountryZones = (regions) =>
  Object.keys(COUNTRY_BY_ZONE).filter((zone) =>
    regions.includes(COUNTRY_BY_ZONE[zone].toLowerCase()),
  );

/**
 * @param {string} city As typed in a tournament: `Tucson`, `Mesa, AZ` or `San José, Costa Rica`.
 * @returns {string | undefined} The likeliest IANA zone. It is offered, never saved unseen.
 */
export function guessCityTimezone(city) {
  const { name, regions, state } = parseCity(city);
  const namedZone = findZoneByName(name);
  if (regions.length === 0) {
    return findFeaturedZoneByCity(name) ?? namedZone;
  }
  const countryZones = listCountryZones(regions);
  if (countryZones.includes(namedZone)) {
    return namedZone;
  }
  if (state) {
    return ZONE_BY_CITY_AND_STATE.get(`${name} ${state.code}`) ?? state.timezone;
  }
  return countryZones.length === 1 ? countryZones[0] : namedZone;
}

/** True unless the names differ, or both cities have a state or country and those differ. */
export function isSameCity(firstCity, secondCity) {
  const [first, second] = [firstCity, secondCity].map(parseCity);
  const [firstRegion, secondRegion] = [first, second].map(
    ({ state, regions }) => state?.code ?? regions[0],
  );
  const isSameRegion = !firstRegion || !secondRegion || firstRegion === secondRegion;
  return first.name !== '' && first.name === second.name && isSameRegion;
}
