import { getVenueTimezone } from '../../domain/tournament.js';
import {
  TIMEZONE_FIELDS_BY_INSTANT,
  TRAVEL_DEFAULTS,
  TRAVEL_DEFAULTS_BY_TYPE,
  validateTravelItem,
} from '../../domain/travelItem.js';
import { defineResource } from '../../records/resource.js';
import { reconcileBookingReminders } from '../reminders/reconciliation.js';

const COMMON_FIELDS = ['id', 'tournamentId', 'type', 'confirmation', 'isCancelled', 'expenseId'];

/** Empties the fields of other types, and gives an instant without a zone the venue's. */
function normalizeTravelItem(item, { parents }) {
  const normalized = { ...TRAVEL_DEFAULTS };
  for (const field of [...COMMON_FIELDS, ...Object.keys(TRAVEL_DEFAULTS_BY_TYPE[item.type])]) {
    normalized[field] = item[field];
  }
  for (const [instantField, timezoneField] of Object.entries(TIMEZONE_FIELDS_BY_INSTANT)) {
    if (normalized[instantField]) {
      normalized[timezoneField] ??= getVenueTimezone(parents.tournamentId);
    }
  }
  return normalized;
}

export const travelItemResource = defineResource({
  collection: 'travelItems',
  path: '/v1/travel-items',
  limit: 10_000,
  fields: ['id', 'tournamentId', 'type', ...Object.keys(TRAVEL_DEFAULTS)],
  parents: { tournamentId: 'tournaments' },
  immutableFields: ['type'],
  getDefaults: () => TRAVEL_DEFAULTS,
  normalize: normalizeTravelItem,
  validate: validateTravelItem,
  afterSave: [reconcileBookingReminders],
});
