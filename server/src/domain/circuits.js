/** @import { Tournament } from './types.js' */

export const CIRCUIT_LABELS = { usta: 'USTA', itf: 'ITF', utr: 'UTR', other: 'Other' };

/** The levels of the circuits that have a fixed set. On any other circuit the level is free text. */
export const CIRCUIT_LEVELS = {
  usta: ['L1', 'L2', 'L3', 'L4', 'L5', 'L6', 'L7'],
  itf: ['J30', 'J60', 'J100', 'J200', 'J300', 'J500'],
};

/**
 * "USTA L4", "UTR", or the level alone on the circuit "other". Empty when neither is set.
 *
 * @param {Pick<Tournament, 'circuit' | 'level'>} tournament
 */
export function formatLevel({ circuit, level }) {
  const circuitLabel = circuit === 'other' ? null : CIRCUIT_LABELS[circuit];
  return [circuitLabel, level].filter(Boolean).join(' ');
}
