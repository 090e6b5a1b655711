import {
  findZoneByName,
  findZoneByOffset,
  UTC_OFFSET_SOURCE,
  ZONE_NAME_SOURCE,
} from '../../../domain/zoneNames.js';
import {
  COUNT,
  HOUR,
  MINUTE,
  MONTH,
  ORDINAL,
  parseMonth,
  parseNumber,
  parseWeekday,
  TOMORROW,
  WEEKDAY,
} from './vocabulary.js';

const AT = '(?:at (?:about |around )?|around |@ ?)';
const MERIDIEM = '(?: ?([ap])\\.?m\\.?|([ap]))';
const DAY = `(${ORDINAL}|\\d{1,2})(?![:.]\\d| ?[ap]\\.?m\\b)`;
const YEAR = '(?:,? (20[2-9]\\d))?';
const FRACTION = '(?: and a (half|quarter))?';
const HOURS = `(${COUNT})${FRACTION} ?(?:hours?|hrs?|h)${FRACTION}`;
const MINUTES = `(${COUNT}) ?(?:minutes?|mins?|m)`;
const DURATION = `(?:(?:a )?(half) (?:an )?hour|${HOURS}(?:(?:,| and)? ?${MINUTES})?|${MINUTES})`;
const BEFORE_DAY_OR_TASK = `(?=$| (?:to|on|in the|this|today|tonight|${TOMORROW}|${WEEKDAY})\\b)`;
const NO_OFFSET = '(?! ?[+−–-] ?\\d)';
// "GMT - 2" may be an offset or the start of a remark.
const NO_SPACED_DASH = '(?!\\w+ [−–-] )';

function buildClock(hourText, minuteText, longMeridiem, shortMeridiem) {
  const hour = parseNumber(hourText);
  const meridiem = longMeridiem ?? shortMeridiem;
  const is24Hour = hour > 12 || hourText.startsWith('0');
  return { hour, minute: parseNumber(minuteText), is24Hour, ...(meridiem && { meridiem }) };
}

function buildDate(month, day, year) {
  return { month, day: parseNumber(day), ...(year && { year: 2000 + (Number(year) % 100) }) };
}

// The phone's zone does not tell whether 3/4 is March 4 or April 3, since families travel.
function buildNumericDate(first, second, year) {
  const [month, day] = Number(first) > 12 ? [second, first] : [first, second];
  const isOrderUnknown = Number(day) <= 12 && Number(day) !== Number(month);
  return { ...buildDate(Number(month), day, year), ...(isOrderUnknown && { isOrderUnknown }) };
}

function buildDuration(halfHour, hours, ...otherMinutes) {
  const minutes = [halfHour, ...otherMinutes].reduce((sum, text) => sum + parseNumber(text), 0);
  return { durationMinutes: parseNumber(hours) * 60 + minutes };
}

function buildZone(name) {
  const zone = findZoneByName(name);
  return zone && { zone };
}

function buildOffsetZone(...groups) {
  const zone = findZoneByOffset(...groups);
  return zone && { zone };
}

/**
 * The ways to write a part of a time. Each form is a pattern for lowercase text, and a function
 * from the pattern's groups to `TimeParts`. Their order does not matter: the longest match wins.
 */
