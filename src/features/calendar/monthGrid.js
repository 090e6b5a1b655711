import { isWithdrawn, listCalendarDeadlines } from '../../../server/src/domain/calendar.js';
import { addDays } from '../../../server/src/domain/dates.js';
import { compareKeys } from '../../utils/compareKeys';
import { getMonth } from '../../utils/months';
import { getDateInZone } from '../../utils/timezones';
import { listConflicts } from '../tournaments/conflicts';
import { listWeeks } from './months';
import { listEndpoints, listTravelEvents } from './travelEvents';
import { assignLanes, countBars } from './weekBars';

/** @import { Tournament, TravelItem } from '../../api/types' */

/**
 * @typedef {object} Day
 * @property {string} date
 * @property {Tournament[]} tournaments Without the withdrawn ones.
 * @property {number} barCount How many of `tournaments` have a bar.
 * @property {Tournament[]} outlyingTournaments Those with a match on this day, outside their dates.
 * @property {{kind: string, label: string, closesAt: string, tournament: Tournament}[]} deadlines
 * @property {import('./travelEvents').TravelEvent[]} travelEvents
 * @property {import('../tournaments/conflicts').Conflict[]} conflicts
 */

// A date in one time zone is at most this far from the same instant's date in another.
const ZONE_MARGIN_DAYS = 2;

const filterByRange = (ranges, firstDate, lastDate) =>
  ranges.filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate);

/** Converting an instant is the costly step, so only those near the grid are converted. */
function listTimedEvents({ tournaments, bookings, timezone }, firstDate, lastDate) {
  const minDate = addDays(firstDate, -ZONE_MARGIN_DAYS);
  const maxDate = addDays(lastDate, ZONE_MARGIN_DAYS);
  const isNear = (instant) => instant >= minDate && instant <= maxDate;
  const deadlines = tournaments
    .filter(
      ({ entryDeadline, withdrawalDeadline }) =>
        isNear(entryDeadline) || isNear(withdrawalDeadline),
    )
    .flatMap((tournament) =>
      listCalendarDeadlines(tournament).map((deadline) => ({
        ...deadline,
        tournament,
        date: getDateInZone(deadline.closesAt, timezone),
      })),
    )
    .sort((first, second) => Date.parse(first.closesAt) - Date.parse(second.closesAt));
  const travelEvents = bookings
    .filter((booking) => listEndpoints(booking).some(isNear))
    .flatMap(listTravelEvents)
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey));
  return { deadlines, travelEvents };
}

const listTournamentsOn = (matches, date) => [
  ...new Set(matches.filter((match) => match.date === date).map(({ tournament }) => tournament)),
];

function buildWeek(dates, { tournaments, outlyingMatches, conflicts, deadlines, travelEvents }) {
  const weekTournaments = filterByRange(tournaments, dates[0], dates.at(-1));
  const weekConflicts = filterByRange(conflicts, dates[0], dates.at(-1));
  const lanes = assignLanes(dates, weekTournaments);
  const days = dates.map((date, column) => ({
    date,
    tournaments: filterByRange(weekTournaments, date, date),
    barCount: countBars(lanes, column),
    outlyingTournaments: listTournamentsOn(outlyingMatches, date),
    deadlines: deadlines.filter((deadline) => deadline.date === date),
    travelEvents: travelEvents.filter((event) => event.date === date),
    conflicts: filterByRange(weekConflicts, date, date),
  }));
  return { days, lanes };
}

/**
 * @param {object} options
 * @param {string} options.month
 * @param {number} options.firstWeekday
 * @param {Tournament[]} options.tournaments Sorted by start date.
 * @param {{date: string, tournament: Tournament}[]} [options.outlyingMatches]
 * @param {TravelItem[]} options.bookings
 * @param {string} options.timezone The zone whose dates the deadlines fall on.
 * @returns {{days: Day[], lanes: import('./weekBars').Bar[][]}[]} The weeks.
 */
export function buildMonthGrid({ month, firstWeekday, outlyingMatches = [], ...records }) {
  const weeks = listWeeks(month, firstWeekday).filter(([date]) => getMonth(date) <= month);
  const [firstDate, lastDate] = [weeks[0][0], weeks.at(-1).at(-1)];
  const tournaments = filterByRange(records.tournaments, firstDate, lastDate).filter(
    (tournament) => !isWithdrawn(tournament),
  );
  const events = {
    tournaments,
    outlyingMatches,
    conflicts: listConflicts(tournaments),
    ...listTimedEvents(records, firstDate, lastDate),
  };
  return weeks.map((dates) => buildWeek(dates, events));
}
