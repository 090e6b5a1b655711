import { randomUUID } from 'node:crypto';
import { listReadings } from './time/readings.js';
import { hasClock, hasDay, hasDuration } from './time/timeParts.js';

const MAX_CHOICE_COUNT = 4;
const HOURS_BY_PERIOD = {
  morning: [7, 8, 9],
  afternoon: [13, 15, 17],
  evening: [18, 19, 20],
  night: [19, 20, 21],
};
const DEFAULT_HOURS = [9, 12, 18];

/** Returns the readings of `parts`, or usual times of day when it has none of its own. */
function listChoices(parts, phone) {
  if (hasClock(parts) || hasDuration(parts)) {
    return listReadings(parts, phone);
  }
  return (HOURS_BY_PERIOD[parts.period] ?? DEFAULT_HOURS)
    .flatMap((hour) => listReadings({ ...parts, hour, minute: 0, is24Hour: true }, phone))
    .sort((left, right) => left - right);
}

function getQuestionText(parts, choices, phone) {
  if (choices.length === 0) {
    return 'When should I remind you? I need a day and time that hasn’t passed.';
  }
  if (parts.isAmbiguous) {
    return 'When should I remind you? I need one clear time before I set it.';
  }
  if (!hasClock(parts)) {
    return hasDay(parts) ? 'What time that day should I remind you?' : 'When should I remind you?';
  }
  const isMeridiemMissing =
    listReadings({ ...parts, meridiem: 'p' }, phone).length < choices.length;
  return isMeridiemMissing && !parts.meridiem ? 'Is that a.m. or p.m.?' : 'Which one do you mean?';
}

/**
 * Asks for the time of a request. The app creates the reminder `id` when the parent taps a choice.
 *
 * @param {{ title: string, parts: import('./time/timeParts.js').TimeParts }} request
 * @param {{ now: Date, timezone: string }} phone
 */
export function composeReminderQuestion({ title, parts }, phone) {
  const id = randomUUID();
  const choices = listChoices(parts, phone).slice(0, MAX_CHOICE_COUNT);
  const question = { id, title, choices: choices.map((choice) => choice.toISOString()) };
  return {
    text: getQuestionText(parts, choices, phone),
    actions: [{ type: 'reminder_question', question }],
    pendingReminder: { id, title, parts },
  };
}
