import {
  COUNT,
  MONTH,
  ORDINAL,
  parseMonth,
  parseNumber,
  parseWeekday,
  TOMORROW,
  TONIGHT,
  WEEKDAY,
} from './vocabulary.js';

const DAY = `(${ORDINAL}|\\d{1,2})\\b(?![:.]\\d| ?[ap]\\.?m\\b)`;
const YEAR = '(?:,? (20[2-9]\\d)\\b)?';
const DAY_SPAN = `(${COUNT}) ?(day|week|wk|fortnight)s?`;
const DAYS_PER_UNIT = { day: 1, week: 7, wk: 7, fortnight: 14 };
const PERIOD = 'morning|afternoon|arvo|evening|night';

// "Sat", "sun" and "the 2nd" are days only before these: compare "sun hat" and "the 2nd serve".
const BEFORE_TIME = `(?=\\.?(?: ?[,@!?]| ?$| \\d| (?:at|to|around|about|in|of|the|next|this|noon|remind|${PERIOD}|${MONTH})\\b))`;

const countDays = (count, unit) => parseNumber(count) * DAYS_PER_UNIT[unit.toLowerCase()];

function buildDate(month, day, year) {
  return { month, day, ...(year && { year: 2000 + (Number(year) % 100) }) };
}

// The phone's zone does not tell whether 3/4 is March 4 or April 3, since families travel.
function parseNumericDate(firstText, secondText, year) {
  const [first, second] = [Number(firstText), Number(secondText)];
  if (first !== second && first <= 12 && second <= 12) {
    return { isAmbiguous: true };
  }
  return buildDate(Math.min(first, second), Math.max(first, second), year);
}

/** "The night before June 4": the one time relative to another that has a single reading. */
export const DAY_BEFORE_RULE = [
  `the (?:day|(evening|night)) before(?= (?:${MONTH} \\d|(?:the )?\\d{1,2}(?:st|nd|rd|th)?(?: of)? ${MONTH}\\b))`,
  (period) => ({ extraDays: -1, ...(period && { period: period.toLowerCase() }) }),
];

/** Each rule is a pattern and a function from its groups to time parts. Earlier rules win. */
export const DAY_RULES = [
  ['(20\\d\\d)-(\\d\\d)-(\\d\\d)', (year, month, day) => buildDate(+month, +day, year)],
  ['(\\d{1,2})[./-](\\d{1,2})[./-](20\\d\\d|\\d\\d)', parseNumericDate],
  // The lookbehind skips grip sizes such as 4 3/8.
  ['(?<!\\b4 )(\\d{1,2})/(\\d{1,2})', parseNumericDate],
  ['(?<=\\bon )(\\d{1,2})[.-](\\d{1,2})\\.?(?= at )', parseNumericDate],
  [
    `(?<!\\b(?:we|i|he|she|they|you) )(${MONTH})\\.? ?(?:the )?${DAY}${YEAR}`,
    (month, day, year) => buildDate(parseMonth(month), parseNumber(day), year),
  ],
  [
    `(?<![:.]|level )(?:the )?${DAY} ?(?:of )?(${MONTH})\\b${YEAR}`,
    (day, month, year) => buildDate(parseMonth(month), parseNumber(day), year),
  ],
  [
    `(?:the |(?<=(?:${WEEKDAY}|day|on) ))(${ORDINAL})${BEFORE_TIME}`,
    (day) => ({ day: parseNumber(day) }),
  ],
  [`(?:the )?day after ${TOMORROW}`, () => ({ dayOffset: 2 })],
  [
    `(?:in ${DAY_SPAN}(?:'? time)?(?: from (?:now|today))?|${DAY_SPAN} from now)`,
    (count, unit, otherCount, otherUnit) => ({
      dayOffset: countDays(count ?? otherCount, unit ?? otherUnit),
    }),
  ],
  [
    `(${COUNT}) (week|fortnight)s?(?: from| on)?(?= (?:this )?(?:today|${TOMORROW}|${WEEKDAY})\\b)`,
    (count, unit) => ({ extraDays: countDays(count, unit) }),
  ],
  [
    `(${COUNT}) days? from(?= (?:today|${TOMORROW})\\b)`,
    (count) => ({ extraDays: parseNumber(count) }),
  ],
  [`(?<=(?:${WEEKDAY}|${TOMORROW}|today) )week`, () => ({ extraDays: 7 })],
  ['ne?xt (?:week|wk)', () => ({ isNextWeek: true })],
  ['next month', () => ({ isNextMonth: true })],
  ['this week', () => ({ qualifier: 'this' })],
  [TOMORROW, () => ({ dayOffset: 1 })],
  ['(?:later )?(?:today|2day|tdy)', () => ({ dayOffset: 0 })],
  [`(?:later )?${TONIGHT}`, () => ({ dayOffset: 0, period: 'night' })],
  [`(?:later )?this(?= (?:${PERIOD}|eve|am|pm)\\b)`, () => ({ dayOffset: 0 })],
  [
    `(?:(?:this )?(?:up)?coming |(this|next|nxt) )(${WEEKDAY})`,
    (qualifier, weekday) => ({
      weekday: parseWeekday(weekday),
      qualifier: /^n/i.test(qualifier ?? '') ? 'next' : 'this',
    }),
  ],
  [
    `(?<!(?:the|her|his|some) )(sat|sun)${BEFORE_TIME}`,
    (weekday) => ({ weekday: parseWeekday(weekday) }),
  ],
  [`(?!(?:sat|sun)\\b)(${WEEKDAY})`, (weekday) => ({ weekday: parseWeekday(weekday) })],
];
