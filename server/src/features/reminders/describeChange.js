import { DateTime } from 'luxon';

/**
 * @typedef {object} ScheduleState
 * @property {string} startDate
 * @property {string} endDate
 * @property {boolean} isWithdrawn
 * @property {boolean} [isDeleted]
 */

/** @returns {'isDeleted' | 'isWithdrawn' | 'dates' | null} The difference that matters most. */
export function findDifference(before, after) {
  if (after.isDeleted) {
    return 'isDeleted';
  }
  if (before.isWithdrawn !== after.isWithdrawn) {
    return 'isWithdrawn';
  }
  return isMoved(before, after) && !after.isWithdrawn ? 'dates' : null;
}

export const isMoved = (before, after) =>
  before.startDate !== after.startDate || before.endDate !== after.endDate;

const formatDate = (date, format) =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(format);

function formatDates({ startDate, endDate }, hasYear = false) {
  const year = hasYear ? formatDate(endDate, ', yyyy') : '';
  const start = formatDate(startDate, 'LLL d');
  if (startDate === endDate) {
    return `${start}${year}`;
  }
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${start}${formatDate(endDate, isOneMonth ? '–d' : ' – LLL d')}${year}`;
}

/**
 * One line that says who changed what. `before` and `after` must have a difference.
 *
 * @param {{before: ScheduleState, after: ScheduleState, tournamentName: string, userName: string}} change
 */
export function describeChange({ before, after, tournamentName, userName }) {
  switch (findDifference(before, after)) {
    case 'isDeleted':
      return `${tournamentName} (${formatDates(before)}) deleted by ${userName}`;
    case 'isWithdrawn':
      return after.isWithdrawn
        ? `Withdrawn by ${userName}`
        : `Withdrawal undone by ${userName} (${formatDates(after)})`;
    default: {
      const hasYear = before.endDate.slice(0, 4) !== after.endDate.slice(0, 4);
      return `Moved by ${userName} to ${formatDates(after, hasYear)} (was ${formatDates(before, hasYear)})`;
    }
  }
}
