import { Info } from 'luxon';
import { expandSerialDate } from './excelDates.js';
import { splitTimeText } from './timeText.js';

/**
 * @typedef {{year?: number, month: number, day: number}} DateParts
 * @typedef {'month_first' | 'day_first'} DateOrder
 */

const MAX_TEXT_LENGTH = 80;
export const MONTH_NAMES = Info.months('long', { locale: 'en' });
const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const WEEKDAY = /\(?\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b\.?\)?/g;
const RANGE_SEPARATOR = /-|\b(?:to|thru|through|until)\b|&/g;

// Each format must match the whole text. chrono-node does not fit here: it accepts a part of the
// text, so "1/23-1/25" becomes one day, and it picks an order for "3/4/27" by itself.
const DATE_FORMATS = [
  /^(?<year>\d{4})([-/.])(?<month>\d\d?|[a-z]+)\2(?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<first>\d\d?)([-/.])(?<second>\d\d?)(?:\2(?<year>\d{4}|\d\d)?)?$/,
  /^(?<day>\d\d?)[-/. ]*(?<month>[a-z]+)\.?(?:[-/ ]?'?(?<year>\d{4}|\d\d))?$/,
  /^(?<month>[a-z]+)\.? ?(?<day>\d\d?)(?: '?(?<year>\d{4}|\d\d))?$/,
  /^(?<month>[a-z]+)([-/])(?<day>\d\d?)(?:\2(?<year>\d{4}|\d\d))?$/,
];

// One end of a range may leave out the month: "Jan 23-25, 2027", "23-25 Jan".
const DAY_FORMAT = /^(?<day>\d\d?)\.?(?:[ /]'?(?<year>\d{4}|\d\d))?$/;

function normalizeText(text) {
  return text
    .replace(WEEKDAY, ' ')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of\b)?/g, '')
    .replace(/[,\s]+/g, ' ')
    .replace(/ ?([-/]) ?/g, '$1')
    .trim();
}

/** Returns 1 to 12 for a lower-case month name or its abbreviation, and 0 for other text. */
export function parseMonthName(text) {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1;
}

function parseMonth(text) {
  return /^\d/.test(text) ? Number(text) : parseMonthName(text);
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
  return createParts({ year, month: parseMonth(groups.month ?? month), day: groups.day ?? day });
}

function parseDayInMonth(text, otherEnd) {
  const groups = otherEnd && DAY_FORMAT.exec(text)?.groups;
  return groups ? createParts({ ...groups, month: otherEnd.month }) : null;
}

function parseRange(text, dateOrder) {
  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR)) {
    const startText = text.slice(0, index).trim();
    const endText = text.slice(index + separator.length).trim();
    const fullStart = parseDate(startText, dateOrder);
    const fullEnd = parseDate(endText, dateOrder);
    const start = fullStart ?? (/^\d+\.?$/.test(startText) && parseDayInMonth(startText, fullEnd));
    const end = fullEnd ?? parseDayInMonth(endText, fullStart);
    if (start && end) {
      return { start, end };
    }
  }
  return null;
}

/**
 * Reads a date or a range, with an optional time of day and zone. What the text leaves out stays
 * undefined.
 *
 * @param {string} text
 * @param {DateOrder} dateOrder
 * @returns {{start: DateParts, end?: DateParts, time?: object, zone?: string} | null}
 */
export function parseDateText(text, dateOrder) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const plainText = expandSerialDate(text.normalize('NFKC')).replace(/[–—−]/g, '-').toLowerCase();
  const { remainingText, ...timeAndZone } = splitTimeText(plainText);
  const dateText = normalizeText(remainingText);
  const start = parseDate(dateText, dateOrder);
  const range = start ? { start } : parseRange(dateText, dateOrder);
  return range && { ...range, ...timeAndZone };
}

/** The results of `parseDateText` in each date order in which `text` is valid. */
export function listDateReadings(text) {
  return ['month_first', 'day_first'].flatMap((dateOrder) => parseDateText(text, dateOrder) ?? []);
}
