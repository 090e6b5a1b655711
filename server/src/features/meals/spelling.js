import { COMMON_ALLERGIES } from './vocabulary.js';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** An edit is an insertion, a deletion, a substitution or a swap of adjacent letters. */
function isWithinEdits(source, target, maxEditCount) {
  if (source === target) {
    return true;
  }
  if (source[0] === target[0]) {
    return isWithinEdits(source.slice(1), target.slice(1), maxEditCount);
  }
  if (maxEditCount === 0) {
    return false;
  }
  const isSwap = source[0] === target[1] && source[1] === target[0];
  const remainders = [
    [source.slice(1), target],
    [source, target.slice(1)],
    [source.slice(1), target.slice(1)],
    ...(isSwap ? [[source.slice(2), target.slice(2)]] : []),
  ];
  return remainders.some(([left, right]) => isWithinEdits(left, right, maxEditCount - 1));
}

/** Returns every common allergy that `word` could be a misspelling of. */
export function findSpellingCandidates(word) {
  if (word.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return [...COMMON_ALLERGIES].filter(
    (allergy) => allergy[0] === word[0] && isWithinEdits(word, allergy, maxEditCount),
  );
}
