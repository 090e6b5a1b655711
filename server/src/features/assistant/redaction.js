import { DateTime } from 'luxon';
import { findDates, normalizeSpacing } from './drafts/sourceText.js';

// A name that is also a common word is replaced only where it is capitalized.
const COMMON_WORD =
  /^(?:will|may|april|june|august|ace|max|mark|chase|grace|hope|drew|miles|pat)$/i;

// Where a name is a place or a month: "tournaments near Austin", "the Madison Open", "May 3, 2027".
const PLACE_PATTERNS = [
  { before: /\b(?:tournament|event)s? (?:in|near|around) $/i, after: /^/ },
  { before: /\bthe $/i, after: /^ (?:open|junior|classic|cup|tennis)\b/i },
  { before: /$/, after: /^ (?:Open|Junior|Classic|Cup|Tennis [CA])/ },
  { before: /(?:^|\n|[,:] |\b(?:in|near) )$/, after: /^, (?!OK\?|M[RS]\b)[A-Z]{2}\b/ },
];
const MAX_CONTEXT_LENGTH = 30;
const MONTH_NAME = /^(?:april|may|june|august)$/i;

function isPlaceOrMonth(name, before, after) {
  return (
    (MONTH_NAME.test(name) && (/^ \d/.test(after) || /\d(?:st|nd|rd|th)? $/.test(before))) ||
    PLACE_PATTERNS.some((pattern) => pattern.before.test(before) && pattern.after.test(after))
  );
}

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function createNamePattern(name) {
  const words = name.split(/\s+/).filter((word) => /\p{L}.*\p{L}/u.test(word));
  const spellings = words.flatMap((word) => [
    word.charAt(0).toUpperCase() + word.slice(1).toLowerCase(),
    word.toUpperCase(),
    ...(COMMON_WORD.test(word) ? [] : [word, word.toLowerCase()]),
  ]);
  if (spellings.length === 0) {
    return null;
  }
  const word = `(?:${spellings.map(escapePattern).join('|')})(?!\\p{L})`;
  return new RegExp(`(?<!\\p{L})${word}(?:[ /]${word})*`, 'gu');
}

function redactName(text, name, replacement) {
  const pattern = createNamePattern(name);
  if (!pattern) {
    return text;
  }
  return text.replace(pattern, (match, index) => {
    const before = text.slice(Math.max(index - MAX_CONTEXT_LENGTH, 0), index);
    return isPlaceOrMonth(match, before, text.slice(index + match.length)) ? match : replacement;
  });
}

function redactBirthDates(text, players) {
  const birthDates = players.map(({ birthDate }) => DateTime.fromISO(birthDate));
  return findDates(text)
    .filter(({ year, month, day }) =>
      birthDates.some((date) => date.year === year && date.month === month && date.day === day),
    )
    .reduce((result, date) => result.replaceAll(date.text, '[date]'), normalizeSpacing(text));
}

/** Removes the names and birth dates of a family's players from text that leaves the server. */
export function redactProfiles(text, players, activePlayerId) {
  return players.reduce(
    (result, { id, name }) =>
      redactName(result, name, id === activePlayerId ? 'the player' : 'another child'),
    redactBirthDates(text, players),
  );
}
