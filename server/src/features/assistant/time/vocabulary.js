const ONES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const VALUE_BY_WORD = {
  ...Object.fromEntries(ONES.map((word, index) => [word, index + 1])),
  ...Object.fromEntries(ORDINALS.map((word, index) => [word, index + 1])),
  ...{ a: 1, an: 1, quarter: 15, half: 30 },
  ...{ fifteen: 15, twenty: 20, thirty: 30, forty: 40, fifty: 50, ninety: 90 },
};
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'mon tue wed thu fri sat sun'.split(' ');

// The exported constants are regular expression sources without capturing groups.
export const HOUR = `(?:\\d{1,2}|${ONES.join('|')})`;
export const MINUTE = '(?:[0-5]\\d|fifteen|(?:twenty|thirty|forty|fifty)(?:[ -]five)?)';
export const COUNT = `(?:\\d+(?:\\.\\d+)?|${ONES.join('|')}|${MINUTE}|ninety|an?)`;
export const ORDINAL = `(?:\\d{1,2}(?:st|nd|rd|th)|(?:twenty[ -]|thirty[ -])?(?:${ORDINALS.join('|')}))`;
export const MONTH =
  '(?:(?:jan|febr?)uary|march|april|june|july|august|(?:sept|nov|dec)ember|october|sept|' +
  `${MONTHS.join('|')})`;
export const WEEKDAY = `(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tues|weds|thurs?|${WEEKDAYS.join('|')})`;
export const TOMORROW = '(?:tom+or+ow|tomo|tmrw?|tmw|tmro|2moro)';

/** Reads digits or number words: `21st`, `1.5`, `forty-five`. An undefined `text` is 0. */
export function parseNumber(text = '0') {
  return /^\d/.test(text)
    ? Number.parseFloat(text)
    : text.split(/[ -]/).reduce((sum, word) => sum + VALUE_BY_WORD[word], 0);
}

/** January is 1. */
export const parseMonth = (text) => MONTHS.indexOf(text.slice(0, 3)) + 1;

/** Monday is 1. */
export const parseWeekday = (text) => WEEKDAYS.indexOf(text.slice(0, 3)) + 1;
