import * as en from 'chrono-node/en';
import { DateTime } from 'luxon';
import { addDays, isCalendarDate } from '../../../domain/dates.js';
import { findMentions } from '../time/mentions.js';

const DAYS_PER_LEAP_YEAR = 366;

// Numeric dates are parsed in both orders, since only the page's country tells them apart.
const DATE_PARSERS = [en.strict, en.GB];

const normalizeWords = (text) =>
  ` ${text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

/** The form of `text` in which dates and times are searched for. */
export const normalizeSpacing = (text) =>
  text.replace(/ ?[–—] ?/g, '-').replace(/[^\S\n]+|(?<=-\d\d)T(?=\d\d:)/g, ' ');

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

function listClockTimes(text) {
  return findMentions(normalizeSpacing(text))
    .filter(({ parts }) => 'hour' in parts)
    .map(({ parts: { hour, minute, meridiem } }) => ({
      hour: meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour,
      minute,
    }));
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
  const dates = findDates(text);
  const clockTimes = listClockTimes(text);

  function verifyText(value, maxLength = Infinity) {
    const trimmed = value?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    const isFound =
      trimmed && /[\p{L}\p{N}]/u.test(trimmed) && words.includes(normalizeWords(trimmed));
    return isFound && trimmed.length <= maxLength ? trimmed.toWellFormed() : undefined;
  }

  /** A date written without a year takes a year from elsewhere in the text, or the coming one. */
  function verifyDate(value) {
    if (!isCalendarDate(value)) {
      return undefined;
    }
    const { year, month, day } = DateTime.fromISO(value);
    const isYearImplied =
      isUpcoming || !/ 20\d\d /.test(words)
        ? value >= today && value <= addDays(today, DAYS_PER_LEAP_YEAR)
        : words.includes(` ${year} `);
    const isFound = dates.some(
      (date) =>
        date.month === month &&
        date.day === day &&
        (date.year ? date.year === year : isYearImplied),
    );
    return isFound ? value : undefined;
  }

  function verifyWallClock(value) {
    const [, date, hour, minute] = /^(.{10})T([01]\d|2[0-3]):(\d\d)/.exec(value ?? '') ?? [];
    const isTimeFound = clockTimes.some(
      (time) => time.hour === Number(hour) && time.minute === Number(minute),
    );
    return isTimeFound && verifyDate(date) ? `${date}T${hour}:${minute}` : undefined;
  }

  return { verifyText, verifyDate, verifyWallClock };
}

export function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
