import { FixedOffsetZone, Zone } from 'luxon';
import { getUtcOffset, getZoneAbbreviation } from './domain/timezones.js';

/** Gives luxon the rules that the app has. luxon's own IANAZone reads Node's, through Intl. */
class SharedRulesZone extends Zone {
  constructor(timezone) {
    super();
    this.timezone = timezone;
  }

  get type() {
    return 'shared-rules';
  }

  get name() {
    return this.timezone;
  }

  get isUniversal() {
    return false;
  }

  get isValid() {
    return true;
  }

  offset(timestamp) {
    return getUtcOffset(this.timezone, timestamp);
  }

  offsetName(timestamp) {
    return getZoneAbbreviation(this.timezone, timestamp);
  }

  formatOffset(timestamp, format) {
    return FixedOffsetZone.instance(this.offset(timestamp)).formatOffset(timestamp, format);
  }

  equals(other) {
    return other.type === this.type && other.name === this.name;
  }
}

/**
 * The value for luxon's `zone` option and `setZone`.
 *
 * @param {string} name An IANA name, or a fixed offset such as `UTC+05:30`.
 * @returns {Zone}
 */
export function getZone(name) {
  return FixedOffsetZone.parseSpecifier(name) ?? new SharedRulesZone(name);
}
