import { DateTime } from 'luxon';
import { getZone } from '../../../timezones.js';
import { hasClock, hasDay } from './timeParts.js';

const SATURDAY = 6;
const SUNDAY = 7;
const NIGHT_END_HOUR = 4;
const PERIOD_HOURS = { morning: [0, 11], afternoon: [12, 18], evening: [16, 23], night: [17, 28] };

// A date without a year that is further ahead than this has just passed and is not next year's.
export const MAX_DAYS_WITHOUT_YEAR = 320;

/** Returns the possible hours since the start of the named day; 25 is 1 a.m. of the next day. */
function listHours({ hour, meridiem, period, is24Hour }) {
  let hours = [hour % 12, (hour % 12) + 12];
  if (is24Hour) {
    hours = hour < 24 ? [hour] : [];
  }
  if (is24Hour && meridiem === 'p' && hour > 0 && hour < 12) {
    hours = [hour + 12];
  }
  if (meridiem) {
    hours = hours.filter((value) => value >= 12 === (meridiem === 'p'));
  }
  if (!period) {
    return hours;
  }
  const [min, max] = PERIOD_HOURS[period];
  const nextDayHours = hours.map((value) => value + 24);
  return [...hours, ...nextDayHours].filter((value) => value >= min && value <= max);
}

function listCalendarDates({ year, month, day, isNextMonth }, today) {
  const createDate = (values) => DateTime.fromObject({ ...values, day }, { zone: today.zone });
  if (!month) {
    return (isNextMonth ? [1] : [0, 1])
      .map((months) => today.plus({ months }))
      .map((date) => createDate({ year: date.year, month: date.month }));
  }
  if (year) {
    return [createDate({ year, month })];
  }
  return [today.year, today.year + 1]
    .map((candidateYear) => createDate({ year: candidateYear, month }))
    .filter((date) => date <= today.plus({ days: MAX_DAYS_WITHOUT_YEAR }));
}

function listWeekdayDates({ weekday, qualifier, isNextWeek, extraDays }, today) {
  const inCurrentWeek = today.set({ weekday });
  const inNextWeek = inCurrentWeek.plus({ weeks: 1 });
  if (isNextWeek || qualifier === 'next') {
    // People disagree on "next Friday" while this week's is ahead, and on which week Sunday is in.
    const isAhead = qualifier === 'next' && weekday > today.weekday;
    const isOnSunday = today.weekday === SUNDAY && weekday !== SUNDAY;
    return isAhead || isOnSunday ? [] : [inNextWeek];
  }
  if (weekday === today.weekday && (qualifier === 'this' || extraDays)) {
    return [today];
  }
  return weekday < today.weekday ? [inNextWeek] : [inCurrentWeek, inNextWeek];
}

/** Returns the dates that `parts` can name, in order of preference. */
function listDates(parts, now) {
  const today = now.startOf('day');
  if (parts.day !== undefined) {
    const dates = listCalendarDates(parts, today);
    const offsetDate = today.plus({ days: parts.dayOffset ?? 0 });
    return 'dayOffset' in parts ? dates.filter((date) => date.equals(offsetDate)) : dates;
  }
  if (parts.isNextMonth || (parts.isNextWeek && !parts.weekday)) {
    return [];
  }
  if (parts.dayOffset !== undefined) {
    // Just after midnight, "tomorrow" often means the day that has begun.
    const isUnclear = parts.dayOffset === 1 && now.hour < NIGHT_END_HOUR && !parts.weekday;
    const isWholeDay = Number.isInteger(parts.dayOffset);
    return isUnclear || !isWholeDay ? [] : [today.plus({ days: parts.dayOffset })];
  }
  if (parts.weekday) {
    return listWeekdayDates(parts, today);
  }
  return hasDay(parts) ? [] : [today, today.plus({ days: 1 })];
}

function findNextInstant(parts, hour, now) {
  const isSameNight = hour >= 24 && parts.dayOffset === 0 && now.hour < NIGHT_END_HOUR;
  const dayCount = (parts.extraDays ?? 0) + (hour >= 24 && !isSameNight ? 1 : 0);
  const clock = { hour: hour % 24, minute: parts.minute };
  const instant = listDates(parts, now)
    .filter((date) => date.isValid)
    .map((date) => ({ date, time: date.plus({ days: dayCount }).set(clock) }))
    .find(({ time }) => time.plus({ minutes: parts.minuteOffset ?? 0 }) > now);
  if (!instant) {
    return null;
  }
  const { date, time } = instant;
  const isWrongDay =
    (parts.weekday && date.weekday !== parts.weekday) ||
    (parts.isWeekend && date.weekday < SATURDAY);
  // A daylight-saving change skips or repeats a wall-clock time.
  const isUniqueTime = time.hour === clock.hour && time.getPossibleOffsets().length === 1;
  return isWrongDay || !isUniqueTime ? null : time.plus({ minutes: parts.minuteOffset ?? 0 });
}

function resolveClock(parts, now) {
  // "Friday at midnight" can be either end of Friday.
  if (parts.isMidnight && hasDay(parts) && parts.period !== 'night' && parts.dayOffset !== 0) {
    return null;
  }
  const hours = listHours(parts.isMidnight ? { ...parts, period: 'night' } : parts);
  const instants = hours.map((hour) => findNextInstant(parts, hour, now));
  // Without a.m. or p.m., only "today" can rule out a reading, because that one has passed.
  const candidates = parts.dayOffset === 0 ? instants.filter(Boolean) : instants;
  return candidates.length === 1 ? candidates[0] : null;
}

/** Returns the one future instant that `parts` name, or null. */
export function resolveParts({ parts, now, timezone }) {
  const phoneNow = DateTime.fromJSDate(now, { zone: getZone(timezone) });
  if (parts.isAmbiguous) {
    return null;
  }
  if ('durationMinutes' in parts) {
    const isValid = parts.durationMinutes > 0 && !hasClock(parts) && !hasDay(parts);
    return isValid ? phoneNow.plus({ minutes: parts.durationMinutes }).toJSDate() : null;
  }
  const zoneNow = parts.zone ? phoneNow.setZone(getZone(parts.zone)) : phoneNow;
  const isRelativeDayUnclear = 'dayOffset' in parts && zoneNow.day !== phoneNow.day;
  if (!hasClock(parts) || isRelativeDayUnclear || (parts.isCurrentTime && !hasDay(parts))) {
    return null;
  }
  const currentTime = { hour: zoneNow.hour, minute: zoneNow.minute, is24Hour: true };
  const clockParts = parts.isCurrentTime ? { ...parts, ...currentTime } : parts;
  return resolveClock(clockParts, zoneNow)?.toJSDate() ?? null;
}
