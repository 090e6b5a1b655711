import { DateTime } from 'luxon';
import { findDates, normalizeSpacing } from './drafts/sourceText.js';
import { EVENT_WORDS } from './eventWords.js';

// A name that is also a common word is replaced only where it is capitalized.
const COMMON_WORD =
  /^(?:will|may|april|june|august|ace|max|mark|chase|grace|hope|drew|miles|pat)$/i;

const PLACE_WORDS = `${EVENT_WORDS}|Juniors?|Tennis [CA]\\w+|Club|Hotel|Inn|Airport|Downtown|Ave(?:nue)?|Blvd|Road|Street`;
const HOTEL_WORDS = 'Hilton|Marriott|Hyatt|Sheraton|Westin|Courtyard|Regency|Hotel|Inn|Suites';
const CAPITALIZED_WORD = '[A-Z\\d&]\\w*';
// Without capitals, a function word ends a name: "austin winter open", but not "austin a junior open".
const CONTENT_WORD = '(?!(?:an?|the|some|any|at|in|for|to|and|is|has)\\b)[\\w&]+';

const buildRestOfName = (word, flags) =>
  new RegExp(`^(?: ${word}){0,3} (?:${PLACE_WORDS})\\b`, flags);

// Where a player's name is that of a place or an event, by the text before and after it.
const PLACE_CONTEXTS = [
  // "tournaments near Austin", "our hotel in Austin"
  { before: /\b(?:tournament|event|hotel|confirmation|flight|trip)s? (?:in|near|around|to) $/i },
  // "Winter Championships of Austin", "City: Austin"
  { before: new RegExp(`\\b(?:(?:${EVENT_WORDS}) (?:of|in)|City:|Location:) $`) },
  // "Austin Winter Championships"
  { after: buildRestOfName(CAPITALIZED_WORD) },
  // "Hyatt Regency Austin", "Hilton Austin North"
  { before: new RegExp(`\\b(?:${HOTEL_WORDS}) $`), after: /^(?! [a-z]|['’]s)/ },
  // "find austin winter championships"
  {
    before: /\b(?:the|find|look ?up|search(?: for)?) $/i,
    after: buildRestOfName(CONTENT_WORD, 'i'),
  },
  // "Austin, TX"
  { before: /(?:^|\n|[,:.] |\b(?:in|near) )$/, after: /^, (?!OK\?|M[RS]\b)[A-Z]{2}\b/ },
];
const MAX_CONTEXT_LENGTH = 30;
const MONTH_NAME = /^(?:april|may|june|august)$/i;

function isPlaceOrMonth(name, before, after) {
  return (
    (MONTH_NAME.test(name) && (/^ \d/.test(after) || /\d(?:st|nd|rd|th)? $/.test(before))) ||
    PLACE_CONTEXTS.some(
      (context) => (context.before?.test(before) ?? true) && (context.after?.test(after) ?? true),
    )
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
    const isFullName = /[ /]/.test(match);
    const after = text.slice(index + match.length);
    return !isFullName && isPlaceOrMonth(match, before, after) ? match : replacement;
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

/**
 * Removes the names and birth dates of a family's players from text that leaves the server.
 *
 * @param {string} text
 * @param {import('../../domain/types.js').Player[]} players
 */
export function redactProfiles(text, players, activePlayerId) {
  return players.reduce(
    (result, { id, name }) =>
      redactName(result, name, id === activePlayerId ? 'the player' : 'another child'),
    redactBirthDates(text, players),
  );
}
