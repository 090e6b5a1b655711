import { listAddressLines } from '../../../server/src/domain/address.js';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { replaceNoBreakSpaces } from '../../utils/spaces';
import { buildDirectionsUrl, getPin } from '../venue/directions';
import { BOOKING_TYPES, formatBookingTimes, getBookingTitle } from './bookingText';
import { getAddressLocation } from '../venue/addressLocation';
import { omitCancelled } from './itinerary';

/** @import { Player, Tournament, TravelItem } from '../../api/types' */

function listVenueLines(tournament) {
  const { venueName } = tournament;
  // A pin has no text form. Google's link opens on either platform.
  const directionsUrl = getPin(tournament) && buildDirectionsUrl(tournament, 'google');
  return [
    venueName && `Venue: ${venueName}`,
    ...listAddressLines(tournament),
    directionsUrl && `Directions: ${directionsUrl}`,
  ];
}

const listBookingLines = (item, tournament, is24Hour) => [
  `${BOOKING_TYPES[item.type].label}: ${getBookingTitle(item)}`,
  listAddressLines(getAddressLocation(item, tournament)).join(', '),
  ...formatBookingTimes(item, is24Hour).map(replaceNoBreakSpaces),
  item.confirmation && `Confirmation: ${item.confirmation}`,
];

/**
 * The trip as plain text. It leaves out cancelled bookings and the tournament's notes.
 *
 * @param {{tournament: Tournament, player: Player, itinerary: TravelItem[]}} trip
 */
export function formatTrip({ tournament, player, itinerary }, { shouldListAllergies, is24Hour }) {
  const { name, startDate, endDate, division } = tournament;
  const paragraphs = [
    [`${player.name}: ${name}`, joinDetails([formatDateRange(startDate, endDate), division])],
    listVenueLines(tournament),
    ...omitCancelled(itinerary).map((item) => listBookingLines(item, tournament, is24Hour)),
    [shouldListAllergies && `${player.name}’s allergies: ${player.allergies.join(', ')}`],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
