import { formatMonth, getMonth, getMonthParts } from '../../utils/months';

/** @import { Tournament } from '../../api/types' */

const getStartMonth = (tournament) => tournament && getMonth(tournament.startDate);

function formatHeading(month, today) {
  const { year, monthName } = getMonthParts(month);
  return today.startsWith(year) ? monthName : formatMonth(month);
}

/**
 * The list's rows. A month's first row has the month's `heading`, and its last row closes the card.
 *
 * @param {Tournament[]} tournaments In display order.
 * @returns {{tournament: Tournament, heading: string | null, isLast: boolean}[]}
 */
export const buildListItems = (tournaments, today) =>
  tournaments.map((tournament, index) => {
    const month = getStartMonth(tournament);
    return {
      tournament,
      heading: month === getStartMonth(tournaments[index - 1]) ? null : formatHeading(month, today),
      isLast: month !== getStartMonth(tournaments[index + 1]),
    };
  });
