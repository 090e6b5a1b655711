// List rows call these, so they work on strings and create no moment object.
import moment from 'moment';
import { HOUR_MS } from '../../server/src/domain/dates.js';
import { NO_BREAK_SPACE } from './spaces';
import { convertToWallClock, getZoneAbbreviation } from './timezones';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MONTH_NAMES = moment.monthsShort();
const WEEKDAY_NAMES = moment.weekdaysShort();

/** Where a time picker opens for an empty value. Nothing is saved until the user confirms. */
export const INITIAL_PICKER_TIME = '12:00';

/** @param {string} date `YYYY-MM-DD`. */
export function getDateParts(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, monthName: MONTH_NAMES[month - 1], day };
}

// Around New Year the current year depends on the zone, so every date then shows its year.
function formatYearSuffix(year) {
  const isCurrentEverywhere = [-MAX_UTC_OFFSET_MS, MAX_UTC_OFFSET_MS].every(
    (offsetMs) => new Date(Date.now() + offsetMs).getUTCFullYear() === year,
  );
  return isCurrentEverywhere ? '' : `, ${year}`;
}

/** `Jan 23`; outside the current year, `Jan 23, 2026`. */
export function formatDate(date) {
  const { year, monthName, day } = getDateParts(date);
  return `${monthName} ${day}${formatYearSuffix(year)}`;
}

/** `Jan 10, 2027`, in the current year too. */
export function formatFullDate(date) {
  const { year, monthName, day } = getDateParts(date);
  return `${monthName} ${day}, ${year}`;
}

/** `Jan 2027`. */
export function formatShortMonth(date) {
  const { year, monthName } = getDateParts(date);
  return `${monthName} ${year}`;
}

/** `Sat`. */
export const getWeekdayName = (date) => WEEKDAY_NAMES[new Date(date).getUTCDay()];

/** `Sat, Jan 23`. */
export function formatWeekdayDate(date) {
  return `${getWeekdayName(date)}, ${formatDate(date)}`;
}

/** `Jan 23–25`, `Jan 30 – Feb 2` or `Dec 28, 2026 – Jan 2, 2027`. */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const start = getDateParts(startDate);
  const end = getDateParts(endDate);
  const startText = `${start.monthName} ${start.day}`;
  if (start.year !== end.year) {
    return `${startText}, ${start.year} – ${end.monthName} ${end.day}, ${end.year}`;
  }
  if (start.monthName !== end.monthName) {
    return `${startText} – ${formatDate(endDate)}`;
  }
  return `${startText}–${end.day}${formatYearSuffix(end.year)}`;
}

/** `3:59 PM`, with a no-break space, or `15:59`, from `HH:mm`. */
export function formatClockTime(time, is24Hour) {
  if (is24Hour) {
    return time;
  }
  const [hours, minutes] = time.split(':');
  const period = Number(hours) < 12 ? 'AM' : 'PM';
  return `${Number(hours) % 12 || 12}:${minutes}${NO_BREAK_SPACE}${period}`;
}

/** `3:59 PM`. */
export function formatTime(instant, { timezone, is24Hour }) {
  return formatClockTime(convertToWallClock(instant, timezone).split('T')[1], is24Hour);
}

/** `Thu, Jan 14 · 3:59 PM PST`; with `isShort`, `Jan 14, 3:59 PM PST`. */
export function formatInstant(instant, { timezone, is24Hour, isShort = false }) {
  const [date, time] = convertToWallClock(instant, timezone).split('T');
  const timeText = `${formatClockTime(time, is24Hour)} ${getZoneAbbreviation(timezone, instant)}`;
  return isShort ? `${formatDate(date)}, ${timeText}` : `${formatWeekdayDate(date)} · ${timeText}`;
}
