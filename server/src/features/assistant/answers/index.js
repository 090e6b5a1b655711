import { bookingsAnswer } from './bookings.js';
import { deadlinesAnswer } from './deadlines.js';
import { remindersAnswer } from './reminders.js';
import { scheduleAnswer } from './schedule.js';
import { spendingAnswer } from './spending.js';

/**
 * A question about the family's records. The model only calls `tool`; the server composes the
 * reply, which is never sent to the model.
 *
 * @typedef {object} Answer
 * @property {{name: string, description: string, parameters: object}} tool
 * @property {(turn: import('../turn.js').Turn, args: object, db: import('knex').Knex) =>
 *   import('../turn.js').Reply | Promise<import('../turn.js').Reply>} composeReply
 */

/** @type {Answer[]} */
export const ANSWERS = [
  deadlinesAnswer,
  spendingAnswer,
  bookingsAnswer,
  scheduleAnswer,
  remindersAnswer,
];
