import { toLocalDate } from '../../domain/dates.js';
import { getMaxLengths } from '../../openapi.js';
import { isLongMessage } from './pastedText.js';
import { isReminderRequest, parseReminderRequest } from './reminderRequest.js';
import { resolveParts } from './time/resolveParts.js';
import { applyAnswer, hasClock, hasDay } from './time/timeParts.js';

const MAX_TITLE_LENGTH = getMaxLengths('reminders.yaml', 'Reminder').title;
const DEFAULT_TITLE = 'Reminder';
const ANSWER_PREFIX =
  /^(?:(?:ok(?:ay)?|yes|yeah|sure|oh|um+|hmm+|no|sorry|actually|maybe|(?:how|what) about|let['’]?s (?:say|do)|say|make it|i meant?|try)\b[\s,.!]*)+/i;
const ANSWER_SUFFIX =
  /\s+(?:then|instead|works|is (?:fine|good|great)|would be (?:fine|good|great))\W*$/i;
const REFUSAL = /^(?:never ?mind|nvm|forget (?:it|that)|cancel(?: it| that)?|no(?: thanks)?)\W*$/i;

function composeQuestion(parts, context) {
  const canResolve = (extraParts) =>
    resolveParts({ ...context, parts: { ...parts, ...extraParts } });
  if (
    hasDay(parts) &&
    !hasClock(parts) &&
    canResolve({ hour: 23, minute: 59, is24Hour: true, period: undefined })
  ) {
    return 'What time that day should I remind you?';
  }
  if (hasClock(parts) && !parts.meridiem && canResolve({ meridiem: 'p' })) {
    return 'Is that a.m. or p.m.?';
  }
  return 'When should I remind you? Give me one future day and time, like “Friday 6pm” or “March 3 at 9am”.';
}

/** An unanswered question lapses at midnight, when its "tomorrow" would change meaning. */
function getPendingRequest({ previousReply, now, timezone }) {
  const isCurrent =
    previousReply && toLocalDate(previousReply.createdAt, timezone) === toLocalDate(now, timezone);
  return isCurrent ? previousReply.pendingReminder : null;
}

function readRequest(text, pending) {
  if (pending) {
    const answer = parseReminderRequest(text.replace(ANSWER_PREFIX, '').replace(ANSWER_SUFFIX, ''));
    if (!answer.title && Object.keys(answer.parts).length > 0) {
      return { title: pending.title, parts: applyAnswer(pending.parts, answer.parts) };
    }
  }
  return isReminderRequest(text) ? parseReminderRequest(text) : null;
}

/** Returns null unless the message asks for a reminder or answers the question about its time. */
export function composeReminderReply(turn) {
  const { text, isPasted, now, timezone } = turn;
  if (isPasted || isLongMessage(text)) {
    return null;
  }
  const pending = getPendingRequest(turn);
  if (pending && REFUSAL.test(text)) {
    return { text: 'OK, I haven’t set a reminder.' };
  }
  const request = readRequest(text, pending);
  if (!request) {
    return null;
  }
  const fireAt = resolveParts({ parts: request.parts, now, timezone });
  if (!fireAt) {
    return { text: composeQuestion(request.parts, { now, timezone }), pendingReminder: request };
  }
  const title = request.title.slice(0, MAX_TITLE_LENGTH).toWellFormed() || DEFAULT_TITLE;
  return { text: '', reminder: { title, fireAt: fireAt.toISOString() } };
}
