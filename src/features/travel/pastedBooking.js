import { TIMEZONE_FIELDS_BY_INSTANT } from '../../../server/src/domain/travelItem.js';
import { findAmountCurrency } from '../expenses/amountRules';
import { normalizeConfirmation } from './bookingExpense';
import { EMPTY_LEG } from './flightLegs';
import { EMPTY_VALUES, toTravelValues } from './travelForm';

/** @import { BookingDraft, TravelItem } from '../../api/types' */

const START_FIELDS_BY_TYPE = { flight: 'departAt', hotel: 'checkIn', car: 'pickupAt' };

/**
 * Removes from `draft` each flight, stay or rental that is saved with the same confirmation number
 * and start. Null when none remains.
 *
 * @param {BookingDraft} draft
 * @param {TravelItem[]} savedItems
 * @returns {BookingDraft | null}
 */
export function omitSavedBookings(draft, savedItems) {
  const { type, confirmation = '', price = '', carrier = '', laterLegs = [] } = draft;
  const number = normalizeConfirmation(confirmation);
  const startField = START_FIELDS_BY_TYPE[type];
  const savedStarts = savedItems
    .filter((item) => number && item.type === type)
    .filter((item) => normalizeConfirmation(item.confirmation) === number)
    .map((item) => toTravelValues(item)[startField]);
  const [first, ...others] = [draft, ...laterLegs].filter(
    (booking) => !savedStarts.includes(booking[startField]),
  );
  return first ? { type, confirmation, price, carrier, ...first, laterLegs: others } : null;
}

/**
 * The values that a pasted `draft` sets. Those of `previousDraft` go, so that two never mix.
 *
 * @param {BookingDraft} draft
 * @param {{previousDraft?: BookingDraft | null, familyCurrency: string}} options
 */
export function getDraftValues(draft, { previousDraft, familyCurrency }) {
  // A zone that was picked for what the form held before must not outrank the pasted airports.
  const clearedNames = [
    ...Object.keys(previousDraft ?? {}),
    ...Object.values(TIMEZONE_FIELDS_BY_INSTANT),
  ];
  return {
    ...Object.fromEntries(clearedNames.map((name) => [name, EMPTY_VALUES[name]])),
    ...draft,
    currency: findAmountCurrency(draft.price ?? '', familyCurrency),
    laterLegs: (draft.laterLegs ?? []).map((leg) => ({
      ...EMPTY_LEG,
      carrier: draft.carrier ?? '',
      ...leg,
    })),
  };
}
