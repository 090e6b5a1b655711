// Reads an allergy, a key or a parent's free text, as the base foods to avoid.
import { findSpellingCandidates } from './spelling.js';
import {
  ALLERGY_DESCRIPTORS,
  ALLERGY_TERMS,
  CLAIMS,
  FOODS,
  UNKNOWN_CONTENT,
} from './vocabulary.js';
import {
  findPhrases,
  findUnmatchedWords,
  PUNCTUATION,
  removeNestedPhrases,
  splitWords,
} from './words.js';

const SEPARATORS = new Set([PUNCTUATION, 'and', 'or', 'with', 'plus']);

function isFiller(key) {
  return ALLERGY_DESCRIPTORS.has(key) || SEPARATORS.has(key);
}

function lookUpFoods(key) {
  return ALLERGY_TERMS.get(key) ?? CLAIMS.get(key) ?? FOODS.get(key)?.contents;
}

function isSpecific(foods) {
  return foods.length > 0 && !foods.includes(UNKNOWN_CONTENT);
}

/** Returns the base foods to avoid, or null unless every part of `allergy` is understood. */
export function getAvoidedFoods(allergy) {
  const words = splitWords(allergy);
  const phrases = removeNestedPhrases(
    findPhrases(words, (key) => isFiller(key) || lookUpFoods(key) !== undefined),
  );
  const parts = [
    ...phrases.filter(({ key }) => !isFiller(key)).map(({ key }) => lookUpFoods(key)),
    ...findUnmatchedWords(words, phrases).map((word) =>
      findSpellingCandidates(word).flatMap(lookUpFoods),
    ),
    // "egg soy milk" may be a list of three allergies.
    ...(words.includes('milk') ? [lookUpFoods('milk')] : []),
  ];
  return parts.length > 0 && parts.every(isSpecific) ? parts.flat() : null;
}
