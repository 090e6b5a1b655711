// In Hermes, `toLocaleString` constructs a formatter on every call.
const formatter = new Intl.NumberFormat();

/** `1,200`. */
export const formatNumber = (number) => formatter.format(number);

/** `1 expense` or `1,200 expenses`, from the plural `expenses`. */
export function formatCount(count, pluralNoun) {
  return `${formatNumber(count)} ${count === 1 ? pluralNoun.slice(0, -1) : pluralNoun}`;
}
