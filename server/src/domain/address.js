import { normalizeSearchText } from './searchText.js';

const ZIP_CODE_PATTERN = /\b\d{5}(-\d{4})?\s*$/;
const STATE_CODE_PATTERN = / [a-z]{2}$/;

/** `Tucson`, `Tucson AZ` and `Tucson, Arizona` are one city. */
const normalizeCity = (city) =>
  normalizeSearchText(city.split(',')[0]).replace(STATE_CODE_PATTERN, '');

// The first part is the street, which can be named after its city: `1200 Jackson St`.
function includesCity(address, city) {
  const [street, ...laterParts] = address.trim().split(',');
  const endsInCityAndState = city.includes(',') && street.endsWith(` ${city.replace(',', '')}`);
  return (
    endsInCityAndState || laterParts.some((part) => normalizeCity(part) === normalizeCity(city))
  );
}

/** `12 Main St, Portland` lacks the state of `Portland, ME`, so the city replaces its last part. */
function omitCityName(address, city) {
  const parts = address.split(',');
  const endsInCityName =
    parts.length > 1 &&
    city.includes(',') &&
    normalizeSearchText(parts.at(-1)) === normalizeCity(city);
  return endsInCityName ? parts.slice(0, -1).join(',') : address;
}

/**
 * The address, then the city unless the address names it or ends in a ZIP code. A map cannot
 * locate a street without its city.
 *
 * @param {{address: string, city?: string}} location
 */
export function listAddressLines({ address: typedAddress, city = '' }) {
  const address = omitCityName(typedAddress, city);
  const isComplete = ZIP_CODE_PATTERN.test(address) || includesCity(address, city);
  return [address.trim(), !isComplete && city].filter(Boolean);
}
