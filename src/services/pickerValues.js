import { convertToInstant, convertToWallClock } from '../utils/timezones';

// The native pickers exchange instants, so each is told the zone to read them in.
// - A time is in UTC, which has no daylight saving and no rules that the phone could disagree on.
// - A date is noon in the phone's zone, because Android reads the date limits in that zone.
const TIME_REFERENCE_DATE = '2001-01-10';

const getPickerTimezone = (mode, phoneTimezone) => (mode === 'time' ? 'UTC' : phoneTimezone);

// A native picker shows the nearest permitted date without reporting a change.
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Converts the wall-clock strings of `DatePickerProps` into the native picker's props. */
export function toPickerProps({ mode, value, minimumDate, maximumDate }, phoneTimezone) {
  const timeZoneName = getPickerTimezone(mode, phoneTimezone);
  const toDate = (date, time = '12:00') =>
    new Date(convertToInstant(`${date}T${time}`, timeZoneName));
  if (mode === 'time') {
    return { mode, timeZoneName, value: toDate(TIME_REFERENCE_DATE, value) };
  }
  return {
    mode,
    timeZoneName,
    value: toDate(clampDate(value, minimumDate, maximumDate)),
    minimumDate: minimumDate ? toDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toDate(maximumDate) : undefined,
  };
}

/**
 * @param {Date} selection What the picker that has `pickerProps` reports.
 * @returns {string} `YYYY-MM-DD` or `HH:mm`.
 */
export function formatPickerValue({ mode, timeZoneName }, selection) {
  const [date, time] = convertToWallClock(selection.getTime(), timeZoneName).split('T');
  return mode === 'time' ? time : date;
}
