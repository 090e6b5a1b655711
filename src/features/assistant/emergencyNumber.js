import { COUNTRY_BY_ZONE } from '../../../server/src/domain/generated/timezoneData.js';

// A phone may report a former name, such as America/Indianapolis, which has no country in the table.
const AMERICAN_ZONE = /^(?:America|US|Canada)\//;

// The number that reaches an ambulance, by the tz database's name of the country.
const NUMBERS_BY_COUNTRY = {
  Australia: '000',
  Bahamas: '911',
  Brazil: '192',
  'Britain (UK)': '999',
  Canada: '911',
  China: '120',
  'Costa Rica': '911',
  'Dominican Republic': '911',
  'Hong Kong': '999',
  Japan: '119',
  'Korea (South)': '119',
  Mexico: '911',
  'New Zealand': '111',
  'Puerto Rico': '911',
  Singapore: '995',
  Taiwan: '119',
  'United States': '911',
};

/**
 * @param {string} timezone The phone's zone, which follows a traveller, unlike its region setting.
 * @returns {string}
 */
export function getEmergencyNumber(timezone) {
  // Every mobile phone treats both 911 and 112 as emergency numbers (3GPP TS 22.101).
  const defaultNumber = AMERICAN_ZONE.test(timezone) ? '911' : '112';
  return NUMBERS_BY_COUNTRY[COUNTRY_BY_ZONE[timezone]] ?? defaultNumber;
}
