import { distance } from 'fastest-levenshtein';
import { COMMON_ALLERGIES } from './vocabulary.js';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const sortLetters = (word) => [...word].sort().join('');

function isMisspelling(word, allergy) {
  // Swapping two letters, as in "mlik", counts as two edits.
  const isAnagram = sortLetters(word) === sortLetters(allergy);
  const maxEditCount = isAnagram || word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return distance(word, allergy) <= maxEditCount;
}

/** Returns every common allergy that `word` could be a misspelling of. */
export function findSpellingCandidates(word) {
  if (word.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  return [...COMMON_ALLERGIES].filter(
    (allergy) => allergy[0] === word[0] && isMisspelling(word, allergy),
  );
}
