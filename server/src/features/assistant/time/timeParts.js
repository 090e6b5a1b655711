/**
 * What a message says about a time, before it is resolved against a clock and a zone.
 *
 * @typedef {object} TimeParts
 * @property {boolean} [isAmbiguous] The text has no single reading.
 * @property {number} [durationMinutes] "in 2 hours"
 * @property {number} [dayOffset] "tomorrow", "in 3 days"
 * @property {number} [extraDays] "a week from", "the day before"
 * @property {number} [weekday] Monday is 1.
 * @property {'this' | 'next'} [qualifier] Qualifies `weekday`.
 * @property {boolean} [isNextWeek]
 * @property {boolean} [isNextMonth]
 * @property {boolean} [isWeekend]
 * @property {number} [year]
 * @property {number} [month]
 * @property {number} [day]
 * @property {number} [hour] As written: on a 12-hour clock unless `is24Hour`.
 * @property {number} [minute]
 * @property {number} [minuteOffset] "quarter to"
 * @property {boolean} [is24Hour]
 * @property {boolean} [isMidnight]
 * @property {boolean} [isCurrentTime] "same time"
 * @property {'a' | 'p'} [meridiem]
 * @property {'morning' | 'afternoon' | 'evening' | 'night'} [period]
 * @property {string} [zone] An IANA name.
 */

const DAY_KEYS = [
  ...['dayOffset', 'extraDays', 'weekday', 'qualifier', 'year', 'month', 'day'],
  ...['isNextWeek', 'isNextMonth', 'isWeekend'],
];
const CLOCK_KEYS = ['hour', 'minute', 'minuteOffset', 'is24Hour', 'isMidnight', 'isCurrentTime'];

export const hasDay = (parts) => DAY_KEYS.some((key) => key in parts);

export const hasClock = (parts) => CLOCK_KEYS.some((key) => key in parts);

export const isComplete = (parts) =>
  'durationMinutes' in parts || (hasDay(parts) && hasClock(parts));

/** Combines the parts of one message. Two values for one key make the result ambiguous. */
export function mergeParts(partsList) {
  const merged = Object.assign({}, ...partsList);
  const hasConflict = partsList.some((parts) =>
    Object.entries(parts).some(([key, value]) => merged[key] !== value),
  );
  return hasConflict ? { isAmbiguous: true } : merged;
}

/** Applies the answer to a follow-up question: its day and its clock replace the earlier ones. */
export function applyAnswer(parts, answer) {
  if ('durationMinutes' in answer) {
    return answer;
  }
  const replacedKeys = [
    'durationMinutes',
    ...(hasDay(answer) ? DAY_KEYS : []),
    ...(hasClock(answer) ? [...CLOCK_KEYS, 'meridiem'] : []),
    ...(answer.meridiem || answer.is24Hour ? ['period'] : []),
    ...(hasDay(answer) ? ['isAmbiguous'] : []),
  ];
  const earlierParts = parts.isAmbiguous ? { isAmbiguous: true } : parts;
  const keptEntries = Object.entries(earlierParts).filter(([key]) => !replacedKeys.includes(key));
  return { ...Object.fromEntries(keptEntries), ...answer };
}
