/** A regular expression source for a word or a character that says nothing about a time. */
export const FILLER =
  '[\\s,.:;@()~-]|\\b(?:at|on|the|of|in|around|about|approx|by|for|please|pls|plz|again|sharp|early|late|later|this|exactly|can|could|would|will|you|u)\\b|ish\\b';
export const ONLY_FILLER = new RegExp(`^(?:${FILLER})*$`, 'i');

/** Removes each range of `text` together with the preposition before it. */
export function removeRanges(text, ranges) {
  const sorted = [...ranges].sort((first, second) => second.start - first.start);
  return sorted.reduce((result, { start, end }) => {
    const before = result
      .slice(0, start)
      .replace(/(?:\b(?:at|on|for|by|around|in the) |@ ?)+$/i, '');
    return `${before} ${result.slice(end)}`;
  }, text);
}
