import { findMentions } from './mentions.js';
import { hasClock, hasDay, isComplete, mergeParts } from './timeParts.js';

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
    /reminder$/i.test(request.text) &&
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

/** Removes each range of `text` together with the preposition before it. */
export function removeRanges(text, ranges) {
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

/**
 * Returns the `parts` that say when to remind, and the `ranges` of `text` that hold them.
 *
 * @param {{start: number, end: number, text?: string}} request The words that ask for a reminder.
 */
export function findRequestedTime(text, request) {
  const phrases = findPhrases(text);
  const selected = selectPhrases(phrases, request, text);
  if (!selected) {
    return { parts: { isAmbiguous: true }, ranges: [] };
  }
  const parts = mergeParts(selected.map((phrase) => phrase.parts));
  const isDayMissed =
    hasClock(parts) && !hasDay(parts) && hasUnresolvedDay({ text, request, phrases, selected });
  return { parts: isDayMissed ? { isAmbiguous: true } : parts, ranges: selected };
}
