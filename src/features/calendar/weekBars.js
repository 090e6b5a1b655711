/** @import { Tournament } from '../../api/types' */

const LANE_COUNT = 2;

/**
 * @typedef {object} Bar The part of a tournament that lies in one week.
 * @property {Tournament} tournament
 * @property {number} firstColumn From 0 to 6.
 * @property {number} lastColumn
 */

/**
 * Puts each tournament in the first lane that is free on its start date. One that finds no lane has
 * no bar.
 *
 * @param {string[]} dates The week's dates.
 * @param {Tournament[]} tournaments Those in the week, by start date.
 * @returns {Bar[][]} The lanes that are in use, top first.
 */
export function assignLanes(dates, tournaments) {
  const lanes = Array.from({ length: LANE_COUNT }, () => []);
  for (const tournament of tournaments) {
    const firstColumn = Math.max(dates.indexOf(tournament.startDate), 0);
    const freeLane = lanes.find((bars) => (bars.at(-1)?.lastColumn ?? -1) < firstColumn);
    if (freeLane) {
      const lastColumn = dates.findLastIndex((date) => date <= tournament.endDate);
      freeLane.push({ tournament, firstColumn, lastColumn });
    }
  }
  return lanes.filter((bars) => bars.length > 0);
}

/** @param {Bar[][]} lanes */
export const countBars = (lanes, column) =>
  lanes.flat().filter((bar) => bar.firstColumn <= column && column <= bar.lastColumn).length;
