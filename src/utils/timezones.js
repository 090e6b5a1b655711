export {
  convertToInstant,
  convertToWallClock,
  getDateInZone,
  getZoneAbbreviation,
} from '../../server/src/domain/timezones.js';
