import { normalizeSearchText } from './searchText.js';

const ZIP_CODE_PATTERN = /\b\d{5}(-\d{4})?\s*$/;
const STATE_CODE_PATTERN = / [a-z]{2}$/;

/** `Tucson`, `Tucson AZ` and `Tucson, Arizona` are one city. */
export const normalizeCity = (city) =>
  normalizeSearchText(city.split(',')[0]).replace(STATE_CODE_PATTERN, '');

// The first part is the street, which can be named after its city: `1200 Jackson St`.
function includesCity(address, city) {
  const [street, ...laterParts] = address.trim().split(',');
  const endsInCityAndState = city.includes(',') && street.endsWith(` ${city.replace(',', '')}`);
  return (
    endsInCityAndState || laterParts.some((part) => normalizeCity(part) === normalizeCity(city))
  );
}

/**
 * The address, then the city unless the address names it or ends in a ZIP code. A map cannot
 * locate a street without its city.
 *
 * @param {{address: string, city?: string}} location
 */
export function listAddressLines({ address, city = '' }) {
  const isComplete = ZIP_CODE_PATTERN.test(address) || includesCity(address, city);
  return [address.trim(), !isComplete && city].filter(Boolean);
}
