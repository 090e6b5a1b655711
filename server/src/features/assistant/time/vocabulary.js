const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');
const TENS = { twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, ninety: 90 };

const WORD_VALUES = {
  ...Object.fromEntries(CARDINALS.map((word, index) => [word, index + 1])),
  ...Object.fromEntries(ORDINALS.map((word, index) => [word, index + 1])),
  ...TENS,
  ...{ a: 1, an: 1, oh: 0, quarter: 15, half: 30, twentieth: 20, thirtieth: 30 },
};

const joinAlternatives = (words) => `(?:${words.join('|')})`;

const UNIT_WORD = joinAlternatives(CARDINALS.slice(0, 9));
const TENS_WORD = `${joinAlternatives(Object.keys(TENS))}(?:[ -]${UNIT_WORD})?`;

// The exported constants are regular expression sources without capturing groups.
export const HOUR = `(?:\\d{1,2}|${joinAlternatives(CARDINALS.slice(0, 12))})`;
export const MINUTE_WORD = `(?:${TENS_WORD}|oh ${UNIT_WORD}|${CARDINALS.slice(9).join('|')})`;
export const COUNT = `(?:\\d+(?:\\.\\d+)?|(?:${TENS_WORD}|${CARDINALS.join('|')}|an?)\\b)`;
export const ORDINAL = joinAlternatives([
  '\\d{1,2}(?:st|nd|rd|th)',
  `(?:twenty[ -]|thirty[ -])?${joinAlternatives(ORDINALS)}`,
  'twentieth|thirtieth',
]);

const MONTHS = (
  'jan(?:uary)? feb(?:r?uary|urary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? ' +
  'sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'
).split(' ');
export const MONTH = joinAlternatives(MONTHS);

const WEEKDAYS = [
  'mon(?:day)?',
  'tue(?:s|sday)?|teusday|tusday',
  'wed(?:s|nesday)?|wedn?e?sday|wend?e?sday',
  'thu(?:rs?|rsday)?|thrusday|thurday',
  'fri(?:day)?|firday|frday',
  'sat(?:[ue]r?day)?',
  'sun(?:day)?',
];
export const WEEKDAY = joinAlternatives(WEEKDAYS);
export const TOMORROW = '(?:tom+[oa]r+ow?|[t2]o?m+o?r+o?w|tomoz|tomo|tmrw?|tmw|tmro|2morrow|2moro)';
export const TONIGHT = '(?:tonight|tonite|2nite|2night)';

export const createPattern = (source) => new RegExp(source, 'gi');

/** Reads digits or number words: `21st`, `1.5`, `forty-five`. An undefined `text` is 0. */
export function parseNumber(text = '0') {
  if (/^\d/.test(text)) {
    return Number.parseFloat(text);
  }
  const words = text.toLowerCase().split(/[ -]/);
  return words.reduce((sum, word) => sum + WORD_VALUES[word], 0);
}

const findPosition = (sources, text) =>
  sources.findIndex((source) => new RegExp(`^(?:${source})$`, 'i').test(text)) + 1;

/** January is 1. */
export const parseMonth = (text) => findPosition(MONTHS, text);

/** Monday is 1. */
export const parseWeekday = (text) => findPosition(WEEKDAYS, text);
