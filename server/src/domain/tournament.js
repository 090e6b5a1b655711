import { getDateInZone } from './timezones.js';
import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { FieldError } from './fieldErrors.js' */
/** @import { Tournament, TournamentPatch } from './types.js' */

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

function validateDates({ startDate, endDate, withdrawalDeadline, timezone }) {
  if (startDate && endDate && endDate < startDate) {
    const detail = `endDate (${endDate}) must not be before startDate (${startDate})`;
    return [createFieldError('endDate', 'before_start', detail)];
  }
  if (withdrawalDeadline && endDate && getDateInZone(withdrawalDeadline, timezone) > endDate) {
    const detail = `withdrawalDeadline (${withdrawalDeadline}) must not be after endDate (${endDate}) in ${timezone}`;
    return [createFieldError('withdrawalDeadline', 'after_end', detail)];
  }
  return [];
}

function validateSourceUrl({ sourceUrl }) {
  return sourceUrl && !WEB_URL_PATTERN.test(sourceUrl.trim())
    ? [createFieldError('sourceUrl', 'invalid', 'sourceUrl must be an http or https URL')]
    : [];
}

function validateCoordinates(tournament) {
  const hasCoordinate = Number.isFinite(tournament.lat) || Number.isFinite(tournament.lng);
  return hasCoordinate ? validateRequired(tournament, ['lat', 'lng']) : [];
}

/**
 * @param {Tournament} tournament
 * @returns {FieldError[]}
 */
export function validateTournament(tournament) {
  return [
    ...validateRequired(tournament, ['name', 'startDate', 'endDate']),
    ...validateDates(tournament),
    ...validateSourceUrl(tournament),
    ...validateCoordinates(tournament),
  ];
}

/**
 * A changed address clears the coordinates unless `patch` supplies new ones.
 *
 * @param {Tournament} tournament
 * @param {TournamentPatch} patch
 * @returns {Tournament}
 */
export function applyTournamentPatch(tournament, patch) {
  const hasNewAddress = patch.address !== undefined && patch.address !== tournament.address;
  const hasNewCoordinate = patch.lat !== undefined || patch.lng !== undefined;
  return hasNewAddress && !hasNewCoordinate
    ? { ...tournament, ...patch, lat: null, lng: null }
    : { ...tournament, ...patch };
}

/**
 * The zone of times at the venue. The deadlines' zone stands in until the venue's is known.
 *
 * @param {Tournament} tournament
 */
export const getVenueTimezone = ({ venueTimezone, timezone }) => venueTimezone ?? timezone;
