// Decides which time phrases of a request say when to remind. The rest of the text is the task.
import { distance } from 'fastest-levenshtein';
import * as cues from './cueWords.js';
import { findPhrases } from './phrases.js';
import { hasClock, hasDay, hasDuration, isComplete, mergeParts } from './timeParts.js';

const WORD = /[\w']+|\S/g;
const NUMBER = /^\d/;
const PERIOD = /^(?:morning|afternoon|evening|night)/i;
const ENDS_WITH_HOMONYM = / (?:sat|sun|\d+(?:st|nd|rd|th)?)$/i;
const ENDS_WITH_CONNECTOR = /(?:\b(?:at|on|for|by|around) |@ ?)+$/i;
const ASKING_WHEN = /\b(?:ask|check|see) when\b/i;
const LONG_DAY_NAMES = ['tuesday', 'wednesday', 'thursday', 'saturday', 'tomorrow'];

const splitWords = (text) => text.replaceAll('\n', ';').toLowerCase().match(WORD) ?? [];
const hasWord = (text, words) => splitWords(text).some((word) => words.has(word));
const isFiller = (text) => splitWords(text).every((word) => cues.FILLERS.has(word));
const isDayTypo = (word) => LONG_DAY_NAMES.some((name) => distance(word, name) <= 2);
const mergePhrases = (phrases) => mergeParts(phrases.map(({ parts }) => parts));
const getPreviousWord = ({ start }, text) =>
  splitWords(text.slice(0, start).replace(/\b(?:on|at) $/i, '')).at(-1) ?? '.';

function removePhrases(text, phrases) {
  return phrases.reduceRight(
    (rest, { start, end }) =>
      `${rest.slice(0, start).replace(ENDS_WITH_CONNECTOR, '')} ${rest.slice(end)}`,
    text,
  );
}

/** In "10 to 11am", the "to" starts a second time and closes nothing. */
function isClosed({ end }, text) {
  const words = splitWords(text.slice(end)).filter((word) => word !== ')' && word !== 'sharp');
  const [next = '.', afterNext = ''] = words;
  return cues.CLOSERS.has(next) && !NUMBER.test(afterNext);
}

/** Whether a phrase inside the task is the reminder's time, as in "to restring Friday 6pm". */
function isTrailingTime(phrase, text) {
  const { start, parts } = phrase;
  const previousWord = getPreviousWord(phrase, text);
  const isDescription =
    cues.DESCRIBERS.has(previousWord) ||
    previousWord.endsWith("'s") ||
    hasWord(text.slice(0, start), cues.STATEMENT_WORDS);
  // "Finals night at 8pm" and "6 10pm" start before the phrase does.
  const isPartial =
    PERIOD.test(text.slice(start)) || (NUMBER.test(previousWord) && NUMBER.test(text[start]));
  const isTime = hasDay(parts) || hasClock(parts) || hasDuration(parts);
  return isTime && !isDescription && !isPartial && isClosed(phrase, text);
}

/** "Friday 6pm during spring break", "2pm Florida time" and "7am sun cream" say more than is read. */
function hasUnreadQualifier(phrase, text) {
  const [next = '', afterNext] = splitWords(text.slice(phrase.end));
  const isQualified =
    cues.QUALIFIERS.has(next) ||
    NUMBER.test(next) ||
    ['to', 'time'].includes(afterNext) ||
    ENDS_WITH_HOMONYM.test(text.slice(0, phrase.end));
  return isQualified && !isClosed(phrase, text);
}

/** True when `text`, from which `parts` were removed, may change what they mean. */
function hasUnreadContext(text, parts) {
  const task = text.replace(cues.TASK_DETAIL, ' ');
  const isDateKnown = 'month' in parts || 'dayOffset' in parts || hasDuration(parts);
  const hasOtherDay =
    cues.OTHER_DAY.test(task) ||
    splitWords(task).some(isDayTypo) ||
    findPhrases(task).some((phrase) => hasDay(phrase.parts));
  return (
    cues.CORRECTION.test(text) ||
    cues.REPETITION.test(task) ||
    cues.ZONE.test(task) ||
    (!isDateKnown && cues.OTHER_WEEK.test(task)) ||
    (!hasDay(parts) && cues.EVENT_CLAUSE.test(text.trim().replace(ASKING_WHEN, ''))) ||
    (!hasDay(parts) && hasClock(parts) && hasOtherDay)
  );
}

/**
 * The time stands beside the request words ("Friday 6pm, remind me", "remind me Friday 6pm") or
 * ends a clause of the task ("to restring Friday 6pm"). Anything doubtful makes it ambiguous.
 *
 * @param {{ before: string, after: string }} request The text on each side of the request words.
 * @returns {{ parts: import('./timeParts.js').TimeParts, before: string, after: string }} The time,
 *   and both texts without it.
 */
export function extractRequestedTime({ before, after }) {
  const preceding = findPhrases(before).filter(
    (phrase) =>
      cues.OPENERS.has(getPreviousWord(phrase, before)) && isFiller(before.slice(phrase.end)),
  );
  const phrases = findPhrases(after);
  const leading = phrases.slice(0, 1).filter(({ start }) => isFiller(after.slice(0, start)));
  const others = phrases.slice(leading.length);
  const adjacent = [...preceding, ...leading];
  const trailing = isComplete(mergePhrases(adjacent))
    ? []
    : others.filter((phrase) => isTrailingTime(phrase, after));
  if (adjacent.length + trailing.length === 0 && others.length > 0) {
    return { before, after, parts: { ...others.at(-1).parts, isAmbiguous: true } };
  }
  const parts = mergePhrases([...adjacent, ...trailing]);
  const rest = {
    before: removePhrases(before, preceding),
    after: removePhrases(after, [...leading, ...trailing]),
  };
  const isAmbiguous =
    leading.some((phrase) => hasUnreadQualifier(phrase, after)) ||
    others.some((phrase) => cues.ALTERNATIVES.has(getPreviousWord(phrase, after))) ||
    (adjacent.length > 0 && trailing.length > 0 && hasWord(after, cues.BOOKING_WORDS)) ||
    hasUnreadContext(`${rest.before} ${rest.after}`, parts);
  return { ...rest, parts: isAmbiguous ? { ...parts, isAmbiguous } : parts };
}
