import * as en from 'chrono-node/en';
import { DateTime } from 'luxon';
import { addDays, isCalendarDate } from '../../../domain/dates.js';

const DAYS_PER_LEAP_YEAR = 366;
const MAX_DAYS_FROM_DEADLINE = 120;

// Four-digit numbers that say nothing about the year of an event.
const UNRELATED_YEARS = [
  /(?:©|\(c\)|copyright|since|founded(?: in)?|est\.?|suite|#) ?20\d\d(?: ?[-–] ?20\d\d)?/gi,
  /\b20\d\d (?:[\w.]+ ){1,3}(?:Dr|Drive|St|Street|Ave|Avenue|Rd|Road|Blvd|Boulevard)\b/gi,
  /\b20\d\d (?:[\w.]+ ){1,3}(?:Ln|Lane|Way|Pkwy|Parkway|Hwy|Highway|Ct|Circle|Trail|Place)\b/gi,
  /\baddress: 20\d\d\b/gi,
  /\b\d{3}[-.]20\d\d\b/g,
  /\b(?:updated|printed)\b.{0,25}20\d\d/gi,
];

const removeUnrelatedYears = (text) =>
  UNRELATED_YEARS.reduce((result, pattern) => result.replace(pattern, ';'), text);

// chrono's other parsers read times and durations, in quadratic time over a run such as "1 day 1 day".
function keepParsers(chrono, namePattern) {
  const copy = chrono.clone();
  copy.parsers = copy.parsers.filter((parser) => namePattern.test(parser.constructor.name));
  return copy;
}

// Numeric dates are parsed in both orders, since only the page's country tells them apart.
const DATE_PARSERS = [
  keepParsers(en.strict, /SlashDate|YearMonthDay|Endian/),
  keepParsers(en.GB, /SlashDate/),
];

const normalizeWords = (text) =>
  ` ${text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

/** The form of `text` in which dates and times are searched for. */
export const normalizeSpacing = (text) =>
  text.replace(/ ?[–—−] ?/g, '-').replace(/[^\S\n]+|(?<=-\d\d)T(?=\d\d:)/g, ' ');

/** Returns `{ text, year?, month, day }` for each written date and each end of a date range. */
export function findDates(text) {
  return DATE_PARSERS.flatMap((parser) => parser.parse(normalizeSpacing(text))).flatMap((result) =>
    [result.start, result.end]
      .filter((date) => date?.isCertain('month') && date.isCertain('day'))
      .map((date) => ({
        text: result.text,
        year: date.isCertain('year') ? date.get('year') : undefined,
        month: date.get('month'),
        day: date.get('day'),
      })),
  );
}

/**
 * Checks a model's values against the text that it read. Each method returns the value when the
 * text contains it, and undefined otherwise.
 *
 * With `isUpcoming`, a date written without a year is the coming one, whatever other years and
 * four-digit numbers the text contains ("© 2026", "DL 2043").
 */
export function createSourceVerifier(text, today, { isUpcoming = false } = {}) {
  const words = normalizeWords(text);
  const datedText = removeUnrelatedYears(text);
  const dates = findDates(datedText);
  const statedYears = (datedText.match(/\b20\d\d\b/g) ?? []).map(Number);

  function verifyText(value, maxLength = Infinity) {
    const trimmed = value?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    const isFound =
      trimmed && /[\p{L}\p{N}]/u.test(trimmed) && words.includes(normalizeWords(trimmed));
    return isFound && trimmed.length <= maxLength ? trimmed.toWellFormed() : undefined;
  }

  /** True for a January `value` in a text whose deadline is "December 28, 2026". */
  function isSoonAfterWrittenDate(value) {
    return dates.some(({ year, month, day }) => {
      const date = year && DateTime.utc(year, month, day).toISODate();
      return date && date <= value && value <= addDays(date, MAX_DAYS_FROM_DEADLINE);
    });
  }

  /** A date written without a year takes a year from elsewhere in the text, or the coming one. */
  function verifyDate(value) {
    if (!isCalendarDate(value)) {
      return undefined;
    }
    const { year, month, day } = DateTime.fromISO(value);
    const isYearImplied =
      isUpcoming || statedYears.length === 0
        ? value >= today && value <= addDays(today, DAYS_PER_LEAP_YEAR)
        : statedYears.includes(year) || isSoonAfterWrittenDate(value);
    const isFound = dates.some(
      (date) =>
        date.month === month &&
        date.day === day &&
        (date.year ? date.year === year : isYearImplied),
    );
    return isFound ? value : undefined;
  }

  return { verifyText, verifyDate };
}

export function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
