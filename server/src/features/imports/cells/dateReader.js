import { isDeepStrictEqual } from 'node:util';
import { DateTime } from 'luxon';
import { parseDateText } from './dateText.js';

// These stand in for open questions, so that one pass finds them all. No row is shown or saved
// while a question is open.
const PROVISIONAL_ANSWERS = { dateOrder: 'month_first', year: '2000', startMonth: '1' };

/** One date that is valid in only one order settles the order, unless another contradicts it. */
function resolveDateOrder(texts, questions) {
  const provenOrders = new Set();
  let ambiguousText;
  let oneSidedText;
  for (const text of new Set(texts)) {
    const monthFirst = parseDateText(text, 'month_first');
    const dayFirst = parseDateText(text, 'day_first');
    if (Boolean(monthFirst) !== Boolean(dayFirst)) {
      provenOrders.add(monthFirst ? 'month_first' : 'day_first');
      oneSidedText ??= text;
    } else if (!isDeepStrictEqual(monthFirst, dayFirst)) {
      ambiguousText ??= text;
    }
  }
  const provenOrder = provenOrders.size === 1 ? [...provenOrders][0] : undefined;
  const example = ambiguousText ?? (provenOrders.size > 1 ? oneSidedText : undefined);
  const answer = example && questions.ask('dateOrder', { example, impliedAnswer: provenOrder });
  return answer ?? provenOrder ?? PROVISIONAL_ANSWERS.dateOrder;
}

function toDate(parts) {
  return DateTime.utc(parts.year, parts.month, parts.day).toISODate();
}

/** Gives `parts` the year that puts it within six months of `reference`, unless it has one. */
function completeYear(parts, reference) {
  const monthDistance = parts.month - reference.month;
  const yearOffset = Math.abs(monthDistance) > 6 ? -Math.sign(monthDistance) : 0;
  return { ...parts, year: parts.year ?? reference.year + yearOffset };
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
   * @param {string} [nearbyDate] A date of the same row, which supplies a missing year.
   * @param {number} [sectionYear] The year that the sheet states for the row.
   * @returns {{startDate: string, endDate?: string, time?: object, zone?: string} | null}
   */
  return function readDates(text, nearbyDate, sectionYear) {
    const range = parseDateText(text, dateOrder);
    if (!range) {
      return null;
    }
    const reference =
      [range.start, range.end].find((parts) => parts?.year) ??
      (nearbyDate
        ? DateTime.fromISO(nearbyDate, { zone: 'utc' })
        : { ...range.start, year: sectionYear ?? askYear(range.start, text) });
    const startDate = toDate(completeYear(range.start, reference));
    const endDate = range.end && toDate(completeYear(range.end, reference));
    const isValid = startDate !== null && endDate !== null;
    return isValid ? { startDate, endDate, time: range.time, zone: range.zone } : null;
  };
}
