import { findZoneByName, ZONE_NAME_SOURCE } from '../../../domain/zoneNames.js';
import { CLOCK_RULES } from './clockRules.js';
import { DAY_BEFORE_RULE, DAY_RULES } from './dayRules.js';
import { COUNT, createPattern, HOUR, MONTH, TOMORROW, WEEKDAY } from './vocabulary.js';

const UNIT = '(?:minute|min|hour|hr|day|night|morning|evening|week|weekend|month|year)';
const AFTER_TIME = `(?<=(?:\\d|[\\d ][ap]\\.?m\\.?|noon|midnight|clock|day|${TOMORROW})[ (]{0,2})`;

const markAmbiguous = () => ({ isAmbiguous: true });

const markZoneAmbiguous = (name) => (findZoneByName(name) ? markAmbiguous() : null);

function buildZone(name) {
  const zone = findZoneByName(name);
  return zone ? { zone } : markAmbiguous();
}

// Past, repeating, approximate and event-relative times. They are matched first, so that no other
// rule reads a part of one, such as "Friday" in "last Friday".
const AMBIGUOUS_RULES = [
  `yesterday|(?:last|final|past|previous|following|but|except) (?:${WEEKDAY}|${UNIT})|${UNIT}s? ago`,
  `(?:every|each) ?(?:other )?(?:${COUNT} )?(?:${WEEKDAY}|${UNIT}|weekday)s?`,
  'next (?:day|morning|evening|night)',
  `(?<!in )the (?:day|morning|afternoon|evening|night) (?:we|she|he|they|i|of(?! (?:the )?(?:\\d|${MONTH}\\b|${WEEKDAY}\\b)))`,
  'daily|nightly|weekly|monthly|weekdays|(?:mon|tues|wednes|thurs|fri|satur|sun)days',
  `(?:${COUNT} ?|the )?(?:${UNIT}s?|${WEEKDAY}) (?:before(?:hand)?|prior|earlier|early|ahead|later|after(?! ${TOMORROW}))`,
  `(?:first|second|third|fourth|1st|2nd|3rd|4th) ${WEEKDAY}`,
  `(?:between ${HOUR}(?::\\d\\d)? and|(?<![\\d/-])${HOUR}(?::\\d\\d)? ?(?:or|-)|(?<![\\d:.])(?:\\d|1[0-2]) to) ?${HOUR}(?::\\d\\d)? ?[ap]m`,
  `${HOUR} or ${HOUR}|${UNIT}s? or (?:so|${HOUR})`,
  `(?:hour|hr)s? and (?:a bit|(?!a )${COUNT}(?= to |$))`,
  `in (?:a )?(?:few|couple|several|bit|while)|in ${COUNT} (?:months?|years?)|next year`,
  `${UNIT}s? and a half(?<=(?:day|week)s? and a half)|(?:gmt|utc) ?[+-] ?\\d+`,
].map((source) => [source, markAmbiguous]);

const ZONE_RULES = [
  // "5pm in New York" may name a zone or a place.
  [`${AFTER_TIME}in ([a-z]+(?: (?:york|angeles))?)`, markZoneAmbiguous],
  ['(?:my|our|local) time', () => ({})],
  [`(${ZONE_NAME_SOURCE})(?: standard| daylight)? time`, buildZone],
  [`${AFTER_TIME}(${ZONE_NAME_SOURCE})`, buildZone],
  [`${AFTER_TIME}(?:ist|msk|a[sd]t)`, markAmbiguous],
  [`${AFTER_TIME}([a-z]+)(?=\\)? to )`, markZoneAmbiguous],
  [
    `${AFTER_TIME}(?!(?:to|about|that|the|it|its|is|in|on|for) )([a-z]+(?: [a-z]+)?) time`,
    buildZone,
  ],
];

// Words about dates that no earlier rule accounted for.
const UNRESOLVED_RULES = [
  [`(?:in|of) ${MONTH}|(?:next|this|mid|early|late)[ -]${MONTH}|next weekend`, markAmbiguous],
  ['(?:this |the )?weekend', () => ({ isWeekend: true })],
];

const RULES = [
  DAY_BEFORE_RULE,
  ...AMBIGUOUS_RULES,
  ...DAY_RULES,
  ...CLOCK_RULES,
  ...ZONE_RULES,
  ...UNRESOLVED_RULES,
].map(([source, parse]) => ({
  pattern: createPattern(
    `(?:(?<![a-z\\d])|(?<=\\d)(?=gmt|utc))(?:${source})(?:(?![a-z\\d])|(?=gmt|utc))`,
  ),
  parse,
}));

/** Returns the non-overlapping `{ start, end, parts }` mentions of time in `text`, in order. */
export function findMentions(text) {
  const mentions = [];
  for (const { pattern, parse } of RULES) {
    for (const match of text.matchAll(pattern)) {
      const start = match.index;
      const end = start + match[0].length;
      const isFree = mentions.every((other) => end <= other.start || start >= other.end);
      const parts = isFree && parse(...match.slice(1));
      if (parts) {
        mentions.push({ start, end, parts });
      }
    }
  }
  return mentions.sort((first, second) => first.start - second.start);
}
