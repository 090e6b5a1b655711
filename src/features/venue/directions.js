import { listAddressLines } from '../../../server/src/domain/address.js';

const URL_PREFIXES = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** The `{ lat, lng }` of a tournament, or null. Zero is a coordinate. */
export const getPin = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;

function getDestination(location) {
  const pin = getPin(location);
  if (pin) {
    // `toFixed`, because a coordinate near zero would print with an exponent.
    return `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}`;
  }
  // Without its city, a street address resolves to the street of that name nearest the phone.
  return location.address.trim() && listAddressLines(location).join(', ');
}

/**
 * Leads to the pin, or else to the address. Null when `location` has neither.
 *
 * @param {{address: string, city?: string, lat?: number | null, lng?: number | null}} location
 * @param {'apple' | 'google'} provider
 */
export function buildDirectionsUrl(location, provider) {
  const destination = getDestination(location);
  return destination ? URL_PREFIXES[provider] + encodeURIComponent(destination) : null;
}
