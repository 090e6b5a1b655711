import { readFileSync } from 'node:fs';

/** Stands for a figure of speech that was removed from a message. */
export const MASK = '_';

/** Reads a file relative to this directory, without its empty lines and `#` comment lines. */
export function readDataLines(path) {
  return readFileSync(new URL(path, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'));
}

/**
 * Compiles a file in terms/ into a whole-word pattern for normalized messages. Each line is a
 * regular expression in which `*` after a letter ends a stem.
 */
export function loadTerms(name, flags = '') {
  const source = readDataLines(`terms/${name}.txt`)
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
