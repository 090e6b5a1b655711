/** @import { Tournament } from './types.js' */

/** @param {Tournament} tournament */
export const isWithdrawn = ({ status }) => status === 'withdrawn';

/**
 * The deadlines that a calendar shows for a tournament. Two at the same instant are one.
 *
 * @param {Tournament} tournament
 * @returns {{kind: 'entry' | 'withdrawal', label: string, at: string}[]}
 */
export function listCalendarDeadlines({ status, entryDeadline, withdrawalDeadline }) {
  if (status === 'withdrawn' || status === 'completed') {
    return [];
  }
  if (entryDeadline && Date.parse(entryDeadline) === Date.parse(withdrawalDeadline)) {
    return [{ kind: 'entry', label: 'Entry and withdrawal close', at: entryDeadline }];
  }
  return [
    { kind: 'entry', label: 'Entry closes', at: entryDeadline },
    { kind: 'withdrawal', label: 'Withdrawal closes', at: withdrawalDeadline },
  ].filter(({ at }) => at);
}
