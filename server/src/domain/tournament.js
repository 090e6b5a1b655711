import { getDateInZone } from './timezones.js';
import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { Tournament, TournamentPatch } from './types.js' */

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

function validateDeadline(tournament, field) {
  const { [field]: deadline, endDate, timezone } = tournament;
  if (deadline && endDate && getDateInZone(deadline, timezone) > endDate) {
    const detail = `${field} (${deadline}) must not be after endDate (${endDate}) in ${timezone}`;
    return [createFieldError(field, 'after_end', detail)];
  }
  return [];
}

function validateDates(tournament, deadlineFields) {
  const { startDate, endDate } = tournament;
  if (startDate && endDate && endDate < startDate) {
    const detail = `endDate (${endDate}) must not be before startDate (${startDate})`;
    return [createFieldError('endDate', 'before_start', detail)];
  }
  return deadlineFields.flatMap((field) => validateDeadline(tournament, field));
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

/** @returns {import("./fieldErrors.js").FieldError[]} */
const validateFields = (tournament, deadlineFields) => [
  ...validateRequired(tournament, ['name', 'startDate', 'endDate']),
  ...validateDates(tournament, deadlineFields),
  ...validateSourceUrl(tournament),
  ...validateCoordinates(tournament),
];

/**
 * The rules of the API. They admit an entry deadline after the end date, because release 1.0.0
 * stored and queued such tournaments.
 *
 * @param {Tournament} tournament
 */
export const validateStoredTournament = (tournament) =>
  validateFields(tournament, ['withdrawalDeadline']);

/**
 * The rules of the form and the import. An entry deadline that was already after the end date of
 * `previous` is accepted while it stays the same.
 *
 * @param {Tournament} tournament
 * @param {{previous?: Tournament}} [context]
 */
export function validateTournament(tournament, { previous } = {}) {
  const hasStoredLateEntry =
    previous?.entryDeadline === tournament.entryDeadline &&
    validateDeadline(previous ?? {}, 'entryDeadline').length > 0;
  return hasStoredLateEntry
    ? validateStoredTournament(tournament)
    : validateFields(tournament, ['entryDeadline', 'withdrawalDeadline']);
}

/**
 * A changed address or city clears the coordinates unless `patch` supplies new ones.
 *
 * @param {Tournament} tournament
 * @param {TournamentPatch} patch
 * @returns {Tournament}
 */
export function applyTournamentPatch(tournament, patch) {
  const hasNewLocation = ['address', 'city'].some(
    (field) => patch[field] !== undefined && patch[field] !== tournament[field],
  );
  const hasNewCoordinate = patch.lat !== undefined || patch.lng !== undefined;
  return hasNewLocation && !hasNewCoordinate
    ? { ...tournament, ...patch, lat: null, lng: null }
    : { ...tournament, ...patch };
}

/**
 * The zone of times at the venue. The deadlines' zone stands in until the venue's is known.
 *
 * @param {Tournament} tournament
 */
export const getVenueTimezone = ({ venueTimezone, timezone }) => venueTimezone ?? timezone;
