import { formatLevel } from '../../../server/src/domain/circuits.js';
import { formatDateRange, formatInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';

function describeDeadline(label, instant, timeFormat) {
  return instant
    ? `${label} closes ${formatInstant(instant, timeFormat)}`
    : `${label} deadline not found`;
}

/**
 * The lines under a draft's name. A missing date or deadline is stated, not left out.
 *
 * @param {import('../../api/types').Schemas['ChatAction']['draft']} draft
 */
export function listDraftLines(draft, timeFormat) {
  const { startDate, endDate = startDate, city, venueName, notes } = draft;
  const dates = startDate ? formatDateRange(startDate, endDate) : 'Dates not found';
  return [
    joinDetails([dates, formatLevel(draft), city]),
    venueName,
    describeDeadline('Entry', draft.entryDeadline, timeFormat),
    describeDeadline('Withdrawal', draft.withdrawalDeadline, timeFormat),
    notes && `Check the date, time and zone of: “${notes}”`,
  ].filter(Boolean);
}