export const FORMS = {
  today: ['(?:later )?today', () => ({ dayOffset: 0 })],
  yesterday: ['yesterday', () => ({ dayOffset: -1 })],
  tonight: ['(?:later )?(?:tonight|tonite)', () => ({ dayOffset: 0, period: 'night' })],
  tomorrow: [`((?:the )?day after )?${TOMORROW}`, (dayAfter) => ({ dayOffset: dayAfter ? 2 : 1 })],
  weekday: [
    `(?:(this|next) )?(?:coming )?(${WEEKDAY})`,
    (qualifier, name) => ({ weekday: parseWeekday(name), ...(qualifier && { qualifier }) }),
  ],
  week: [
    '(this|next) week',
    (name) => (name === 'next' ? { isNextWeek: true } : { qualifier: name }),
  ],
  inDays: [
    `in (${COUNT}) (?:days?|(weeks?))(?:'? time)?`,
    (count, weeks) => ({ dayOffset: parseNumber(count) * (weeks ? 7 : 1) }),
  ],
  daysFrom: [
    `(?:in )?(${COUNT}) (?:days?|(weeks?)) from( now)?`,
    (count, weeks, now) => ({
      [now ? 'dayOffset' : 'extraDays']: parseNumber(count) * (weeks ? 7 : 1),
    }),
  ],
  monthAndDay: [
    `(${MONTH})\\.? ?(?:the )?${DAY}${YEAR}`,
    (month, day, year) => buildDate(parseMonth(month), day, year),
  ],
  dayAndMonth: [
    `(?:the )?${DAY}(?: of |[ -])?(${MONTH})${YEAR}`,
    (day, month, year) => buildDate(parseMonth(month), day, year),
  ],
  dayOfMonth: ['(?:the )?(\\d{1,2})(?:st|nd|rd|th)', (day) => ({ day: Number(day) })],
  isoDate: [
    '(20\\d\\d)-(\\d\\d)-(\\d\\d)',
    (year, month, day) => buildDate(Number(month), day, year),
  ],
  numericDate: ['(\\d{1,2})[./-](\\d{1,2})[./-]((?:20)?\\d\\d)', buildNumericDate],
  numericDateWithoutYear: ['(\\d{1,2})/(\\d{1,2})', buildNumericDate],

  clockAfterAt: [`${AT}(${HOUR})(?:[:. -]?(${MINUTE}))?(?: o'?clock|ish)?${MERIDIEM}?`, buildClock],
  clockAtStart: [
    `^(?:for )?(${HOUR})(?:[:. ]?(${MINUTE}))?(?:${MERIDIEM}|${BEFORE_DAY_OR_TASK})`,
    buildClock,
  ],
  clockWithMeridiem: [`(${HOUR})(?:[:.]?([0-5]\\d)(?::00)?)?${MERIDIEM}`, buildClock],
  clockWithColon: ['(\\d{1,2})[:h]([0-5]\\d)(?::00)?', buildClock],
  clockPastOrTo: [
    `${AT}?(?:a )?(half|quarter|twenty|ten|five|\\d+(?= min| past))(?: minutes| mins)? (past|to) (${HOUR})${MERIDIEM}?`,
    (minutes, direction, hour, ...meridiems) => ({
      ...buildClock(hour, '0', ...meridiems),
      minuteOffset: parseNumber(minutes) * (direction === 'past' ? 1 : -1),
    }),
  ],
  noon: [`${AT}?(?:12(?::00)? ?)?(?:noon|midday)`, () => buildClock('12', '0', 'p')],
  midnight: [
    `${AT}?(?:12(?::00)? ?)?midnight`,
    () => ({ ...buildClock('12', '0', 'a'), isMidnight: true }),
  ],
  meridiem: ['(?:^|in the )([ap])\\.?m\\.?', (meridiem) => ({ meridiem })],
  schoolDay: [
    '(before|after) school',
    (side) => ({ period: side === 'before' ? 'morning' : 'afternoon' }),
  ],
  period: [
    '(?:(this )|in the )?(morning|afternoon|evening|night)',
    (isToday, period) => ({ period, ...(isToday && { dayOffset: 0 }) }),
  ],

  inDuration: [`in (?:about |around |another )?${DURATION}(?: from now|'? time)?`, buildDuration],
  durationFromNow: [`${DURATION} from now`, buildDuration],

  zoneName: [`(${ZONE_NAME_SOURCE}(?: standard| daylight)?)(?: time)?${NO_OFFSET}`, buildZone],
  utcOffset: [NO_SPACED_DASH + UTC_OFFSET_SOURCE, buildOffsetZone],
  zoneOfCity: ['((?:new |los )?[a-z]+) time', buildZone],
};
