// Turns time parts into every future instant that they can mean.
import { DateTime } from 'luxon';
import { getZone } from '../../../timezones.js';
import { hasClock, hasDay, hasDuration } from './timeParts.js';

const SUNDAY = 7;
const NIGHT_END_HOUR = 4;
const PERIOD_HOURS = { morning: [0, 11], afternoon: [12, 18], evening: [16, 23], night: [17, 28] };

// A date without a year that is further ahead than this has just passed and is not next year's.
export const MAX_DAYS_WITHOUT_YEAR = 320;

/** Returns the possible hours since the start of the named day; 25 is 1 a.m. of the next day. */
function listHours({ hour, meridiem, period, is24Hour, isMidnight, dayOffset }) {
  if (isMidnight) {
    return period === 'night' || dayOffset === 0 ? [24] : [0, 24];
  }
  const clockHours = is24Hour && (!meridiem || hour > 12) ? [hour] : [hour % 12, (hour % 12) + 12];
  const [min, max] = PERIOD_HOURS[period] ?? [0, 23];
  return clockHours
    .filter((value) => value < 24 && (!meridiem || value >= 12 === (meridiem === 'p')))
    .flatMap((value) => [value, value + 24])
    .filter((value) => value >= min && value <= max);
}

function listCalendarDates({ year, month, day }, today) {
  const dates = month
    ? (year ? [year] : [today.year, today.year + 1]).map((value) => ({ year: value, month }))
    : [today, today.plus({ months: 1 })].map((date) => ({ year: date.year, month: date.month }));
  return dates
    .map((date) => DateTime.fromObject({ ...date, day }, { zone: today.zone }))
    .filter(
      (date) => date.isValid && (year || date <= today.plus({ days: MAX_DAYS_WITHOUT_YEAR })),
    );
}

function listWeekdayReadings({ weekday, qualifier, isNextWeek, extraDays }, today) {
  const [thisWeek, nextWeek, weekAfter] = [0, 1, 2].map((weeks) =>
    today.set({ weekday }).plus({ weeks }),
  );
  if (isNextWeek || qualifier === 'next') {
    // People disagree on which week Sunday is in, and on "next Friday" while this week's is ahead.
    if (today.weekday === SUNDAY && weekday !== SUNDAY) {
      return [[nextWeek], [weekAfter]];
    }
    return !isNextWeek && weekday > today.weekday ? [[thisWeek], [nextWeek]] : [[nextWeek]];
  }
  if (weekday === today.weekday && (qualifier === 'this' || extraDays)) {
    return [[today]];
  }
  return [weekday < today.weekday ? [nextWeek] : [thisWeek, nextWeek]];
}

/** Returns one list of dates for each reading of the day. It means the first that has not passed. */
function listDayReadings(parts, now) {
  const today = now.startOf('day');
  if ('day' in parts) {
    const swappedParts = parts.isOrderUnknown
      ? [{ ...parts, month: parts.day, day: parts.month }]
      : [];
    return [parts, ...swappedParts].map((date) => listCalendarDates(date, today));
  }
  if ('dayOffset' in parts) {
    // Just after midnight, "tomorrow" may be the day that has begun, and "tonight" the one before.
    const isShifted = parts.dayOffset === 1 || (parts.dayOffset === 0 && parts.period === 'night');
    const shifts = isShifted && now.hour < NIGHT_END_HOUR ? [-1, 0] : [0];
    return shifts.map((shift) => [today.plus({ days: parts.dayOffset + shift })]);
  }
  if ('weekday' in parts) {
    return listWeekdayReadings(parts, today);
  }
  return hasDay(parts) ? [] : [[today, today.plus({ days: 1 })]];
}

function listInstants(parts, dates, hour, now) {
  const days = (parts.extraDays ?? 0) + Math.floor(hour / 24);
  const getTime = (date) => date.plus({ days }).set({ hour: hour % 24, minute: parts.minute });
  const addOffset = (time) => time.plus({ minutes: parts.minuteOffset ?? 0 });
  const date = dates.find((candidate) => addOffset(getTime(candidate)) > now);
  // A daylight-saving change can skip a wall-clock time, or repeat it.
  const isValid =
    date && getTime(date).hour === hour % 24 && date.weekday === (parts.weekday ?? date.weekday);
  return isValid ? getTime(date).getPossibleOffsets().map(addOffset) : [];
}

/**
 * @param {import('./timeParts.js').TimeParts} parts
 * @param {{ now: Date, timezone: string }} phone
 * @returns {Date[]} In ascending order. None without a time of day.
 */
export function listReadings(parts, { now, timezone }) {
  if (hasDuration(parts)) {
    const instant = new Date(now.getTime() + parts.durationMinutes * 60_000);
    return instant > now && !hasDay(parts) && !hasClock(parts) ? [instant] : [];
  }
  const zoneNow = DateTime.fromJSDate(now, { zone: getZone(parts.zone ?? timezone) });
  // "Tomorrow 9am GMT" may count from the phone's date or from that zone's.
  const { year, month, day } = zoneNow.setZone(getZone(timezone));
  const times = [zoneNow, zoneNow.set({ year, month, day })]
    .flatMap((localNow) => (hasClock(parts) ? listDayReadings(parts, localNow) : []))
    .flatMap((dates) => listHours(parts).flatMap((hour) => listInstants(parts, dates, hour, now)));
  return [...new Set(times.map(Number))]
    .sort((left, right) => left - right)
    .map((time) => new Date(time));
}

/** Returns the instant that `parts` name beyond doubt, or null. */
export function resolveParts(parts, phone) {
  const readings = listReadings(parts, phone);
  return readings.length === 1 && !parts.isAmbiguous && !parts.isOrderUnknown ? readings[0] : null;
}
