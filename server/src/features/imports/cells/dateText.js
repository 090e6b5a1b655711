import { Info } from 'luxon';
import { MAX_COLUMN_COUNT } from '../sheets/limits.js';
import { getCellText } from './text.js';
import { splitTimeText } from './timeText.js';

/**
 * @typedef {{year?: number, month: number, day: number}} DateParts
 * @typedef {'month_first' | 'day_first'} DateOrder
 */

const MAX_TEXT_LENGTH = 80;
const MAX_USUAL_DAY_COUNT = 14;
const MIN_USUAL_YEAR = 2020;
// Excel's serial numbers for 1970-01-01, 2000-01-01 and 2100-01-01.
const [UNIX_EPOCH_SERIAL, MIN_SERIAL, MAX_SERIAL] = [25569, 36526, 73051];
export const MONTH_NAMES = Info.months('long', { locale: 'en' });
const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const WEEKDAY = /\(?\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b\.?\)?/g;
const RANGE_SEPARATOR = /-|\b(?:to|thru|through|until)\b|&/g;

// Each format must match the whole text. chrono-node does not fit here: it accepts a part of the
// text, so "1/23-1/25" becomes one day, and it picks an order for "3/4/27" by itself.
const DATE_FORMATS = [
  /^(?<year>\d{4})([-/. ])(?<month>\d\d?|[a-z]+)\2(?<day>\d\d?)\.?$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<first>\d\d?)([-/.])(?<second>\d\d?)(?:\2(?<year>\d{4}|\d\d)?)?\.?$/,
  /^(?<first>\d\d?)[. ](?<second>\d\d?) (?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)[-/. ]*(?<month>[a-z]+)\.?(?:[-/ ]?'?(?<year>\d{4}|\d\d))?$/,
  /^(?<month>[a-z]+)\.? ?(?<day>\d\d?)(?:(?:\.|\.? )'?(?<year>\d{4}|\d\d))?$/,
  /^(?<month>[a-z]+)([-/.])(?<day>\d\d?)(?:\2(?<year>\d{4}|\d\d))?$/,
];

// One end of a range may leave out the month: "Jan 23-25, 2027", "23-25 Jan".
const DAY_FORMAT = /^(?<day>\d\d?)\.?(?:[ /]'?(?<year>\d{4}|\d\d))?$/;

/** Converts an Excel serial number in the years 2000 to 2099 to ISO text. Other text is unchanged. */
export function expandSerialDate(text) {
  const serial = /^\d{5}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  if (serial < MIN_SERIAL || serial >= MAX_SERIAL) {
    return text;
  }
  const date = new Date(Math.round((serial - UNIX_EPOCH_SERIAL) * 86_400) * 1000);
  return date.toISOString().slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
}

function normalizeText(text) {
  return text
    .replace(/(?<=\d)(st|nd|rd|th)\b( of\b)?/g, '')
    .replace(/[,\s]+/g, ' ')
    .replace(/ ?([-/]) ?/g, '$1')
    .replace(/(\d) ?\. ?(?=\d)/g, '$1.')
    .trim();
}

/** Returns 1 to 12 for a lower-case month name or its abbreviation, and 0 for other text. */
export function parseMonthName(text) {
  const isMatch = (name) => text.length >= 3 && name.toLowerCase().startsWith(text);
  return MONTH_NAMES.findIndex(isMatch) + 1;
}

function createParts({ year, month, day }) {
  const fullYear = year && Number(year.padStart(4, '20'));
  const isYearValid = !year || (fullYear >= 2000 && fullYear < 2100);
  const isDayValid = Number(day) >= 1 && Number(day) <= MAX_DAYS_BY_MONTH[month - 1];
  return isYearValid && isDayValid ? { year: fullYear, month, day: Number(day) } : null;
}

function parseDate(text, dateOrder) {
  const groups = DATE_FORMATS.map((format) => format.exec(text)).find(Boolean)?.groups;
  if (!groups) {
    return null;
  }
  const { first, second, year } = groups;
  const [month, day] = dateOrder === 'day_first' ? [second, first] : [first, second];
  const monthNumber = Number(groups.month ?? month) || parseMonthName(groups.month ?? '');
  return createParts({ year, month: monthNumber, day: groups.day ?? day });
}

function parseStartDay(text, end) {
  if (!end || !/^\d+\.?$/.test(text)) {
    return null;
  }
  const day = parseInt(text, 10);
  const isPreviousMonth = day > end.day && end.day + 31 - day <= MAX_USUAL_DAY_COUNT;
  return createParts({ day, month: isPreviousMonth ? end.month - 1 || 12 : end.month });
}

function parseEndDay(text, start, canEndInYear) {
  const groups = start && (canEndInYear || !text.includes('/')) && DAY_FORMAT.exec(text)?.groups;
  return groups ? createParts({ ...groups, month: start.month }) : null;
}

function isUsualRange({ start, end }) {
  const dayCount = ((end.month - start.month + 12) % 12) * 31 + end.day - start.day;
  return dayCount >= 0 && dayCount <= MAX_USUAL_DAY_COUNT && !(end.year < MIN_USUAL_YEAR);
}

function listRanges(text, dateOrder) {
  return [...text.matchAll(RANGE_SEPARATOR)].flatMap(({ 0: separator, index }) => {
    const startText = text.slice(0, index).trim();
    const endText = text.slice(index + separator.length).trim();
    const fullStart = parseDate(startText, dateOrder);
    const fullEnd = parseDate(endText, dateOrder);
    const start = fullStart ?? parseStartDay(startText, fullEnd);
    // "7/27" is a day and a year only in the form "2/6-7/27".
    const canEndInYear = dateOrder === 'month_first' && separator === '-' && !fullStart?.year;
    const ends = [fullEnd, parseEndDay(endText, fullStart, canEndInYear)].filter(Boolean);
    return start ? ends.map((end) => ({ start, end })) : [];
  });
}

/** "2/6-7/27" has two readings. The one of a usual length is used; of two such, neither. */
function parseDateOrRange(text, dateOrder) {
  const dateText = normalizeText(text);
  const start = parseDate(dateText, dateOrder);
  const ranges = start ? [{ start }] : listRanges(dateText, dateOrder);
  const usualRanges = ranges.length > 1 ? ranges.filter(isUsualRange) : [];
  return usualRanges.length > 1 ? null : (usualRanges[0] ?? ranges[0] ?? null);
}

/**
 * Reads a date or a range, with an optional time of day and zone. What the text leaves out stays
 * undefined.
 *
 * @param {string} text
 * @param {DateOrder} dateOrder
 * @returns {{start: DateParts, end?: DateParts, time?: object, isMidnight?: boolean,
 *   zone?: string, unknownZone?: string} | null}
 */
export function parseDateText(text, dateOrder) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const plainText = expandSerialDate(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[–—−]/g, '-')
    .replace(WEEKDAY, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const dateOnlyRange = parseDateOrRange(plainText, dateOrder);
  const { dateText, ...timeAndZone } = (!dateOnlyRange && splitTimeText(plainText)) || {};
  const range = dateText ? parseDateOrRange(dateText, dateOrder) : dateOnlyRange;
  return range && { ...range, ...timeAndZone };
}

/** The results of `parseDateText` in each date order in which `text` is valid. */
export function listDateReadings(text) {
  return ['month_first', 'day_first'].flatMap((dateOrder) => parseDateText(text, dateOrder) ?? []);
}

export function hasDate(cells) {
  const isDate = (cell) => listDateReadings(getCellText(cell)).length > 0;
  return cells.slice(0, MAX_COLUMN_COUNT).some(isDate);
}
