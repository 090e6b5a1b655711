import { capitalize } from '../../domain/capitalize.js';
import { findPhrases } from './time/phrases.js';
import { extractRequestedTime } from './time/requestedTime.js';

const REMINDER_NOUN = '(?:an? |another )?(?:reminder|alarm|alert)';
const REQUEST_WORDS = new RegExp(
  `\\b(?:${[
    '(?:remind|remid|remnd) (?:me|us)',
    '(?:ping|nudge|alert|notify|text|buzz|wake) me(?: up)?',
    `(?:set|add|create|make|schedule|put|send|give)(?: me| us| up| in)? ${REMINDER_NOUN}`,
    `(?:(?:i|we)(?:'d| would)? )?(?:need|want|like) ${REMINDER_NOUN}`,
    `(?:can|could) (?:i|we) (?:get|have) ${REMINDER_NOUN}`,
    "(?:don'?t|do not) let (?:me|us) forget",
    '^remind(?:er)?',
  ].join('|')})\\b`,
  'i',
);
// What may stand between the start of a clause and the request words.
const POLITE_OPENING =
  /(?:\b(?:please|pls|plz|just|(?:can|could|would|will) (?:you|u|i|we)|(?:i|we)(?:'d| would)? (?:need|want|like)(?: you)? to|(?:don't forget|remember) to)[ ,]+)*$/i;
const CLAUSE_END = /(?:^|[.!?,;:\n-]|\b(?:and|so|also|then|hey|hi|ok|okay|thanks))\s*$/i;

const RECALL =
  /^[\s,]*(?:again,? )?(?:how|what|why|which|who|where|whether|when(?:'s| is| does| do| are)\b|when .*\?$)/i;
const QUESTION =
  /\b(?:(?:do|did|have|didn't) (?:i|we|you)|(?:is|are) there|(?:what|which|when)(?: time)?(?: is| are|'s)? (?:my|our|the))\b/i;
const CANCELLATION =
  /\b(?:cancel\w*|delete|remove|undo|stop|change|move|turn off|no longer|no need|don'?t|do not|never)\b/i;
const REMINDER_WORD = /\bremind(?:ers?| me| us|ing me)\b/i;
const REMINDER_LIST = /\b(?:what|which|any|my|our|list|show)(?: \w+)? reminders\b/i;

const MIN_STATEMENT_WORD_COUNT = 3;

const TITLE_START =
  /^(?:[\s,.:;)•*-]|(?:please|pls|hey|hi|sharp|(?:every|each)(?= +to\b)|to|that|about|of|for|re(?!-))\b)+/i;
const TITLE_END = /(?:[\s,.:;!?-]|\b(?:please|pls|thanks|thank you|thx))+$/i;
const LINE_BREAK = /[ ,.:;]*\n(?:[•*-] ?|\d[.)] )?/g;

const normalizeText = (text) =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();

function cleanTitle(text) {
  const title = text
    .replace(LINE_BREAK, ', ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.])/g, '')
    .replace(TITLE_START, '')
    .replace(TITLE_END, '');
  return capitalize(title);
}

const isQuestionOrCancellation = (text) => QUESTION.test(text) || CANCELLATION.test(text);

/** "Remind me how a tiebreak works" is a question for the model. */
function isRecall(text) {
  const [, after = ''] = text.split(REQUEST_WORDS);
  return RECALL.test(after);
}

/**
 * Returns null unless the message asks for a reminder. Only request words that open a clause are
 * sure to ask for one. When in doubt, the time is marked ambiguous, so that the parent confirms it.
 *
 * @returns {{ parts: import('./time/timeParts.js').TimeParts, title: string, unreadText: string } | null}
 *   `unreadText` precedes the request and is in neither its time nor its title.
 */
export function parseReminderRequest(message) {
  const text = normalizeText(message);
  const { 0: words, index } = REQUEST_WORDS.exec(text) ?? [];
  if (!words || isRecall(text)) {
    return null;
  }
  const { parts, before, after } = extractRequestedTime({
    before: text.slice(0, index).replace(POLITE_OPENING, ''),
    after: text.slice(index + words.length).replace(/^ /, ''),
  });
  const isCommand = CLAUSE_END.test(before);
  const clause = text
    .slice(0, index)
    .split(/[.!?,;\n]/)
    .at(-1);
  if (!isCommand && (!/^remind/i.test(words) || isQuestionOrCancellation(clause))) {
    return null;
  }
  // "Reminder Friday 6pm?" and "Reminder Friday 6pm is cancelled" may ask for nothing.
  const isLabel = /^reminder$/i.test(words) && (text.endsWith('?') || CANCELLATION.test(text));
  const hasSecondRequest = REMINDER_WORD.test(after);
  return {
    title: cleanTitle(after) || cleanTitle(before),
    unreadText: cleanTitle(after) && cleanTitle(before),
    parts: isCommand && !isLabel && !hasSecondRequest ? parts : { ...parts, isAmbiguous: true },
  };
}

/** True when more than a greeting precedes a request, and the reminder takes none of it. */
export function hasUnreadStatement(message) {
  const unreadText = parseReminderRequest(message)?.unreadText ?? '';
  return unreadText.split(' ').length >= MIN_STATEMENT_WORD_COUNT;
}

export const isReminderRequest = (message) => parseReminderRequest(message) !== null;

/** True for a message that is no request, and that asks about reminders or wants one changed. */
export function isReminderInquiry(message) {
  const text = normalizeText(message);
  const hasSubject = isQuestionOrCancellation(text) || findPhrases(text).length > 0;
  return REMINDER_LIST.test(text) || (REMINDER_WORD.test(text) && hasSubject && !isRecall(text));
}

/** Returns the time parts of a message that holds nothing else, or null. */
export function parseTimeAnswer(message) {
  const { parts, after } = extractRequestedTime({ before: '', after: normalizeText(message) });
  return !cleanTitle(after) && Object.keys(parts).length > 0 ? parts : null;
}
