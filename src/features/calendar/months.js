import moment from 'moment';
import { addDays } from '../../../server/src/domain/dates.js';
import { formatDate, getDateParts } from '../../utils/dates';
import { getMonth, getMonthParts } from '../../utils/months';

const WEEKDAY_NAMES = moment.weekdays();
const WEEK_LENGTH = 7;
// Every month has six rows, so that a date picker keeps its height.
const WEEK_COUNT = 6;

const getWeekday = (date) => new Date(date).getUTCDay();

/** `Saturday, Jan 23`. */
export const formatDayTitle = (date) => `${WEEKDAY_NAMES[getWeekday(date)]}, ${formatDate(date)}`;

/** `Saturday, January 23`, for screen readers. */
export function formatDayInFull(date) {
  const { monthName } = getMonthParts(getMonth(date));
  return `${WEEKDAY_NAMES[getWeekday(date)]}, ${monthName} ${getDateParts(date).day}`;
}

/** @param {number} firstWeekday 0 is Sunday. */
export const listWeekdayNames = (firstWeekday) => [
  ...WEEKDAY_NAMES.slice(firstWeekday),
  ...WEEKDAY_NAMES.slice(0, firstWeekday),
];

/** @returns {string[][]} The dates of each row of the grid. */
export function listWeeks(month, firstWeekday) {
  const firstDate = `${month}-01`;
  const leadingDayCount = (getWeekday(firstDate) - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * WEEK_LENGTH + dayIndex - leadingDayCount),
    ),
  );
}
