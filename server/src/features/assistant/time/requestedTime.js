// Decides which time phrases of a request say when to remind. The rest of the text is the task.
import { distance } from 'fastest-levenshtein';
import { findPhrases } from './phrases.js';
import { hasClock, hasDay, hasDuration, isComplete, mergeParts } from './timeParts.js';
import { HOUR, MONTH } from './vocabulary.js';

const ONLY_FILLER = /^(?:[\s,:@-]|\b(?:at|on|the|for|by|around|again|please|pls)\b)*$/i;
const ENDS_WITH_BREAK = /(?:^|[.!?,\n]|\b(?:and|also|hey|hi|ok))\s*(?:(?:on|at|the) )*$/i;

// The text before a phrase that makes it describe the task: "pack for Saturday", "the 7am court".
const ENDS_WITH_PREPOSITION =
  /\b(?:for|about|by|until|till|from|to|of|than|between|is|are)(?: on| the)? $/i;
const ENDS_WITH_DETERMINER =
  /(?:\b(?:the|an?|every|each|last|next|other|good|first|second|third)|'s) $/i;
const STARTS_WITH_PERIOD = /^(?:morning|afternoon|evening|night)/i;
const TWO_NUMBERS = /^\d \d/;
const SUBORDINATE_CLAUSE =
  /\n|\b(?:that|because|since|so|when|before|after|has|was|due|deadline)\b/i;
const EVENT_VERB = /\b(?:close|start|open|end|begin|leave|land|play)s\b/i;

// The text after a phrase that shows where the phrase ends.
const BOUNDARY = new RegExp(
  `^\\)?(?: sharp)?(?: ?[,.:;!?\\n-]|$| (?:to|about|that|for|with|so|because|re|please|pls|thanks)\\b)(?! ?${HOUR}(?:\\b|[ap]m))`,
  'i',
);
const UNREAD_QUALIFIER =
  /^[ ,]*(?:[\d(+/-]|(?:and|or|of|on|in|to|is|the|we|s?he|during|before|after|next)\b|\w+ (?:to|time)\b)/i;
const ENDS_WITH_HOMONYM = / (?:sat|sun|\d+(?:st|nd|rd|th)?)$/i;

// Words elsewhere in the message that can change what the time means.
const CORRECTION =
  /\b(?:actually|i mean|never ?mind|no wait|(?:make|scratch|cancel|not) (?:it|this|that))\b/i;
const ENDS_WITH_ALTERNATIVE = /\b(?:and|or|then|again|no|not|sorry)[ ,]*(?:on |at )?$/i;
const REPETITION_OR_ZONE =
  /\b(?:every|each|daily|weekly|monthly|\w+days|[ecmp][sd]t|gmt|utc)\b|, \w+ time\b/i;
const EVENT_MENTION = /\b(?:about|book|reserve|(?:re)?schedule|cancel|move|confirm|arrange)\b/i;
const EVENT_CLAUSE =
  /(?:^|[.!?,] )(?:on|for|before|during|after)\b|\b(?<!ask |check |see )(?:when|once|as soon as)\b/i;
const CALENDAR_WORD = new RegExp(
  `\\b(?:\\w*(?:day|night|week|weekend|month|year)s?|eve|next|break|christmas|easter|thanksgiving|${MONTH})\\b`,
  'i',
);
const OTHER_WEEK_OR_MONTH = new RegExp(`\\b(?:week|month|(?:in|of) ${MONTH})\\b`, 'i');
const TASK_DETAIL = /\b(?:for|about)(?: (?!(?:on|in|at|to)\b)[\w']+){1,3}|\b\w+'s\b/gi;
const LONG_DAY_NAMES = ['tuesday', 'wednesday', 'thursday', 'saturday', 'tomorrow'];

function removePhrases(text, phrases) {
  return phrases.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start).replace(/(?:\b(?:at|on|for|by|around) |@ ?)+$/i, '')} ${result.slice(end)}`,
    text,
  );
}

function isTaskTime({ start, end, parts }, text) {
  const descriptions = [
    ENDS_WITH_PREPOSITION,
    ENDS_WITH_DETERMINER,
    SUBORDINATE_CLAUSE,
    EVENT_VERB,
  ];
  return (
    (hasDay(parts) || hasClock(parts) || hasDuration(parts)) &&
    !descriptions.some((pattern) => pattern.test(text.slice(0, start))) &&
    // "Finals night at 8pm" and "6 10pm" start before the phrase does.
    !STARTS_WITH_PERIOD.test(text.slice(start)) &&
    !TWO_NUMBERS.test(text.slice(start - 2)) &&
    BOUNDARY.test(text.slice(end))
  );
}

function hasUnreadDay(text) {
  const isDayTypo = (word) => LONG_DAY_NAMES.some((name) => distance(word, name) <= 2);
  return (
    CALENDAR_WORD.test(text) ||
    text.toLowerCase().split(/\W+/).some(isDayTypo) ||
    findPhrases(text).some(({ parts }) => hasDay(parts))
  );
}

/** "Friday 6pm during spring break", "2pm Florida time" and "7am sun cream" say more than is read. */
function hasUnreadQualifier({ end }, text) {
  const isQualified =
    UNREAD_QUALIFIER.test(text.slice(end)) || ENDS_WITH_HOMONYM.test(text.slice(0, end));
  return isQualified && !BOUNDARY.test(text.slice(end));
}

/** True when `text`, from which `parts` were removed, may change what they mean. */
function hasUnreadContext(text, parts) {
  const context = text.replace(TASK_DETAIL, ' ');
  if (CORRECTION.test(text) || REPETITION_OR_ZONE.test(context)) {
    return true;
  }
  if (hasDay(parts)) {
    return !('month' in parts || 'dayOffset' in parts) && OTHER_WEEK_OR_MONTH.test(context);
  }
  return EVENT_CLAUSE.test(text.trim()) || (hasClock(parts) && hasUnreadDay(context));
}

const mergePhrases = (phrases) => mergeParts(phrases.map(({ parts }) => parts));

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
    ({ start, end }) =>
      ENDS_WITH_BREAK.test(before.slice(0, start)) && ONLY_FILLER.test(before.slice(end)),
  );
  const phrases = findPhrases(after);
  const leading = phrases
    .slice(0, 1)
    .filter(({ start }) => ONLY_FILLER.test(after.slice(0, start)));
  const others = phrases.slice(leading.length);
  const adjacent = [...preceding, ...leading];
  const trailing = isComplete(mergePhrases(adjacent))
    ? []
    : others.filter((phrase) => isTaskTime(phrase, after));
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
    others.some(({ start }) => ENDS_WITH_ALTERNATIVE.test(after.slice(0, start))) ||
    // In "at 5pm to book a court on Saturday", the day may be the court's.
    (adjacent.length > 0 && trailing.length > 0 && EVENT_MENTION.test(after)) ||
    hasUnreadContext(`${rest.before} ${rest.after}`, parts);
  return { ...rest, parts: isAmbiguous ? { ...parts, isAmbiguous } : parts };
}
