import { validateTournament } from '../../../server/src/domain/tournament.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { createErrorDescriber } from '../../forms/describeFieldErrorCode';
import { convertToInstant, convertToWallClock } from '../../utils/timezones';

const TEXT_FIELDS = [
  'name',
  'venueName',
  'address',
  'city',
  'level',
  'division',
  'chaperoneName',
  'notes',
];
const DEADLINE_FIELDS = ['entryDeadline', 'withdrawalDeadline'];
const SCHEMELESS_URL_PATTERN = /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/;

const ERROR_MESSAGES = {
  name: { required: 'Enter the tournament’s name' },
  startDate: { required: 'Add the dates' },
  endDate: {
    required: 'Add the end date',
    before_start: 'End date can’t be before the start date',
  },
  entryDeadline: {
    after_end: 'Entry deadline can’t be after the end date',
    time_required: 'Choose the time at which entries close',
  },
  withdrawalDeadline: {
    after_end: 'Withdrawal deadline can’t be after the end date',
    time_required: 'Choose the time at which withdrawals close',
  },
  sourceUrl: { invalid: 'Enter a web address, like playtennis.usta.com' },
};

export const describeTournamentError = createErrorDescriber(ERROR_MESSAGES);

const mapTextFields = (getText) =>
  Object.fromEntries(TEXT_FIELDS.map((name) => [name, getText(name)]));

function normalizeUrl(text) {
  const url = text.trim();
  return SCHEMELESS_URL_PATTERN.test(url) ? `https://${url}` : url;
}

/**
 * `tournament` is a record or a draft with any of its fields. Deadlines become wall clocks in
 * `timezone`, and `pin` records the address and city that the coordinates were set for.
 */
export function toTournamentValues(tournament, familyTimezone) {
  const { entryDeadline, withdrawalDeadline, lat, lng } = tournament;
  const timezone = tournament.timezone ?? familyTimezone;
  const texts = mapTextFields((name) => tournament[name] ?? '');
  return {
    ...texts,
    sourceUrl: tournament.sourceUrl ?? '',
    startDate: tournament.startDate ?? null,
    endDate: tournament.endDate ?? null,
    timezone,
    entryDeadline: entryDeadline ? convertToWallClock(entryDeadline, timezone) : null,
    withdrawalDeadline: withdrawalDeadline
      ? convertToWallClock(withdrawalDeadline, timezone)
      : null,
    venueTimezone: tournament.venueTimezone ?? null,
    circuit: tournament.circuit ?? null,
    status: tournament.status ?? 'planned',
    isAlternate: tournament.isAlternate ?? false,
    pin: Number.isFinite(lat) ? { lat, lng, address: texts.address, city: texts.city } : null,
  };
}

/** The form's pin, or null once the address or the city differs from those it was set for. */
export const getCurrentPin = ({ pin, address, city }) =>
  pin && pin.address.trim() === address.trim() && pin.city.trim() === city.trim() ? pin : null;

/** A deadline's value is a date alone until the user chooses its time. */
export const hasTime = (deadline) => Boolean(deadline?.includes('T'));

export function toDeadlineFields({ entryDeadline, withdrawalDeadline, timezone }) {
  const toInstant = (deadline) => (hasTime(deadline) ? convertToInstant(deadline, timezone) : null);
  return {
    entryDeadline: toInstant(entryDeadline),
    withdrawalDeadline: toInstant(withdrawalDeadline),
  };
}

export function toTournamentFields(values) {
  const { startDate, endDate, timezone, circuit, status } = values;
  const pin = getCurrentPin(values);
  return {
    ...mapTextFields((name) => values[name].trim()),
    ...toDeadlineFields(values),
    sourceUrl: normalizeUrl(values.sourceUrl),
    startDate,
    endDate,
    timezone,
    venueTimezone: values.venueTimezone,
    circuit,
    status,
    isAlternate: status === 'entered' && values.isAlternate,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
}

/** A new address or city clears the pin on the server, so a pin that stays is sent with it. */
export function toTournamentPatch(changedFields, { lat, lng }) {
  const hasNewLocation = 'address' in changedFields || 'city' in changedFields;
  return hasNewLocation && lat !== null ? { lat, lng, ...changedFields } : changedFields;
}

/** @param {import('../../api/types').Tournament} [savedTournament] */
export function buildTournamentSchema(savedTournament) {
  function listErrors(values) {
    // Converted like `values`, which drop a deadline's seconds.
    const previous = savedTournament && toTournamentFields(toTournamentValues(savedTournament));
    const timeErrors = DEADLINE_FIELDS.filter(
      (field) => values[field] && !hasTime(values[field]),
    ).map((field) => ({ field, code: 'time_required' }));
    return [...validateTournament(toTournamentFields(values), { previous }), ...timeErrors];
  }
  return buildRecordSchema(listErrors, describeTournamentError);
}
