/** Orders dates, IDs and other keys by code unit. `localeCompare` is slow in Hermes. */
export function compareKeys(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
