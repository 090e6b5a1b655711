import moment from 'moment';
import { formatDayInFull } from './months';

const countDays = (startDate, endDate) =>
  moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;

/** `Day 1 of 3`. */
export function formatDayNumber({ startDate, endDate }, date) {
  return startDate === endDate
    ? 'One day'
    : `Day ${countDays(startDate, date)} of ${countDays(startDate, endDate)}`;
}

/**
 * What a screen reader says in place of a day's bars and dots.
 *
 * @param {import('./monthGrid').Day} day
 */
export function describeDay({ date, lanes, deadlines }, { players, isToday, hasConflict }) {
  const describeTournament = ({ playerId, name }) => `${players[playerId].name}: ${name}`;
  return [
    formatDayInFull(date),
    isToday && 'Today',
    hasConflict && 'Schedule conflict',
    ...lanes.filter(Boolean).map(describeTournament),
    ...deadlines.map(({ label, tournament }) => `${label} for ${describeTournament(tournament)}`),
  ]
    .filter(Boolean)
    .join('. ');
}
