// Detects words around the selected phrases that change their meaning and that no rule understood.
import { ONLY_FILLER, removeRanges } from './textRanges.js';
import { hasClock, hasDay } from './timeParts.js';
import { MONTH } from './vocabulary.js';

const TASK_MARKER = /\b(?:to|about|that|re|of|for|i|we)\b|[:,.!?-]|$/i;
const UNRESOLVED_DAY =
  /\b(?:\w*day|eve|christmas|xmas|easter|thanksgiving|halloween|year'?s?|week|month|\d+(?:st|nd|rd|th))\W*$|\b(?:when|once|(?:day|eve|morning|night) (?:of|we|she|he|i))\b/i;
const BEFORE_UNRESOLVED_DAY = new RegExp(
  [
    '(?<!put|work|try|turn|check) on (?:\\S+ ){1,2}',
    `\\b${MONTH}[a-z]* \\d{1,2} `,
    '\\b\\d{1,2}[.-]\\d{1,2}\\.? ',
  ]
    .map((source) => `${source}(?:at |@ ?)?$`)
    .join('|'),
  'i',
);
const DAY_QUALIFIER = /^,? (?:after|before|over|on|following|next|nxt|this|the)\b/i;
const DATE_QUALIFIER =
  /^,? (?:during\b|of the (?:\w+ )?week|the week|(?:in )?20\d\d\b)|\bnot (?:this|that) one\b/i;
const START_EVENT = /(?:^|[.!?,] )(?:when|once|after|as soon as)\b/i;

/** "at 7am on match day", "Boxng Day at 5pm", "at 5pm after the semifinal". */
function hasUnresolvedDay({ text, request, phrases, selected }) {
  const remainder = removeRanges(
    text,
    phrases.filter(({ start }) => start >= request.end),
  ).slice(request.end);
  const lead = remainder.slice(0, remainder.search(TASK_MARKER));
  const hasTaskMarker = /\b(?:to|about|that)\b/i.test(remainder);
  const hasAdjacentDay = selected.some(
    ({ start, end }) =>
      BEFORE_UNRESOLVED_DAY.test(text.slice(0, start)) || DAY_QUALIFIER.test(text.slice(end)),
  );
  return (
    UNRESOLVED_DAY.test(remainder) || hasAdjacentDay || (hasTaskMarker && !ONLY_FILLER.test(lead))
  );
}

/** `parts` are those of the `selected` phrases, which are some of all the `phrases` in `text`. */
export function hasUnresolvedContext({ text, request, phrases, selected, parts }) {
  if ('durationMinutes' in parts) {
    // "When she finishes, remind me in 30 minutes" does not count from now.
    return START_EVENT.test(text.slice(0, request.start));
  }
  if (hasDay(parts)) {
    // "Friday at 6pm during spring break" is not the coming Friday.
    return selected.some(({ end }) => DATE_QUALIFIER.test(text.slice(end)));
  }
  return hasClock(parts) && hasUnresolvedDay({ text, request, phrases, selected });
}
