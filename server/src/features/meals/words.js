/** The word that stands for all punctuation between two parts of a text. */
export const PUNCTUATION = ',';

// These plurals differ from their singulars: "greens" is a food, and "grams" is never gram flour.
const UNSTEMMED_WORDS = new Set(['greens', 'sweets', 'sides', 'extras', 'grams']);

// Both the vocabulary and the input are stemmed, so a stem need not be an English word.
function stemWord(word) {
  if (UNSTEMMED_WORDS.has(word)) {
    return word;
  }
  return word
    .replace(/(?<=.[^s])s$/, '')
    .replace(/ie$/, 'y')
    .replace(/(?<=o|ch|sh|x|ss)e$/, '');
}

/**
 * Splits text into lowercase stems without accents. Digits are split from letters ("120g").
 * An unexpected character, such as an emoji, becomes a word that no vocabulary contains.
 */
export function splitWords(text) {
  const normalizedText = text
    .replace(/[®™]/g, '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/['’‘`"“”*]/g, '')
    // Otherwise "2 eggs free-range" would contain the claim "egg free".
    .replace(/\bfree[\s‐-]range\b/g, 'pastured')
    .replace(/\b100 ?%/g, ' pure ')
    .replace(/\be\.g\./g, 'like')
    .replace(/(?<=\d)[./⁄–](?=\d)/g, ' ')
    .replace(/\bw\/(?!o)/g, ' with ')
    .replace(/[&+]/g, ' and ')
    .replace(/\//g, ' or ')
    .replace(/\s-\s|[.,;:!?()[\]–—•\n]/g, ` ${PUNCTUATION} `)
    .replace(/[-‐_%~×#]/g, ' ');
  return (normalizedText.match(/[a-z]+|\d+|\S/gu) ?? []).map(stemWord);
}

export function buildPhraseKey(name) {
  return splitWords(name).join(' ');
}

/** Indexes phrase keys with their leading words, so that a search stops at the first mismatch. */
export function buildPhraseIndex(keys) {
  const prefixes = keys.flatMap((key) =>
    key.split(' ').map((word, index, words) => words.slice(0, index + 1).join(' ')),
  );
  return { keys: new Set(keys), prefixes: new Set(prefixes) };
}

/** Returns every run of `words` that is in the phrase index, as `{ key, start, end }`. */
export function findPhrases(words, { keys, prefixes }) {
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    let key = words[start];
    for (let end = start + 1; end <= words.length && prefixes.has(key); end += 1) {
      if (keys.has(key)) {
        phrases.push({ key, start, end });
      }
      key = `${key} ${words[end]}`;
    }
  }
  return phrases;
}

/**
 * Removes each phrase that lies inside a longer one: "butter lettuce" contains no butter.
 * Phrases that only overlap both stay: "coconut cream cheese" may contain cream cheese.
 */
export function removeNestedPhrases(phrases) {
  return phrases.filter(
    (inner) =>
      !phrases.some(
        (outer) => outer !== inner && outer.start <= inner.start && inner.end <= outer.end,
      ),
  );
}

export function findUnmatchedWords(words, phrases) {
  return words.filter(
    (word, index) => !phrases.some(({ start, end }) => start <= index && index < end),
  );
}
