import { parseReminderRequest } from './reminderRequest.js';
import { resolveParts } from './time/resolveParts.js';

/**
 * Returns the future instant that a reminder request names, or null when the assistant must ask.
 * It never guesses: a missing time of day, a missing a.m. or p.m., and two readings all give null.
 *
 * @param {{text: string, now: Date, timezone: string}} request `timezone` is the phone's.
 * @returns {Date | null}
 */
export function resolveReminderTime({ text, now, timezone }) {
  return resolveParts({ parts: parseReminderRequest(text).parts, now, timezone });
}
