import { formatCourt, formatRound } from '../../../server/src/domain/matchText.js';
import { formatClockTime, formatDateRange, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatResult } from '../matches/matchLabels';
import { formatOrganizerTime } from '../tournaments/deadlines';
import { formatDayNumber } from '../tournaments/phase';
import { getMatchZoneLabel } from '../tournaments/scheduleText';
import { formatDayInFull } from './months';

const MAX_SPOKEN_COUNT = 5;

/** `Day 1 of 3`, or the tournament's dates when `date` is outside them. */
export function formatTournamentSpan(tournament, date) {
  const { startDate, endDate } = tournament;
  if (date < startDate || date > endDate) {
    return formatDateRange(startDate, endDate);
  }
  return startDate === endDate ? 'One day' : formatDayNumber(tournament, date);
}

/**
 * `9:00 AM, Round of 32 · Court 4` or `Round of 32 · Won 6–3 6–2`.
 *
 * @param {import('../../api/types').Match} match
 */
export function formatMatchLine(match, tournament, { timezone, is24Hour }) {
  const round = formatRound(match);
  if (match.result) {
    return joinDetails([round, formatResult(match.result)]);
  }
  if (!match.time) {
    return joinDetails([round, 'Time to be announced']);
  }
  const time = [
    match.isNotBefore && 'Not before',
    formatClockTime(match.time, is24Hour),
    getMatchZoneLabel(match, tournament, timezone),
  ]
    .filter(Boolean)
    .join(' ');
  return joinDetails([`${time}, ${round}`, formatCourt(match.court), match.siteName]);
}

/** `Entry closes at 8:59 AM (11:59 AM EST)`. */
export function formatDeadline({ label, closesAt, tournament }, timeFormat) {
  const text = `${label} at ${formatTime(closesAt, timeFormat)}`;
  const organizerTime = formatOrganizerTime(closesAt, tournament.timezone, timeFormat);
  return organizerTime ? `${text} (${organizerTime})` : text;
}

/** @param {import('./travelEvents').TravelEvent} event */
export const formatTravelEvent = ({ label, time }, is24Hour) =>
  time ? `${label} at ${formatClockTime(time, is24Hour)}` : label;

function describeFirstItems(items, describeItem) {
  const restCount = items.length - MAX_SPOKEN_COUNT;
  return [
    ...items.slice(0, MAX_SPOKEN_COUNT).map(describeItem),
    restCount > 0 && `${restCount} more`,
  ];
}

/**
 * What a screen reader says in place of a day's bars and marks.
 *
 * @param {import('./monthGrid').Day} day
 */
export function describeDay(day, { players, isToday, hasConflict }) {
  const describeTournament = ({ playerId, name }) => `${players[playerId].name}: ${name}`;
  return [
    formatDayInFull(day.date),
    isToday && 'Today',
    hasConflict && 'Schedule conflict',
    ...describeFirstItems(day.tournaments, describeTournament),
    ...describeFirstItems(
      day.outlyingTournaments,
      (tournament) => `Match for ${describeTournament(tournament)}`,
    ),
    ...describeFirstItems(
      day.deadlines,
      ({ label, tournament }) => `${label} for ${describeTournament(tournament)}`,
    ),
    day.travelEvents.length > 0 && 'Travel day',
  ]
    .filter(Boolean)
    .join('. ');
}
