// Loads vocabulary/*.txt. docs/meals.md describes the format.
import { readdirSync, readFileSync } from 'node:fs';
import { buildPhraseKey } from './words.js';

const VOCABULARY_DIRECTORY = new URL('./vocabulary/', import.meta.url);

/** The base food of a dish whose recipe cannot be known from its name, such as "sauce". */
export const UNKNOWN_CONTENT = 'anything';

function parseNames(list = '') {
  return list.split(',').map(buildPhraseKey).filter(Boolean);
}

function readEntries(path) {
  return readFileSync(new URL(path, VOCABULARY_DIRECTORY), 'utf8')
    .split('\n')
    .filter((line) => line.trim() && !line.startsWith('#'))
    .flatMap((line) => {
      const [names, operator, parts] = line.split(/([:=])/);
      return parseNames(names).map((name) => ({ name, operator, parts: parseNames(parts) }));
    });
}

function readNames(path) {
  return new Set(readEntries(path).map(({ name }) => name));
}

function readDefinitions() {
  const definitions = new Map();
  const fileNames = readdirSync(new URL('foods/', VOCABULARY_DIRECTORY));
  for (const entry of fileNames.flatMap((fileName) => readEntries(`foods/${fileName}`))) {
    definitions.set(entry.name, [...(definitions.get(entry.name) ?? []), entry]);
  }
  return definitions;
}

const definitions = readDefinitions();

function collectBaseFoods(names, shouldFollow = () => true) {
  const baseFoods = new Set();
  // A Set's iterator also visits the names that are added during the iteration.
  const reachableNames = new Set(names);
  for (const name of reachableNames) {
    if (!definitions.has(name)) {
      throw new Error(`vocabulary: part (${name}) of ${names.join(', ')} is not defined`);
    }
    for (const entry of definitions.get(name)) {
      if (!entry.operator) {
        baseFoods.add(name);
      } else if (shouldFollow(entry)) {
        entry.parts.forEach((part) => reachableNames.add(part));
      }
    }
  }
  return [...baseFoods];
}

function collectInherentFoods(names) {
  return collectBaseFoods(names, ({ operator }) => operator === '=');
}

function readBaseFoodsByName(path) {
  return new Map(readEntries(path).map(({ name, parts }) => [name, collectInherentFoods(parts)]));
}

/**
 * Every food by phrase key. `contents` are the base foods that it ordinarily contains;
 * `inherentContents` are those that no "free from" claim can remove.
 */
export const FOODS = new Map(
  [...definitions.keys()].map((name) => [
    name,
    {
      contents: collectBaseFoods([name]),
      inherentContents: collectInherentFoods([name]),
    },
  ]),
);

export const BASE_FOODS = collectBaseFoods([...definitions.keys()]);
export const CLAIMS = readBaseFoodsByName('claims.txt');
export const SUBSTITUTES = readBaseFoodsByName('substitutes.txt');
export const MODIFIERS = readNames('modifiers.txt');
export const DESCRIPTORS = readNames('descriptors.txt');
export const FOOD_PARTS = readNames('food-parts.txt');
export const ALLERGY_TERMS = readBaseFoodsByName('allergy-terms.txt');
export const ALLERGY_DESCRIPTORS = readNames('allergy-descriptors.txt');
export const COMMON_ALLERGIES = readNames('common-allergies.txt');
