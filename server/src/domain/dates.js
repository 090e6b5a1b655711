const CALENDAR_DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** True for an existing `YYYY-MM-DD` date in the years 1900 to 2199. */
export function isCalendarDate(text) {
  if (!CALENDAR_DATE_PATTERN.test(text)) {
    return false;
  }
  const date = new Date(text);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** @param {string} date `YYYY-MM-DD`. */
export const getYear = (date) => Number(date.slice(0, 4));
