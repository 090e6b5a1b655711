import { findMentions } from './time/mentions.js';
import { hasClock, hasDay, isComplete, mergeParts } from './time/timeParts.js';

const REQUEST_PATTERN =
  /\b(?:(?:remind|remid|remnd|ping|nudge|alert|notify|text|buzz|wake) (?:me|us)(?: up)?|(?:(?:set|add|create|make|schedule|put|need|want|like|get|have|send|give)(?: me| us)?(?: up| in)? (?:an? |another )?)(?:reminder|alarm|alert)|(?:don'?t|do not) let (?:me|us) forget|^remind(?:er)?)\b/i;
const RECALL_PATTERN =
  /^[\s,]*(?:again,? )?(?:how|what|why|which|who|where|whether|when(?:'s| is| does| do| are)\b|when .*\?$)/i;
const NEGATION_PATTERN =
  /\b(?:don'?t|do not|never|stop|no need to|did (?:you|i)|didn'?t(?: you)?|how (?:do|can) i) $/i;

const FILLER =
  '[\\s,.:;@()~-]|\\b(?:at|on|the|of|in|around|about|approx|by|for|please|pls|plz|again|sharp|early|late|later|this|exactly|can|could|would|will|you|u)\\b|ish\\b';
const CORRECTION = '\\b(?:or|and|no|not|wait|actually|sorry|i mean|make (?:it|that)|instead)\\b';
const ONLY_FILLER = new RegExp(`^(?:${FILLER})*$`, 'i');
const ONLY_CONNECTORS = new RegExp(`^(?:(?!for|(?<!at )about)(?:${FILLER})|${CORRECTION})*$`, 'i');
const AFTER_CORRECTION =
  /\b(?:or|and again|and also|actually|sorry|i mean|make (?:it|that)|no wait|scratch that|no|oops|rather)(?:,| at| on)* $/i;

// A time in these positions describes the task: "the 7am court", "pack for Saturday".
const AFTER_MODIFIER =
  /\b(?:for|about|before|after|by|until|till|from|since|than|to|the|an?|her|his|my|our|their|\w+'s)(?: the| this)? $/i;
const SUBORDINATE_CLAUSE =
  /\b(?:that|because|since|so|when|before|after|has|was|left|lost|said|due|(?:close|start|open|end|begin|leave|land|play)s)\b|\b(?:is|are|it's)(?: at| on)? $/i;
const SCHEDULING_VERB =
  /\b(?:book|reserve|(?:re)?schedule|cancel|move|confirm|arrange|ask|tell)\b/i;
const UNRESOLVED_DAY =
  /\b(?:\w*day|eve|christmas|xmas|easter|thanksgiving|halloween|year'?s?|week|month|\d+(?:st|nd|rd|th))\W*$|\b(?:when|once|day of)\b/i;
const TASK_MARKER = /\b(?:to|about|that|re|of|for|i|we)\b|[:,.!?-]|$/i;

const normalizeText = (text) =>
  text.replace(/[‘’]/g, "'").replace(/[–—]/g, '-').replace(/\s+/g, ' ').trim();

/** Joins adjacent mentions, such as "Friday", "evening" and "7", into phrases. */
function findPhrases(text) {
  const phrases = [];
  for (const mention of findMentions(text)) {
    const previous = phrases.at(-1);
    if (previous && ONLY_CONNECTORS.test(text.slice(previous.end, mention.start))) {
      previous.end = mention.end;
      previous.parts = mergeParts([previous.parts, mention.parts]);
    } else {
      phrases.push({ ...mention });
    }
  }
  return phrases;
}

function isBesideRequest(phrase, request, text) {
  if (phrase.start >= request.end) {
    return ONLY_FILLER.test(text.slice(request.end, phrase.start));
  }
  const sentenceStart = text
    .slice(0, phrase.start)
    .split(/[.!?,] |\b(?:hey|hi|ok|and|also)\b/i)
    .at(-1);
  const gap = text.slice(phrase.end, request.start);
  return ONLY_FILLER.test(sentenceStart) && ONLY_FILLER.test(gap);
}

function isDescriptive(phrase, request, text) {
  const before = text.slice(request.end, phrase.start);
  // In "set a reminder to restring for Friday at 6pm", "for" belongs to "reminder".
  const isReminderFor =
    /reminder$/i.test(request.pattern) &&
    / for $/i.test(before) &&
    isComplete(phrase.parts) &&
    !SCHEDULING_VERB.test(before);
  return (
    (AFTER_MODIFIER.test(before) && !isReminderFor) ||
    SUBORDINATE_CLAUSE.test(before) ||
    text.startsWith("'s", phrase.end) ||
    (phrase.parts.period !== undefined &&
      !hasDay(phrase.parts) &&
      !hasClock(phrase.parts) &&
      !/in the $/i.test(before))
  );
}

/** Returns the phrases that say when to remind, or null when that is unclear. */
function selectPhrases(phrases, request, text) {
  const leading = phrases.filter((phrase) => isBesideRequest(phrase, request, text));
  const others = phrases.filter((phrase) => !leading.includes(phrase));
  if (others.some(({ start }) => AFTER_CORRECTION.test(text.slice(0, start)))) {
    return null;
  }
  const leadingParts = mergeParts(leading.map(({ parts }) => parts));
  if (isComplete(leadingParts)) {
    return leading;
  }
  const preceding = others.filter(({ start }) => start < request.start);
  const trailing = others.filter(
    (phrase) => !preceding.includes(phrase) && !isDescriptive(phrase, request, text),
  );
  const selected = [...leading, ...trailing];
  const parts = mergeParts(selected.map((phrase) => phrase.parts));
  // "She plays Saturday, remind me at 7am" and "remind me at 5pm to book a court on Saturday".
  const hasContextDay =
    !hasDay(parts) &&
    preceding.some((phrase) => hasDay(phrase.parts) && phrase.parts.dayOffset !== 0);
  const isTrailingTimeUnclear =
    leading.length > 0 &&
    trailing.length > 0 &&
    (SCHEDULING_VERB.test(text) || !ONLY_FILLER.test(text.slice(trailing.at(-1).end)));
  return (hasContextDay && !isComplete(parts)) || isTrailingTimeUnclear ? null : selected;
}

function removeRanges(text, ranges) {
  const sorted = [...ranges].sort((first, second) => second.start - first.start);
  return sorted.reduce((result, { start, end }) => {
    const before = result
      .slice(0, start)
      .replace(/(?:\b(?:at|on|for|by|around|in the) |@ ?)+$/i, '');
    return `${before} ${result.slice(end)}`;
  }, text);
}

/** Detects a day that no rule understood: "at 7am on match day", "Boxng Day at 5pm". */
function hasUnresolvedDay({ text, request, phrases, selected }) {
  const remainder = removeRanges(
    text,
    phrases.filter(({ start }) => start >= request.end),
  ).slice(request.end);
  const lead = remainder.slice(0, remainder.search(TASK_MARKER));
  const hasTaskMarker = /\b(?:to|about|that)\b/i.test(remainder);
  const isAfterUnknownDay = selected.some(({ start }) =>
    /(?<!put|work|try|turn|check) on (?:\S+ ){1,2}(?:at |@ ?)?$/i.test(text.slice(0, start)),
  );
  return (
    UNRESOLVED_DAY.test(remainder) ||
    isAfterUnknownDay ||
    (hasTaskMarker && !ONLY_FILLER.test(lead))
  );
}

function buildTitle(text, request, selected) {
  const [before, after] = removeRanges(text, selected).split(request.pattern);
  const cleanText = (fragment = '') =>
    fragment
      .replace(/\s+/g, ' ')
      .replace(/^(?:[\s,.:;-]|(?:please|pls|hey|hi|sharp|ish|to|that|about|of|for|re)\b)+/i, '')
      .replace(
        /(?:[\s,.:;!?-]|\b(?:please|pls|thanks|thank you|thx|(?:can|could|would|will) you))+$/i,
        '',
      );
  const title = cleanText(after) || cleanText(before);
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** True for "remind me to…"; false for "remind me how a tiebreak works" and "don't remind me". */
export function isReminderRequest(message) {
  const text = normalizeText(message);
  const match = REQUEST_PATTERN.exec(text);
  return (
    match !== null &&
    !NEGATION_PATTERN.test(text.slice(0, match.index)) &&
    !RECALL_PATTERN.test(text.slice(match.index + match[0].length))
  );
}

/**
 * Splits a request, or the answer to a follow-up question, into its time and its task.
 *
 * @returns {{parts: import('./time/timeParts.js').TimeParts, title: string}}
 */
export function parseReminderRequest(message) {
  const text = normalizeText(message);
  const match = REQUEST_PATTERN.exec(text);
  const request = match
    ? { start: match.index, end: match.index + match[0].length, pattern: match[0] }
    : { start: 0, end: 0 };
  const phrases = findPhrases(text);
  const selected = selectPhrases(phrases, request, text);
  if (!selected) {
    return { parts: { isAmbiguous: true }, title: buildTitle(text, request, []) };
  }
  const parts = mergeParts(selected.map((phrase) => phrase.parts));
  const isDayMissed =
    hasClock(parts) && !hasDay(parts) && hasUnresolvedDay({ text, request, phrases, selected });
  return {
    parts: isDayMissed ? { isAmbiguous: true } : parts,
    title: buildTitle(text, request, selected),
  };
}
