import moment from 'moment';

/** @import { Tournament } from '../../api/types' */

const MONTH_NAMES = moment.months();

const getMonth = (tournament) => tournament?.startDate.slice(0, 7);

function formatMonth(month, today) {
  const [year, monthNumber] = month.split('-');
  const name = MONTH_NAMES[Number(monthNumber) - 1];
  return today.startsWith(year) ? name : `${name} ${year}`;
}

/**
 * The list's rows. A month's first row has the month's `heading`, and its last row closes the card.
 *
 * @param {Tournament[]} tournaments In display order.
 * @returns {{key: string, tournament: Tournament, heading: string | null, isLast: boolean}[]}
 */
export const buildListItems = (tournaments, today) =>
  tournaments.map((tournament, index) => {
    const month = getMonth(tournament);
    return {
      key: tournament.id,
      tournament,
      heading: month === getMonth(tournaments[index - 1]) ? null : formatMonth(month, today),
      isLast: month !== getMonth(tournaments[index + 1]),
    };
  });
