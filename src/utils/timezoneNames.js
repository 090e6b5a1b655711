import { COUNTRY_BY_ZONE } from '../../server/src/domain/generated/timezoneData.js';
import { normalizeSearchText } from '../../server/src/domain/searchText.js';
import { NAMES_BY_ZONE } from '../../server/src/domain/zoneNames.js';
import { getZoneAbbreviation } from './timezones';

const GMT_NAME = 'GMT (UTC)';

// The tz database names one city per zone, so the cities that host junior events are added here.
const FEATURED_ZONES = [
  {
    timezone: 'America/New_York',
    name: 'Eastern',
    region: 'New York, Atlanta, Orlando',
    keywords:
      'Miami, Tampa, Boca Raton, Delray Beach, Bradenton, Lake Nona, Florida, Boston, Philadelphia, Washington, Baltimore, College Park, Charlotte, Raleigh, Cary, Charleston, Macon, Georgia, Cincinnati, Columbus, Cleveland, Ohio, Kalamazoo, Michigan, Indianapolis, Pittsburgh, Virginia, Carolina, New Jersey',
  },
  {
    timezone: 'America/Chicago',
    name: 'Central',
    region: 'Chicago, Dallas, Houston',
    keywords:
      'Austin, San Antonio, Waco, Texas, Mobile, Alabama, Nashville, Memphis, New Orleans, Minneapolis, Milwaukee, St. Louis, Kansas City, Omaha, Tulsa, Oklahoma, Little Rock, Illinois',
  },
  {
    timezone: 'America/Denver',
    name: 'Mountain',
    region: 'Denver, Salt Lake City',
    keywords: 'Colorado Springs, Utah, Albuquerque, New Mexico, El Paso',
  },
  {
    timezone: 'America/Phoenix',
    name: 'Arizona',
    region: 'Phoenix, Tucson',
    keywords: 'Scottsdale, Mesa, Tempe, Surprise',
  },
  {
    timezone: 'America/Los_Angeles',
    name: 'Pacific',
    region: 'Los Angeles, San Diego, Seattle',
    keywords:
      'San Francisco, San Jose, Sacramento, Irvine, Carson, Indian Wells, Palm Springs, California, Las Vegas, Nevada, Portland, Oregon',
  },
  { timezone: 'America/Anchorage', name: 'Alaska', region: 'Anchorage', keywords: '' },
  { timezone: 'Pacific/Honolulu', name: 'Hawaii', region: 'Honolulu', keywords: 'Maui' },
  { timezone: 'UTC', name: GMT_NAME, region: 'Used for ITF deadlines', keywords: '' },
];

const FEATURED_NAMES = new Map(FEATURED_ZONES.map(({ timezone, name }) => [timezone, name]));

/** @returns {string} Such as `Eastern`, `GMT (UTC)` or `Buenos Aires`. */
export function getZoneName(timezone) {
  return FEATURED_NAMES.get(timezone) ?? timezone.split('/').pop().replace(/_/g, ' ');
}

/** @returns {string | undefined} The zone of a US city that the zone picker lists by that name. */
export function findFeaturedZoneByCity(city) {
  const isCity = (name) => name !== '' && normalizeSearchText(name) === normalizeSearchText(city);
  return FEATURED_ZONES.find(({ region, keywords }) =>
    `${region}, ${keywords}`.split(', ').some(isCity),
  )?.timezone;
}

/** @returns {string} Such as `Arizona (MST)`, with the abbreviation in effect at `instant`. */
export function formatZoneLabel(timezone, instant) {
  if (timezone.startsWith('Etc/GMT')) {
    // The name of a fixed offset has the opposite sign: Etc/GMT+5 is GMT-5.
    return getZoneAbbreviation(timezone, instant);
  }
  const name = getZoneName(timezone);
  return ['UTC', GMT_NAME].includes(name)
    ? GMT_NAME
    : `${name} (${getZoneAbbreviation(timezone, instant)})`;
}

/** A zone's words, each with a space on both sides. */
function getSearchText({ timezone, name, region, keywords }) {
  const texts = [name, region, keywords, timezone, ...(NAMES_BY_ZONE[timezone] ?? [])];
  return ` ${normalizeSearchText(texts.join(' '))} `;
}

/**
 * Matches of whole words first; within each rank the US zones and GMT, then the others by city. An
 * empty `query` lists only the US zones and GMT, after `selectedTimezone` if that is another.
 *
 * @returns {{timezone: string, region?: string}[]}
 */
export function searchZones(query, selectedTimezone) {
  if (query.trim() === '') {
    const selectedZone = { timezone: selectedTimezone, region: COUNTRY_BY_ZONE[selectedTimezone] };
    const isListed = !selectedTimezone || FEATURED_NAMES.has(selectedTimezone);
    return isListed ? FEATURED_ZONES : [selectedZone, ...FEATURED_ZONES];
  }
  const otherZones = Object.entries(COUNTRY_BY_ZONE)
    .filter(([timezone]) => !FEATURED_NAMES.has(timezone))
    .map(([timezone, region]) => ({ timezone, name: getZoneName(timezone), region, keywords: '' }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  const zones = [...FEATURED_ZONES, ...otherZones];
  const words = normalizeSearchText(query);
  const prefixMatches = zones.filter((zone) => getSearchText(zone).includes(` ${words}`));
  const wordMatches = prefixMatches.filter((zone) => getSearchText(zone).includes(` ${words} `));
  return [...new Set([...wordMatches, ...prefixMatches])];
}
