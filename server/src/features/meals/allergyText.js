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
  buildPhraseIndex,
  findPhrases,
  findUnmatchedWords,
  PUNCTUATION,
  removeNestedPhrases,
  splitWords,
} from './words.js';

const SEPARATORS = new Set([PUNCTUATION, 'and', 'or', 'with', 'plus']);
const PHRASE_INDEX = buildPhraseIndex(
  [ALLERGY_DESCRIPTORS, SEPARATORS, ALLERGY_TERMS, CLAIMS, FOODS].flatMap((names) => [
    ...names.keys(),
  ]),
);

function isFiller(key) {
  return ALLERGY_DESCRIPTORS.has(key) || SEPARATORS.has(key);
}

function lookUpFoods(key) {
  return ALLERGY_TERMS.get(key) ?? CLAIMS.get(key) ?? FOODS.get(key)?.contents;
}

function isSpecificFood(key) {
  const foods = lookUpFoods(key);
  return foods.length > 0 && !foods.includes(UNKNOWN_CONTENT);
}

/** Returns the food names that each part of `allergy` may mean; none for an unknown part. */
function parseAllergy(allergy) {
  const words = splitWords(allergy);
  const phrases = removeNestedPhrases(findPhrases(words, PHRASE_INDEX));
  return [
    ...phrases.filter(({ key }) => !isFiller(key)).map(({ key }) => [key].filter(isSpecificFood)),
    ...findUnmatchedWords(words, phrases).map(findSpellingCandidates),
    // "egg soy milk" may be a list of three allergies.
    ...(words.includes('milk') ? [['milk']] : []),
  ];
}

/**
 * Returns the base foods to avoid, or null unless every part of `allergy` is understood.
 *
 * @type {(allergy: string) => string[] | null}
 */
export function getAvoidedFoods(allergy) {
  const parts = parseAllergy(allergy);
  const isResolved = parts.length > 0 && parts.every((names) => names.length > 0);
  return isResolved ? parts.flat().flatMap(lookUpFoods) : null;
}

/** Returns the foods that `allergy` mentions, whether or not the rest is understood. */
export function findMentionedFoods(allergy) {
  return parseAllergy(allergy).flat();
}
