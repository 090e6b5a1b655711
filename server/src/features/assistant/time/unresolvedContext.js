// Detects words around the selected phrases that change their meaning and that no rule understood.
import { distance } from 'fastest-levenshtein';
import { Info } from 'luxon';
import { ONLY_FILLER, removeRanges } from './textRanges.js';
import { hasClock, hasDay } from './timeParts.js';
import { MONTH, WEEKDAY } from './vocabulary.js';

const HOLIDAY = "christmas|xmas|easter|thanksgiving|halloween|new year'?s?";
const CALENDAR_WORD = new RegExp(
  `\\b(?:${[
    HOLIDAY,
    '\\w*(?:day|night|week)s?|(?:week|wk)e?nd|eve|morning|afternoon|evening|wks?|months?|mos|years?',
    'term|semester|season|(?:the|this|spring|summer|fall|winter) break|(?:the|this) (?:spring|summer|fall|autumn|winter)',
    '\\d+(?:st|nd|rd|th)(?=\\W*$)|\\d+[dw]|from now|next|during|when|once',
  ].join('|')})\\b`,
  'i',
);
// Calendar words that belong to the task: "pack for match day", "ask when", "the next round".
const TASK_DETAIL =
  /\b(?:for|about)(?: (?!(?:on|in|at|to|over|during|when|once|next)\b)[\w']+){1,3}|\b(?:ask|check|see|find out) when\b|\b(?:the|her|his) next\b|\b\w+'s\b|\b\d+ nights\b/gi;
const TASK_OBJECT = /\b(?:for|about|(?<!\b(?:on|in) )(?:the|an?|her|his|my|our)) $/i;
const DAY_NAMES = [...Info.weekdays('long', { locale: 'en' }), 'tomorrow'].map((name) =>
  name.toLowerCase(),
);
const MIN_TYPO_LENGTH = 7;
const MAX_TYPO_DISTANCE = 2;

const TASK_MARKER = /\b(?:to|about|that|re|of|for|i|we)\b|[:,.!?-]|$/i;
const BEFORE_UNRESOLVED_DAY = new RegExp(
  [
    '(?<!put|work|try|turn|check|up) on (?!(?:him|her) at)(?:\\S+ ){1,2}',
    `\\b${MONTH}[a-z]* \\d{1,2} `,
    '\\b\\d{1,2}[.-]\\d{1,2}\\.? ',
  ]
    .map((source) => `${source}(?:at |@ ?)?$`)
    .join('|'),
  'i',
);
// "In the morning at 7" is the next one; "match morning at 7" is not.
const PERIOD_START = /^(?:morning|afternoon|evening|night)\b/i;
const BEFORE_PERIOD = /(?:^|\b(?:the|at|me|us) )$/i;
const DAY_QUALIFIER =
  /^,? (?:after|before|over|on|following|next|nxt|this|the)\b|^,? [a-z]+ \d{1,2}\W*$/i;
const DATE_QUALIFIER =
  /^,? (?:during\b|of (?:\w+ ){1,2}week|the week|(?:in )?20\d\d\b|less\b|minus\b|plus\b)|^, \w+ time\b|\bnot (?:this|that) one\b/i;
const NAMED_WEEKDAY = new RegExp(
  `\\b(?:${HOLIDAY}|good|black|cyber|palm|ash|finals?|championship|holiday) ${WEEKDAY}$`,
  'i',
);
const START_EVENT = /(?:^|[.!?,] )(?:when|once|after|as soon as)\b/i;
const INTRODUCTORY_PHRASE = /(?:^|[.!?] )(?:on|for|before|during)\b[^.!?]*$/i;

const isDayTypo = (word) =>
  word.length >= MIN_TYPO_LENGTH &&
  DAY_NAMES.some((name) => distance(word, name) <= MAX_TYPO_DISTANCE);

/** True when `text`, from which the recognized times were removed, may still name a day. */
function hasCalendarWord(text) {
  const literalText = text.toLowerCase().replace(TASK_DETAIL, ' ');
  return CALENDAR_WORD.test(literalText) || literalText.split(/\W+/).some(isDayTypo);
}

/** "at 7am on match day", "Boxng Day at 5pm", "for the final, remind me at 7am". */
function hasUnresolvedDay({ text, request, phrases, selected }) {
  const introduction = removeRanges(
    text.slice(0, request.start),
    selected.filter(({ end }) => end <= request.start),
  );
  const remainder = removeRanges(
    text,
    phrases.filter(({ start }) => start >= request.end),
  ).slice(request.end);
  const lead = remainder.slice(0, remainder.search(TASK_MARKER));
  // Without a day or a clock, a phrase is unexplained: "on the last day", "in June".
  const hasUnexplainedPhrase = phrases.some(
    (phrase) =>
      !selected.includes(phrase) &&
      !hasDay(phrase.parts) &&
      !hasClock(phrase.parts) &&
      !TASK_OBJECT.test(text.slice(0, phrase.start)),
  );
  const hasTaskMarker = /\b(?:to|about|that)\b/i.test(remainder);
  const hasAdjacentDay = selected.some(
    ({ start, end }) =>
      BEFORE_UNRESOLVED_DAY.test(text.slice(0, start)) ||
      (PERIOD_START.test(text.slice(start)) && !BEFORE_PERIOD.test(text.slice(0, start))) ||
      DAY_QUALIFIER.test(text.slice(end)),
  );
  return (
    hasCalendarWord(remainder) ||
    hasUnexplainedPhrase ||
    START_EVENT.test(introduction) ||
    INTRODUCTORY_PHRASE.test(introduction) ||
    hasAdjacentDay ||
    (hasTaskMarker && !ONLY_FILLER.test(lead))
  );
}

/** "Friday at 6pm during spring break" and "Good Friday" are not the coming Friday. */
function hasQualifiedDay(text, { start, end }) {
  const [firstWord] = text.slice(start).split(/\W/);
  return (
    DATE_QUALIFIER.test(text.slice(end)) || NAMED_WEEKDAY.test(text.slice(0, start) + firstWord)
  );
}

/** `parts` are those of the `selected` phrases, which are some of all the `phrases` in `text`. */
export function hasUnresolvedContext({ text, request, phrases, selected, parts }) {
  if ('durationMinutes' in parts) {
    // "When she finishes, remind me in 30 minutes" does not count from now.
    return [text.slice(0, request.start), text.slice(selected.at(-1).end).trim()].some((context) =>
      START_EVENT.test(context),
    );
  }
  if (hasDay(parts)) {
    return selected.some((phrase) => hasQualifiedDay(text, phrase));
  }
  return hasClock(parts) && hasUnresolvedDay({ text, request, phrases, selected });
}
