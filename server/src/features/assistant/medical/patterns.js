/** Compiles lines of `|`-separated alternatives into a whole-word pattern. `*` ends a stem. */
export function compileTerms(lines, flags = '') {
  const source = lines
    .trim()
    .split(/\n\s*/)
    .join('|')
    .replace(/(?<=[a-z])\*/g, '[a-z]*');
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** Lowercases and removes apostrophes, so that "can't", "can’t" and "cant" are one term. */
export function normalizeMessage(text) {
  return text
    .toLowerCase()
    .replace(/['‘’`]/g, '')
    .replace(/\b(?:cannot|can not|couldnt|could not|(?:is )?unable to|isnt able to)\b/g, 'cant')
    .replace(/\b(is|was|has|does|did) not\b/g, '$1nt')
    .replace(/\bwill not\b/g, 'wont')
    .replace(/[^\S\n]+|-/g, ' ');
}
