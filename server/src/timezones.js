import { IANAZone } from 'luxon';

// Intl also accepts offsets and ambiguous abbreviations such as "IST", which the app cannot resolve.
const NON_IANA_ZONE_PATTERN = /^([^a-z]|SystemV|(?!UTC|GMT)[a-z]{3}$)/i;

export function isIanaZone(text) {
  return !NON_IANA_ZONE_PATTERN.test(text) && IANAZone.isValidZone(text);
}
