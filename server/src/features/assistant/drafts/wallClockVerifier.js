import { addDays, isCalendarDate } from '../../../domain/dates.js';
import { findZoneOfAllTimes, listClockTimes } from './clockTimes.js';
import { findDates, normalizeSpacing } from './sourceText.js';

const WALL_CLOCK = /^(.{10})T((?:[01]\d|2[0-3]):[0-5]\d)/;
// Airlines mark an overnight arrival instead of writing its date.
const NEXT_DAY_MARK = /\bnext day\b|\+ ?1\b(?![ (.-]*\d)/i;

/**
 * Returns a function that checks a model's `YYYY-MM-DDTHH:mm` against `text`. It gives
 * `{ wallClock, zone }`, where `zone` is the one that the text states for that time, and `{}`
 * when the text lacks the date or the time.
 *
 * @param {string} text
 * @param {(date: string) => string | undefined} verifyDate
 */
export function createWallClockVerifier(text, verifyDate) {
  const plainText = normalizeSpacing(text);
  const clockTimes = listClockTimes(plainText);
  const zoneOfAllTimes = findZoneOfAllTimes(plainText);
  const datesByLine = new Map();

  function isDateOnLine(date, line) {
    if (!datesByLine.has(line)) {
      datesByLine.set(line, findDates(line));
    }
    const [, month, day] = date.split('-').map(Number);
    return datesByLine.get(line).some((found) => found.month === month && found.day === day);
  }

  /** A time that is written more than once takes the zone of the line that has its date. */
  function findStatedZone(mentions, date) {
    const listZones = (items) => [...new Set(items.map(({ zone }) => zone))];
    const allZones = listZones(mentions);
    const zones =
      allZones.length === 1
        ? allZones
        : listZones(mentions.filter(({ line }) => isDateOnLine(date, line)));
    return zones.length === 1 ? zones[0] : undefined;
  }

  const isMarkedNextDay = (mentions, date) =>
    mentions.some(({ line }) => NEXT_DAY_MARK.test(line)) &&
    isCalendarDate(date) &&
    verifyDate(addDays(date, -1));

  return function verifyWallClock(value) {
    const [, date, time] = WALL_CLOCK.exec(value ?? '') ?? [];
    const mentions = clockTimes.filter((mention) => mention.time === time);
    if (mentions.length === 0 || !(verifyDate(date) || isMarkedNextDay(mentions, date))) {
      return {};
    }
    return { wallClock: `${date}T${time}`, zone: findStatedZone(mentions, date) ?? zoneOfAllTimes };
  };
}
