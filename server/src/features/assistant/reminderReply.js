import { getDateInZone } from '../../domain/timezones.js';
import { getMaxLengths } from '../../openapi.js';
import { remindersAnswer } from './answers/reminders.js';
import { composeReminderQuestion } from './reminderQuestion.js';
import {
  hasUnreadStatement,
  isReminderInquiry,
  parseReminderRequest,
  parseTimeAnswer,
} from './reminderRequest.js';
import { resolveParts } from './time/readings.js';
import { applyAnswer } from './time/timeParts.js';

/** @import { Reply, Turn } from './turn.js' */

const MAX_TITLE_LENGTH = getMaxLengths('reminders.yaml', 'Reminder').title;
const DEFAULT_TITLE = 'Reminder';
const UNREAD_STATEMENT_NOTE =
  'I only read the reminder in that message. If the rest needs an answer, send it on its own.';
const ANSWER_PREFIX =
  /^(?:(?:ok(?:ay)?|yes|yeah|sure|oh|um+|hmm+|no|sorry|actually|maybe|(?:how|what) about|let['’]?s (?:say|do)|say|make it|i meant?|try)\b[\s,.!]*)+/i;
const ANSWER_SUFFIX =
  /\s+(?:then|instead|works|is (?:fine|good|great)|would be (?:fine|good|great))\W*$/i;
const REFUSAL = /^(?:never ?mind|nvm|forget (?:it|that)|cancel(?: it| that)?|no(?: thanks)?)\W*$/i;
const REQUEST_ON_LAST_LINE = /\n((?:please )?remind (?:me|us) .*)$/i;

/** An unanswered question lapses at midnight, when its "tomorrow" would change meaning. */
function getPendingRequest({ previousReply, now, timezone }) {
  const isCurrent =
    previousReply &&
    getDateInZone(previousReply.createdAt, timezone) === getDateInZone(now, timezone);
  return isCurrent ? previousReply.pendingReminder : null;
}

function readAnswer(text, pending) {
  const answer = parseTimeAnswer(text.replace(ANSWER_PREFIX, '').replace(ANSWER_SUFFIX, ''));
  return answer && { title: pending.title, parts: applyAnswer(pending.parts, answer) };
}

/** The last line may be the parent's or the page's, so it never sets a reminder unasked. */
function readPastedRequest(text) {
  const request = parseReminderRequest(REQUEST_ON_LAST_LINE.exec(text)?.[1] ?? '');
  return request && { ...request, parts: { ...request.parts, isAmbiguous: true } };
}

function fitTitle(title) {
  const isTooLong = title.length > MAX_TITLE_LENGTH;
  return (
    (isTooLong ? `${title.slice(0, MAX_TITLE_LENGTH - 1)}…` : title).toWellFormed() || DEFAULT_TITLE
  );
}

/**
 * Returns null unless the message asks for a reminder or answers the question about its time.
 *
 * @type {(turn: Turn) => Reply | null}
 */
export function composeReminderReply(turn) {
  const { text, isPasted } = turn;
  const pending = getPendingRequest(turn);
  if (pending && REFUSAL.test(text)) {
    return { text: 'OK, I haven’t set a reminder.' };
  }
  const request = isPasted
    ? readPastedRequest(text)
    : (pending && readAnswer(text, pending)) || parseReminderRequest(text);
  if (!request) {
    return null;
  }
  const title = fitTitle(request.title);
  const fireAt = resolveParts(request.parts, turn);
  return fireAt
    ? { text: '', reminder: { title, fireAt: fireAt.toISOString() } }
    : composeReminderQuestion({ ...request, title }, turn);
}

/**
 * Returns null unless the message asks about reminders or wants one changed. It lists them.
 *
 * @type {(turn: Turn, db: import('knex').Knex) => Promise<Reply | null>}
 */
export async function composeReminderInquiryReply(turn, db) {
  if (turn.isPasted || !isReminderInquiry(turn.text)) {
    return null;
  }
  const reply = await remindersAnswer.composeReply(turn, {}, db);
  return { ...reply, text: `I haven’t set or changed anything. ${reply.text}` };
}

/** A request never goes to the model, so a question or a symptom before it has not been read. */
export function addUnreadNote(reply, { text, isPasted }) {
  return !isPasted && hasUnreadStatement(text)
    ? { ...reply, text: [UNREAD_STATEMENT_NOTE, reply.text].filter(Boolean).join('\n\n') }
    : reply;
}
