import moment from 'moment';

// The native pickers work with instants, and Android reads their limits in the phone's time zone.
// A date is therefore local noon, and a time falls on a day without a daylight-saving transition.
const TIME_REFERENCE_DATE = '2001-01-10';
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const parseDate = (date) => moment(`${date}T12:00`).toDate();

// A native picker shows the nearest permitted date without reporting a change.
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Converts the wall-clock strings of `DatePickerProps` into the native picker's props. */
export function toPickerProps({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time') {
    return { mode, value: moment(`${TIME_REFERENCE_DATE}T${value}`).toDate() };
  }
  return {
    mode,
    value: parseDate(clampDate(value, minimumDate, maximumDate)),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
  };
}

export function formatPickerValue(mode, date) {
  return moment(date).format(FORMATS[mode]);
}
