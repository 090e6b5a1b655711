// "12 Main St, Oro Valley" names its own town; "12 Main St, Suite 4" does not.
const TOWN_AFTER_COMMA = /,[^,\d]*[a-z][^,\d]*(,|$)/i;

/**
 * The address of a hotel or a match's site, for directions and sharing. A street alone is in the
 * tournament's city.
 *
 * @param {{address: string}} location
 * @param {import('../../api/types').Tournament} tournament
 */
export function getAddressLocation({ address }, { city }) {
  return { address, city: address === '' || TOWN_AFTER_COMMA.test(address) ? '' : city };
}
