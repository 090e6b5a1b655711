import {
  COUNT,
  HOUR,
  MINUTE_WORD,
  MONTH,
  parseNumber,
  TOMORROW,
  TONIGHT,
  WEEKDAY,
} from './vocabulary.js';

const MERIDIEM = '([ap])\\.? ?m\\b\\.?';
const OPTIONAL_MERIDIEM = `(?: ?${MERIDIEM})?`;
const AFTER_AT = '(?<=(?:\\bat|@|\\baround) ?)';
const BEFORE_AT = '(?=,? (?:at|around) )';
const DAY_WORD = `(?:${WEEKDAY}|${TOMORROW}|${TONIGHT}|today|morning|afternoon|evening|night)`;
const NOT_QUANTITY = '(?![-/%]|[.,]\\d| ?(?:lbs?|pounds|kg|kilos?|mph|percent|stars?|dollars)\\b)';
// The space in "6 30pm" separates the minutes; that in "court 3 10am" or "Jan 20 10am" does not.
const MINUTE_SEPARATOR = `(?:[:.;]?|(?<!(?:\\b${MONTH}|court|level|gate|room|[#/-]) ?\\d+) )`;
const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?|m)';
const DURATION = [
  '(?:a )?half(?: an?)?[ -]hour|1/2 (?:an )?(?:hour|hr)',
  '(?:a |three )?quarters? (?:of an )?hour',
  `${COUNT} and a half ${HOURS}`,
  `${COUNT} ?${HOURS}(?: and a (?:half|quarter)|(?:,| and| &)? ?${COUNT} ?${MINUTES}| ?[0-5]\\d\\b(?= to |$))?`,
  `${COUNT} ?${MINUTES}`,
].join('|');

function parseDuration(text) {
  if (/^(?:a |three )?quarter/i.test(text)) {
    return { durationMinutes: /three/i.test(text) ? 45 : 15 };
  }
  if (/^(?:a )?half|^1\/2/i.test(text)) {
    return { durationMinutes: 30 };
  }
  const counts = text
    .replace(/ and a (half|quarter)/i, (_match, fraction) => ` ${parseNumber(fraction)}`)
    .match(new RegExp(COUNT, 'gi'));
  const [first, second = 0] = counts.map((count) => parseNumber(count));
  const hasHours = new RegExp(`[\\d ]${HOURS}(?![a-z])`, 'i').test(text);
  return { durationMinutes: hasHours ? first * 60 + second : first };
}

function buildClock(hourText, minuteText, meridiem) {
  const hour = parseNumber(hourText);
  return {
    hour,
    minute: parseNumber(minuteText),
    ...(meridiem && { meridiem: meridiem.toLowerCase() }),
    ...((hour > 12 || hourText.startsWith('0')) && { is24Hour: true }),
  };
}

const build24HourClock = (hour, minute) => ({ ...buildClock(hour, minute), is24Hour: true });

function buildRelativeClock(minutes, direction, hour, meridiem) {
  const sign = /past|after/i.test(direction) ? 1 : -1;
  const clock = /noon|midday/i.test(hour)
    ? buildClock('12', '0', 'p')
    : buildClock(hour, '0', meridiem);
  return { ...clock, minuteOffset: sign * parseNumber(minutes) };
}

/** The same format as `DAY_RULES`. */
export const CLOCK_RULES = [
  [
    `(?:in|after) (?:about |around |exactly |like |another |~)?(${DURATION})(?:'? time| from now)?`,
    parseDuration,
  ],
  [`(${DURATION}) from now`, parseDuration],
  ['(?:the )?(?:same|this) time', () => ({ isCurrentTime: true })],
  [
    `(?:a )?(quarter|half|five|ten|twenty(?:[ -]five)?|5|10|2[05])(?: min(?:ute)?s)? (past|after|to|till?) (${HOUR}|noon|midday)${OPTIONAL_MERIDIEM}`,
    buildRelativeClock,
  ],
  [`half (${HOUR})${OPTIONAL_MERIDIEM}`, (hour, meridiem) => buildClock(hour, '30', meridiem)],
  ['(?:12(?::00)? ?)?(?:noon|midday)', () => buildClock('12', '0', 'p')],
  ['(?:12(?::00)? ?)?midnight', () => ({ ...buildClock('12', '0', 'a'), isMidnight: true })],
  [`(?<![$£€])(\\d{1,2})(?:${MINUTE_SEPARATOR}([0-5]\\d))?(?:ish)? ?${MERIDIEM}`, buildClock],
  ['(\\d{1,2})(?::?([0-5]\\d))?([ap])', buildClock],
  [`(${HOUR})[ -](${MINUTE_WORD})${OPTIONAL_MERIDIEM}`, buildClock],
  [`(${HOUR})(?: o'? ?clock)? ${MERIDIEM}`, (hour, meridiem) => buildClock(hour, '0', meridiem)],
  [`(${HOUR}) ?o'? ?clock`, (hour) => buildClock(hour)],
  [`(?:${AFTER_AT}|(?<=${DAY_WORD} ))(\\d{1,2})h([0-5]\\d)?`, build24HourClock],
  ['([01]\\d|2[0-3]):?([0-5]\\d) ?(?:hours|hrs|h)', build24HourClock],
  [`(?:${AFTER_AT}|(?<=${DAY_WORD} ))(0\\d|1[3-9]|2[0-3])([0-5]\\d)`, build24HourClock],
  ['(\\d{1,2}):([0-5]\\d)', buildClock],
  [`(?:${AFTER_AT}|(?<=${DAY_WORD} ))(\\d{1,2})[. ]?([0-5]\\d)${NOT_QUANTITY}`, buildClock],
  [
    `(?<=\\b(?:me|us) (?:on )?(?:${DAY_WORD} )?at )(1[3-9]|2[0-3])(?= to |$)`,
    (hour) => buildClock(hour),
  ],
  // Inside the task, a bare number above 12 is more often a string tension than an hour.
  [`${AFTER_AT}(?!1[3-9]|[2-9]\\d)(${HOUR})\\b${NOT_QUANTITY}`, (hour) => buildClock(hour)],
  [`(?<=${DAY_WORD},? )(${HOUR})(?:ish)?(?= to |$)`, (hour) => buildClock(hour)],
  [
    `(?<=^|(?:me|us|for) )(${HOUR})(?:\\.([0-5]\\d))?(?= (?:${DAY_WORD}|this|in the|at night)\\b|$)`,
    buildClock,
  ],
  ['(morning|afternoon|evening|night)', (period) => ({ period: period.toLowerCase() })],
  [`(?:before (?:school|work)|(?:before|after) breakfast)${BEFORE_AT}`, () => ({ meridiem: 'a' })],
  [
    `(?:after (?:school|work|lunch)|(?:before|after) dinner)${BEFORE_AT}`,
    () => ({ meridiem: 'p' }),
  ],
  [`(?:after|before) (?:practice|training|lunch)${BEFORE_AT}`, () => ({})],
  ['lunch ?time(?=,? (?:at|around) (?:12|1|2)\\b)', () => ({ period: 'afternoon' })],
  ['arvo', () => ({ period: 'afternoon' })],
  [`(?<=(?:${DAY_WORD}|this) )eve`, () => ({ period: 'evening' })],
  [
    `(?<=^|(?:${DAY_WORD}|this|the) )${MERIDIEM}`,
    (meridiem) => ({ meridiem: meridiem.toLowerCase() }),
  ],
];
