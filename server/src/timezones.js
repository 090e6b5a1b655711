import { IANAZone } from 'luxon';

// Intl also accepts offsets and ambiguous abbreviations such as "IST", which the app cannot resolve.
const NON_IANA_ZONE_PATTERN = /^([^a-z]|SystemV|(?!UTC|GMT)[a-z]{3}$)/i;

// isValidZone constructs a DateTimeFormat, which is too slow and too large for every imported row.
const validZones = new Set();

export function isIanaZone(text) {
  if (!validZones.has(text) && !NON_IANA_ZONE_PATTERN.test(text) && IANAZone.isValidZone(text)) {
    validZones.add(text);
  }
  return validZones.has(text);
}
