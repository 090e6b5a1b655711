const CALENDAR_DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const DAY_MS = 24 * 60 * 60 * 1000;

// Constructing a DateTimeFormat costs far more than formatting with one.
const dateFormatsByTimezone = new Map();

function getDateFormat(timeZone) {
  if (!dateFormatsByTimezone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormatsByTimezone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return dateFormatsByTimezone.get(timeZone);
}

/** True for an existing `YYYY-MM-DD` date in the years 1900 to 2199. */
export function isCalendarDate(text) {
  if (!CALENDAR_DATE_PATTERN.test(text)) {
    return false;
  }
  const date = new Date(text);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

/** The `YYYY-MM-DD` date in `timezone` at `instant` (a Date, an ISO string or milliseconds). */
export function toLocalDate(instant, timezone) {
  const [month, day, year] = getDateFormat(timezone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
