const CALENDAR_DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const DAY_MS = 24 * 60 * 60 * 1000;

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
