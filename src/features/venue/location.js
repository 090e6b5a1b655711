import { normalizeSearchText } from '../../utils/search';

const ZIP_CODE_PATTERN = /\b\d{5}(-\d{4})?\s*$/;

// `Tucson`, `Tucson AZ` and `Tucson, Arizona` are one city.
export const normalizeCity = (city) =>
  normalizeSearchText(city.split(',')[0]).replace(/ [a-z]{2}$/, '');

/** The address, then the city unless the address names it or ends in a ZIP code. */
export function listAddressLines({ address, city = '' }) {
  const isComplete =
    ZIP_CODE_PATTERN.test(address) || normalizeSearchText(address).includes(normalizeCity(city));
  return [address.trim(), !isComplete && city].filter(Boolean);
}

/** The default zone of a trip's local times. ITF deadlines are in UTC wherever the venue is. */
export const getVenueTimezone = ({ timezone }, familyTimezone) =>
  timezone === 'UTC' ? familyTimezone : timezone;
