// A month is a `YYYY-MM` string. Arithmetic is in UTC, so no date shifts with the phone's zone.
import moment from 'moment';

const MONTH_NAMES = moment.months();

export const getMonth = (date) => date.slice(0, 'YYYY-MM'.length);

export function getMonthParts(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  return { year, monthName: MONTH_NAMES[monthNumber - 1] };
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** `January 2027`. */
export function formatMonth(month) {
  const { year, monthName } = getMonthParts(month);
  return `${monthName} ${year}`;
}

export const listMonths = (year) =>
  MONTH_NAMES.map((_name, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
