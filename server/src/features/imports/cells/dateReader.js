import { isDeepStrictEqual } from 'node:util';
import { DateTime } from 'luxon';
import { isCalendarDate } from '../../../domain/dates.js';
import { getDateInZone } from '../../../domain/timezones.js';
import { parseDateText } from './dateText.js';

// The values of open questions, so that one pass finds them all. No row is shown or saved
// while a question is open.
const PROVISIONAL_ANSWERS = { dateOrder: 'month_first', year: '2000', startMonth: '1' };
const UTC_ZONE = /^UTC([+-]0+:00)?$/;

/** One date that is valid in only one order settles the order, unless another contradicts it. */
function resolveDateOrder(texts, questions) {
  const impliedOrders = new Set();
  let ambiguousText;
  let unambiguousText;
  for (const text of new Set(texts)) {
    const monthFirst = parseDateText(text, 'month_first');
    const dayFirst = parseDateText(text, 'day_first');
    if (Boolean(monthFirst) !== Boolean(dayFirst)) {
      impliedOrders.add(monthFirst ? 'month_first' : 'day_first');
      unambiguousText ??= text;
    } else if (!isDeepStrictEqual(monthFirst, dayFirst)) {
      ambiguousText ??= text;
    }
  }
  const impliedOrder = impliedOrders.size === 1 ? [...impliedOrders][0] : undefined;
  const example = ambiguousText ?? (impliedOrders.size > 1 ? unambiguousText : undefined);
  const answer = example && questions.ask('dateOrder', { example, impliedAnswer: impliedOrder });
  return answer ?? impliedOrder ?? PROVISIONAL_ANSWERS.dateOrder;
}

/** A missing year is the one that puts the date within six months of `reference`. */
function toDate({ year, month, day }, reference) {
  const monthDistance = month - reference.month;
  const yearOffset = Math.abs(monthDistance) > 6 ? -Math.sign(monthDistance) : 0;
  const parts = [year ?? reference.year + yearOffset, month, day];
  const date = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(date) ? date : null;
}

/** Programs export a local date as a UTC timestamp. At midnight UTC, the date is as written. */
function convertUtcDate(date, { time, zone }, getTimezone) {
  if (!UTC_ZONE.test(zone) || !(time?.hour || time?.minute)) {
    return date;
  }
  const instant = DateTime.fromISO(date, { zone: 'utc' }).set(time).toMillis();
  return getDateInZone(instant, getTimezone() ?? 'UTC');
}

/**
 * Reads the dates of one sheet, and asks what the sheet leaves open.
 *
 * @param {object} sheet
 * @param {string[]} sheet.rowDateTexts Each row's own date, in sheet order.
 * @param {string[]} sheet.otherDateTexts End dates and deadlines.
 * @param {import('../questions.js').QuestionLog} questions
 */
export function createDateReader({ rowDateTexts, otherDateTexts }, questions) {
  const dateOrder = resolveDateOrder([...rowDateTexts, ...otherDateTexts], questions);
  const yearlessMonths = rowDateTexts
    .map((text) => parseDateText(text, dateOrder))
    .filter((range) => range && !range.start.year && !range.end?.year)
    .map((range) => range.start.month);
  const canSpanNewYear = yearlessMonths.some((month, index) => month < yearlessMonths[index - 1]);

  function askYear(parts, example) {
    const year = Number(questions.ask('year', { example }) ?? PROVISIONAL_ANSWERS.year);
    const startMonth = canSpanNewYear ? questions.ask('startMonth', { example }) : null;
    return parts.month < Number(startMonth ?? PROVISIONAL_ANSWERS.startMonth) ? year + 1 : year;
  }

  /**
   * @param {string} text
   * @param {object} [options]
   * @param {string} [options.nearbyDate] Supplies a missing year.
   * @param {number} [options.sectionYear] The year that the sheet states for the row.
   * @param {(text: string) => string | null} [options.getTimezone] Converts a UTC timestamp's date.
   * @returns {{startDate: string, endDate?: string} | null} With the time and zone of `text`.
   */
  return function readDates(text, { nearbyDate, sectionYear, getTimezone } = {}) {
    const range = parseDateText(text, dateOrder);
    if (!range) {
      return null;
    }
    const reference =
      [range.start, range.end].find((parts) => parts?.year) ??
      (nearbyDate
        ? DateTime.fromISO(nearbyDate, { zone: 'utc' })
        : { ...range.start, year: sectionYear ?? askYear(range.start, text) });
    const startDate = toDate(range.start, reference);
    const endDate = range.end && toDate(range.end, reference);
    if (startDate === null || endDate === null) {
      return null;
    }
    const isInstant = getTimezone && !endDate;
    const date = isInstant ? convertUtcDate(startDate, range, () => getTimezone(text)) : startDate;
    return { ...range, startDate: date, endDate };
  };
}
