// Reads an ingredient or a title as the set of base foods that it may contain.
import {
  BASE_FOODS,
  CLAIMS,
  DESCRIPTORS,
  FOOD_PARTS,
  FOODS,
  MODIFIERS,
  SUBSTITUTES,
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

const SEPARATORS = new Set(
  splitWords(`${PUNCTUATION} and or with on in over plus topped alongside optional like such`),
);
// "Regular or gluten-free pasta" and "not nut-free" promise nothing.
const CLAIM_QUALIFIERS = new Set(splitWords('or not if optional almost nearly mostly'));
const MIN_PREFIX_LENGTH = 4;
const MODIFIER_INDEX = buildPhraseIndex([...MODIFIERS]);
const PHRASE_INDEX = buildPhraseIndex(
  [FOODS, FOOD_PARTS, CLAIMS, DESCRIPTORS, MODIFIERS, SEPARATORS, CLAIM_QUALIFIERS].flatMap(
    (names) => [...names.keys()],
  ),
);

const removeNumbers = (words) => words.filter((word) => !/^\d+$/.test(word));

function parseWords(words) {
  const allPhrases = findPhrases(words, PHRASE_INDEX);
  const phrases = removeNestedPhrases(allPhrases);
  const hasQualifier = words.some((word) => CLAIM_QUALIFIERS.has(word));
  const claims = removeNestedPhrases(allPhrases.filter(({ key }) => CLAIMS.has(key)));
  return {
    foods: phrases.filter(({ key }) => FOODS.has(key)),
    parts: phrases.filter(({ key }) => FOOD_PARTS.has(key)),
    separators: phrases.filter(({ key }) => SEPARATORS.has(key)),
    claims: hasQualifier ? [] : claims,
    unknownWords: removeNumbers(findUnmatchedWords(words, phrases)),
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

function findSubstitutes(removedFood) {
  return [...SUBSTITUTES]
    .filter(([name]) => FOODS.get(name).contents.includes(removedFood))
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
      ...contents.filter((content) => excludedFoods.includes(content)).flatMap(findSubstitutes),
      ...(contents.includes(UNKNOWN_CONTENT) ? unknownContents : []),
    ];
    return [
      ...inherentContents,
      ...possibleContents.filter((content) => !excludedFoods.includes(content)),
    ];
  });
}

/**
 * A quantity or a preparation word can form another food's name with the word beside it, as in
 * "120 gram flour". Reading the text without them as well means that they never hide a food.
 */
function collectUnmodifiedContents(words, unknownContents) {
  const unmodifiedWords = findUnmatchedWords(words, findPhrases(words, MODIFIER_INDEX));
  return collectContents(parseWords(removeNumbers(unmodifiedWords)), unknownContents);
}

/** The "juice" of "orange juice" has a food beside it; that of "toast and juice" has none. */
function hasAdjacentFood(part, { foods, separators }) {
  return foods.some((food) => {
    const [gapStart, gapEnd] = [Math.min(food.end, part.end), Math.max(food.start, part.start)];
    return !separators.some(({ start }) => gapStart <= start && start < gapEnd);
  });
}

/**
 * Fails closed: an ingredient with an unknown word, or with no food, may contain anything.
 *
 * @type {(ingredient: string) => Set<string>}
 */
export function getPossibleContents(ingredient) {
  const words = splitWords(ingredient);
  const parsedText = parseWords(words);
  const isAccountedFor =
    parsedText.foods.length > 0 &&
    parsedText.unknownWords.length === 0 &&
    parsedText.parts.every((part) => hasAdjacentFood(part, parsedText));
  if (!isAccountedFor) {
    return new Set(BASE_FOODS);
  }
  return new Set([
    ...collectContents(parsedText, BASE_FOODS),
    ...collectUnmodifiedContents(words, BASE_FOODS),
  ]);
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
 *
 * @type {(text: string) => Set<string>}
 */
export function getNamedContents(text) {
  const words = splitWords(text);
  const parsedText = parseWords(words);
  return new Set([
    ...collectContents(parsedText, []),
    ...collectUnmodifiedContents(words, []),
    ...parsedText.unknownWords.flatMap(findPrefixContents),
  ]);
}

/** A title is free prose, but one with an emoji or another script cannot be checked. */
export function getTitleContents(title) {
  const isReadable = splitWords(title).every((word) => /^[a-z\d,]+$/.test(word));
  return isReadable ? getNamedContents(title) : new Set(BASE_FOODS);
}
