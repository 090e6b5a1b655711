import { findMentions } from './mentions.js';
import { FILLER, ONLY_FILLER } from './textRanges.js';
import { hasClock, hasDay, isComplete, mergeParts } from './timeParts.js';
import { hasUnresolvedContext } from './unresolvedContext.js';

const CORRECTION = '\\b(?:or|and|no|not|wait|actually|sorry|i mean|make (?:it|that)|instead)\\b';
const ONLY_CONNECTORS = new RegExp(`^(?:(?!for|(?<!at )about)(?:${FILLER})|${CORRECTION})*$`, 'i');
const AFTER_CORRECTION =
  /\b(?:or|and again|and also|actually|sorry|i mean|make (?:it|that)|change (?:it|that) to|no wait|scratch that|no|oops|rather)(?:,| at| on)* $|\*$/i;
const AFTER_AND = /\b(?:and|then)(?: at| on)? $/i;

// A time in these positions describes the task: "the 7am court", "pack for Saturday".
const AFTER_MODIFIER =
  /\b(?:for|about|before|after|by|until|till|from|since|than|to|deadline:?|make|move|the|an?|her|his|my|our|their|\w+'s)(?: the| this)? $/i;
const SUBORDINATE_CLAUSE =
  /\b(?:that|because|since|so|when|before|after|has|was|(?<!(?:the|her|his) )(?:left|lost)|said|due|(?:close|start|open|end|begin|leave|land|play)s)\b|\b(?:is|are|it's)(?: at| on)? $/i;
const SCHEDULING_VERB =
  /\b(?:book|reserve|(?:re)?schedule|cancel|move|confirm|arrange|ask|tell)\b/i;
const BEFORE_PREPOSITION = /^,? (?:to|about|for|with|from|re|and|or|if)\b/i;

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
    const gap = text.slice(request.end, phrase.start);
    // In "remind me about the 10am lesson", the time is the lesson's.
    return ONLY_FILLER.test(gap) && !/\babout the $/i.test(gap);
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

/** A correction, or a second request: "…to pack and at 8pm to charge the phone". */
function isSecondTime({ start, parts }, text) {
  const before = text.slice(0, start);
  return AFTER_CORRECTION.test(before) || (hasClock(parts) && AFTER_AND.test(before));
}

/** Returns the phrases that say when to remind, or null when that is unclear. */
function selectPhrases(phrases, request, text) {
  const leading = phrases.filter((phrase) => isBesideRequest(phrase, request, text));
  const others = phrases.filter((phrase) => !leading.includes(phrase));
  if (others.some((phrase) => isSecondTime(phrase, text))) {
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
  // In "print Saturday schedule at 7pm", the first phrase may describe the noun after it.
  const hasAdjective = trailing
    .slice(0, -1)
    .some(({ end }) => !BEFORE_PREPOSITION.test(text.slice(end)));
  const isUnclear = (hasContextDay && !isComplete(parts)) || isTrailingTimeUnclear || hasAdjective;
  return isUnclear ? null : selected;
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
  const isUnclear = hasUnresolvedContext({ text, request, phrases, selected, parts });
  return { parts: isUnclear ? { isAmbiguous: true } : parts, ranges: selected };
}
