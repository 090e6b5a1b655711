/** @import { Tournament } from './types.js' */

/** @param {Tournament} tournament */
export const isWithdrawn = ({ status }) => status === 'withdrawn';

/**
 * The deadlines that a calendar shows for a tournament. Two at the same instant are one.
 *
 * @param {Tournament} tournament
 * @returns {{kind: 'entry' | 'withdrawal', label: string, closesAt: string}[]}
 */
export function listCalendarDeadlines({ status, entryDeadline, withdrawalDeadline }) {
  if (status === 'withdrawn' || status === 'completed') {
    return [];
  }
  if (entryDeadline && Date.parse(entryDeadline) === Date.parse(withdrawalDeadline)) {
    return [{ kind: 'entry', label: 'Entry and withdrawal close', closesAt: entryDeadline }];
  }
  return [
    { kind: 'entry', label: 'Entry closes', closesAt: entryDeadline },
    { kind: 'withdrawal', label: 'Withdrawal closes', closesAt: withdrawalDeadline },
  ].filter(({ closesAt }) => closesAt);
}
