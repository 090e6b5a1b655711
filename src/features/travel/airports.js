import airportsByZone from './generated/airportsByZone.json';

const ONLY_CODE = /^([a-z]{3})$/i;
const CODE_IN_PARENTHESES = /\(([A-Z]{3})\)/;

/**
 * @param {string} airport As typed: `TUS`, `tus` or `Tucson (TUS)`.
 * @returns {string | undefined} The IANA zone of a known IATA code.
 */
export function findAirportZone(airport) {
  const match = ONLY_CODE.exec(airport.trim()) ?? CODE_IN_PARENTHESES.exec(airport);
  const code = match?.[1].toUpperCase();
  return code && Object.keys(airportsByZone).find((zone) => airportsByZone[zone].includes(code));
}
