import { DateTime } from 'luxon';
import { findDates } from './drafts/sourceText.js';

// A name that is also a common word is replaced only where it is capitalized.
const COMMON_WORD =
  /^(?:will|may|april|june|august|ace|max|mark|chase|grace|hope|drew|miles|pat)$/i;

// Here a name is a month or a place: "May 3", "near Austin", "Austin, TX", "the Madison Open".
const NOT_AFTER_PLACE_WORD = '(?<!\\b(?:tournament|event)s? (?:in|near|around) )';
const NOT_BEFORE_PLACE_WORD =
  '(?!\\.? \\d{1,2}(?:st|nd|rd|th|,|-)|, [A-Z]{2}\\b| (?:[Oo]pen|[Jj]unior|[Cc]lassic|[Cc]up|[Tt]ennis [CA]))';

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
  return new RegExp(
    `(?<!\\p{L})${NOT_AFTER_PLACE_WORD}${word}(?:[ /]${word})*${NOT_BEFORE_PLACE_WORD}`,
    'gu',
  );
}

function redactBirthDates(text, players) {
  const birthDates = players.map(({ birthDate }) => DateTime.fromISO(birthDate));
  return findDates(text)
    .filter(({ year, month, day }) =>
      birthDates.some((date) => date.year === year && date.month === month && date.day === day),
    )
    .reduce((result, date) => result.replaceAll(date.text, '[date]'), text);
}

/** Removes the names and birth dates of a family's players from text that leaves the server. */
export function redactProfiles(text, players, activePlayerId) {
  return players.reduce(
    (result, { id, name }) => {
      const pattern = createNamePattern(name);
      const replacement = id === activePlayerId ? 'the player' : 'another child';
      return pattern ? result.replace(pattern, replacement) : result;
    },
    redactBirthDates(text, players),
  );
}
