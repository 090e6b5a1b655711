// Reads an ingredient or a title as the set of base foods that it may contain.
import {
  BASE_FOODS,
  CLAIMS,
  DESCRIPTORS,
  FOOD_PARTS,
  FOODS,
  SUBSTITUTES,
  UNKNOWN_CONTENT,
} from './vocabulary.js';
import {
  findPhrases,
  findUnmatchedWords,
  PUNCTUATION,
  removeNestedPhrases,
  splitWords,
} from './words.js';

const SEPARATORS = new Set(
  splitWords(`${PUNCTUATION} and or with on in over plus topped alongside optional like such`),
);
// "Regular or gluten-free pasta" and "not nut-free" promise nothing.
const CLAIM_QUALIFIERS = new Set(splitWords('or not if optional almost nearly mostly'));
const MIN_PREFIX_LENGTH = 4;

function isKnownPhrase(key) {
  return (
    FOODS.has(key) ||
    FOOD_PARTS.has(key) ||
    CLAIMS.has(key) ||
    DESCRIPTORS.has(key) ||
    SEPARATORS.has(key) ||
    /^\d+$/.test(key)
  );
}

function parseText(text) {
  const words = splitWords(text);
  const phrases = removeNestedPhrases(findPhrases(words, isKnownPhrase));
  const hasQualifier = words.some((word) => CLAIM_QUALIFIERS.has(word));
  const claims = removeNestedPhrases(findPhrases(words, (key) => CLAIMS.has(key)));
  return {
    foods: phrases.filter(({ key }) => FOODS.has(key)),
    parts: phrases.filter(({ key }) => FOOD_PARTS.has(key)),
    separators: phrases.filter(({ key }) => SEPARATORS.has(key)),
    claims: hasQualifier ? [] : claims,
    unknownWords: findUnmatchedWords(words, phrases),
  };
}

/**
 * A claim describes the first run of adjacent foods after it: "dairy-free chocolate pudding", but
 * not the couscous of "gluten-free oats mixed into couscous". A claim that no food follows
 * describes the last food, as in "bread (gluten-free)".
 */
function findClaimedFoods(claim, { foods, separators }) {
  const followingFoods = foods.filter(({ end }) => end > claim.end);
  if (followingFoods.length === 0) {
    return foods.slice(-1);
  }
  // No food precedes the comma in "gluten-free, dairy-free bread", so it ends nothing.
  const scopeStart = Math.max(claim.end, foods[0].start);
  const separatorStart = separators.find(({ start }) => start >= scopeStart)?.start ?? Infinity;
  const runEnd = followingFoods.reduce(
    (end, food) => (food.start <= end ? Math.max(end, food.end) : end),
    followingFoods[0].end,
  );
  return followingFoods.filter(({ start }) => start < Math.min(separatorStart, runEnd));
}

function findSubstitutes(removedFoods) {
  return [...SUBSTITUTES]
    .filter(([name]) => FOODS.get(name).contents.some((food) => removedFoods.includes(food)))
    .flatMap(([, substitutes]) => substitutes);
}

function collectContents(parsedText, unknownContents) {
  return parsedText.foods.flatMap((food) => {
    const { contents, inherentContents } = FOODS.get(food.key);
    const excludedFoods = parsedText.claims
      .filter((claim) => findClaimedFoods(claim, parsedText).includes(food))
      .flatMap(({ key }) => CLAIMS.get(key));
    const possibleContents = [
      ...contents,
      ...findSubstitutes(contents.filter((content) => excludedFoods.includes(content))),
      ...(contents.includes(UNKNOWN_CONTENT) ? unknownContents : []),
    ];
    return [
      ...inherentContents,
      ...possibleContents.filter((content) => !excludedFoods.includes(content)),
    ];
  });
}

/** The "juice" of "orange juice" has a food beside it; that of "toast and juice" has none. */
function hasAdjacentFood(part, { foods, separators }) {
  return foods.some((food) => {
    const [gapStart, gapEnd] = [Math.min(food.end, part.end), Math.max(food.start, part.start)];
    return !separators.some(({ start }) => gapStart <= start && start < gapEnd);
  });
}

/** Fails closed: an ingredient with an unknown word, or with no food, may contain anything. */
export function getPossibleContents(ingredient) {
  const parsedText = parseText(ingredient);
  const isAccountedFor =
    parsedText.foods.length > 0 &&
    parsedText.unknownWords.length === 0 &&
    parsedText.parts.every((part) => hasAdjacentFood(part, parsedText));
  return new Set(isAccountedFor ? collectContents(parsedText, BASE_FOODS) : BASE_FOODS);
}

function findPrefixContents(word) {
  for (let length = word.length; length >= MIN_PREFIX_LENGTH; length -= 1) {
    const food = FOODS.get(word.slice(0, length));
    if (food) {
      return food.contents;
    }
  }
  return [];
}

/**
 * Returns only the base foods that `text` names. An unknown word ("Champion's") is skipped,
 * unless it starts with a food ("Peanutty").
 */
export function getNamedContents(text) {
  const parsedText = parseText(text);
  return new Set([
    ...collectContents(parsedText, []),
    ...parsedText.unknownWords.flatMap(findPrefixContents),
  ]);
}

/** A title is free prose, but one with an emoji or another script cannot be checked. */
export function getTitleContents(title) {
  const isReadable = splitWords(title).every((word) => /^[a-z\d,]+$/.test(word));
  return isReadable ? getNamedContents(title) : new Set(BASE_FOODS);
}
