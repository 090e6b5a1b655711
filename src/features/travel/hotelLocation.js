// "12 Main St, Oro Valley" names its own town; "12 Main St, Suite 4" does not.
const TOWN_AFTER_COMMA = /,[^,\d]*[a-z][^,\d]*(,|$)/i;

/**
 * A hotel's address for directions and sharing. A street alone is in the tournament's city.
 *
 * @param {import('../../api/types').TravelItem} hotel
 * @param {import('../../api/types').Tournament} tournament
 */
export function getHotelLocation({ address }, { city }) {
  return { address, city: address === '' || TOWN_AFTER_COMMA.test(address) ? '' : city };
}
