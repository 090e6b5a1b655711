/**
 * What a text says about a time, before it is resolved against a clock and a zone.
 *
 * @typedef {object} TimeParts
 * @property {boolean} [isAmbiguous] The other parts are a guess, to be offered but never set.
 * @property {number} [durationMinutes] "in 2 hours"
 * @property {number} [dayOffset] "tomorrow", "in 3 days"
 * @property {number} [extraDays] "a week from"
 * @property {number} [weekday] Monday is 1.
 * @property {'this' | 'next'} [qualifier] Qualifies `weekday`.
 * @property {boolean} [isNextWeek]
 * @property {number} [year]
 * @property {number} [month]
 * @property {number} [day]
 * @property {boolean} [isOrderUnknown] `month` and `day` may be swapped, as in "3/4".
 * @property {number} [hour] As written: on a 12-hour clock unless `is24Hour`.
 * @property {number} [minute]
 * @property {number} [minuteOffset] "quarter to"
 * @property {boolean} [is24Hour]
 * @property {boolean} [isMidnight]
 * @property {'a' | 'p'} [meridiem]
 * @property {'morning' | 'afternoon' | 'evening' | 'night'} [period]
 * @property {string} [zone] An IANA name.
 */

const DAY_KEYS = [
  ...['dayOffset', 'extraDays', 'weekday', 'qualifier', 'isNextWeek'],
  ...['year', 'month', 'day', 'isOrderUnknown'],
];
const CLOCK_KEYS = ['hour', 'minute', 'minuteOffset', 'is24Hour', 'isMidnight', 'meridiem'];

export const hasDay = (parts) => DAY_KEYS.some((key) => key in parts);
export const hasClock = (parts) => 'hour' in parts;
export const hasDuration = (parts) => 'durationMinutes' in parts;
export const isComplete = (parts) => hasDuration(parts) || (hasDay(parts) && hasClock(parts));

/** Of two values for one key, the later wins and makes the result ambiguous. */
export function mergeParts(partsList) {
  const merged = Object.assign({}, ...partsList);
  const hasConflict = partsList.some((parts) =>
    Object.entries(parts).some(([key, value]) => merged[key] !== value),
  );
  return hasConflict ? { ...merged, isAmbiguous: true } : merged;
}

/** Applies a typed answer to a question: its day and its clock replace the earlier ones. */
export function applyAnswer(parts, answer) {
  if (hasDuration(answer) || (parts.isAmbiguous && hasDay(answer))) {
    return answer;
  }
  const replacedKeys = [
    'durationMinutes',
    ...(hasDay(answer) ? DAY_KEYS : []),
    ...(hasClock(answer) ? CLOCK_KEYS : []),
    ...(answer.meridiem || answer.is24Hour ? ['period'] : []),
  ];
  const remainingEntries = Object.entries(parts).filter(([key]) => !replacedKeys.includes(key));
  return { ...Object.fromEntries(remainingEntries), ...answer };
}
