import { isWithdrawn, listCalendarDeadlines } from '../../../server/src/domain/calendar.js';
import { getDateInZone } from '../../utils/timezones';
import { listConflicts } from '../tournaments/conflicts';
import { listWeeks } from './months';

/** @import { Tournament } from '../../api/types' */

/**
 * @typedef {object} Day
 * @property {string} date
 * @property {Tournament[]} tournaments Withdrawn ones included.
 * @property {(Tournament | null)[]} lanes The tournament in each lane. Null keeps a lane empty, so that
 *   a span stays level for its whole week.
 * @property {{kind: string, label: string, closesAt: string, tournament: Tournament}[]} deadlines
 * @property {import('../tournaments/conflicts').Conflict[]} conflicts
 */

const overlapsRange = ({ startDate, endDate }, firstDate, lastDate) =>
  startDate <= lastDate && endDate >= firstDate;

/**
 * @param {Tournament[]} tournaments
 * @returns {Map<string, Day['deadlines']>} By the date in `timezone`, each list in time order.
 */
export function groupDeadlinesByDate(tournaments, timezone) {
  const deadlines = tournaments
    .flatMap((tournament) =>
      listCalendarDeadlines(tournament).map((deadline) => ({ ...deadline, tournament })),
    )
    .sort((first, second) => Date.parse(first.closesAt) - Date.parse(second.closesAt));
  const deadlinesByDate = new Map();
  for (const deadline of deadlines) {
    const date = getDateInZone(deadline.closesAt, timezone);
    deadlinesByDate.set(date, [...(deadlinesByDate.get(date) ?? []), deadline]);
  }
  return deadlinesByDate;
}

/** Puts each tournament in the first lane that is free on its start date. */
function assignLanes(tournaments) {
  const lanes = [];
  for (const tournament of tournaments) {
    const availableLane = lanes.find(
      (lane) => lane[lane.length - 1].endDate < tournament.startDate,
    );
    if (availableLane) {
      availableLane.push(tournament);
    } else {
      lanes.push([tournament]);
    }
  }
  return lanes;
}

function buildWeek(dates, tournaments, deadlinesByDate) {
  const weekTournaments = tournaments.filter((tournament) =>
    overlapsRange(tournament, dates[0], dates[dates.length - 1]),
  );
  const lanes = assignLanes(weekTournaments.filter((tournament) => !isWithdrawn(tournament)));
  const conflicts = listConflicts(weekTournaments);
  return dates.map((date) => {
    const includesDate = (range) => overlapsRange(range, date, date);
    return {
      date,
      tournaments: weekTournaments.filter(includesDate),
      lanes: lanes.map((lane) => lane.find(includesDate) ?? null),
      deadlines: deadlinesByDate.get(date) ?? [],
      conflicts: conflicts.filter(includesDate),
    };
  });
}

/**
 * `tournaments` must be sorted by `startDate`.
 *
 * @returns {Day[][]}
 */
export function buildMonthGrid({ month, firstWeekday, tournaments, deadlinesByDate }) {
  return listWeeks(month, firstWeekday).map((dates) =>
    buildWeek(dates, tournaments, deadlinesByDate),
  );
}

/**
 * The first `count` tournaments that start after `date`.
 *
 * @param {Tournament[]} tournaments
 */
export const listNextTournaments = (tournaments, date, count) =>
  tournaments
    .filter((tournament) => tournament.startDate > date && !isWithdrawn(tournament))
    .slice(0, count);
