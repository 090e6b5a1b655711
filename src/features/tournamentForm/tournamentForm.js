import { validateTournament } from '../../../server/src/domain/tournament.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { convertToInstant, convertToWallClock } from '../../utils/timezones';

const TEXT_FIELDS = ['name', 'venueName', 'address', 'city', 'division', 'notes'];
const SCHEMELESS_URL_PATTERN = /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/;

const ERROR_MESSAGES = {
  name: { required: 'Enter the tournament’s name' },
  startDate: { required: 'Add the start date' },
  endDate: {
    required: 'Add the end date',
    before_start: 'End date can’t be before the start date',
  },
  withdrawalDeadline: { after_end: 'Withdrawal deadline can’t be after the end date' },
  sourceUrl: { invalid: 'Enter a web address, like playtennis.usta.com' },
};

export function describeTournamentError({ field, code }) {
  return { name: field, message: ERROR_MESSAGES[field]?.[code] ?? describeFieldErrorCode(code) };
}

const mapTextFields = (getText) =>
  Object.fromEntries(TEXT_FIELDS.map((name) => [name, getText(name)]));

function normalizeUrl(text) {
  const url = text.trim();
  return SCHEMELESS_URL_PATTERN.test(url) ? `https://${url}` : url;
}

/**
 * `tournament` is a record or a draft with any of its fields. Deadlines become wall clocks in
 * `timezone`, and `pin` records the address that the coordinates were set for.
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
    status: tournament.status ?? 'planned',
    isAlternate: tournament.isAlternate ?? false,
    pin: Number.isFinite(lat) ? { lat, lng, address: texts.address } : null,
  };
}

/** The form's pin, or null once the address differs from the one that it was set for. */
export const getCurrentPin = ({ pin, address }) =>
  pin && pin.address.trim() === address.trim() ? pin : null;

export function toDeadlineFields({ entryDeadline, withdrawalDeadline, timezone }) {
  return {
    entryDeadline: entryDeadline && convertToInstant(entryDeadline, timezone),
    withdrawalDeadline: withdrawalDeadline && convertToInstant(withdrawalDeadline, timezone),
  };
}

export function toTournamentFields(values) {
  const { startDate, endDate, timezone, status } = values;
  const pin = getCurrentPin(values);
  return {
    ...mapTextFields((name) => values[name].trim()),
    ...toDeadlineFields(values),
    sourceUrl: normalizeUrl(values.sourceUrl),
    startDate,
    endDate,
    timezone,
    venueTimezone: values.venueTimezone,
    status,
    isAlternate: status === 'entered' && values.isAlternate,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
}

export const tournamentSchema = buildRecordSchema(
  (values) => validateTournament(toTournamentFields(values)),
  describeTournamentError,
);
