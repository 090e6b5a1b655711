/** `1 expense` or `1,200 expenses`, from the plural `expenses`. */
export function formatCount(count, pluralNoun) {
  return `${count.toLocaleString()} ${count === 1 ? pluralNoun.slice(0, -1) : pluralNoun}`;
}
